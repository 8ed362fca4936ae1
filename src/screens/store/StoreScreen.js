import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, QueryState, Screen, Text} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCreditsQuery} from '../../queries/credits';
import {spacing} from '../../theme';
import {BalanceCard} from './BalanceCard';
import {CreditHistory} from './CreditHistory';
import {PackList} from './PackList';
import {PurchaseNotice} from './PurchaseNotice';
import {useCheckout} from './useCheckout';

function Checkout({balance}) {
  const {t} = useTranslation('store');
  const isOnline = useIsOnline();
  const {outcome, buyingPackId, isRestoring, isBusy, buyPack, restorePurchases} =
    useCheckout(balance);
  const isDisabled = isBusy || !isOnline;

  return (
    <>
      <PackList buyingPackId={buyingPackId} disabled={isDisabled} onBuy={buyPack} />
      {outcome ? <PurchaseNotice outcome={outcome} onRetry={restorePurchases} /> : null}
      <View style={styles.terms}>
        <Text variant="caption" color="textSecondary">
          {t('final')}
        </Text>
        <Button
          compact
          variant="text"
          label={t('restore')}
          loading={isRestoring}
          disabled={isDisabled}
          onPress={restorePurchases}
          style={styles.restore}
        />
      </View>
    </>
  );
}

export function StoreScreen() {
  const {t} = useTranslation('store');
  const creditsQuery = useCreditsQuery();

  return (
    <Screen title={t('title')} offlineMessage={t('offlineMessage')}>
      <QueryState query={creditsQuery}>
        {({balance, history}) => (
          <>
            <BalanceCard balance={balance} />
            <Checkout balance={balance} />
            <CreditHistory history={history} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  restore: {marginRight: -spacing.sm},
});
