import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, RoundIcon, Text} from '../../components';
import {spacing} from '../../theme';
import {filterApplications} from './applicationList';

const MINIMUM_CARD_WIDTH = 88;
const COUNTS = [
  {filter: 'applied', labelKey: 'stages.applied', icon: 'send-outline', tone: 'accent'},
  {
    filter: 'interviewing',
    labelKey: 'stages.interviewing',
    icon: 'account-voice',
    tone: 'tertiary',
  },
  {filter: 'due', labelKey: 'filters.due', icon: 'bell-ring-outline', tone: 'warning'},
];

/** Each card toggles the filter that it counts. */
export function CountCards({applications, today, selectedFilter, onSelect}) {
  const {t} = useTranslation('tracker');
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.cards}>
      {COUNTS.map(({filter, labelKey, icon, tone}) => {
        const count = filterApplications(applications, {filter, today}).length;
        const isSelected = filter === selectedFilter;
        return (
          <Card
            key={filter}
            padded={false}
            selected={isSelected}
            aria-label={`${t(labelKey)}: ${count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? 'all' : filter)}
            style={[styles.card, {flexBasis: MINIMUM_CARD_WIDTH * fontScale}]}>
            <View style={styles.count}>
              <RoundIcon icon={icon} tone={tone} size={30} />
              <Text variant="title">{count}</Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {t(labelKey)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  card: {flexGrow: 1, gap: spacing.xs, paddingLeft: 10, paddingVertical: 10},
  count: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
