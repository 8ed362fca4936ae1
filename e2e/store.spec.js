import {randomUUID} from 'node:crypto';
import {
  createEmailAddress,
  createOnboardedUser,
  createUser,
  expect,
  openApp,
  test,
} from './support';
import {setDevSwitch} from './support/devSwitches';
import {signInWithCode} from './support/signIn';

const getBalance = (page, count) => page.getByLabel(`Your balance: ${count} credits`);
const getBuyButton = page => page.getByRole('button', {name: /^Buy 10 credits/});

async function openStore(page, billingOutcome = 'success') {
  const user = await createOnboardedUser();
  await openApp(page, user);
  await setDevSwitch(page, 'billingOutcome', billingOutcome);
  await page.getByRole('button', {name: '2 credits'}).click();
  return user;
}

async function completeOnboarding(email) {
  const user = await createUser(email);
  const job = {id: randomUUID(), employer: 'Alder', title: 'Analyst', confirmed: true, facts: []};
  await user.call('PUT', '/facts', {jobs: [job]});
  await user.call('PATCH', '/account', {isOnboarded: true});
}

test('acceptance 1: a new account has 2 credits and 5 free searches', async ({page}) => {
  const email = createEmailAddress();
  await completeOnboarding(email);
  await page.goto('/');
  await signInWithCode(page, email);

  await page.getByRole('button', {name: '2 credits'}).click();
  await expect(getBalance(page, 2)).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Find roles'}).click();

  await expect(page.getByText('5 free searches left')).toBeVisible();
});

test('a paid pack raises the balance and enters the history', async ({page}) => {
  await openStore(page);

  await page.getByRole('button', {name: /^Buy 25 credits/}).click();

  await expect(page.getByText('25 credits added.')).toBeVisible();
  await expect(getBalance(page, 27)).toBeVisible();
  await expect(page.getByText('Bought 25 credits')).toBeVisible();
});

for (const [outcome, expectedMessage] of [
  ['cancelled', 'Purchase cancelled.'],
  ['refused', "The payment didn't go through."],
]) {
  test(`a ${outcome} purchase adds no credits`, async ({page}) => {
    const user = await openStore(page, outcome);

    await getBuyButton(page).click();

    await expect(page.getByText(expectedMessage)).toBeVisible();
    expect(await user.call('GET', '/credits')).toMatchObject({balance: 2});
  });
}

test('a pending purchase is granted once it is approved', async ({page}) => {
  await openStore(page, 'pending');
  await getBuyButton(page).click();
  await expect(page.getByText('Waiting for your payment')).toBeVisible();
  await expect(getBalance(page, 2)).toBeVisible();

  await page.evaluate(() => window.dispatchEvent(new Event('proofline:approve-purchases')));

  await expect(getBalance(page, 12)).toBeVisible();
  await expect(page.getByText('Waiting for your payment')).toBeHidden();
});

test('an app closed between payment and grant gets its credits at the next start', async ({
  page,
}) => {
  await openStore(page);
  await page.route('**/purchases/verify', route => route.abort());
  await getBuyButton(page).click();
  await expect(page.getByText('Your payment is safe')).toBeVisible();
  await page.unrouteAll();

  await page.reload();

  await expect(page.getByText('10 credits added.')).toBeVisible();
  await expect(page.getByRole('button', {name: '12 credits'})).toBeVisible();
});

test('buying is disabled offline', async ({page, context}) => {
  await openStore(page);
  await expect(getBuyButton(page)).toBeEnabled();

  await context.setOffline(true);

  await expect(getBuyButton(page)).toBeDisabled();
});
