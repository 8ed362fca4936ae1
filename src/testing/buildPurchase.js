export function buildPurchase(overrides) {
  return {
    store: 'apple',
    packId: 'credits_10',
    receipt: 'receipt-1',
    transactionId: 'transaction-1',
    ...overrides,
  };
}
