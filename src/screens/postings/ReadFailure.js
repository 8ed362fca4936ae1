import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';

/** `outcome` is "blocked", "closed" or "unreadable". */
export function ReadFailure({outcome, onPasteText}) {
  const {t} = useTranslation('postings');
  const title = t(`failure.${outcome}.title`);
  const message = t(`failure.${outcome}.message`);
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState illustration="error" title={title} message={message}>
      <Button
        variant="outline"
        icon="text-box-outline"
        label={t('pasteTextInstead')}
        onPress={onPasteText}
      />
    </EmptyState>
  );
}
