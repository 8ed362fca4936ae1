import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../services/ServicesContext';

const reminderPermissionQueryKey = ['reminderPermission'];

/** The user can change the permission in the system's settings, so every resume reads it again. */
export function useReminderPermissionQuery() {
  const {reminders} = useServices();
  return useQuery({
    queryKey: reminderPermissionQueryKey,
    queryFn: () => reminders.getPermission(),
    staleTime: 0,
    networkMode: 'always',
    meta: {isPersisted: false},
  });
}

export function useRequestReminderPermissionMutation() {
  const {reminders} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: permission => queryClient.setQueryData(reminderPermissionQueryKey, permission),
  });
}
