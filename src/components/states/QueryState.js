import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {SkeletonCards} from './Skeleton';

/**
 * Render `children(data)` whenever `query` has data, even after a failed refetch. Otherwise
 * render the offline, error or loading state, each with `style`.
 */
export function QueryState({query, skeleton, style, children}) {
  const {t} = useTranslation();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="offline"
        title={t('offline.notSavedTitle')}
        message={t('offline.notSavedMessage')}
        style={style}
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} style={style} />;
  }
  return skeleton ?? <SkeletonCards style={style} />;
}
