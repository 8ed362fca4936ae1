import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ListRow, Notice, Sheet} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {OverflowNotice} from './OverflowNotice';

const FORMAT_ICONS = {pdf: 'file-pdf-box', word: 'file-word-box', text: 'content-copy'};
const FORMATS = {resume: ['pdf', 'word'], letter: ['pdf', 'word', 'text']};

/**
 * `onAction` receives a format, 'preview' or 'review' once the sheet has closed, because iOS
 * cannot present the share sheet over another modal.
 */
export function ExportSheet({visible, draft, kind, pageCount, onClose, onAction}) {
  const {t} = useTranslation('documents');
  const isOnline = useIsOnline();
  const actionRef = useRef(null);

  function chooseAction(action) {
    actionRef.current = action;
    onClose();
  }

  function handleClosed() {
    if (actionRef.current) {
      onAction(actionRef.current);
      actionRef.current = null;
    }
  }

  function renderFormat(format) {
    const needsConnection = format === 'word' && !isOnline;
    const isDisabled = needsConnection || !draft.isApproved;
    return (
      <ListRow
        key={format}
        icon={FORMAT_ICONS[format]}
        tone={isDisabled ? 'neutral' : 'accent'}
        title={t(`export.${format}`)}
        subtitle={t(needsConnection ? 'export.wordOffline' : `export.${format}Hint`)}
        right={null}
        disabled={isDisabled}
        onPress={() => chooseAction(format)}
        style={[styles.format, isDisabled && styles.disabled]}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title={t(`export.title.${kind}`)}
      onClose={onClose}
      onClosed={handleClosed}
      contentStyle={styles.content}
      footer={
        draft.isApproved ? null : (
          <Button label={t('export.review')} onPress={() => chooseAction('review')} />
        )
      }>
      {draft.isApproved ? null : <Notice icon="lock-outline" message={t('export.needsApproval')} />}
      <OverflowNotice
        draft={draft}
        kind={kind}
        pageCount={pageCount}
        onShorten={() => chooseAction('preview')}
      />
      {FORMATS[kind].map(renderFormat)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 4},
  format: {marginHorizontal: -20, paddingHorizontal: 20},
  disabled: {opacity: 0.55},
});
