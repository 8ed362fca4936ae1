import {STORAGE_KEYS} from '../dev/fakes/storageKeys';
import {createOnboardedUser, expect, openApp, test} from './support';

// The fifth demo application is in stage "approved".
const APPLICATION_COUNT = 5;

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

function listReminderTimes(page) {
  return page.evaluate(key => {
    const reminders = JSON.parse(localStorage.getItem(key) ?? '[]');
    return reminders.map(({timestamp}) => new Date(timestamp).toLocaleString('sv'));
  }, STORAGE_KEYS.reminders);
}

for (const timezoneId of ['America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    // New York changes its clocks on 11 March 2040, between the two dates.
    test('acceptance 9: applied on 1 March shows a follow-up on 15 March', async ({page}) => {
      const user = await createOnboardedUser({applicationCount: APPLICATION_COUNT});
      await page.clock.install({time: new Date('2040-03-03T12:00:00Z')});
      await openApp(page, user);
      await page.getByRole('button', {name: /Ready to send$/}).click();

      await getButton(page, 'Mark applied').click();
      await page.locator('input[type=date]').fill('2040-03-01');
      await getButton(page, 'Save').click();

      await expect(page.getByText('Applied Mar 1 · Follow up Mar 15')).toBeVisible();
      await expect.poll(() => listReminderTimes(page)).toEqual(['2040-03-15 09:00:00']);
      await getButton(page, 'Back').click();
      await expect(page.getByRole('button', {name: /Applied, Follow up Mar 15$/})).toBeVisible();
      expect(await user.call('GET', '/applications')).toContainEqual(
        expect.objectContaining({
          stage: 'applied',
          appliedAt: '2040-03-01',
          followUpDate: '2040-03-15',
        }),
      );
    });
  });
}

test('a tapped reminder opens its application', async ({page}) => {
  const user = await createOnboardedUser({applicationCount: 1});
  const [{id, company}] = await user.call('GET', '/applications');
  await openApp(page, user);
  await expect(getButton(page, 'Paste link')).toBeVisible();

  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('proofline:open-reminder', {detail})),
    id,
  );

  await expect(page.getByRole('heading', {name: company})).toBeVisible();
});

test('a deleted application leaves the tracker', async ({page}) => {
  const user = await createOnboardedUser({applicationCount: 1});
  await openApp(page, user);
  await page.getByRole('button', {name: /^Northwind/}).click();

  await getButton(page, 'Delete application').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No applications yet — paste a posting link.')).toBeVisible();
  expect(await user.call('GET', '/applications')).toEqual([]);
});
