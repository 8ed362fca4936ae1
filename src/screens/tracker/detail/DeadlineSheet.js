import {useTranslation} from 'react-i18next';
import {DateSheet, Hint} from '../../../components';
import {useUpdateApplicationMutation} from '../../../queries/applications';
import {addDays, getToday} from '../../../utils/calendarDates';
import {isUnsentStage} from '../stages';
import {useReminderAccess} from './useReminderAccess';

export function DeadlineSheet({application, visible, onClose}) {
  const {t} = useTranslation('tracker');
  const mutation = useUpdateApplicationMutation(application.id);
  const {areRemindersOff, requestPermissionOnce} = useReminderAccess();
  const hasReminder = deadline =>
    !areRemindersOff && isUnsentStage(application.stage) && deadline > addDays(getToday(), 1);

  const saveDeadline = deadline => {
    const onSuccess = () => {
      onClose();
      if (hasReminder(deadline)) {
        requestPermissionOnce();
      }
    };
    mutation.mutate({deadline}, {onSuccess});
  };

  return (
    <DateSheet
      visible={visible}
      title={t('detail.deadline')}
      value={application.deadline}
      confirmLabel={t('detail.saveDeadline')}
      loading={mutation.isPending}
      error={mutation.error}
      renderDetail={date =>
        hasReminder(date) ? <Hint icon="bell-outline">{t('detail.deadlineReminder')}</Hint> : null
      }
      onConfirm={saveDeadline}
      onClear={application.deadline ? () => saveDeadline(null) : undefined}
      onClose={onClose}
      onClosed={mutation.reset}
    />
  );
}
