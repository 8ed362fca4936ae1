import {act, screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {creditsQueryKey} from '../../queries/credits';
import {buildPurchase} from '../../testing/buildPurchase';
import {createMockServices} from '../../testing/createMockServices';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {StoreScreen} from './StoreScreen';

const PURCHASE = buildPurchase();

async function renderStore({billing: billingOverrides, history = [], ...options} = {}) {
  let balance = 2;
  const billing = {...createMockServices().billing, ...billingOverrides};
  const view = renderScreen(StoreScreen, {
    services: {billing},
    api: {
      getCredits: async () => ({balance, history}),
      verifyPurchase: async () => {
        balance += 10;
        return {status: 'granted', creditCount: 10, balance};
      },
    },
    ...options,
  });
  // The first pass loads the balance, and the second loads the packs.
  await advanceTimers();
  await advanceTimers();
  return {...view, billing};
}

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', {name}));
  await advanceTimers();
}

async function buyPack({result = {status: 'success', purchase: PURCHASE}, serverError} = {}) {
  const view = await renderStore();
  view.billing.buy.mockResolvedValue(result);
  if (serverError) {
    view.api.verifyPurchase.mockRejectedValueOnce(new ApiError(serverError));
  }
  await pressButton(view.user, 'Buy 10 credits for $9.99');
  return view;
}

function buildTransaction(overrides) {
  return {id: 'row-1', kind: 'draft', delta: -1, at: '2027-01-10T12:00:00Z', ...overrides};
}

test("shows each pack at the store's localized price", async () => {
  await renderStore({
    billing: {listPacks: async () => [{id: 'credits_25', displayPrice: '29,99 €'}]},
  });

  expect(screen.getByRole('button', {name: 'Buy 25 credits for 29,99 €'})).toBeEnabled();
});

test("binds a purchase to the account's token", async () => {
  const {billing} = await buyPack();

  expect(billing.buy).toHaveBeenCalledWith('credits_10', 'account-token-1');
});

test('shows the new balance and finishes a granted purchase', async () => {
  const {billing} = await buyPack();

  expect(screen.getByLabelText('Your balance: 12 credits')).toBeOnTheScreen();
  expect(billing.finish).toHaveBeenCalledWith(PURCHASE);
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['refused', /The payment didn't go through/],
  ['pending', /Waiting for your payment/],
])('explains a %s purchase and sends no receipt', async (status, expectedMessage) => {
  const {api} = await buyPack({result: {status}});

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.verifyPurchase).not.toHaveBeenCalled();
});

test('removes the pending notice once the credits arrive', async () => {
  const {queryClient} = await buyPack({result: {status: 'pending'}});

  act(() => queryClient.setQueryData(creditsQueryKey, {balance: 12, history: []}));
  await advanceTimers();

  expect(screen.queryByText(/Waiting for your payment/)).toBeNull();
});

test.each([
  [{code: 'network_error'}, /Your payment is safe/],
  [{code: 'store_unavailable', status: 503}, /Your payment is safe/],
  [{code: 'purchase_pending', status: 422}, /Waiting for your payment/],
  [{code: 'invalid_receipt', status: 422}, /We couldn't confirm this purchase/],
  [{code: 'purchase_other_account', status: 422}, /another Proofline account/],
])('leaves the purchase unfinished after %j', async (serverError, expectedMessage) => {
  const {billing} = await buyPack({serverError});

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(billing.finish).not.toHaveBeenCalled();
});

test('finishes a revoked purchase', async () => {
  const {billing} = await buyPack({serverError: {code: 'purchase_revoked', status: 422}});

  expect(billing.finish).toHaveBeenCalledWith(PURCHASE);
});

test('retries an undelivered purchase without a second payment', async () => {
  const {user, billing} = await buyPack({serverError: {code: 'network_error'}});
  billing.restore.mockResolvedValue([PURCHASE]);

  await pressButton(user, 'Try again');

  expect(screen.getByText('10 credits added.')).toBeOnTheScreen();
  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('disables every pack during a purchase', async () => {
  await buyPack({result: new Promise(() => {})});

  expect(screen.getByRole('button', {name: /Buy 25 credits/})).toBeDisabled();
});

test("explains a failure of the phone's store", async () => {
  const {user} = await renderStore({billing: {buy: () => Promise.reject(new Error('Code 2'))}});

  await pressButton(user, /Buy 10 credits/);

  expect(screen.getByText(/We couldn't reach your phone's store/)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const {user} = await renderStore();

  await pressButton(user, 'Restore purchases');

  expect(screen.getByText('Nothing to restore.')).toBeOnTheScreen();
});

test('reloads the packs after a failure', async () => {
  const listPacks = createMockServices().billing.listPacks.mockRejectedValueOnce(new Error());
  const {user} = await renderStore({billing: {listPacks}});

  await pressButton(user, 'Try again');

  expect(screen.getByRole('button', {name: /Buy 10 credits/})).toBeEnabled();
});

test('shows the saved balance and sells nothing offline', async () => {
  await renderStore({isOnline: false, cache: [[creditsQueryKey, {balance: 1, history: []}]]});

  expect(screen.getByLabelText('Your balance: 1 credit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Buy/})).toBeNull();
  expect(screen.getByRole('button', {name: 'Restore purchases'})).toBeDisabled();
});

test.each([
  [{kind: 'signup', delta: 2}, 'Welcome credits'],
  [{kind: 'purchase', delta: 25}, 'Bought 25 credits'],
  [{kind: 'draft', detail: 'Harbor & Vale'}, 'Draft · Harbor & Vale'],
  [{kind: 'search'}, '5 role searches'],
  [{kind: 'refund', delta: 1, detail: 'failed'}, 'Draft failed, credit returned'],
  [{kind: 'refund', delta: 1, detail: 'cancelled'}, 'Draft cancelled, credit returned'],
])('describes the ledger row %j', async (fields, expectedTitle) => {
  await renderStore({history: [buildTransaction(fields)]});

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('shows earlier history on request', async () => {
  const history = Array.from({length: 21}, (_row, index) =>
    buildTransaction({id: `row-${index}`, detail: `Company ${index}`}),
  );
  const {user} = await renderStore({history});

  await pressButton(user, 'Show earlier');

  expect(screen.getByText('Draft · Company 20')).toBeOnTheScreen();
});
