import {
  applicationsQueryKey,
  createApplicationQueryOptions,
  getApplicationQueryKey,
  hasActiveDraft,
} from './applications';
import {createDraftQueryOptions, draftsQueryKey, getDraftQueryKey} from './drafts';

// Each launch parses the whole cache before the first screen, so its size is bounded.
export const MAX_PREFETCHED_APPLICATIONS = 100;
export const PREFETCH_CONCURRENCY = 2;
const FETCH_NOW = {staleTime: 0, retry: false};

function isDetailOutdated(queryClient, summary) {
  const detail = queryClient.getQueryData(getApplicationQueryKey(summary.id));
  return !detail || Object.keys(summary).some(name => summary[name] !== detail[name]);
}

function shouldFetchDraft(queryClient, draftId, hasApplicationChanged) {
  const query = queryClient.getQueryCache().find({queryKey: getDraftQueryKey(draftId)});
  if (query?.isActive()) {
    // The screen that shows the draft keeps it current, and may hold optimistic changes.
    return false;
  }
  const {data, isInvalidated} = query?.state ?? {};
  return !data || hasApplicationChanged || (isInvalidated && data.isEditable);
}

async function prefetchApplication(queryClient, api, summary) {
  const hasChanged = isDetailOutdated(queryClient, summary);
  const draftId = summary.readyDraftId ?? (hasActiveDraft(summary) ? null : summary.latestDraftId);
  if (draftId && shouldFetchDraft(queryClient, draftId, hasChanged)) {
    await queryClient.prefetchQuery({...createDraftQueryOptions(api, draftId), ...FETCH_NOW});
  }
  // After a sign-out the cache is empty, and must stay so.
  if (hasChanged && queryClient.getQueryData(applicationsQueryKey)) {
    await queryClient.prefetchQuery({
      ...createApplicationQueryOptions(api, summary.id),
      ...FETCH_NOW,
    });
  }
}

/** Cache each detail and draft that is absent or has changed, in the order of `summaries`. */
export async function prefetchApplications(queryClient, api, {summaries, signal}) {
  const remainingSummaries = summaries.slice(0, MAX_PREFETCHED_APPLICATIONS);
  const runWorker = async () => {
    while (remainingSummaries.length > 0 && !signal.aborted) {
      await prefetchApplication(queryClient, api, remainingSummaries.shift());
    }
  };
  await Promise.all(Array.from({length: PREFETCH_CONCURRENCY}, runWorker));
}

/** Remove the details and drafts of applications that `summaries` no longer lists. */
export function removeDeletedApplications(queryClient, summaries) {
  const listedIds = new Set(summaries.map(({id}) => id));
  const removeUnlisted = (queryKey, getApplicationId) =>
    queryClient.removeQueries({
      queryKey,
      predicate: query => {
        const applicationId = getApplicationId(query);
        return (
          Boolean(applicationId) && !listedIds.has(applicationId) && query.getObserversCount() === 0
        );
      },
    });
  removeUnlisted(applicationsQueryKey, ({queryKey}) => queryKey[1]);
  removeUnlisted(draftsQueryKey, ({state}) => state.data?.applicationId);
}
