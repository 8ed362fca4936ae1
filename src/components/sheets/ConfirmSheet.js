import {useTranslation} from 'react-i18next';
import {Button} from '../buttons/Button';
import {ErrorNotice} from '../feedback/Notice';
import {Text} from '../text/Text';
import {Sheet} from './Sheet';

/** `onConfirm` does not close the sheet, so that it can show `loading` and `error`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  confirmDisabled = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={destructive ? 'dangerFilled' : 'primary'}
        label={confirmLabel}
        loading={loading}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button variant="neutral" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet onClose={onClose} footer={footer} {...sheetProps}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
