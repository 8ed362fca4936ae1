import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {CreditPill, EmptyState, Logo, QueryState, Screen, useSnackbar} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAccountQuery} from '../../queries/account';
import {applicationsQueryKey, useApplicationsQuery} from '../../queries/applications';
import {invalidateCredits} from '../../queries/credits';
import {spacing, useTheme} from '../../theme';
import {RefusedEdits} from '../outreach/RefusedEdits';
import {StartButtons} from './StartButtons';
import {TrackerList} from './TrackerList';

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function useRefreshControl(applicationsQuery) {
  const {t} = useTranslation('tracker');
  const {colors} = useTheme();
  const {showSnackbar} = useSnackbar();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshTracker = async () => {
    setIsRefreshing(true);
    const [{isError}] = await Promise.all([
      applicationsQuery.refetch(),
      invalidateCredits(queryClient),
    ]);
    setIsRefreshing(false);
    if (isError) {
      showSnackbar(t('refreshFailed'));
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={refreshTracker}
    />
  );
}

export function TrackerScreen() {
  const {t} = useTranslation('tracker');
  const queryClient = useQueryClient();
  const {data: account} = useAccountQuery();
  const applicationsQuery = useApplicationsQuery();
  const refreshControl = useRefreshControl(applicationsQuery);
  const firstName = account?.fullName?.trim().split(/\s+/)[0];

  // A tab stays mounted, so returning to it does not trigger React Query's refetch on mount.
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {queryKey: applicationsQueryKey, exact: true, stale: true},
        {cancelRefetch: false},
      );
    }, [queryClient]),
  );

  return (
    <Screen
      scrollable={false}
      overline={t(`greeting.${getDayPeriod()}`)}
      title={firstName || t('title')}
      headerLeft={<Logo size={40} />}
      headerRight={<CreditPill />}
      offlineMessage={t('offline')}>
      <QueryState query={applicationsQuery} style={styles.state}>
        {applications =>
          applications.length > 0 ? (
            <TrackerList applications={applications} refreshControl={refreshControl} />
          ) : (
            <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.state}>
              <RefusedEdits />
              <EmptyState title={t('empty.title')} message={t('empty.message')}>
                <StartButtons />
              </EmptyState>
            </ScrollView>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, padding: spacing.lg},
});
