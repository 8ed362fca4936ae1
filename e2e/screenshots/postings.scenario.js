import {declineQuestions} from '../support/questions';
import {createOnboardedUser, openApp, POSTING_URLS, test} from './support';
import {failRequests, holdRequests, pressButton} from './support/actions';
import {LONG_NAMES, spendSignupCredits} from './support/data';

async function readLink(page, url) {
  await page.getByLabel('Posting link', {exact: true}).fill(url);
  await page.keyboard.press('Enter');
}

async function openPasteLink(page, user) {
  await openApp(page, user);
  await pressButton(page, 'Paste link');
}

test('preview and questions', async ({page, capture}) => {
  await openPasteLink(page, await createOnboardedUser());
  await capture('empty');
  const releaseRequests = await holdRequests(page, '/postings/read');
  await readLink(page, POSTING_URLS.ordinary);
  await capture('loading');
  releaseRequests();
  await capture('preview', 'Product Manager Intern');
  await pressButton(page, 'View the full posting');
  await capture('web-page');
  await pressButton(page, 'Back');
  await pressButton(page, 'Draft (1 credit)');
  await capture('question', 'A quick question');
  await page.getByLabel('Your answer').fill('Tested two tracking emails with 600 shippers');
  await capture('question-answered');
  await pressButton(page, 'Confirm as a fact');
  await capture('job-sheet');
  await page.getByRole('radio', {name: /Alder Logistics/}).click();
  await page.getByText(/^2 of \d+$/).waitFor();
  await declineQuestions(page);
  await capture('motivation');
  await pressButton(page, 'Start draft (1 credit)');
  await capture('consent-sheet', 'Before your first draft');
});

test('failed reads', async ({page, context, capture}) => {
  await openPasteLink(page, await createOnboardedUser());
  await readLink(page, 'ftp://files.northwind.example/role.txt');
  await capture('invalid-link', "That isn't a web link.");
  await failRequests(page, '/postings/read');
  await readLink(page, POSTING_URLS.ordinary);
  await capture('error', 'Something went wrong');
  await page.unrouteAll();
  await readLink(page, 'https://jobs.closed.example/1');
  await capture('closed', 'This posting has closed');
  await readLink(page, 'https://jobs.unreadable.example/1');
  await capture('unreadable', "We couldn't read a posting there");
  await readLink(page, 'https://jobs.blocked.example/1');
  await capture('blocked', 'This site blocks reading');
  await pressButton(page, 'Paste the text instead');
  await capture('paste-text');
  await context.setOffline(true);
  await capture('offline', 'Offline.');
});

test('zero balance, a duplicate and long names', async ({page, capture}) => {
  const user = await createOnboardedUser();
  await spendSignupCredits(user);
  await openPasteLink(page, user);
  await capture('zero-balance', 'Out of credits');
  await readLink(page, POSTING_URLS.ordinary);
  await pressButton(page, 'Edit title and company');
  await capture('details-sheet');
  await page.getByLabel('Job title', {exact: true}).fill(LONG_NAMES.title);
  await page.getByLabel('Company', {exact: true}).fill(LONG_NAMES.company);
  await pressButton(page, 'Save');
  await capture('duplicate-long-names', 'Already in your tracker.');
});
