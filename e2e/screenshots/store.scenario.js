import {setDevSwitch} from '../support/devSwitches';
import {createOnboardedUser, openApp, test} from './support';
import {failRequests, holdRequests, pressButton} from './support/actions';
import {spendSignupCredits} from './support/data';

const MESSAGES_BY_OUTCOME = {
  refused: "The payment didn't go through.",
  success: '10 credits added.',
  pending: 'Waiting for your payment',
};

test('zero balance and purchases', async ({page, context, capture}) => {
  const user = await createOnboardedUser();
  await spendSignupCredits(user);
  await openApp(page, user);
  await pressButton(page, '0 credits');
  await capture('zero-balance', 'Your balance');
  for (const [outcome, message] of Object.entries(MESSAGES_BY_OUTCOME)) {
    await setDevSwitch(page, 'billingOutcome', outcome);
    await pressButton(page, /^Buy 10 credits/);
    await capture(`purchase-${outcome}`, message);
  }
  await context.setOffline(true);
  await capture('offline', 'Your balance');
});

test('loading and error', async ({page, capture}) => {
  await failRequests(page, '/credits');
  const releaseRequests = await holdRequests(page, '/credits');
  await openApp(page, await createOnboardedUser());
  await pressButton(page, 'Store');
  await capture('loading');
  releaseRequests();
  await capture('error', "We couldn't load this");
});
