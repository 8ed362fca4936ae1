import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Hint} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routes';
import {useDocumentExport} from './useDocumentExport';

export function PreviewFooter({draft, kind}) {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {exportDocument, pendingFormat} = useDocumentExport(draft, kind);

  if (!draft.isApproved) {
    return (
      <>
        <Hint icon="lock-outline">{t('export.needsApproval')}</Hint>
        <Button
          label={t('export.review')}
          onPress={() => navigation.popTo(ROUTES.DraftReview, {draftId: draft.id})}
        />
      </>
    );
  }

  const getFormatProps = format => ({
    label: t(`export.${format}`),
    loading: pendingFormat === format,
    disabled: Boolean(pendingFormat) || (format === 'word' && !isOnline),
    onPress: () => exportDocument(format),
  });

  return (
    <>
      <Button icon="export-variant" {...getFormatProps('pdf')} />
      <ButtonRow>
        <Button compact variant="neutral" {...getFormatProps('word')} />
        {kind === 'letter' && <Button compact variant="neutral" {...getFormatProps('text')} />}
      </ButtonRow>
    </>
  );
}
