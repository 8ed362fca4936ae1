import {chooseFile, RESUME_PATHS} from '../support/resumes';
import {createUser, openApp, test} from './support';
import {closeSheet, holdRequests, pressButton} from './support/actions';

test.beforeEach(async ({page}) => openApp(page, await createUser()));

test('welcome and upload', async ({page, context, capture}) => {
  await capture('welcome', 'Welcome to Proofline');
  await pressButton(page, 'Account');
  await capture('account-sheet');
  await closeSheet(page);
  await pressButton(page, 'Get started');
  await capture('upload');
  await pressButton(page, 'Paste the text instead');
  await capture('paste-sheet');
  await closeSheet(page);
  const releaseRequests = await holdRequests(page, '/resume/parse');
  await chooseFile(page, RESUME_PATHS.scanned);
  await capture('upload-loading');
  releaseRequests();
  await capture('upload-error', "Couldn't read this file");
  await context.setOffline(true);
  await capture('upload-offline', 'Offline.');
});

test('fact review and targets', async ({page, capture}) => {
  await pressButton(page, 'Get started');
  await chooseFile(page, RESUME_PATHS.docx);
  await capture('review-contact', 'Printed at the top');
  await pressButton(page, 'Confirm my details');
  await capture('review-school', 'School 1 of 2');
  await pressButton(page, 'Confirm school');
  await page.getByText('School 2 of 2').waitFor();
  await pressButton(page, 'Confirm school');
  await capture('review-job', 'Job 1 of 3');
  await pressButton(page, 'Confirm this job');
  await page.getByText('Job 2 of 3').waitFor();
  await pressButton(page, 'Continue');
  await capture('pending-sheet');
  await pressButton(page, 'Keep checking');
  await pressButton(page, 'Confirm this job');
  await page.getByText('Job 3 of 3').waitFor();
  await pressButton(page, 'Delete');
  await capture('review-deleted', 'Activity 1 of 1');
  await pressButton(page, 'Confirm activity');
  await pressButton(page, 'Confirm these');
  await capture('review-other-lines', "We weren't sure where these belong.");
  await pressButton(page, 'Drop all');
  await capture('review-summary', 'All checked');
  await pressButton(page, 'Continue');
  await capture('targets', "Tell us where you're headed");
});

test('fact review without a resume', async ({page, capture}) => {
  await pressButton(page, 'Get started');
  await pressButton(page, 'No resume? Add jobs by hand');
  await capture('manual-contact', 'Add your name');
  await pressButton(page, 'Add a name');
  await page.getByLabel('Full name').fill('Sam Rivera');
  await capture('contact-sheet');
  await pressButton(page, 'Save and confirm');
  await capture('review-empty', 'Add a job to continue');
});
