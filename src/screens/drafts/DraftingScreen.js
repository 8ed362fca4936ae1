import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, ErrorNotice, Notice, QueryState, Screen} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routes';
import {useCancelDraftMutation, useDraftProgressQuery} from '../../queries/draftProgress';
import {DraftingSteps} from './DraftingSteps';
import {EndedDraft} from './EndedDraft';

const SLOW_DRAFT_MS = 40000;

function useIsSlow(createdAt) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const delayMs = Date.parse(createdAt) + SLOW_DRAFT_MS - Date.now();
    const timer = setTimeout(() => setIsSlow(true), Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [createdAt]);
  return isSlow;
}

function ActiveDraft({draft, cancelError}) {
  const {t} = useTranslation('drafts');
  const isRevision = draft.version > 1;
  const isSlow = useIsSlow(draft.createdAt);
  return (
    <>
      <EmptyState
        title={t(isRevision ? 'drafting.revisionHeading' : 'drafting.heading')}
        message={t('drafting.canLeave')}
        style={styles.introduction}
      />
      <DraftingSteps draft={draft} />
      <ErrorNotice error={cancelError} area="drafts" />
      {isSlow ? (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={t(isRevision ? 'drafting.revisionSlow' : 'drafting.slow')}
        />
      ) : null}
    </>
  );
}

export function DraftingScreen({navigation, route}) {
  const {draftId} = route.params;
  const {t} = useTranslation('drafts');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const query = useDraftProgressQuery(draftId);
  const cancellation = useCancelDraftMutation(draftId);
  const draft = query.data;
  const isRevision = draft?.version > 1;
  const isReady = draft?.status === 'ready';

  useEffect(() => {
    // `replace` acts on the top screen, which is another one after a tap on a reminder.
    if (isReady && isFocused) {
      navigation.replace(ROUTES.DraftReview, {draftId});
    }
  }, [draftId, isFocused, isReady, navigation]);

  const footer = (
    <>
      {draft?.status === 'queued' ? (
        <Button
          variant="dangerText"
          label={t(isRevision ? 'drafting.cancelRevision' : 'drafting.cancel')}
          loading={cancellation.isPending}
          disabled={!isOnline}
          onPress={() => cancellation.mutate()}
        />
      ) : null}
      <Button
        variant="tonal"
        label={t('drafting.backToTracker')}
        onPress={() => navigation.popTo(ROUTES.Tabs, {screen: ROUTES.Tracker})}
      />
    </>
  );

  return (
    <Screen
      title={t(isRevision ? 'drafting.revisionTitle' : 'drafting.title')}
      subtitle={draft && t('drafting.subtitle', {company: draft.company, title: draft.title})}
      offlineMessage={t('drafting.offline')}
      footer={footer}>
      <QueryState query={query}>
        {() =>
          draft.status === 'failed' || draft.status === 'cancelled' ? (
            <EndedDraft draft={draft} />
          ) : (
            <ActiveDraft draft={draft} cancelError={cancellation.error} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {flexGrow: 0, paddingBottom: 12},
});
