import {expect} from '@playwright/test';
import {getSignInCode} from './accounts';

/** From the sign-in screen, ask for a code and return the one that arrived for `email`. */
export async function requestCode(page, email) {
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  return getSignInCode(email);
}

export async function signInWithCode(page, email) {
  const code = await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(code);
}
