import {createUser, expect, openApp, test} from './support';

test('a revoked token returns the user to sign-in', async ({page}) => {
  const user = await createUser();
  await user.call('DELETE', '/auth/session');

  await openApp(page, user);

  await expect(page.getByRole('button', {name: 'Email me a code'})).toBeVisible();
});

test('a launch without the server opens from the cache', async ({page}) => {
  const user = await createUser();
  await openApp(page, user);
  await page.waitForFunction(
    email => Object.values(localStorage).some(value => value.includes(email)),
    user.email,
  );
  await page.route(`${process.env.E2E_API_URL}/**`, route => route.abort());

  await page.reload();

  await expect(page.getByText('Offline.', {exact: true})).toBeVisible();
});
