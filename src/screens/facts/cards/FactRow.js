import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Icon, Text, Touchable} from '../../../components';
import {sizes, spacing} from '../../../theme';

export function FactRow({fact, isNew, onPress}) {
  const {t} = useTranslation('facts');
  const badges = [
    isNew && {label: t('card.newFact'), tone: 'warning', icon: 'plus-circle-outline'},
    fact.source === 'answer' && {label: t('card.answer'), tone: 'accent', icon: 'comment-outline'},
    !fact.isOnResume && {label: t('card.notOnResume'), icon: 'eye-off-outline'},
  ].filter(Boolean);
  const description = [fact.text, ...badges.map(badge => badge.label)].join(', ');

  return (
    <Touchable aria-label={t('editItem', {name: description})} onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <Text>{fact.text}</Text>
        {badges.length > 0 ? (
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        ) : null}
      </View>
      <Icon name="pencil-outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {flex: 1, gap: spacing.sm},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
