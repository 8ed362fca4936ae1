import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {ApiError} from '../../api';
import {connectivityChanged} from '../../redux/networkSlice';
import {buildPurchase} from '../../testing/buildPurchase';
import {createMockServices} from '../../testing/createMockServices';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {usePurchaseRecovery} from './usePurchaseRecovery';

const PURCHASE = buildPurchase();

function RecoveringScreen() {
  usePurchaseRecovery();
  return null;
}

async function renderRecovery({purchases = [], status = 'granted', verifyPurchase, isOnline} = {}) {
  const {billing} = createMockServices();
  billing.restore.mockResolvedValue(purchases);
  AppState.addEventListener.mockClear();
  const view = renderScreen(RecoveringScreen, {
    isOnline,
    services: {billing},
    api: {verifyPurchase: verifyPurchase ?? (async () => ({status, creditCount: 10}))},
  });
  await advanceTimers();
  return {...view, billing};
}

test('grants and announces a purchase left unfinished at the last run', async () => {
  const {billing} = await renderRecovery({purchases: [PURCHASE]});

  expect(screen.getByText('10 credits added.')).toBeOnTheScreen();
  expect(billing.finish).toHaveBeenCalledWith(PURCHASE);
});

test('finishes an already granted purchase without announcing it', async () => {
  const {billing} = await renderRecovery({purchases: [PURCHASE], status: 'already_granted'});

  expect(screen.queryByText(/credits added/)).toBeNull();
  expect(billing.finish).toHaveBeenCalledWith(PURCHASE);
});

test("delivers this account's purchase and leaves another account's", async () => {
  const verifyPurchase = jest
    .fn(async () => ({status: 'granted', creditCount: 10}))
    .mockRejectedValueOnce(new ApiError({code: 'purchase_other_account', status: 422}));
  const purchases = [buildPurchase({transactionId: 'other'}), PURCHASE];

  const {billing} = await renderRecovery({purchases, verifyPurchase});

  expect(billing.finish.mock.calls).toEqual([[PURCHASE]]);
});

test.each([
  ['resume', () => AppState.addEventListener.mock.calls.forEach(([, notify]) => notify('active'))],
  ["the store's notification", billing => billing.subscribeToPurchases.mock.lastCall[0](PURCHASE)],
])('recovers on %s', async (_description, triggerRecovery) => {
  const {billing} = await renderRecovery();
  billing.restore.mockResolvedValue([PURCHASE]);

  act(() => triggerRecovery(billing));
  await advanceTimers();

  expect(billing.finish).toHaveBeenCalledWith(PURCHASE);
});

test('verifies nothing offline', async () => {
  const {api} = await renderRecovery({purchases: [PURCHASE], isOnline: false});

  expect(api.verifyPurchase).not.toHaveBeenCalled();
});

test('verifies a purchase on reconnection', async () => {
  const {api, store} = await renderRecovery({purchases: [PURCHASE], isOnline: false});

  act(() => store.dispatch(connectivityChanged(true)));
  await advanceTimers();

  expect(api.verifyPurchase).toHaveBeenCalledTimes(1);
});
