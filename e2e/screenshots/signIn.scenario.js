import {requestCode} from '../support/signIn';
import {createEmailAddress, test} from './support';
import {pressButton} from './support/actions';

test('sign-in and its errors', async ({page, context, capture}) => {
  await page.goto('/');
  await capture('empty', 'Tailored to the role.');
  await pressButton(page, 'Email me a code');
  await capture('invalid', 'Enter your email address.');
  const code = await requestCode(page, createEmailAddress());
  await capture('code');
  await page.getByLabel('6-digit code').fill(code === '111111' ? '222222' : '111111');
  await capture('code-wrong', "That code isn't right.");
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await capture('offline', 'Offline.');
});
