import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import {useThemedStyles} from '../../theme';

export function BalanceCard({balance}) {
  const {t} = useTranslation('store');
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.card}>
      <View accessible role="summary" aria-label={t('balance.summary', {count: balance})}>
        <Text variant="label" color="onPrimary">
          {t('balance.label')}
        </Text>
        <View style={styles.amount}>
          <Text variant="display" color="onPrimary" style={styles.number}>
            {balance}
          </Text>
          <Text variant="title" color="onPrimary">
            {t('creditUnit', {count: balance})}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="onPrimary">
        {t('balance.explanation')}
      </Text>
    </View>
  );
}

const createStyles = ({colors, spacing}) => ({
  card: {gap: spacing.xs, padding: 20, borderRadius: 16, backgroundColor: colors.primary},
  amount: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm},
  number: {fontSize: 40, lineHeight: 54},
});
