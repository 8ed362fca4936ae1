import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, HeaderIconButton, QueryState, Screen, UnderlineTabs} from '../../components';
import {DOCUMENT_KINDS} from '../../documents/content';
import {useDraftQuery} from '../../queries/drafts';
import {spacing} from '../../theme';
import {PagePreview, PageSkeleton} from './PagePreview';
import {PreviewFooter} from './PreviewFooter';

export function DocumentPreviewScreen({route}) {
  const {t} = useTranslation('documents');
  const draftQuery = useDraftQuery(route.params.draftId);
  const [kind, setKind] = useState(route.params.document);
  const [isZoomed, setIsZoomed] = useState(false);
  const draft = draftQuery.data?.documents ? draftQuery.data : null;

  return (
    <Screen
      title={t('preview.title')}
      subtitle={
        draft &&
        t('preview.subtitle', {company: draft.company, layout: t(`layouts.${draft.layout}`)})
      }
      scrollable={false}
      offlineMessage={draft?.isApproved ? t('preview.offline') : undefined}
      headerRight={
        <HeaderIconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'preview.zoomOut' : 'preview.zoomIn')}
          disabled={!draft}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
      headerBottom={
        <UnderlineTabs
          options={DOCUMENT_KINDS.map(value => ({value, label: t(`names.${value}`)}))}
          value={kind}
          onChange={setKind}
        />
      }
      footer={draft && <PreviewFooter draft={draft} kind={kind} />}>
      <QueryState query={draftQuery} skeleton={<PageSkeleton />} style={styles.state}>
        {() =>
          draft ? (
            <PagePreview draft={draft} kind={kind} isZoomed={isZoomed} />
          ) : (
            <EmptyState
              title={t('preview.notReadyTitle')}
              message={t('preview.notReadyMessage')}
              style={styles.state}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: {paddingHorizontal: spacing.lg},
});
