import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getErrorMessage} from '../../locales';
import {Button} from '../buttons/Button';
import {EmptyState} from './EmptyState';

export function ErrorState({
  error,
  title,
  message = getErrorMessage(error),
  onRetry,
  isRetrying,
  children,
  style,
}) {
  const {t} = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      illustration="error"
      title={title ?? t('loadFailed')}
      message={message}
      style={style}>
      {onRetry ? <Button label={t('retry')} loading={isRetrying} onPress={onRetry} /> : null}
      {children}
    </EmptyState>
  );
}
