import {createOnboardedUser, expect, openApp, test} from './support';
import {signInWithCode} from './support/signIn';

const DARK_TEXT_COLOR = 'rgb(235, 239, 244)';

async function openSettings(page, userOptions) {
  const user = await createOnboardedUser(userOptions);
  await openApp(page, user);
  await page.getByRole('tab', {name: 'Settings'}).click();
  return user;
}

async function deleteAccount(page) {
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByText('Your account and its data were deleted.')).toBeVisible();
}

test('acceptance 12: signing in after deletion shows an empty onboarding', async ({page}) => {
  const user = await openSettings(page, {applicationCount: 2});

  await deleteAccount(page);
  await signInWithCode(page, user.email);
  await page.getByRole('button', {name: 'Get started'}).click();

  await expect(page.getByRole('button', {name: 'Choose a file'})).toBeVisible();
  await expect(user.call('GET', '/account')).rejects.toThrow('401');
});

test('deletion leaves no account data on the device', async ({page}) => {
  const user = await openSettings(page);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Castillo');

  await deleteAccount(page);

  await expect.poll(readStorage).not.toMatch(new RegExp(`Castillo|${user.email}|${user.token}`));
});

test('signing out revokes the token', async ({page}) => {
  const user = await openSettings(page);

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByLabel('Sign out', {exact: true}).click();

  await expect(page.getByRole('button', {name: 'Email me a code'})).toBeVisible();
  await expect(user.call('GET', '/account')).rejects.toThrow('401');
});

test('the dark appearance survives a restart', async ({page}) => {
  await openSettings(page);
  await page.getByRole('radio', {name: 'Dark'}).click();

  await page.reload();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
  await expect(page.getByText('Manage facts')).toHaveCSS('color', DARK_TEXT_COLOR);
});
