import {expect} from '@playwright/test';
import {getButton} from './drafts';

/** On the Questions screen, answer "I don't have this" up to the optional last question. */
export async function declineQuestions(page) {
  const position = page.getByText(/^\d+ of \d+$/);
  const [current, total] = (await position.textContent()).split(' of ').map(Number);
  for (let number = current; number <= total; number += 1) {
    await expect(position).toHaveText(`${number} of ${total}`);
    await getButton(page, "I don't have this").click();
  }
  await expect(page.getByRole('heading', {name: 'Last question'})).toBeVisible();
}
