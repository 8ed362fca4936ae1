import {useSelector} from 'react-redux';
import {
  useReminderPermissionQuery,
  useRequestReminderPermissionMutation,
} from '../../../queries/reminderPermission';
import {selectRemindersEnabled} from '../../../redux/remindersSlice';

/** `requestPermissionOnce` shows the system's prompt only if the user has never answered it. */
export function useReminderAccess() {
  const isEnabled = useSelector(selectRemindersEnabled);
  const {data: permission} = useReminderPermissionQuery();
  const permissionMutation = useRequestReminderPermissionMutation();
  return {
    areRemindersOff: !isEnabled || permission === 'denied',
    requestPermissionOnce() {
      if (isEnabled && permission === 'undetermined') {
        permissionMutation.mutate();
      }
    },
  };
}
