import {act, screen} from '@testing-library/react-native';
import {ROUTES} from '../../navigation/routes';
import {buildReviewDraft} from '../../testing/buildReviewDraft';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {DraftingScreen} from './DraftingScreen';

const buildUnfinishedDraft = fields => ({
  ...buildReviewDraft(),
  status: 'running',
  step: 'writing',
  readyDraftId: null,
  isEditable: false,
  documents: null,
  ...fields,
});

async function renderDrafting(draft) {
  const rendered = renderScreen(DraftingScreen, {
    params: {draftId: draft.id},
    api: {getDraft: async () => draft, subscribeToDraft: () => () => {}},
  });
  await advanceTimers();
  return rendered;
}

test('marks the current step', async () => {
  await renderDrafting(buildUnfinishedDraft());

  expect(screen.getByLabelText('Writing your resume and letter, in progress')).toBeOnTheScreen();
});

test.each([
  ['queued', 1],
  ['running', 0],
])('a %s draft has %i cancel buttons', async (status, expectedCount) => {
  await renderDrafting(buildUnfinishedDraft({status}));

  expect(screen.queryAllByRole('button', {name: /^Cancel/})).toHaveLength(expectedCount);
});

test('opens the review when the socket reports a ready draft', async () => {
  const {api, navigation} = await renderDrafting(buildUnfinishedDraft());
  api.getDraft.mockResolvedValue(buildReviewDraft());

  act(() => api.subscribeToDraft.mock.calls[0][0].onProgress({status: 'ready'}));
  await advanceTimers(100);

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.DraftReview);
});

test('polls while the socket is silent', async () => {
  const {api, navigation} = await renderDrafting(buildUnfinishedDraft());
  api.getDraft.mockResolvedValue(buildReviewDraft());

  await advanceTimers(3000);

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.DraftReview);
});

test('a ready draft does not replace a screen that covers its progress', async () => {
  const {api, navigation} = await renderDrafting(buildUnfinishedDraft());
  act(() => navigation.navigate(ROUTES.ApplicationDetail));
  api.getDraft.mockResolvedValue(buildReviewDraft());

  await advanceTimers(3000);

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.ApplicationDetail);
});

test('says when a draft is slow', async () => {
  await renderDrafting(buildUnfinishedDraft());

  await advanceTimers(41000);

  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
});

test('says that a failed draft returned its credit', async () => {
  await renderDrafting(buildUnfinishedDraft({status: 'failed'}));

  expect(screen.getByText('Draft failed, credit returned.')).toBeOnTheScreen();
});

test('returns to version 1 after a failed revision', async () => {
  const revision = buildUnfinishedDraft({status: 'failed', version: 2, readyDraftId: 'version-1'});
  const {user, navigation} = await renderDrafting(revision);

  await user.press(screen.getByRole('button', {name: 'Back to my draft'}));

  expect(navigation.getCurrentRoute().params).toEqual({draftId: 'version-1'});
});
