import {createUser, expect, openApp, test} from './support';

test('a revoked token returns the user to sign-in', async ({page}) => {
  const user = await createUser();
  await user.call('DELETE', '/auth/session');

  await openApp(page, user);

  await expect(page.getByRole('button', {name: 'Email me a code'})).toBeVisible();
});
