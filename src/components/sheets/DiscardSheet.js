import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

/** Takes the `discardSheetProps` of useUnsavedEditsGuard. */
export function DiscardSheet(props) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...props}
    />
  );
}
