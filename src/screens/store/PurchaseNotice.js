import {useTranslation} from 'react-i18next';
import {isTransientError} from '../../api';
import {Button, ErrorNotice, Notice} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';

const NOTICE_PROPS = {
  granted: {tone: 'success'},
  cancelled: {tone: 'accent', icon: 'information'},
  nothingToRestore: {tone: 'accent', icon: 'information'},
  pending: {tone: 'warning', icon: 'clock-outline'},
  undelivered: {tone: 'warning'},
  refused: {tone: 'error'},
  storeFailed: {tone: 'error'},
};

export function PurchaseNotice({outcome: {status, creditCount, error}, onRetry}) {
  const {t} = useTranslation('store');
  const title = t(`outcomes.${status}.title`, {creditCount});
  const message = t(`outcomes.${status}.message`);
  const isRejected = Boolean(error) && !isTransientError(error);
  // An error notice announces itself.
  const isError = isRejected || NOTICE_PROPS[status].tone === 'error';
  useAnnouncement(isError ? null : `${title} ${message}`);

  if (isRejected) {
    return <ErrorNotice error={error} area="store" />;
  }
  return (
    <Notice {...NOTICE_PROPS[status]} title={title} message={message}>
      {error ? <Button compact variant="neutral" label={t('retry')} onPress={onRetry} /> : null}
    </Notice>
  );
}
