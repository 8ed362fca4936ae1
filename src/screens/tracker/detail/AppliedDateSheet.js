import {useTranslation} from 'react-i18next';
import {DateSheet, Notice} from '../../../components';
import {isUnsentStage} from '../stages';
import {useReminderAccess} from './useReminderAccess';
import {useStageChange} from './useStageChange';

/** Save the applied date together with `stage`. */
export function AppliedDateSheet({application, stage, visible, onClose}) {
  const {t} = useTranslation('tracker');
  const {mutation, offerUndo} = useStageChange(application);
  const {requestPermissionOnce} = useReminderAccess();
  const freezesUnapprovedDraft =
    isUnsentStage(application.stage) && application.readyDraftId && !application.isApproved;

  const saveDate = appliedAt => {
    if (appliedAt === application.appliedAt && stage === application.stage) {
      onClose();
      return;
    }
    const onSuccess = changed => {
      onClose();
      offerUndo(changed);
      if (changed.stage === 'applied') {
        requestPermissionOnce();
      }
    };
    mutation.mutate({stage, appliedAt}, {onSuccess});
  };

  return (
    <DateSheet
      visible={visible}
      title={t('stage.appliedTitle')}
      value={application.appliedAt}
      confirmLabel={t('save')}
      loading={mutation.isPending}
      error={mutation.error}
      renderDetail={() =>
        freezesUnapprovedDraft ? <Notice tone="warning" message={t('stage.unapproved')} /> : null
      }
      onConfirm={saveDate}
      onClose={onClose}
      onClosed={mutation.reset}
    />
  );
}
