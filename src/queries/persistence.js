import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {chunkedStorage} from './chunkedStorage';

export const QUERY_CACHE_KEY = 'proofline.queryCache';
// Increase this when a cached response changes shape.
const CACHE_FORMAT_VERSION = 1;
const WRITE_INTERVAL_MS = 300;

// Only paused mutations resume after a restart, so one that is in flight is stored as paused.
function serializeClient({clientState, ...metadata}) {
  const mutations = clientState.mutations.map(mutation => ({
    ...mutation,
    state: {...mutation.state, isPaused: true},
  }));
  return JSON.stringify({
    ...metadata,
    formatVersion: CACHE_FORMAT_VERSION,
    clientState: {...clientState, mutations},
  });
}

// React Query's `buster` would discard the queued mutations together with the outdated responses.
function deserializeClient(text) {
  const {formatVersion, clientState, ...metadata} = JSON.parse(text);
  const queries = formatVersion === CACHE_FORMAT_VERSION ? clientState.queries : [];
  return {...metadata, clientState: {...clientState, queries}};
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: chunkedStorage,
      key: QUERY_CACHE_KEY,
      throttleTime: WRITE_INTERVAL_MS,
      serialize: serializeClient,
      deserialize: deserializeClient,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps only successful queries, which drops data after a failed refetch.
      shouldDehydrateQuery: ({state, meta}) =>
        state.data !== undefined && meta?.isPersisted !== false,
      shouldDehydrateMutation: ({state, meta}) =>
        state.status === 'pending' && Boolean(meta?.isQueued),
    },
  };
}

export function removePersistedCache() {
  return chunkedStorage.removeItem(QUERY_CACHE_KEY);
}
