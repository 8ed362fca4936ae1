import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorState, Skeleton, SkeletonBlock} from '../../components';
import {renderPreviewHtml} from '../../documents/html';
import {useDocumentFitQuery} from '../../queries/documents';
import {useServices} from '../../services/ServicesContext';
import {spacing, useTheme} from '../../theme';
import {OverflowNotice} from './OverflowNotice';
import {RemoveLinesSheet} from './RemoveLinesSheet';

export function PageSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height="100%" radius={0} />
    </Skeleton>
  );
}

function Pages({fit, isZoomed}) {
  const {WebView} = useServices();
  const backgroundColor = useTheme().colors.page;
  const source = useMemo(
    () => ({html: renderPreviewHtml(fit, {backgroundColor, isZoomed})}),
    [fit, backgroundColor, isZoomed],
  );
  // A web view keeps its scale across loads, so changing the zoom replaces the view.
  return <WebView key={String(isZoomed)} source={source} style={{backgroundColor}} />;
}

/** The pages of one document as they will export, under a warning if there are several. */
export function PagePreview({draft, kind, isZoomed}) {
  const {t} = useTranslation('documents');
  const fitQuery = useDocumentFitQuery(draft, kind);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.container}>
      <OverflowNotice
        draft={draft}
        kind={kind}
        pageCount={fitQuery.data?.pageCount}
        onShorten={() => setIsSheetVisible(true)}
        style={styles.notice}
      />
      {fitQuery.data ? <Pages fit={fitQuery.data} isZoomed={isZoomed} /> : null}
      {fitQuery.isPending ? <PageSkeleton /> : null}
      {fitQuery.isError ? (
        <ErrorState
          title={t('preview.failedTitle')}
          message={t('preview.failedMessage')}
          onRetry={() => fitQuery.refetch()}
          style={styles.error}
        />
      ) : null}
      <RemoveLinesSheet
        visible={isSheetVisible}
        draft={draft}
        fitQuery={fitQuery}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  notice: {borderRadius: 0, paddingHorizontal: spacing.lg},
  skeleton: {margin: spacing.lg, aspectRatio: 8.5 / 11},
  error: {paddingHorizontal: spacing.xl},
});
