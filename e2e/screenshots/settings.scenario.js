import {createOnboardedUser, openApp, test} from './support';
import {closeSheet, openTab, pressButton} from './support/actions';

test('settings, privacy and deletion', async ({page, context, capture}) => {
  await openApp(page, await createOnboardedUser());
  await openTab(page, 'Settings');
  await capture('filled', 'Maya Castillo');
  await pressButton(page, 'Sign out');
  await capture('sign-out-sheet');
  await closeSheet(page);
  await pressButton(page, 'Privacy and your data');
  await capture('privacy');
  await capture('privacy-consent', 'Give permission');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await capture('delete-account');
  await context.setOffline(true);
  await capture('delete-account-offline', 'Type DELETE to confirm');
});

test('an ended session', async ({page, capture}) => {
  const user = await createOnboardedUser();
  await user.call('DELETE', '/account');
  await openApp(page, user);
  await capture('session-ended', 'Your session has ended.');
});

test('denied reminders and unsynced edits', async ({page, context, capture}) => {
  await page.addInitScript(() =>
    localStorage.setItem('proofline.dev.reminderPermission', 'denied'),
  );
  await openApp(page, await createOnboardedUser({applicationCount: 1}));
  await pressButton(page, /^Northwind/);
  await page.getByText('Jordan Okafor').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Add contact');
  await page.getByRole('textbox', {name: 'Name'}).fill('Priya Raman');
  await pressButton(page, 'Save');
  await capture('contact-unsynced', 'Priya Raman');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await capture('reminders-denied', "Blocked in your phone's settings");
  await pressButton(page, 'Sign out');
  await capture('sign-out-unsynced', "hasn't synced yet");
});
