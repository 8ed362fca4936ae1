import {STORAGE_KEYS} from './storageKeys';

export const BILLING_OUTCOMES = ['success', 'cancelled', 'refused', 'pending'];

const PACKS = [
  {id: 'credits_10', displayPrice: '$9.99'},
  {id: 'credits_25', displayPrice: '$19.99'},
];

function createPurchase(packId, accountToken) {
  const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  const receipt = JSON.stringify({transactionId, packId, accountToken});
  return {store: 'apple', packId, receipt, transactionId};
}

/**
 * A store that, like the real ones, keeps a paid purchase across restarts until it is finished.
 * `storage` is `localStorage` or `AsyncStorage`.
 */
export function createFakeBilling(storage) {
  const listeners = new Set();

  async function readPurchases(key) {
    return JSON.parse((await storage.getItem(key)) ?? '[]');
  }

  async function updatePurchases(key, update) {
    await storage.setItem(key, JSON.stringify(update(await readPurchases(key))));
  }

  return {
    listPacks: async () => PACKS,

    async buy(packId, accountToken) {
      const status = (await storage.getItem(STORAGE_KEYS.billingOutcome)) ?? 'success';
      const purchase = createPurchase(packId, accountToken);
      if (status === 'success') {
        await updatePurchases(STORAGE_KEYS.unfinishedPurchases, saved => [...saved, purchase]);
        return {status, purchase};
      }
      if (status === 'pending') {
        await updatePurchases(STORAGE_KEYS.pendingPurchases, saved => [...saved, purchase]);
      }
      return {status};
    },

    restore: () => readPurchases(STORAGE_KEYS.unfinishedPurchases),

    finish: ({transactionId}) =>
      updatePurchases(STORAGE_KEYS.unfinishedPurchases, saved =>
        saved.filter(purchase => purchase.transactionId !== transactionId),
      ),

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Completes the pending purchases, as a bank's or a parent's approval would. */
    async approvePendingPurchases() {
      const approved = await readPurchases(STORAGE_KEYS.pendingPurchases);
      await storage.removeItem(STORAGE_KEYS.pendingPurchases);
      await updatePurchases(STORAGE_KEYS.unfinishedPurchases, saved => [...saved, ...approved]);
      approved.forEach(purchase => listeners.forEach(listener => listener(purchase)));
    },
  };
}
