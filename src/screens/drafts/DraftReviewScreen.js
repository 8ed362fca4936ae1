import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {HeaderIconButton, QueryState, Screen} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routes';
import {useDraftQuery} from '../../queries/drafts';
import {reviewClosed, selectReviewDocument} from '../../redux/draftReviewSlice';
import {spacing} from '../../theme';
import {ChangeSheet} from './ChangeSheet';
import {ReviewFooter} from './ReviewFooter';
import {ReviewTabs} from './ReviewTabs';

export function DraftReviewScreen({navigation, route}) {
  const {draftId} = route.params;
  const {t} = useTranslation('drafts');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const documentKind = useSelector(selectReviewDocument);
  const query = useDraftQuery(draftId);
  // The cache can still hold the draft as it was while running.
  const draft = query.data?.documents ? query.data : undefined;
  const canEdit = isOnline && Boolean(draft?.isEditable);
  const readyDraftId = draft?.readyDraftId;

  useEffect(() => () => dispatch(reviewClosed()), [dispatch]);

  useEffect(() => {
    if (readyDraftId && readyDraftId !== draftId) {
      navigation.setParams({draftId: readyDraftId});
    }
  }, [draftId, navigation, readyDraftId]);

  const openPreview = () =>
    navigation.navigate(ROUTES.DocumentPreview, {
      applicationId: draft.applicationId,
      draftId,
      document: documentKind,
    });

  return (
    <Screen
      scrollable={false}
      hasHeaderBorder={!draft}
      title={draft?.company ?? t('review.title')}
      subtitle={draft?.title}
      offlineMessage={t('review.offline')}
      headerRight={
        draft && (
          <HeaderIconButton
            icon="file-eye-outline"
            label={t('review.preview')}
            onPress={openPreview}
          />
        )
      }
      footer={draft && <ReviewFooter draft={draft} canEdit={canEdit} />}>
      <QueryState query={{...query, data: draft}} style={styles.state}>
        {() => (
          <>
            <ReviewTabs draft={draft} canEdit={canEdit} />
            <ChangeSheet draft={draft} canEdit={canEdit} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: {padding: spacing.lg},
});
