import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useSnackbar} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRestorePurchasesMutation} from '../../queries/purchases';
import {useServices} from '../../services/ServicesContext';

/** Deliver paid, unfinished purchases on mount, reconnection, resume and a store's notification. */
export function usePurchaseRecovery() {
  const {t} = useTranslation('store');
  const {billing} = useServices();
  const {showSnackbar} = useSnackbar();
  const isOnline = useIsOnline();
  const {mutate: restorePurchases} = useRestorePurchasesMutation({
    onSuccess: ({creditCount}) => {
      if (creditCount > 0) {
        showSnackbar(t('outcomes.granted.title', {creditCount}));
      }
    },
  });

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const unsubscribeFromPurchases = billing.subscribeToPurchases(() => restorePurchases());
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        restorePurchases();
      }
    });
    restorePurchases();
    return () => {
      unsubscribeFromPurchases();
      appStateSubscription.remove();
    };
  }, [billing, isOnline, restorePurchases]);
}
