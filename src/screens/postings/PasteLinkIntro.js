import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../components';

export function PasteLinkIntro({onPasteText}) {
  const {t} = useTranslation('postings');
  return (
    <EmptyState title={t('intro.title')} message={t('intro.message')}>
      <Button variant="text" label={t('pasteTextInstead')} onPress={onPasteText} />
    </EmptyState>
  );
}
