import {useState} from 'react';
import {useAccountQuery} from '../../queries/account';
import {useBuyPackMutation, useRestorePurchasesMutation} from '../../queries/purchases';

// These outcomes end when the background recovery adds the credits.
const AWAITING_STATUSES = ['pending', 'undelivered'];

function getRestoreOutcome({creditCount, error}) {
  if (creditCount > 0) {
    return {status: 'granted', creditCount};
  }
  return error ? {status: 'undelivered', error} : {status: 'nothingToRestore'};
}

/** Return the Store's two actions and the `outcome` of the latest one, or null. */
export function useCheckout(balance) {
  const {data: account} = useAccountQuery();
  const buy = useBuyPackMutation();
  const restore = useRestorePurchasesMutation();
  const [outcome, setOutcome] = useState(null);

  const showOutcome = newOutcome => setOutcome({...newOutcome, earlierBalance: balance});
  const onError = () => showOutcome({status: 'storeFailed'});
  const isResolved =
    AWAITING_STATUSES.includes(outcome?.status) && balance > outcome.earlierBalance;

  return {
    outcome: isResolved ? null : outcome,
    buyingPackId: buy.isPending ? buy.variables.packId : null,
    isRestoring: restore.isPending,
    isBusy: !account || buy.isPending || restore.isPending,
    buyPack: packId => {
      setOutcome(null);
      buy.mutate({packId, accountToken: account.accountToken}, {onSuccess: showOutcome, onError});
    },
    restorePurchases: () => {
      setOutcome(null);
      restore.mutate(undefined, {
        onSuccess: result => showOutcome(getRestoreOutcome(result)),
        onError,
      });
    },
  };
}
