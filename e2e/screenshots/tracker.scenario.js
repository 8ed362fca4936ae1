import {createOnboardedUser, openApp, test} from './support';
import {failRequests, holdRequests, openTab} from './support/actions';
import {createDraft, LONG_NAMES} from './support/data';

test('loading, error and empty', async ({page, context, capture}) => {
  await failRequests(page, '/applications');
  const releaseRequests = await holdRequests(page, '/applications');
  await openApp(page, await createOnboardedUser());
  await capture('loading', 'Maya');
  releaseRequests();
  await capture('error', "We couldn't load this");
  await page.unrouteAll();
  await page.reload();
  await capture('empty', 'No applications yet');
  await context.setOffline(true);
  await capture('empty-offline', 'Offline.');
});

test('forty applications', async ({page, context, capture}) => {
  const user = await createOnboardedUser({applicationCount: 39});
  await createDraft(user, {names: LONG_NAMES});
  await openApp(page, user);
  await capture('filled', 'Follow-up due');
  await openTab(page, 'Drafted');
  await capture('long-names', LONG_NAMES.company);
  await page.getByLabel('Search applications', {exact: true}).fill('Zebra');
  await capture('no-matches', 'Nothing matches');
  await page.getByRole('button', {name: 'Show all applications'}).click();
  await context.setOffline(true);
  await capture('offline', 'Follow-up due');
});
