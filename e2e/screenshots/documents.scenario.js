import {createOnboardedUser, openApp, test} from './support';
import {openTab, pressButton} from './support/actions';
import {addJobs, createDraft, LONG_NAMES} from './support/data';

const waitForPage = page => page.locator('iframe').filter({visible: true}).waitFor();

test('approved documents', async ({page, context, capture}) => {
  await openApp(page, await createOnboardedUser({applicationCount: 1}));
  await pressButton(page, /^Northwind/);
  await pressButton(page, 'Preview resume, 1 page');
  await waitForPage(page);
  await capture('resume');
  await pressButton(page, 'Zoom in');
  await capture('resume-zoomed');
  await pressButton(page, 'Fit to screen');
  await openTab(page, 'Cover letter');
  await waitForPage(page);
  await capture('letter');
  await context.setOffline(true);
  await capture('offline', 'Offline.');
});

test('an unapproved resume of twelve jobs', async ({page, capture}) => {
  const user = await createOnboardedUser();
  await addJobs(user, 9);
  await createDraft(user, {names: LONG_NAMES});
  await openApp(page, user);
  await pressButton(page, /^Featherstonehaugh/);
  await capture('review-long-names', 'Minneapolis, MN');
  await pressButton(page, 'Preview the page');
  await capture('overflow', 'Choose lines to remove');
  await pressButton(page, 'Choose lines to remove');
  await capture('remove-lines-sheet');
});

test('loading and error', async ({page, capture}) => {
  await page.route('**/__pdf', () => {});
  await openApp(page, await createOnboardedUser({applicationCount: 1}));
  await pressButton(page, /^Northwind/);
  await pressButton(page, /^Preview resume/);
  await capture('loading');
  await page.route('**/__pdf', route => route.fulfill({status: 500}));
  await page.reload();
  await pressButton(page, /^Northwind/);
  await pressButton(page, /^Preview resume/);
  await capture('error', "We couldn't lay out this page");
});
