import {createOnboardedUser, expect, openApp, test} from './support';
import {getButton, POSTING_URLS} from './support/drafts';
import {declineQuestions} from './support/questions';

const POSTING_TEXT = `Requirements
- Experience building dashboards in SQL
- Clear written communication`;

async function openPasteLink(page) {
  const user = await createOnboardedUser();
  await openApp(page, user);
  await getButton(page, 'Paste link').click();
  return user;
}

async function submitLink(page, link) {
  await page.getByLabel('Posting link', {exact: true}).fill(link);
  await getButton(page, 'Draft (1 credit)').click();
}

const getBalance = async user => (await user.call('GET', '/credits')).balance;

async function expectDraftStarted(page, user) {
  await getButton(page, 'Agree and draft').click();
  await expect.poll(() => getBalance(user)).toBe(1);
}

test('acceptance 3: a blocked site is explained and costs nothing', async ({page}) => {
  const user = await openPasteLink(page);

  await submitLink(page, 'https://jobs.blocked.example/1');

  await expect(page.getByText('This site blocks reading')).toBeVisible();
  expect(await getBalance(user)).toBe(2);
});

test('acceptance 4: a missing skill is asked about before drafting', async ({page}) => {
  const user = await openPasteLink(page);
  await submitLink(page, POSTING_URLS.ordinary);
  await expect(page.getByLabel(/^Not in your facts: .*A\/B test/)).toBeVisible();

  await getButton(page, 'Draft (1 credit)').click();

  await expect(page.getByRole('heading', {name: 'A quick question'})).toBeVisible();
  expect(await user.call('GET', '/applications')).toEqual([]);
  expect(await getBalance(user)).toBe(2);
});

test('an answer becomes a fact of the chosen job, and drafting follows', async ({page}) => {
  const answer = 'Tested two tracking emails with 600 shippers';
  const user = await openPasteLink(page);
  await submitLink(page, `Look at this one: ${POSTING_URLS.ordinary} `);
  await expect(page.getByText('What they ask for')).toBeVisible();
  await getButton(page, 'Draft (1 credit)').click();

  await page.getByLabel('Your answer').fill(answer);
  await getButton(page, 'Confirm as a fact').click();
  await page
    .getByRole('radio', {name: /Alder Logistics/})
    .first()
    .click();
  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
  await declineQuestions(page);
  await getButton(page, 'Start draft (1 credit)').click();
  await expectDraftStarted(page, user);

  const {jobs} = await user.call('GET', '/facts');
  const job = jobs.find(({facts}) => facts.some(fact => fact.text === answer));
  expect(job.employer).toBe('Alder Logistics');
});

test('a link that is not http or https is refused and stays in the field', async ({page}) => {
  const link = 'ftp://files.northwind.example/role.txt';
  await openPasteLink(page);

  await submitLink(page, link);

  await expect(page.getByText(/That isn't a web link/)).toBeVisible();
  await expect(page.getByLabel('Posting link', {exact: true})).toHaveValue(link);
});

test('pasted text is drafted once its title and company are given', async ({page}) => {
  const user = await openPasteLink(page);
  await submitLink(page, 'https://jobs.blocked.example/1');
  await expect(page.getByText('This site blocks reading')).toBeVisible();
  await getButton(page, 'Paste the text instead').click();
  await page.getByLabel('Posting text').fill(POSTING_TEXT);
  await getButton(page, 'Draft (1 credit)').click();
  await expect(page.getByText('What they ask for')).toBeVisible();

  await getButton(page, 'Draft (1 credit)').click();
  await page.getByLabel('Job title', {exact: true}).fill('Strategy Intern');
  await page.getByLabel('Company', {exact: true}).fill('Fernhill');
  await getButton(page, 'Save').click();
  await getButton(page, 'Draft (1 credit)').click();
  await expectDraftStarted(page, user);

  expect(await user.call('GET', '/applications')).toMatchObject([
    {title: 'Strategy Intern', company: 'Fernhill'},
  ]);
});
