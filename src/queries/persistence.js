import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {createQueryDataStorage, listStorageKeys} from './createQueryDataStorage';

export const QUERY_CACHE_KEY = 'proofline.queryCache';
// Increase this when a cached response changes shape.
const CACHE_FORMAT_VERSION = 1;
const WRITE_INTERVAL_MS = 300;

// Only paused mutations resume after a restart, so one that is in flight is stored as paused.
async function serializeClient({clientState, ...metadata}, dataStorage) {
  const queries = await dataStorage.detachData(clientState.queries);
  const mutations = clientState.mutations.map(mutation => ({
    ...mutation,
    state: {...mutation.state, isPaused: true},
  }));
  return JSON.stringify({
    ...metadata,
    formatVersion: CACHE_FORMAT_VERSION,
    clientState: {...clientState, queries, mutations},
  });
}

// React Query's `buster` would discard the queued mutations together with the outdated responses.
async function deserializeClient(text, dataStorage) {
  const {formatVersion, clientState, ...metadata} = JSON.parse(text);
  const isCurrentFormat = formatVersion === CACHE_FORMAT_VERSION;
  const queries = await dataStorage.attachData(isCurrentFormat ? clientState.queries : []);
  return {...metadata, clientState: {...clientState, queries}};
}

export function createPersistOptions() {
  const dataStorage = createQueryDataStorage(`${QUERY_CACHE_KEY}:`);

  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: QUERY_CACHE_KEY,
      throttleTime: WRITE_INTERVAL_MS,
      serialize: client => serializeClient(client, dataStorage),
      deserialize: text => deserializeClient(text, dataStorage),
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

export async function removePersistedCache() {
  await AsyncStorage.removeMany(await listStorageKeys(QUERY_CACHE_KEY));
}
