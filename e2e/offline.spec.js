import {createOnboardedUser, expect, openApp, test} from './support';

const API_PATTERN = `${process.env.E2E_API_URL}/**`;
const CONTACT_NAME = 'Priya Raman';
// The app checks a lost connection again every 5 s.
const RECONNECT_OPTIONS = {timeout: 30000};

function waitUntilStored(page, text) {
  return page.waitForFunction(value => Object.values(localStorage).join('').includes(value), text);
}

/** Open an account whose newest application is unapproved, and wait for its prefetch. */
async function openCachedAccount(page) {
  const user = await createOnboardedUser({applicationCount: 2});
  const [application] = await user.call('GET', '/applications');
  await openApp(page, user);
  await waitUntilStored(page, `"queryKey":["applications","${application.id}"]`);
  return {user, application};
}

// The app's own files must still load, as they do on a phone, so only the API is blocked.
async function restartOffline(page) {
  await page.route(API_PATTERN, route => route.abort());
  await page.reload();
  await expect(page.getByText('Offline.').first()).toBeVisible();
}

const openDetail = page => page.getByRole('button', {name: /^Details for/}).click();

async function addContact(page) {
  await page.getByRole('button', {name: 'Add contact'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill(CONTACT_NAME);
  await page.getByRole('button', {name: 'Save', exact: true}).click();
}

async function listContacts({user, application}) {
  const {contacts} = await user.call('GET', `/applications/${application.id}`);
  return contacts.map(({name, replied}) => ({name, replied}));
}

test('a cold start offline reads an unopened draft and the facts', async ({page}) => {
  await openCachedAccount(page);

  await restartOffline(page);

  await expect(page.getByRole('button', {name: 'Paste link'})).toBeDisabled();
  await page.getByRole('button', {name: /to (review|check)$/}).click();
  await expect(page.getByText(/Covers \d+ of \d+ posting keywords/)).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Facts'}).click();
  await expect(page.getByText('Alder Logistics').first()).toBeVisible();
});

test('offline edits survive a restart and reach the server as one contact', async ({page}) => {
  const account = await openCachedAccount(page);
  await restartOffline(page);
  await openDetail(page);
  await addContact(page);
  await page.getByRole('switch', {name: `${CONTACT_NAME} replied`}).click();
  await page.waitForFunction(
    name => Object.values(localStorage).join('').split(name).length === 3,
    CONTACT_NAME,
  );

  await page.reload();
  await openDetail(page);
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  await page.unroute(API_PATTERN);

  await expect(page.getByText('Pending', {exact: true})).toBeHidden(RECONNECT_OPTIONS);
  await expect.poll(() => listContacts(account)).toEqual([{name: CONTACT_NAME, replied: true}]);
});

test('a lost response does not duplicate the contact', async ({page}) => {
  const account = await openCachedAccount(page);
  await openDetail(page);
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/contacts/*', dropResponse, {times: 1});
  const retryResponse = page.waitForResponse('**/contacts/*');

  await addContact(page);
  await retryResponse;

  expect(await listContacts(account)).toEqual([{name: CONTACT_NAME, replied: false}]);
});

test('an edit that the server refuses is reported', async ({page}) => {
  const {user, application} = await openCachedAccount(page);
  await restartOffline(page);
  await openDetail(page);
  await addContact(page);
  await page.getByRole('button', {name: 'Back'}).click();

  await user.call('DELETE', `/applications/${application.id}`);
  await page.unroute(API_PATTERN);

  await expect(page.getByRole('alert').filter({hasText: CONTACT_NAME})).toContainText(
    "wasn't saved",
    RECONNECT_OPTIONS,
  );
});
