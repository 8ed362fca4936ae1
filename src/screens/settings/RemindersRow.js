import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Icon, ListRow, SwitchIndicator} from '../../components';
import {
  useReminderPermissionQuery,
  useRequestReminderPermissionMutation,
} from '../../queries/reminderPermission';
import {remindersToggled, selectRemindersEnabled} from '../../redux/remindersSlice';
import {useServices} from '../../services/ServicesContext';

export function RemindersRow() {
  const {t} = useTranslation('settings');
  const {reminders} = useServices();
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectRemindersEnabled);
  const {data: permission = 'granted'} = useReminderPermissionQuery();
  const requestPermission = useRequestReminderPermissionMutation();

  const toggleReminders = () => {
    dispatch(remindersToggled(!isEnabled));
    if (!isEnabled && permission === 'undetermined') {
      requestPermission.mutate();
    }
  };

  if (isEnabled && permission === 'denied') {
    return (
      <ListRow
        icon="bell-off-outline"
        tone="warning"
        title={t('reminders.title')}
        subtitle={t('reminders.denied')}
        accessibilityHint={t('reminders.opensSettings')}
        right={<Icon name="open-in-new" />}
        onPress={() => reminders.openSettings()}
      />
    );
  }
  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon="bell-outline"
      tone="accent"
      title={t('reminders.title')}
      subtitle={t(isEnabled ? `reminders.${permission}` : 'reminders.off')}
      onPress={toggleReminders}
      right={<SwitchIndicator value={isEnabled} />}
    />
  );
}
