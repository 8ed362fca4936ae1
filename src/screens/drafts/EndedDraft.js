import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorNotice} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routes';
import {ConsentSheet} from '../postings/ConsentSheet';
import {useStartDraft} from '../postings/useStartDraft';

function RetryActions({draft}) {
  const {t} = useTranslation('drafts');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const retry = useStartDraft({posting: {id: draft.postingId}});

  return (
    <>
      <ErrorNotice error={retry.error} area="postings" />
      {retry.error?.code === 'insufficient_credits' ? (
        <Button label={t('drafting.getCredits')} onPress={() => navigation.replace(ROUTES.Store)} />
      ) : (
        <Button
          icon="refresh"
          label={t('drafting.retry')}
          loading={retry.isPending}
          disabled={!isOnline}
          onPress={retry.start}
        />
      )}
      <Button
        variant="text"
        label={t('drafting.openApplication')}
        onPress={() =>
          navigation.popTo(ROUTES.ApplicationDetail, {applicationId: draft.applicationId})
        }
      />
      <ConsentSheet {...retry.consentSheetProps} />
    </>
  );
}

/** A draft or a revision that failed or was cancelled. */
export function EndedDraft({draft}) {
  const {t} = useTranslation('drafts');
  const navigation = useNavigation();
  const isRevision = draft.version > 1;
  const title = t(`drafting.${draft.status}.${isRevision ? 'revisionTitle' : 'title'}`);
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={draft.status === 'failed' ? 'error' : 'document'}
      title={title}
      message={t(`drafting.${draft.status}.${isRevision ? 'revisionMessage' : 'message'}`)}>
      {draft.readyDraftId ? (
        <Button
          label={t('drafting.backToDraft')}
          onPress={() => navigation.replace(ROUTES.DraftReview, {draftId: draft.readyDraftId})}
        />
      ) : (
        <RetryActions draft={draft} />
      )}
    </EmptyState>
  );
}
