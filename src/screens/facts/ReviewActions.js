import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {isHeadingMissing, listPendingFacts} from './cards/cardModel';

/** The footer of one card in Fact Review. `onDone` runs once the card is confirmed or deleted. */
export function ReviewActions({card, editor, onDone}) {
  const {t} = useTranslation('facts');
  const isOnline = useIsOnline();
  const pendingFacts = listPendingFacts(card);
  // After a second upload, deletion must remove the proposed facts and keep the saved ones.
  const hasAdditions =
    card.isPending && (card.entry?.confirmed ?? pendingFacts.length < card.facts.length);
  const deletesEntry = Boolean(card.entry) && !hasAdditions;
  const labelKey = hasAdditions ? 'additions' : card.type;

  const deleteCard = () =>
    deletesEntry
      ? editor.deleteEntry(card, onDone)
      : editor.deleteFacts(card, pendingFacts, onDone);

  return (
    <View style={styles.row}>
      {deletesEntry || pendingFacts.length > 0 ? (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t([`review.delete.${labelKey}`, 'delete'])}
          disabled={!isOnline || editor.isSaving}
          onPress={deleteCard}
        />
      ) : null}
      {card.isPending ? (
        <Button
          variant={card.type === 'otherLines' ? 'outline' : 'primary'}
          icon={isHeadingMissing(card) ? 'pencil-outline' : 'check'}
          label={isHeadingMissing(card) ? t('review.addName') : t(`review.confirm.${labelKey}`)}
          loading={editor.isSaving}
          disabled={!isOnline}
          onPress={() => editor.confirmCard(card, onDone)}
          style={styles.primaryButton}
        />
      ) : (
        <Button label={t('review.next')} onPress={onDone} style={styles.primaryButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  primaryButton: {flexGrow: 1, flexShrink: 1},
});
