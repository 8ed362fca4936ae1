import {Platform} from 'react-native';

import {billing} from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  listProducts: jest.fn(),
  purchase: jest.fn(),
  listUnfinishedPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  observePurchases: jest.fn(),
  onPurchase: jest.fn(),
}));

const nativePurchase = {productId: 'credits_10', receipt: 'signed', transactionId: 't1'};
const purchase = {store: 'apple', packId: 'credits_10', receipt: 'signed', transactionId: 't1'};

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('lists the smaller pack first', async () => {
  NativeBilling.listProducts.mockResolvedValue([{id: 'credits_25'}, {id: 'credits_10'}]);

  expect(await billing.listPacks()).toEqual([{id: 'credits_10'}, {id: 'credits_25'}]);
});

test.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('on %s, returns a purchase from %s', async (platform, store) => {
  jest.replaceProperty(Platform, 'OS', platform);
  NativeBilling.purchase.mockResolvedValue({status: 'success', purchase: nativePurchase});

  expect(await billing.buy('credits_10', 'account')).toEqual({
    status: 'success',
    purchase: {...purchase, store},
  });
});

test.each(['cancelled', 'pending', 'refused'])('returns the status %s', async status => {
  NativeBilling.purchase.mockResolvedValue({status});

  expect(await billing.buy('credits_10', 'account')).toEqual({status});
});

test.each([
  ['paid', [nativePurchase], {status: 'success', purchase}],
  ['unpaid', [], {status: 'pending'}],
])('recovers an already owned pack that is %s', async (_, unfinished, expected) => {
  NativeBilling.purchase.mockResolvedValue({status: 'already_owned'});
  NativeBilling.listUnfinishedPurchases.mockResolvedValue(unfinished);

  expect(await billing.buy('credits_10', 'account')).toEqual(expected);
});

test('restores unfinished purchases', async () => {
  NativeBilling.listUnfinishedPurchases.mockResolvedValue([nativePurchase]);

  expect(await billing.restore()).toEqual([purchase]);
});

test('finishes a purchase by its transaction id', async () => {
  await billing.finish(purchase);

  expect(NativeBilling.finishPurchase).toHaveBeenCalledWith('t1');
});

test('reports a purchase that the store delivers as soon as it is observed', () => {
  const listener = jest.fn();
  NativeBilling.observePurchases.mockImplementation(() =>
    NativeBilling.onPurchase.mock.lastCall[0](nativePurchase),
  );

  billing.subscribeToPurchases(listener);

  expect(listener).toHaveBeenCalledWith(purchase);
});
