import {QueryClient} from '@tanstack/react-query';
import {isTransientError} from '../api';
import {contactEditMutationKey, createContactEditOptions} from './contacts';

const STALE_TIME_MS = 30000;
const QUERY_RETRY_LIMIT = 2;
const MAX_RETRY_DELAY_MS = 10000;

/**
 * Options of a mutation that waits for a connection and survives a restart. Register them with
 * its `mutationFn` through `setMutationDefaults`, because functions are not persisted. The
 * request must be idempotent. A 401 is retried so that the edit outlives an expired token.
 */
export const QUEUED_MUTATION_OPTIONS = {
  networkMode: 'online',
  scope: {id: 'offline-queue'},
  meta: {isQueued: true},
  retry: (_failureCount, error) => isTransientError(error) || [401, 429].includes(error.status),
  retryDelay: failureCount => Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
};

export function createQueryClient(api) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove the query from the offline cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < QUERY_RETRY_LIMIT && isTransientError(error),
      },
      // Offline, a mutation fails at once instead of spending a credit at some later time.
      mutations: {networkMode: 'always'},
    },
  });
  queryClient.setMutationDefaults(contactEditMutationKey, {
    ...QUEUED_MUTATION_OPTIONS,
    ...createContactEditOptions(queryClient, api),
  });
  return queryClient;
}
