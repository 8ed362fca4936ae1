import {Platform} from 'react-native';

import NativeBilling from './specs/NativeBilling';

// These are also the product ids in App Store Connect and the Play Console.
const PACK_IDS = ['credits_10', 'credits_25'];

function convertPurchase({productId, receipt, transactionId}) {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  return {store, packId: productId, receipt, transactionId};
}

async function listUnfinishedPurchases() {
  return (await NativeBilling.listUnfinishedPurchases()).map(convertPurchase);
}

/** Play sells a pack again only after the previous purchase of it is paid and finished. */
async function recoverPurchase(packId) {
  const purchase = (await listUnfinishedPurchases()).find(item => item.packId === packId);
  return purchase ? {status: 'success', purchase} : {status: 'pending'};
}

export const billing = {
  async listPacks() {
    const products = await NativeBilling.listProducts(PACK_IDS);
    // Neither store keeps the order of the request.
    return PACK_IDS.flatMap(packId => products.filter(product => product.id === packId));
  },

  async buy(packId, accountToken) {
    const {status, purchase} = await NativeBilling.purchase(packId, accountToken);
    if (status === 'already_owned') {
      return recoverPurchase(packId);
    }
    return status === 'success' ? {status, purchase: convertPurchase(purchase)} : {status};
  },

  restore: listUnfinishedPurchases,

  finish: purchase => NativeBilling.finishPurchase(purchase.transactionId),

  /** Reports purchases that complete outside `buy`, such as an approved pending payment. */
  subscribeToPurchases(listener) {
    const subscription = NativeBilling.onPurchase(purchase => listener(convertPurchase(purchase)));
    NativeBilling.observePurchases();
    return () => subscription.remove();
  },
};
