import {randomUUID} from 'node:crypto';
import {callApi, createOnboardedUser, expect, openApp, test} from './support';
import {DRAFT_TIMEOUT_MS, getButton, openReview, POSTING_URLS, startDraft} from './support/drafts';

const ROUTES_FACT = 'Cut average delivery time 18% across 14 Midwest depots by redesigning routes';
const REWORDED_LINE = /^Changed: Redesigned routes/;

let user;

test.beforeEach(async ({page}) => {
  user = await createOnboardedUser();
  await openApp(page, user);
});

const getSheet = page => page.getByRole('dialog');

async function reopenReview(page) {
  await page.reload();
  await page.getByRole('button', {name: /^Northwind/}).click();
  await expect(page.getByRole('tab', {name: 'Cover letter'})).toBeVisible();
}

test('acceptance 5: a failed draft returns its credit', async ({page}) => {
  await startDraft(page, user, POSTING_URLS.failing);

  await expect(page.getByText('Draft failed, credit returned.')).toBeVisible({
    timeout: DRAFT_TIMEOUT_MS,
  });
  const [application] = await user.call('GET', '/applications');
  expect(application.latestDraftStatus).toBe('failed');
  await getButton(page, 'Back to tracker').click();
  await page.getByRole('button', {name: /^2 credits/}).click();
  await expect(page.getByText('Draft failed, credit returned', {exact: true}).last()).toBeVisible();
});

test('acceptance 6: an invented number is marked and blocks Approve all', async ({page}) => {
  await openReview(page, user, POSTING_URLS.inventing);

  await expect(page.getByRole('button', {name: /^Check this: .*20%/})).toBeVisible();
  await expect(getButton(page, 'Approve all')).toBeDisabled();
});

test('acceptance 7: a changed line shows its source, and rejecting restores it', async ({page}) => {
  await openReview(page, user, POSTING_URLS.ordinary);

  await page.getByRole('button', {name: REWORDED_LINE}).click();
  await expect(getSheet(page).getByText('Why it changed')).toBeVisible();
  await expect(getSheet(page).getByText('Confirmed fact · Alder Logistics')).toBeVisible();
  // Once as the original, and once as the fact.
  await expect(getSheet(page).getByText(ROUTES_FACT, {exact: true})).toHaveCount(2);
  await getButton(page, 'Keep original').click();
  await page.keyboard.press('Escape');

  await expect(getButton(page, `Original kept: ${ROUTES_FACT}`)).toBeVisible();
});

async function useRevision(page) {
  await getButton(page, 'Request revision').click();
  await page.getByLabel('What should change?').fill('Make the letter shorter.');
  await getButton(page, 'Use my revision').click();
  await expect(page.getByText('Working on your revision')).toBeVisible();
  await expect(getButton(page, 'Approve all')).toBeVisible({timeout: DRAFT_TIMEOUT_MS});
}

test('acceptance 8: Request revision is hidden after the one revision', async ({page}) => {
  await openReview(page, user, POSTING_URLS.ordinary);

  await useRevision(page);
  await reopenReview(page);

  await expect(getButton(page, 'Request revision')).toHaveCount(0);
});

test('acceptance 11: the model receives placeholders for contact details', async ({page}) => {
  const phone = '(773) 555-0182';
  const text = `Ran a mentoring desk at ${user.email} and ${phone}`;
  await user.call('PUT', '/facts', {additional: [{id: randomUUID(), text, confirmed: true}]});

  await openReview(page, user, POSTING_URLS.ordinary);

  const requests = JSON.stringify(await callApi('GET', '/dev/model/requests'));
  expect(requests).toContain('Ran a mentoring desk at [EMAIL_1] and [PHONE_1]');
  for (const detail of [user.email, '555-0182', 'maya.castillo', '555-0147', 'linkedin.com']) {
    expect(requests).not.toContain(detail);
  }
});

test('an edit survives a revision and a restart', async ({page}) => {
  const wording = 'Cut average delivery time 18% by redesigning routes';
  await openReview(page, user, POSTING_URLS.ordinary);
  await page.getByRole('button', {name: REWORDED_LINE}).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Your wording', {exact: true}).fill(wording);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.keyboard.press('Escape');

  await useRevision(page);
  await reopenReview(page);

  await expect(getButton(page, `Your wording: ${wording}`)).toBeVisible();
});

test('cancelling before the model call returns the credit', async ({page}) => {
  await startDraft(page, user, POSTING_URLS.ordinary);

  await getButton(page, 'Cancel and keep my credit').click();

  await expect(page.getByText('Draft cancelled, credit returned.')).toBeVisible();
  expect((await user.call('GET', '/credits')).balance).toBe(2);
});

test('a draft arrives by polling when the socket is down', async ({page}) => {
  await page.routeWebSocket(/progress$/, socket => socket.close());
  await page.reload();

  await startDraft(page, user, POSTING_URLS.ordinary);

  await expect(getButton(page, 'Approve all')).toBeVisible({timeout: DRAFT_TIMEOUT_MS});
});
