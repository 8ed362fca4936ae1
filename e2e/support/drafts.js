import {expect} from '@playwright/test';

export const POSTING_URLS = {
  ordinary: 'https://careers.northwind.example/jobs/4821',
  failing: 'https://careers.faultline.example/jobs/1',
  slow: 'https://careers.slowwater.example/jobs/1',
  inventing: 'https://careers.roundup.example/jobs/1',
};

// Covers the cancel window and the model's retries.
export const DRAFT_TIMEOUT_MS = 45000;

export const getButton = (page, name) => page.getByRole('button', {name, exact: true});

/** From the tracker, paste `url` and start its draft. The account declines every question first. */
export async function startDraft(page, user, url) {
  const {posting} = await user.call('POST', '/postings/read', {url});
  for (const question of posting.questions) {
    await user.call('PUT', `/postings/${posting.id}/questions/${question.id}`, {answer: null});
  }
  await getButton(page, 'Paste link').click();
  await page.getByLabel('Posting link', {exact: true}).fill(url);
  await page.getByLabel('Posting link', {exact: true}).press('Enter');
  await expect(page.getByText('What they ask for')).toBeVisible();
  await getButton(page, 'Draft (1 credit)').click();
  await getButton(page, 'Agree and draft').click();
}

export async function openReview(page, user, url) {
  await startDraft(page, user, url);
  await expect(getButton(page, 'Approve all')).toBeVisible({timeout: DRAFT_TIMEOUT_MS});
}
