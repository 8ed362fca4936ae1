import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ListCard} from '../../../components';
import {spacing} from '../../../theme';
import {CardHeading} from './CardHeading';
import {FactRow} from './FactRow';

/** A job, an education entry or the Additional section. `banner` renders above the heading. */
export function FactListCard({card, editor, banner}) {
  const {t} = useTranslation('facts');
  const hasConfirmedPart = card.entry?.confirmed ?? card.facts.some(fact => fact.confirmed);

  return (
    <ListCard>
      <View>
        {banner}
        <CardHeading
          card={card}
          description={t('card.additionalDescription')}
          onEdit={card.entry && (() => editor.editHeading(card))}
        />
      </View>
      {card.facts.map(fact => (
        <FactRow
          key={fact.id}
          fact={fact}
          isNew={hasConfirmedPart && !fact.confirmed}
          onPress={() => editor.editFact(card, fact)}
        />
      ))}
      <View style={styles.actions}>
        <Button
          compact
          variant="text"
          icon="plus"
          label={t('card.addFact')}
          onPress={() => editor.editFact(card)}
        />
        {card.facts.length > 1 ? (
          <Button
            compact
            variant="text"
            icon="swap-vertical"
            label={t('reorder.action')}
            accessibilityLabel={t('reorder.facts')}
            onPress={() => editor.reorderFacts(card)}
          />
        ) : null}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
});
