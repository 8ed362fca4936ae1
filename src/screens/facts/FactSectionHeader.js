import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, SectionLabel, Text} from '../../components';
import {spacing} from '../../theme';

/** The label of the Facts tab's `cards` of one entry `type`, with Reorder and Add. */
export function FactSectionHeader({type, cards, editor}) {
  const {t} = useTranslation('facts');
  const reorderTitle = t(`entry.${type}.reorder`);
  const actions = (
    <>
      {cards.length > 1 ? (
        <Button
          compact
          variant="text"
          icon="swap-vertical"
          label={t('reorder.action')}
          accessibilityLabel={reorderTitle}
          onPress={() => editor.reorderCards(reorderTitle, cards)}
        />
      ) : null}
      <Button
        compact
        variant="text"
        icon="plus"
        label={t('add')}
        accessibilityLabel={t(`entry.${type}.add`)}
        onPress={() => editor.addEntry(type)}
      />
    </>
  );
  return (
    <>
      <SectionLabel right={actions} style={styles.header}>
        {t(`sections.${type}`)}
      </SectionLabel>
      {cards.length === 0 ? (
        <Text variant="caption" color="textSecondary" style={styles.emptyText}>
          {t('emptySection')}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: {columnGap: 0, marginBottom: spacing.xs},
  emptyText: {marginTop: -spacing.sm, marginBottom: spacing.xl},
});
