import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {SkeletonCards} from './Skeleton';

/**
 * Render `children(data)` whenever `query` has data, even after a failed refetch. Otherwise
 * render the offline, error or loading state, each with `style`. Pass `style` only where the
 * screen does not scroll by itself: the state then gets a scroll view, for large text sizes.
 */
export function QueryState({query, skeleton, style, children}) {
  const {t} = useTranslation();

  const renderState = state =>
    style ? (
      <ScrollView contentContainerStyle={[styles.content, style]}>{state}</ScrollView>
    ) : (
      state
    );

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return renderState(
      <EmptyState
        illustration="offline"
        title={t('offline.notSavedTitle')}
        message={t('offline.notSavedMessage')}
      />,
    );
  }
  if (query.isError) {
    return renderState(<ErrorState error={query.error} onRetry={() => query.refetch()} />);
  }
  return skeleton ?? <SkeletonCards style={style} />;
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
