import {createEmailAddress, createOnboardedUser, expect, test} from './support';
import {setDevSwitch} from './support/devSwitches';
import {requestCode, signInWithCode} from './support/signIn';

const getAppleButton = page => page.getByRole('button', {name: 'Continue with Apple'});

test.beforeEach(({page}) => page.goto('/'));

test('a wrong code is refused and the right one then signs in', async ({page}) => {
  const code = await requestCode(page, createEmailAddress());

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await page.keyboard.type(code);

  await expect(page.getByText('Welcome to Proofline')).toBeVisible();
});

test('a session survives a restart', async ({page}) => {
  const user = await createOnboardedUser();
  await signInWithCode(page, user.email);
  await expect(page.getByRole('tab', {name: 'Tracker'})).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Tracker'})).toBeVisible();
});

test('platform sign-in creates an account', async ({page}) => {
  await setDevSwitch(page, 'signInEmail', createEmailAddress());

  await getAppleButton(page).click();

  await expect(page.getByText('Welcome to Proofline')).toBeVisible();
});

test('platform sign-in opens the existing account of its address', async ({page}) => {
  const user = await createOnboardedUser();
  await setDevSwitch(page, 'signInEmail', user.email);

  await getAppleButton(page).click();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await expect(page.getByText(user.email)).toBeVisible();
});

test('a failed platform sign-in says what to do', async ({page}) => {
  await setDevSwitch(page, 'signInOutcome', 'failed');

  await getAppleButton(page).click();

  await expect(page.getByRole('alert')).toContainText('use an emailed code');
});
