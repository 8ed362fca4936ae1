import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Card, Icon, Text, Touchable} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';

function TargetRow({icon, values, emptyText}) {
  return (
    <View style={styles.targetRow}>
      <Icon name={icon} style={styles.icon} />
      <View style={styles.badges}>
        {values.map(value => (
          <Badge key={value} tone="accent" label={value} />
        ))}
        {values.length === 0 ? <Text color="textSecondary">{emptyText}</Text> : null}
      </View>
    </View>
  );
}

function describeAllowance({freeSearchesLeft, paidSearchesLeft}, t) {
  if (freeSearchesLeft > 0) {
    return t('allowance.free', {count: freeSearchesLeft});
  }
  return paidSearchesLeft > 0
    ? t('allowance.paid', {count: paidSearchesLeft})
    : t('allowance.none');
}

export function TargetsCard({account, targets, isSearching, hasResults, onEdit, onSearch}) {
  const {t} = useTranslation('searches');
  const isOnline = useIsOnline();
  const {titles, cities} = targets;

  return (
    <Card padded={false}>
      <Touchable
        aria-label={[t('targets.edit'), ...titles, ...cities].join(', ')}
        onPress={onEdit}
        style={styles.targets}>
        <View style={styles.targetRows}>
          <TargetRow icon="briefcase-outline" values={titles} emptyText={t('targets.noTitles')} />
          <TargetRow icon="map-marker-outline" values={cities} emptyText={t('targets.noCities')} />
        </View>
        <Icon name="pencil-outline" size={22} />
      </Touchable>
      <View style={styles.actions}>
        <Text variant="caption" color="textSecondary" style={styles.allowance}>
          {describeAllowance(account, t)}
        </Text>
        <Button
          variant={hasResults ? 'tonal' : 'primary'}
          icon="magnify"
          label={t('search')}
          loading={isSearching}
          disabled={!isOnline}
          onPress={onSearch}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  targets: {flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm},
  targetRows: {flex: 1, gap: 10},
  targetRow: {flexDirection: 'row', gap: spacing.sm},
  icon: {marginTop: 2},
  badges: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  allowance: {flex: 1},
});
