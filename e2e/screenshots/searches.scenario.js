import {randomUUID} from 'node:crypto';
import {createOnboardedUser, openApp, test} from './support';
import {closeSheet, failRequests, holdRequests, openTab, pressButton} from './support/actions';
import {spendSignupCredits} from './support/data';

const FREE_SEARCH_COUNT = 5;

async function openFindRoles(page, user) {
  await openApp(page, user);
  await openTab(page, 'Find roles');
}

async function selectThreeRoles(page) {
  for (const index of [2, 1, 0]) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

test('results and the queue', async ({page, context, capture}) => {
  await openFindRoles(page, await createOnboardedUser());
  await capture('first-search', 'Open roles, straight from employers');
  await pressButton(page, /^Edit titles and cities/);
  await capture('targets-sheet');
  await closeSheet(page);
  const releaseRequests = await holdRequests(page, '/searches');
  await pressButton(page, 'Search');
  await capture('loading');
  releaseRequests();
  await selectThreeRoles(page);
  await capture('results', '4 free searches left');
  await pressButton(page, 'Review 3 postings');
  await capture('queue');
  await pressButton(page, 'Review next posting');
  await capture('queued-posting', 'What they ask for');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await capture('offline', 'Offline.');
});

test('an error and no results', async ({page, capture}) => {
  const user = await createOnboardedUser();
  await user.call('PATCH', '/account', {targetTitles: ['Astronaut'], targetCities: []});
  await openFindRoles(page, user);
  await failRequests(page, '/searches');
  await pressButton(page, 'Search');
  await capture('error', 'Something went wrong');
  await page.unrouteAll();
  await pressButton(page, 'Search');
  await capture('no-results', 'No open roles match');
});

test('no searches and zero balance', async ({page, capture}) => {
  const user = await createOnboardedUser();
  for (let count = 0; count < FREE_SEARCH_COUNT; count += 1) {
    const search = {titles: ['Strategy'], cities: [], idempotencyKey: randomUUID()};
    await user.call('POST', '/searches', search);
  }
  await openFindRoles(page, user);
  await pressButton(page, 'Search');
  await capture('spend-sheet');
  await spendSignupCredits(user);
  await page.evaluate(() => localStorage.removeItem('proofline.queryCache'));
  await page.reload();
  await openTab(page, 'Find roles');
  await pressButton(page, 'Search');
  await capture('spend-sheet-zero-balance', 'Get credits');
  await closeSheet(page);
  await selectThreeRoles(page);
  await pressButton(page, 'Review 3 postings');
  await capture('queue-zero-balance', 'Paused.');
  for (let count = 0; count < 3; count += 1) {
    await pressButton(page, /^Remove /);
  }
  await capture('queue-empty', 'Your queue is empty');
});
