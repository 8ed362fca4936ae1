import {
  createOnboardedUser,
  DRAFT_TIMEOUT_MS,
  openApp,
  POSTING_URLS,
  startDraft,
  test,
} from './support';
import {closeSheet, failRequests, holdRequests, openTab, pressButton} from './support/actions';
import {createDraft} from './support/data';

let user;

test.beforeEach(async () => {
  user = await createOnboardedUser();
});

test('a queued draft that fails', async ({page, capture}) => {
  // Without progress updates the screen stays as it is during the cancel window.
  await page.routeWebSocket(/progress$/, () => {});
  const releaseRequests = await holdRequests(page, '/drafts/*');
  await openApp(page, user);
  await startDraft(page, user, POSTING_URLS.failing);
  await capture('queued', 'Tailoring your application');
  releaseRequests();
  await capture('failed', 'Draft failed, credit returned.');
});

test('a running draft', async ({page, capture}) => {
  await openApp(page, user);
  await startDraft(page, user, POSTING_URLS.slow);
  await page.getByLabel('Writing your resume and letter, in progress').waitFor();
  await capture('running');
  await page.getByText('taking longer than usual').waitFor({timeout: DRAFT_TIMEOUT_MS});
  await capture('slow');
});

test('a cancelled draft', async ({page, capture}) => {
  await openApp(page, user);
  await startDraft(page, user, POSTING_URLS.ordinary);
  await pressButton(page, 'Cancel and keep my credit');
  await capture('cancelled', 'Draft cancelled, credit returned.');
});

test('review and its sheets', async ({page, context, capture}) => {
  await createDraft(user, {url: POSTING_URLS.inventing});
  await openApp(page, user);
  await pressButton(page, /^Roundup/);
  await capture('review', 'posting keywords');
  await capture('review-changes', /^Check this$/);
  await pressButton(page, /^Covers/);
  await capture('keywords-sheet');
  await closeSheet(page);
  await pressButton(page, /^Changed: /);
  await capture('change-sheet');
  await closeSheet(page);
  await pressButton(page, 'Show me');
  await capture('check-sheet');
  await pressButton(page, 'Approve anyway');
  await capture('check-confirmation');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Edit');
  await capture('edit-sheet');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep original');
  await capture('change-decided');
  await closeSheet(page);
  await page.getByRole('radio', {name: 'Pivot'}).click();
  await capture('review-pivot', 'Relevant skills');
  await openTab(page, 'Cover letter');
  await capture('review-letter');
  await pressButton(page, 'Request revision');
  await capture('revision-sheet');
  await closeSheet(page);
  await context.setOffline(true);
  await capture('review-offline', 'Offline.');
});

test('an unsupported edit, a revision and approval', async ({page, capture}) => {
  await page.routeWebSocket(/progress$/, () => {});
  await createDraft(user);
  await openApp(page, user);
  await pressButton(page, /^Northwind/);
  await page.getByText('posting keywords').waitFor({timeout: DRAFT_TIMEOUT_MS});
  await pressButton(page, /^Changed: /);
  await pressButton(page, 'Edit');
  await page.getByLabel('Your wording', {exact: true}).fill('Cut delivery time 25% with Python');
  await pressButton(page, 'Save');
  await capture('edit-confirmation', 'Is this true as written?');
  await pressButton(page, 'Use it just here');
  await closeSheet(page);
  await pressButton(page, 'Request revision');
  await pressButton(page, 'Lead with results.');
  const releaseRequests = await holdRequests(page, '/drafts/*');
  await pressButton(page, 'Use my revision');
  await capture('revising', 'Working on your revision');
  releaseRequests();
  await capture('review-revised', /^Your wording$/);
  await pressButton(page, 'Approve all');
  await capture('approved', 'Export your documents below');
});

test('review while loading and after an error', async ({page, capture}) => {
  await failRequests(page, '/drafts/*');
  const releaseRequests = await holdRequests(page, '/drafts/*');
  await openApp(page, await createOnboardedUser({applicationCount: 2}));
  await pressButton(page, /to (review|check)$/);
  await capture('review-loading');
  releaseRequests();
  await capture('review-error', "We couldn't load this");
});

test('a failed revision', async ({page, capture}) => {
  await createDraft(user);
  await openApp(page, user);
  await pressButton(page, /^Northwind/);
  await page.getByText('posting keywords').waitFor({timeout: DRAFT_TIMEOUT_MS});
  // The development model fails for this company.
  const [{postingId}] = await user.call('GET', '/applications');
  await user.call('PATCH', `/postings/${postingId}`, {company: 'Faultline Systems'});
  await pressButton(page, 'Request revision');
  await pressButton(page, 'Lead with results.');
  await pressButton(page, 'Use my revision');
  await capture('revision-failed', 'The revision failed');
});
