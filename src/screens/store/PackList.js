import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Skeleton, SkeletonBlock, Text} from '../../components';
import {usePacksQuery} from '../../queries/purchases';
import {radii, spacing} from '../../theme';

const PACK_CREDIT_COUNTS = {credits_10: 10, credits_25: 25};

function PackCard({pack, ...buttonProps}) {
  const {t} = useTranslation('store');
  const count = PACK_CREDIT_COUNTS[pack.id];
  return (
    <Card style={styles.pack}>
      <View aria-hidden>
        <Text variant="display" align="center">
          {count}
        </Text>
        <Text color="textSecondary" align="center">
          {t('creditUnit', {count})}
        </Text>
      </View>
      <Button
        label={pack.displayPrice}
        accessibilityLabel={t('packs.buy', {creditCount: count, price: pack.displayPrice})}
        {...buttonProps}
      />
    </Card>
  );
}

function PackSkeleton() {
  return (
    <Skeleton style={styles.row}>
      {Object.keys(PACK_CREDIT_COUNTS).map(packId => (
        <View key={packId} style={styles.pack}>
          <SkeletonBlock height={149} radius={radii.card} />
        </View>
      ))}
    </Skeleton>
  );
}

export function PackList({buyingPackId, disabled, onBuy}) {
  const {t} = useTranslation('store');
  const {data: packs = [], isPaused, isFetching, refetch} = usePacksQuery();

  if (packs.length > 0) {
    return (
      <View style={styles.row}>
        {packs.map(pack => (
          <PackCard
            key={pack.id}
            pack={pack}
            variant={pack === packs.at(-1) ? 'primary' : 'outline'}
            loading={pack.id === buyingPackId}
            disabled={disabled}
            onPress={() => onBuy(pack.id)}
          />
        ))}
      </View>
    );
  }
  if (isFetching) {
    return <PackSkeleton />;
  }
  return (
    <Card>
      <Text color="textSecondary" align="center">
        {t(isPaused ? 'packs.offline' : 'packs.unavailable')}
      </Text>
      {isPaused ? null : <Button variant="outline" label={t('retry')} onPress={() => refetch()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  pack: {flex: 1},
});
