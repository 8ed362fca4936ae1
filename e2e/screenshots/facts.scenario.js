import {chooseFile, RESUME_PATHS} from '../support/resumes';
import {createOnboardedUser, openApp, POSTING_URLS, test} from './support';
import {closeSheet, failRequests, holdRequests, openTab, pressButton} from './support/actions';
import {addJobs, LONG_NAMES} from './support/data';

test('twelve jobs and their sheets', async ({page, context, capture}) => {
  const user = await createOnboardedUser();
  await addJobs(user, 9);
  await openApp(page, user);
  await openTab(page, 'Facts');
  await capture('filled', 'Contact details, school and targets');
  await capture('long-names', LONG_NAMES.company);
  await pressButton(page, 'Reorder jobs');
  await capture('reorder-sheet');
  await closeSheet(page);
  await pressButton(page, /^Edit Alder Logistics/);
  await capture('job-sheet');
  await closeSheet(page);
  await pressButton(page, 'Add a job');
  await pressButton(page, 'Save');
  await capture('job-sheet-invalid', 'Enter a name.');
  await closeSheet(page);
  await pressButton(page, /^Edit Cut average/);
  await capture('fact-sheet');
  await page.getByLabel('Fact', {exact: true}).fill('Cut average delivery time 18%');
  await page.keyboard.press('Escape');
  await capture('discard-prompt', 'Discard your changes?');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Maya Castillo/);
  await capture('profile');
  await capture('profile-targets', 'Target cities');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await capture('offline', 'Offline.');
});

test('a second upload', async ({page, capture}) => {
  await openApp(page, await createOnboardedUser());
  await openTab(page, 'Facts');
  await pressButton(page, 'Upload another resume');
  await capture('upload');
  await chooseFile(page, RESUME_PATHS.docx);
  await capture('upload-review', 'We kept what you saved');
  await pressButton(page, /^We kept what you saved/);
  await capture('differences-sheet');
  await closeSheet(page);
  await pressButton(page, 'Back');
  await capture('unconfirmed', 'cards left to check');
});

test('loading and error', async ({page, capture}) => {
  await failRequests(page, '/facts');
  const releaseRequests = await holdRequests(page, '/facts');
  await openApp(page, await createOnboardedUser());
  await openTab(page, 'Facts');
  await capture('loading');
  releaseRequests();
  await capture('error', "We couldn't load this");
});

test('a declined skill', async ({page, capture}) => {
  const user = await createOnboardedUser();
  const {posting} = await user.call('POST', '/postings/read', {url: POSTING_URLS.ordinary});
  const [question] = posting.questions;
  await user.call('PUT', `/postings/${posting.id}/questions/${question.id}`, {answer: null});
  await openApp(page, user);
  await openTab(page, 'Facts');
  await capture('declined-skills', 'Ask again');
});
