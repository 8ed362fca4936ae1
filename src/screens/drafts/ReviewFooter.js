import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ButtonRow, useSnackbar} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useApproveDraftMutation} from '../../queries/draftReview';
import {lineSelected} from '../../redux/draftReviewSlice';
import {PromptRow} from './PromptRow';
import {isAwaitingDecision, listLinesByDocument} from './reviewLines';
import {RevisionButton} from './RevisionButton';

function ReviewPrompt({draft, flaggedLines, pendingChanges}) {
  const {t} = useTranslation('drafts');
  const dispatch = useDispatch();

  if (!draft.isEditable) {
    return <PromptRow icon="lock-outline" color="textSecondary" message={t('review.locked')} />;
  }
  if (flaggedLines.length > 0) {
    return (
      <PromptRow
        icon="alert"
        color="warning"
        message={t('review.linesToCheck', {count: flaggedLines.length})}
        actionLabel={t('review.showMe')}
        onAction={() => dispatch(lineSelected(flaggedLines[0].id))}
      />
    );
  }
  if (pendingChanges.length > 0) {
    return (
      <PromptRow
        icon="swap-horizontal"
        color="textSecondary"
        message={t('review.changesToReview', {count: pendingChanges.length})}
        actionLabel={t('review.showMe')}
        onAction={() => dispatch(lineSelected(pendingChanges[0].id))}
      />
    );
  }
  return draft.isApproved ? (
    <PromptRow icon="check-circle" color="success" message={t('review.approved')} />
  ) : (
    <PromptRow
      icon="text-box-check-outline"
      color="textSecondary"
      message={t('review.readLetter')}
    />
  );
}

export function ReviewFooter({draft, canEdit}) {
  const {t} = useTranslation('drafts');
  const navigation = useNavigation();
  const {showError} = useSnackbar();
  const approval = useApproveDraftMutation(draft.id);
  const {resume, letter} = listLinesByDocument(draft);
  const flaggedLines = [...resume, ...letter].filter(line => line.needsCheck);

  const openApplication = () =>
    navigation.popTo(ROUTES.ApplicationDetail, {applicationId: draft.applicationId});
  const approveDraft = () =>
    approval.mutate(undefined, {
      onSuccess: openApplication,
      onError: error => showError(error),
    });

  return (
    <>
      <ReviewPrompt
        draft={draft}
        flaggedLines={flaggedLines}
        pendingChanges={resume.filter(isAwaitingDecision)}
      />
      <ButtonRow>
        {draft.canRevise ? <RevisionButton draft={draft} disabled={!canEdit} /> : null}
        {draft.isApproved || !draft.isEditable ? (
          <Button label={t('review.openApplication')} onPress={openApplication} />
        ) : (
          <Button
            label={t('review.approveAll')}
            loading={approval.isPending}
            disabled={!canEdit || flaggedLines.length > 0}
            onPress={approveDraft}
          />
        )}
      </ButtonRow>
    </>
  );
}
