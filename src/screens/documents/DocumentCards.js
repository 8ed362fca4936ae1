import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, Notice, Skeleton, SkeletonBlock} from '../../components';
import {DOCUMENT_KINDS} from '../../documents/content';
import {useDraftQuery} from '../../queries/drafts';
import {radii} from '../../theme';
import {DocumentCard} from './DocumentCard';

const CARD_HEIGHT = 62;
// The narrowest window, at the default text size, in which both names fit on one line.
const TWO_COLUMN_MINIMUM_WIDTH = 380;

/** The resume and the cover letter of `application`, or nothing until a draft is ready. */
export function DocumentCards({application}) {
  const {t} = useTranslation('documents');
  const {width, fontScale} = useWindowDimensions();
  const {data: draft, isPaused, isError, refetch} = useDraftQuery(application.readyDraftId);
  const isRow = width / fontScale >= TWO_COLUMN_MINIMUM_WIDTH;

  if (!application.readyDraftId) {
    return null;
  }
  if (!draft?.documents && isPaused) {
    return <Notice icon="cloud-off-outline" message={t('card.notSaved')} />;
  }
  if (!draft?.documents && isError) {
    return (
      <Notice tone="error" message={t('card.loadFailed')}>
        <Button compact variant="neutral" label={t('retry')} onPress={() => refetch()} />
      </Notice>
    );
  }
  return (
    <View style={[styles.cards, isRow && styles.row]}>
      {DOCUMENT_KINDS.map(kind =>
        draft?.documents ? (
          <DocumentCard key={kind} draft={draft} kind={kind} style={isRow && styles.column} />
        ) : (
          <Skeleton key={kind} style={isRow && styles.column}>
            <SkeletonBlock height={CARD_HEIGHT} radius={radii.card} />
          </Skeleton>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: 10},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
