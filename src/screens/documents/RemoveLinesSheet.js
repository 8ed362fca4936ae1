import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ErrorNotice, Notice, Sheet, Text} from '../../components';
import {getRemovalCandidates} from '../../documents/content';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDecideLineMutation} from '../../queries/draftReview';
import {spacing} from '../../theme';

function FitStatus({fitQuery}) {
  const {t} = useTranslation('documents');
  const isOnline = useIsOnline();
  const count = fitQuery.data?.pageCount;

  let notice = {tone: 'warning', message: t('overflow.stillOver', {count})};
  if (fitQuery.isError) {
    notice = {tone: 'warning', message: t('preview.failedTitle')};
  } else if (fitQuery.isFetching) {
    notice = {icon: 'timer-sand', message: t('overflow.checking')};
  } else if (count === 1) {
    notice = {tone: 'success', message: t('overflow.fits')};
  } else if (!isOnline) {
    notice = {tone: 'warning', message: t('overflow.offline')};
  }
  useAnnouncement(notice.message);
  return <Notice {...notice} />;
}

function CandidateList({draft, mutation}) {
  const {t} = useTranslation('documents');
  const isOnline = useIsOnline();
  // The list stays as it was on opening, so that a removed line can be put back as it was.
  const [candidates] = useState(() => getRemovalCandidates(draft));
  const printedIds = new Set(draft.resumeLines.filter(line => line.finalText).map(line => line.id));

  return candidates.map(({id: lineId, finalText, decision, editedText, needsCheck}) => {
    const isPrinted = printedIds.has(lineId);
    const action = t(isPrinted ? 'overflow.remove' : 'overflow.putBack');
    const nextDecision = isPrinted
      ? {decision: 'edited', editedText: ''}
      : {decision, editedText, isConfirmed: !needsCheck};
    return (
      <View key={lineId} style={styles.row}>
        <Text
          color={isPrinted ? 'text' : 'textSecondary'}
          style={[styles.text, !isPrinted && styles.removed]}>
          {finalText}
        </Text>
        <Button
          compact
          variant={isPrinted ? 'tonal' : 'text'}
          label={action}
          accessibilityLabel={t('overflow.lineAction', {action, text: finalText})}
          disabled={!isOnline}
          onPress={() => mutation.mutate({lineId, ...nextDecision})}
          style={styles.button}
        />
      </View>
    );
  });
}

/** Offers the least relevant resume lines for removal, and shows the resulting page count. */
export function RemoveLinesSheet({visible, draft, fitQuery, onClose}) {
  const {t} = useTranslation('documents');
  const mutation = useDecideLineMutation(draft.id);
  const isOnePage = fitQuery.data?.pageCount === 1;

  return (
    <Sheet
      visible={visible}
      title={t('overflow.sheetTitle')}
      onClose={onClose}
      onClosed={mutation.reset}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <FitStatus fitQuery={fitQuery} />
          <Button variant={isOnePage ? 'primary' : 'neutral'} label={t('done')} onPress={onClose} />
        </>
      }>
      <Text variant="caption" color="textSecondary">
        {t('overflow.sheetHint')}
      </Text>
      <CandidateList draft={draft} mutation={mutation} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  removed: {textDecorationLine: 'line-through'},
  button: {minWidth: 84, maxWidth: '45%'},
});
