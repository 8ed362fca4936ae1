import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../services/ServicesContext';
import {invalidateCredits} from './credits';

// Android's payment sheet backgrounds the app, so a recovery starts while a purchase is running.
const PURCHASE_SCOPE = {id: 'purchases'};
// These purchases can never be granted. Any other stays unfinished, to be retried or refunded.
const FINAL_ERROR_CODES = ['purchase_revoked', 'test_purchase_limit'];

export function usePacksQuery() {
  const {billing} = useServices();
  return useQuery({
    queryKey: ['packs'],
    queryFn: () => billing.listPacks(),
    meta: {isPersisted: false},
  });
}

/** Have the server grant `purchase`, then finish it. Return the server's `{result}` or `{error}`. */
async function deliverPurchase({api, billing, crashReporting}, purchase) {
  const {store, packId, receipt} = purchase;
  const delivery = await api.verifyPurchase({store, packId, receipt}).then(
    result => ({result}),
    error => ({error}),
  );
  if (delivery.result || FINAL_ERROR_CODES.includes(delivery.error.code)) {
    // After a failure the store lists the purchase again, and the next recovery finishes it.
    await billing.finish(purchase).catch(error => crashReporting.recordError(error));
  }
  return delivery;
}

/**
 * Resolves to `{status: 'granted', creditCount}`, `{status: 'undelivered', error}` when the store
 * took the payment and the server granted nothing, or `{status: 'cancelled'|'pending'|'refused'}`.
 */
export function useBuyPackMutation() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: PURCHASE_SCOPE,
    mutationFn: async ({packId, accountToken}) => {
      const {status, purchase} = await services.billing.buy(packId, accountToken);
      if (status !== 'success') {
        return {status};
      }
      const {result, error} = await deliverPurchase(services, purchase);
      if (error) {
        return error.code === 'purchase_pending'
          ? {status: 'pending'}
          : {status: 'undelivered', error};
      }
      await invalidateCredits(queryClient);
      return {status: 'granted', creditCount: result.creditCount};
    },
  });
}

/** Delivers every paid, unfinished purchase. Resolves to the added `creditCount` and any `error`. */
export function useRestorePurchasesMutation({onSuccess} = {}) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: PURCHASE_SCOPE,
    onSuccess,
    mutationFn: async () => {
      const purchases = await services.billing.restore();
      const deliveries = await Promise.all(
        purchases.map(purchase => deliverPurchase(services, purchase)),
      );
      if (deliveries.some(({result}) => result)) {
        await invalidateCredits(queryClient);
      }
      const creditCount = deliveries
        .filter(({result}) => result?.status === 'granted')
        .reduce((sum, {result}) => sum + result.creditCount, 0);
      return {creditCount, error: deliveries.find(({error}) => error)?.error};
    },
  });
}
