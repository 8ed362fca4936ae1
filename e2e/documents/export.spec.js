import {randomUUID} from 'node:crypto';
import {createOnboardedUser, expect, openApp, test} from '../support';
import {exportDocument} from '../support/documents';
import {DRAFT_TIMEOUT_MS, getButton} from '../support/drafts';
import {buildLines, extractPageTexts, parseResume} from './pdfSupport';

const POSTING = {
  title: 'Product Manager Intern',
  company: 'A/B Labs',
  text: `About the role: you will own the roadmap of our routing product and work with engineers.
    Requirements:
    - Experience with SQL and dashboards
    - Experience with operations and process design
    - Enrolled in an MBA program, with clear written and spoken communication`,
};

async function createDraft(user) {
  await user.call('PATCH', '/account', {hasModelConsent: true});
  const {text, ...names} = POSTING;
  const {posting} = await user.call('POST', '/postings/text', {text});
  await user.call('PATCH', `/postings/${posting.id}`, names);
  const request = {postingId: posting.id, idempotencyKey: randomUUID()};
  const {id} = await user.call('POST', '/drafts', request);
  const getDraft = () => user.call('GET', `/drafts/${id}`);
  await expect.poll(getDraft, {timeout: DRAFT_TIMEOUT_MS}).toMatchObject({status: 'ready'});
  return getDraft();
}

async function approveAndOpen(page, user, draft) {
  await user.call('POST', `/drafts/${draft.id}/approval`);
  await openApp(page, user);
  await page.getByRole('button', {name: /A\/B Labs/}).click();
}

test('a rejected line prints its original and a removed line is absent', async ({page}) => {
  const user = await createOnboardedUser();
  const draft = await createDraft(user);
  const rejected = draft.resumeLines.find(line => line.changeType === 'reworded');
  const removed = draft.resumeLines.findLast(line => line.changeType === 'unchanged');
  const decideLine = (line, body) => user.call('PUT', `/drafts/${draft.id}/lines/${line.id}`, body);
  await decideLine(rejected, {decision: 'rejected'});
  await decideLine(removed, {decision: 'edited', editedText: ''});
  await approveAndOpen(page, user, draft);

  const [text] = extractPageTexts((await exportDocument(page, 'resume', 'Share PDF')).bytes);

  expect(text).toContain(rejected.originalText);
  expect(text).not.toContain(rejected.newText);
  expect(text).not.toContain(removed.originalText);
});

for (const [formatName, extension] of [
  ['Share PDF', 'pdf'],
  ['Share Word file', 'docx'],
]) {
  test(`the ${extension} export has a valid name and every job`, async ({page}, testInfo) => {
    const user = await createOnboardedUser();
    const {jobs} = await user.call('GET', '/facts');
    await approveAndOpen(page, user, await createDraft(user));

    const file = await exportDocument(page, 'resume', formatName);

    expect(file.fileName).toBe(`Castillo_Maya_A-B-Labs_Resume.${extension}`);
    expect(parseResume(file, testInfo).jobs.map(job => job.title)).toEqual(
      jobs.filter(job => job.kind === 'experience').map(job => job.title),
    );
  });
}

test('removing the offered lines brings a long resume to one page', async ({page}) => {
  const user = await createOnboardedUser();
  const {jobs} = await user.call('GET', '/facts');
  const facts = buildLines(6).map(text => ({
    id: randomUUID(),
    text: `${text} ${'Reconciled each ledger entry with its carrier invoice. '.repeat(15)}`,
    confirmed: true,
  }));
  await user.call('PUT', '/facts', {jobs: [{...jobs[0], facts}]});
  await approveAndOpen(page, user, await createDraft(user));
  await getButton(page, 'Preview resume, 2 pages').click();
  await getButton(page, 'Choose lines to remove').click();

  for (const depotNumber of [6, 5, 4, 3]) {
    await page.getByRole('button', {name: new RegExp(`^Remove: .*depot ${depotNumber}`)}).click();
  }

  await expect(page.getByText('Your resume now fits on one page.')).toBeVisible();
});
