import {APPLIED_FIELDS, buildApplication, buildSummary} from '../testing/buildApplication';
import {createMockApi} from '../testing/createMockApi';
import {applicationsQueryKey, getApplicationQueryKey} from './applications';
import {createQueryClient} from './createQueryClient';
import {draftsQueryKey, getDraftQueryKey} from './drafts';
import {
  MAX_PREFETCHED_APPLICATIONS,
  PREFETCH_CONCURRENCY,
  prefetchApplications,
  removeDeletedApplications,
} from './prefetch';

function createPrefetcher({
  isEditable = true,
  getDraft = async () => ({applicationId: 'application-1', isEditable}),
} = {}) {
  const api = createMockApi({getDraft, getApplication: async () => buildApplication()});
  const queryClient = createQueryClient(api);
  const prefetch = (summaries = [buildSummary()]) => {
    queryClient.setQueryData(applicationsQueryKey, summaries);
    return prefetchApplications(queryClient, api, {
      summaries,
      signal: new AbortController().signal,
    });
  };
  return {api, queryClient, prefetch};
}

const buildSummaries = length =>
  Array.from({length}, (_item, index) =>
    buildSummary({id: `a${index}`, readyDraftId: `d${index}`}),
  );

test('an unchanged application is fetched once', async () => {
  const {api, queryClient, prefetch} = createPrefetcher();
  await prefetch();
  await queryClient.invalidateQueries({queryKey: applicationsQueryKey});

  await prefetch();

  expect(api.getDraft).toHaveBeenCalledTimes(1);
  expect(api.getApplication).toHaveBeenCalledTimes(1);
});

test('a changed row refetches its detail and draft', async () => {
  const {api, prefetch} = createPrefetcher();
  await prefetch();

  await prefetch([buildSummary(APPLIED_FIELDS)]);

  expect(api.getDraft).toHaveBeenCalledTimes(2);
  expect(api.getApplication).toHaveBeenCalledTimes(2);
});

test.each([
  [true, 2],
  [false, 1],
])(
  'after invalidation a draft with isEditable=%s has %i fetches',
  async (isEditable, expectedCount) => {
    const {api, queryClient, prefetch} = createPrefetcher({isEditable});
    await prefetch();
    await queryClient.invalidateQueries({queryKey: draftsQueryKey});

    await prefetch();

    expect(api.getDraft).toHaveBeenCalledTimes(expectedCount);
  },
);

test('concurrency is bounded', async () => {
  const {api, prefetch} = createPrefetcher({getDraft: () => new Promise(() => {})});

  prefetch(buildSummaries(10));
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.getDraft).toHaveBeenCalledTimes(PREFETCH_CONCURRENCY);
});

test('the number of prefetched applications is bounded', async () => {
  const {api, prefetch} = createPrefetcher();

  await prefetch(buildSummaries(MAX_PREFETCHED_APPLICATIONS + 1));

  expect(api.getDraft).toHaveBeenCalledTimes(MAX_PREFETCHED_APPLICATIONS);
});

test('the detail and draft of a deleted application leave the cache', async () => {
  const {queryClient, prefetch} = createPrefetcher();
  await prefetch();

  removeDeletedApplications(queryClient, []);

  expect(queryClient.getQueryData(getApplicationQueryKey('application-1'))).toBeUndefined();
  expect(queryClient.getQueryData(getDraftQueryKey('draft-1'))).toBeUndefined();
});
