import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {createOnboardedUser, createUser, expect, openApp, test} from './support';
import {getButton} from './support/drafts';
import {chooseFile, confirmContactAndEducation, decideCard, RESUME_PATHS} from './support/resumes';

async function openUpload(page) {
  const user = await createUser();
  await openApp(page, user);
  await getButton(page, 'Get started').click();
  return user;
}

async function listJobs(user) {
  const {jobs} = await user.call('GET', '/facts');
  return jobs.filter(job => job.kind === 'experience');
}

test('acceptance 2: confirming two of three jobs and deleting one leaves two', async ({page}) => {
  const user = await openUpload(page);
  await chooseFile(page, RESUME_PATHS.docx);
  await confirmContactAndEducation(page);
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await decideCard(page, 'Job 1 of 3', 'Confirm this job');
  await decideCard(page, 'Job 2 of 3', 'Confirm this job');
  await decideCard(page, 'Job 3 of 3', 'Delete');
  await decideCard(page, 'Activity 1 of 1', 'Continue');
  await getButton(page, 'Finish these later').click();
  await getButton(page, 'Finish').click();
  await page.getByRole('tab', {name: 'Facts'}).click();

  await expect(page.getByText('Engagement Manager', {exact: true})).toBeVisible();
  await expect(page.getByText('Business Analyst', {exact: true})).toHaveCount(0);
  expect(await listJobs(user)).toMatchObject([
    {title: 'MBA Intern, Commercial Strategy', confirmed: true},
    {title: 'Engagement Manager', confirmed: true},
  ]);
});

test('the review of an uploaded PDF resumes after a restart', async ({page}) => {
  await openUpload(page);
  await chooseFile(page, RESUME_PATHS.pdf);
  await confirmContactAndEducation(page);
  await decideCard(page, 'Job 1 of 3', 'Confirm this job');
  await expect(page.getByText('Job 2 of 3')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Job 2 of 3')).toBeVisible();
  await expect(page.getByText('Engagement Manager', {exact: true})).toBeVisible();
});

test('Undo restores a deleted job with its facts', async ({page}) => {
  const user = await openUpload(page);
  await chooseFile(page, RESUME_PATHS.docx);
  await confirmContactAndEducation(page);
  const expectedJobs = await listJobs(user);

  await decideCard(page, 'Job 1 of 3', 'Delete');
  await getButton(page, 'Undo').click();

  await expect(page.getByText('Job 1 of 3')).toBeVisible();
  expect(await listJobs(user)).toEqual(expectedJobs);
});

test('an unreadable file names its cause and can be replaced', async ({page}) => {
  await openUpload(page);

  await chooseFile(page, RESUME_PATHS.scanned);
  await expect(page.getByRole('alert')).toContainText(/Couldn't read this file.*scan or photo/);
  await chooseFile(page, RESUME_PATHS.pdf, 'Retry with another file');

  await expect(page.getByText('adaeze.okonkwo@example.com')).toBeVisible();
});

test('an oversized file is refused with the limit', async ({page}) => {
  await openUpload(page);
  const buffer = Buffer.alloc(6 * 1024 * 1024);

  await chooseFile(page, {name: 'portfolio.pdf', mimeType: 'application/pdf', buffer});

  await expect(page.getByRole('alert')).toContainText('larger than 5 MB');
  await expect(getButton(page, 'Paste the text instead')).toBeEnabled();
});

test('pasted text opens Fact Review', async ({page}) => {
  const user = await openUpload(page);
  const text = readFileSync(RESUME_PATHS.text, 'utf8');

  await getButton(page, 'Paste the text instead').click();
  await page.getByLabel('Resume text').fill(text);
  await getButton(page, 'Read my resume').click();

  await expect(getButton(page, 'Confirm my details')).toBeVisible();
  expect(await listJobs(user)).not.toHaveLength(0);
});

test('a user without a resume finishes onboarding by hand', async ({page}) => {
  const user = await openUpload(page);

  await getButton(page, 'No resume? Add jobs by hand').click();
  await getButton(page, 'Add a name').click();
  await page.getByLabel('Full name').fill('Sam Rivera');
  await getButton(page, 'Save and confirm').click();
  await getButton(page, 'Add a job').click();
  await page.getByLabel('Employer', {exact: true}).fill('Birch Bank');
  await getButton(page, 'Save').click();
  await decideCard(page, 'Job 1 of 1', 'Continue');
  await page.getByLabel('Target titles', {exact: true}).fill('Chief of staff');
  await getButton(page, 'Finish').click();

  await expect(page.getByRole('tab', {name: 'Facts'})).toBeVisible();
  expect(await user.call('GET', '/account')).toMatchObject({
    fullName: 'Sam Rivera',
    targetTitles: ['Chief of staff'],
  });
});

test('a second upload proposes jobs and changes no saved one', async ({page}) => {
  const user = await createOnboardedUser();
  const savedJobs = await listJobs(user);
  await openApp(page, user);

  await page.getByRole('tab', {name: 'Facts'}).click();
  await getButton(page, 'Upload another resume').click();
  await chooseFile(page, RESUME_PATHS.docx);

  await expect(page.getByText('We kept what you saved')).toBeVisible();
  const confirmedJobs = (await listJobs(user)).filter(job => job.confirmed);
  expect(confirmedJobs).toEqual(savedJobs.map(job => ({...job, sortIndex: expect.any(Number)})));
});
