import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {createMockApi} from '../testing/createMockApi';
import {createQueryClient, QUEUED_MUTATION_OPTIONS} from './createQueryClient';
import {createPersistOptions, QUERY_CACHE_KEY, removePersistedCache} from './persistence';

const MUTATION_KEY = ['edit'];
const QUERY_KEY = ['sample'];
const ONE_YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function createClient(mutationFn) {
  const queryClient = createQueryClient(createMockApi());
  queryClient.setMutationDefaults(MUTATION_KEY, {...QUEUED_MUTATION_OPTIONS, mutationFn});
  return queryClient;
}

async function restartClient(queryClient, {mutationFn, elapsedMs = 0} = {}) {
  await persistQueryClientSave({queryClient, ...createPersistOptions()});
  jest.setSystemTime(Date.now() + elapsedMs);
  const restartedClient = createClient(mutationFn);
  await persistQueryClientRestore({queryClient: restartedClient, ...createPersistOptions()});
  return restartedClient;
}

beforeEach(() => AsyncStorage.clear());

test('cached data does not expire', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(QUERY_KEY, 'saved');

  const restartedClient = await restartClient(queryClient, {elapsedMs: ONE_YEAR_MS});

  expect(restartedClient.getQueryData(QUERY_KEY)).toBe('saved');
});

test('cached data survives a failed refetch', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(QUERY_KEY, 'saved');
  const queryFn = () => Promise.reject(new Error('Request failed'));
  await queryClient.prefetchQuery({queryKey: QUERY_KEY, queryFn, staleTime: 0});

  const restartedClient = await restartClient(queryClient);

  expect(restartedClient.getQueryData(QUERY_KEY)).toBe('saved');
});

test('a queued mutation that was in flight is sent again after a restart', async () => {
  const queryClient = createClient(() => new Promise(() => {}));
  queryClient.getMutationCache().build(queryClient, {mutationKey: MUTATION_KEY}).execute('edit-1');
  const mutationFn = jest.fn().mockResolvedValue(null);

  const restartedClient = await restartClient(queryClient, {mutationFn});
  await restartedClient.resumePausedMutations();

  expect(mutationFn.mock.calls.map(([variables]) => variables)).toEqual(['edit-1']);
});

test('a new cache format discards responses and keeps queued mutations', async () => {
  const queryClient = createClient(() => new Promise(() => {}));
  queryClient.setQueryData(QUERY_KEY, 'saved');
  queryClient.getMutationCache().build(queryClient, {mutationKey: MUTATION_KEY}).execute('edit-1');
  await persistQueryClientSave({queryClient, ...createPersistOptions()});
  const stored = JSON.parse(await AsyncStorage.getItem(QUERY_CACHE_KEY));
  await AsyncStorage.setItem(QUERY_CACHE_KEY, JSON.stringify({...stored, formatVersion: 0}));

  const updatedClient = createClient();
  await persistQueryClientRestore({queryClient: updatedClient, ...createPersistOptions()});

  expect(updatedClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(updatedClient.isMutating({mutationKey: MUTATION_KEY})).toBe(1);
});

describe('with two stored queries', () => {
  const OTHER_QUERY_KEY = ['other'];
  const OTHER_STORAGE_KEY = `${QUERY_CACHE_KEY}:["other"]`;

  async function restoreClient() {
    const options = {queryClient: createClient(), ...createPersistOptions()};
    await persistQueryClientRestore(options);
    return options;
  }

  beforeEach(() => {
    const queryClient = createClient();
    queryClient.setQueryData(QUERY_KEY, {text: 'saved'});
    queryClient.setQueryData(OTHER_QUERY_KEY, {text: 'other'});
    return persistQueryClientSave({queryClient, ...createPersistOptions()});
  });

  afterEach(() => jest.restoreAllMocks());

  test('a save writes only the data that changed', async () => {
    const options = await restoreClient();
    const setMany = jest.spyOn(AsyncStorage, 'setMany');

    options.queryClient.setQueryData(OTHER_QUERY_KEY, {text: 'changed'});
    await persistQueryClientSave(options);

    expect(setMany.mock.calls).toEqual([[{[OTHER_STORAGE_KEY]: '{"text":"changed"}'}]]);
  });

  test('a save deletes the data of a removed query', async () => {
    const options = await restoreClient();

    options.queryClient.removeQueries({queryKey: OTHER_QUERY_KEY});
    await persistQueryClientSave(options);

    expect(await AsyncStorage.getItem(OTHER_STORAGE_KEY)).toBeNull();
  });

  test('unreadable data discards only its own query', async () => {
    await AsyncStorage.setItem(OTHER_STORAGE_KEY, '{"text":');

    const {queryClient} = await restoreClient();

    expect(queryClient.getQueriesData({})).toEqual([[QUERY_KEY, {text: 'saved'}]]);
  });

  test('removePersistedCache leaves no key', async () => {
    await removePersistedCache();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
