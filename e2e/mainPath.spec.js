import {extractPageTexts} from './documents/pdfSupport';
import {createEmailAddress, expect, test} from './support';
import {exportDocument} from './support/documents';
import {DRAFT_TIMEOUT_MS, getButton, POSTING_URLS} from './support/drafts';
import {declineQuestions} from './support/questions';
import {chooseFile, confirmContactAndEducation, decideCard, RESUME_PATHS} from './support/resumes';
import {signInWithCode} from './support/signIn';

const ANSWER = 'Analyzed claims data in SQL to find 3 regions with unmet demand';
const MOTIVATION = 'My parents run an independent store that uses your checkout.';

async function confirmResume(page) {
  await getButton(page, 'Get started').click();
  await chooseFile(page, RESUME_PATHS.docx);
  await confirmContactAndEducation(page);
  for (const number of [1, 2, 3]) {
    await decideCard(page, `Job ${number} of 3`, 'Confirm this job');
  }
  await getButton(page, 'Confirm activity').click();
  await getButton(page, 'Confirm these').click();
  await getButton(page, 'Drop all').click();
  await decideCard(page, 'All checked', 'Continue');
  await getButton(page, 'Finish').click();
}

async function draftFromLink(page) {
  await getButton(page, 'Paste link').click();
  await page.evaluate(url => navigator.clipboard.writeText(url), POSTING_URLS.ordinary);
  await getButton(page, 'Paste').click();
  await expect(page.getByText('What they ask for')).toBeVisible();
  await getButton(page, 'Draft (1 credit)').click();
  await page.getByLabel('Your answer').fill(ANSWER);
  await getButton(page, 'Confirm as a fact').click();
  await page.getByRole('radio', {name: /Larkspur Therapeutics/}).click();
  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
  await declineQuestions(page);
  await page.getByLabel('Why this company?').fill(MOTIVATION);
  await getButton(page, 'Start draft (1 credit)').click();
  await getButton(page, 'Agree and draft').click();
}

async function reviewAndApprove(page) {
  const changedLine = page.getByRole('button', {name: /^(Changed|Added): /}).first();
  await changedLine.click({timeout: DRAFT_TIMEOUT_MS});
  await expect(page.getByText(/^Confirmed fact · /).first()).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Approve all').click();
}

test('a new student goes from sign-in to two exported PDFs', async ({page}) => {
  test.slow();
  await page.goto('/');
  await signInWithCode(page, createEmailAddress());
  await confirmResume(page);
  await draftFromLink(page);
  await reviewAndApprove(page);

  const resume = await exportDocument(page, 'resume', 'Share PDF');
  const letter = await exportDocument(page, 'cover letter', 'Share PDF');
  await getButton(page, 'Back').click();

  expect(resume.fileName).toBe('Okonkwo_Adaeze_Northwind_Resume.pdf');
  const [resumeText] = extractPageTexts(resume.bytes);
  expect(resumeText).toContain('adaeze.okonkwo@example.com');
  expect(resumeText).toContain(ANSWER);
  expect(letter.fileName).toBe('Okonkwo_Adaeze_Northwind_Cover_Letter.pdf');
  const [letterText] = extractPageTexts(letter.bytes);
  expect(letterText).toContain('Dear Northwind Recruiting Team:');
  expect(letterText).toContain(MOTIVATION);
  expect(letterText).toContain('Sincerely, Adaeze Okonkwo');
  await expect(
    getButton(page, 'Northwind, Product Manager Intern, Approved, Ready to send'),
  ).toBeVisible();
  await expect(getButton(page, '1 credit')).toBeVisible();
});
