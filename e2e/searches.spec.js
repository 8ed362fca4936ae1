import {randomUUID} from 'node:crypto';
import {createOnboardedUser, expect, openApp, test} from './support';
import {getButton, POSTING_URLS} from './support/drafts';
import {declineQuestions} from './support/questions';

const FREE_SEARCH_COUNT = 5;

const openFindRoles = page => page.getByRole('tab', {name: 'Find roles'}).click();

async function consumeFreeSearches(user) {
  for (let count = 0; count < FREE_SEARCH_COUNT; count += 1) {
    const search = {titles: ['Strategy'], cities: [], idempotencyKey: randomUUID()};
    await user.call('POST', '/searches', search);
  }
}

async function spendCreditOnDraft(user) {
  await user.call('PATCH', '/account', {hasModelConsent: true});
  const {posting} = await user.call('POST', '/postings/read', {url: POSTING_URLS.ordinary});
  await user.call('POST', '/drafts', {postingId: posting.id, idempotencyKey: randomUUID()});
}

async function queueTwoRoles(page) {
  await openFindRoles(page);
  await getButton(page, 'Search').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await getButton(page, 'Review 2 postings').click();
  await expect(page.getByText('Total: 2 credits')).toBeVisible();
}

test('acceptance 10: the last credit buys five searches and uses one', async ({page}) => {
  const user = await createOnboardedUser();
  await consumeFreeSearches(user);
  await spendCreditOnDraft(user);
  await openApp(page, user);
  await openFindRoles(page);
  await expect(page.getByText(/^No searches left/)).toBeVisible();

  await getButton(page, 'Search').click();
  await getButton(page, 'Spend 1 credit').click();

  await expect(page.getByText('4 paid searches left')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  const {balance, history} = await user.call('GET', '/credits');
  expect(balance).toBe(0);
  expect(history.filter(entry => entry.kind === 'search')).toMatchObject([{delta: -1}]);
});

test('the draft queue survives a restart', async ({page}) => {
  await openApp(page, await createOnboardedUser());
  await queueTwoRoles(page);
  await page.waitForFunction(() => localStorage['proofline.queryCache'].includes('"draftQueue"'));

  await page.reload();

  await openFindRoles(page);
  await page.getByRole('button', {name: /Draft queue/}).click();
  await expect(page.getByText('Total: 2 credits')).toBeVisible();
});

test('a queued posting goes through its preview, and the next one follows', async ({page}) => {
  await openApp(page, await createOnboardedUser());
  await queueTwoRoles(page);

  await getButton(page, 'Review next posting').click();
  await expect(page.getByText('What they ask for')).toBeVisible();
  await getButton(page, 'Draft (1 credit)').click();
  await declineQuestions(page);
  await getButton(page, 'Start draft (1 credit)').click();
  await getButton(page, 'Agree and draft').click();

  await expect(page.getByText(/draft has started/)).toBeVisible();
  await expect(page.getByText('1 in your queue')).toBeVisible();
});
