import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {createMockApi} from '../testing/createMockApi';
import {chunkedStorage} from './chunkedStorage';
import {createQueryClient, QUEUED_MUTATION_OPTIONS} from './createQueryClient';
import {createPersistOptions, QUERY_CACHE_KEY} from './persistence';

const MUTATION_KEY = ['edit'];
const QUERY_KEY = ['sample'];
const ONE_YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function createClient(mutationFn) {
  const queryClient = createQueryClient(createMockApi());
  queryClient.setMutationDefaults(MUTATION_KEY, {...QUEUED_MUTATION_OPTIONS, mutationFn});
  return queryClient;
}

async function restart(queryClient, {mutationFn, elapsedMs = 0} = {}) {
  await persistQueryClientSave({queryClient, ...createPersistOptions()});
  jest.setSystemTime(Date.now() + elapsedMs);
  const restartedClient = createClient(mutationFn);
  await persistQueryClientRestore({queryClient: restartedClient, ...createPersistOptions()});
  return restartedClient;
}

test('cached data does not expire', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(QUERY_KEY, 'saved');

  const restartedClient = await restart(queryClient, {elapsedMs: ONE_YEAR_MS});

  expect(restartedClient.getQueryData(QUERY_KEY)).toBe('saved');
});

test('cached data survives a failed refetch', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(QUERY_KEY, 'saved');
  const queryFn = () => Promise.reject(new Error('Request failed'));
  await queryClient.prefetchQuery({queryKey: QUERY_KEY, queryFn, staleTime: 0});

  const restartedClient = await restart(queryClient);

  expect(restartedClient.getQueryData(QUERY_KEY)).toBe('saved');
});

test('a queued mutation that was in flight is sent again after a restart', async () => {
  const queryClient = createClient(() => new Promise(() => {}));
  queryClient.getMutationCache().build(queryClient, {mutationKey: MUTATION_KEY}).execute('edit-1');
  const mutationFn = jest.fn().mockResolvedValue(null);

  const restartedClient = await restart(queryClient, {mutationFn});
  await restartedClient.resumePausedMutations();

  expect(mutationFn.mock.calls.map(([variables]) => variables)).toEqual(['edit-1']);
});

test('a new cache format discards responses and keeps queued mutations', async () => {
  const queryClient = createClient(() => new Promise(() => {}));
  queryClient.setQueryData(QUERY_KEY, 'saved');
  queryClient.getMutationCache().build(queryClient, {mutationKey: MUTATION_KEY}).execute('edit-1');
  await persistQueryClientSave({queryClient, ...createPersistOptions()});
  const stored = JSON.parse(await chunkedStorage.getItem(QUERY_CACHE_KEY));
  await chunkedStorage.setItem(QUERY_CACHE_KEY, JSON.stringify({...stored, formatVersion: 0}));

  const updatedClient = createClient();
  await persistQueryClientRestore({queryClient: updatedClient, ...createPersistOptions()});

  expect(updatedClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(updatedClient.isMutating({mutationKey: MUTATION_KEY})).toBe(1);
});
