import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {Notice} from '../feedback/Notice';

export function DiscardPrompt({onDiscard, onKeepEditing}) {
  const {t} = useTranslation();
  useAnnouncement(t('discard.title'));
  return (
    <>
      <Notice tone="warning" title={t('discard.title')} message={t('discard.message')} />
      <ButtonRow>
        <Button variant="danger" label={t('discard.confirm')} onPress={onDiscard} />
        <Button label={t('discard.cancel')} onPress={onKeepEditing} />
      </ButtonRow>
    </>
  );
}
