import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';

// The queue exists only on the device. The query cache keeps it over a restart, and clears it with
// the rest of the account's data.
export const draftQueueQueryKey = ['draftQueue'];

/** `roles` is the list of `{url, title, company, city}` that wait for their preview. */
export function useDraftQueue() {
  const queryClient = useQueryClient();
  const {data: roles = []} = useQuery({queryKey: draftQueueQueryKey, queryFn: skipToken});
  const updateQueue = update =>
    queryClient.setQueryData(draftQueueQueryKey, (queue = []) => update(queue));

  // Each function returns the updated queue.
  return {
    roles,
    addRoles: addedRoles =>
      updateQueue(queue => [
        ...queue,
        ...addedRoles
          .filter(role => !queue.some(queued => queued.url === role.url))
          .map(({url, title, company, city}) => ({url, title, company, city})),
      ]),
    removeRole: url => updateQueue(queue => queue.filter(role => role.url !== url)),
  };
}
