import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  Button,
  CreditPill,
  ErrorNotice,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SkeletonCards,
} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';
import {useDraftQueue} from '../../queries/draftQueue';
import {useLatestSearchQuery, useSearchMutation} from '../../queries/searches';
import {spacing} from '../../theme';
import {RoleCard} from './RoleCard';
import {FirstSearchState, NoRolesState, ResultsHeading} from './SearchStates';
import {SpendCreditSheet} from './SpendCreditSheet';
import {TargetsCard} from './TargetsCard';
import {TargetsSheet} from './TargetsSheet';
import {useSearchTargets} from './useSearchTargets';

export function FindRolesScreen({navigation}) {
  const {t} = useTranslation('searches');
  const {data: account} = useAccountQuery();
  const latestQuery = useLatestSearchQuery();
  const search = useSearchMutation();
  const queue = useDraftQueue();
  const {targets, editTargets, targetsSheetProps} = useSearchTargets(account);
  const [isSpendPromptVisible, setIsSpendPromptVisible] = useState(false);
  const [selectedUrls, setSelectedUrls] = useState([]);

  const emptySearch = search.data?.results.length === 0 ? search.data : null;
  const shownSearch = search.isPending || emptySearch ? null : latestQuery.data;
  const roles = shownSearch?.results ?? [];
  const selectedRoles = roles.filter(
    role => selectedUrls.includes(role.url) && !role.applicationId,
  );
  const error = search.error?.code === 'no_searches_left' ? null : search.error;
  useAnnouncement(search.data && t('roleCount', {count: search.data.results.length}));

  // Which results have an application changes on other screens.
  const {refetch} = latestQuery;
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  const runSearch = ({canSpendCredit}) =>
    search.mutate(
      {...targets, canSpendCredit},
      {
        onSuccess: () => setSelectedUrls([]),
        onError: ({code}) => setIsSpendPromptVisible(code === 'no_searches_left'),
      },
    );

  const handleSearchPress = () => {
    if (targets.titles.length === 0) {
      editTargets();
    } else if (account.freeSearchesLeft + account.paidSearchesLeft === 0) {
      setIsSpendPromptVisible(true);
    } else {
      runSearch({canSpendCredit: false});
    }
  };

  const toggleRole = ({url}) =>
    setSelectedUrls(urls =>
      urls.includes(url) ? urls.filter(other => other !== url) : [...urls, url],
    );

  const reviewSelectedRoles = () => {
    const queuedRoles = queue.addRoles(selectedRoles);
    setSelectedUrls([]);
    if (queuedRoles.length === 1) {
      navigation.navigate(ROUTES.PasteLink, {url: queuedRoles[0].url, fromQueue: true});
    } else {
      navigation.navigate(ROUTES.DraftQueue);
    }
  };

  const renderEmptyList = () => {
    if (search.isPending) {
      return <SkeletonCards count={4} />;
    }
    if (emptySearch) {
      return (
        <NoRolesState
          search={emptySearch}
          onEditTargets={editTargets}
          onShowLatest={latestQuery.data ? () => search.reset() : null}
        />
      );
    }
    return <QueryState query={latestQuery}>{() => <FirstSearchState />}</QueryState>;
  };

  const listHeader = account ? (
    <View style={styles.header}>
      <TargetsCard
        account={account}
        targets={targets}
        isSearching={search.isPending}
        hasResults={Boolean(shownSearch ?? emptySearch)}
        onEdit={editTargets}
        onSearch={handleSearchPress}
      />
      <ErrorNotice error={error} area="searches" />
      {queue.roles.length > 0 ? (
        <ListCard>
          <ListRow
            icon="tray-full"
            title={t('queue.title')}
            subtitle={t('queue.waiting', {count: queue.roles.length})}
            onPress={() => navigation.navigate(ROUTES.DraftQueue)}
          />
        </ListCard>
      ) : null}
      {shownSearch ? <ResultsHeading search={shownSearch} targets={targets} /> : null}
    </View>
  ) : null;

  const footer =
    selectedRoles.length > 0 ? (
      <Button label={t('review', {count: selectedRoles.length})} onPress={reviewSelectedRoles} />
    ) : null;

  return (
    <Screen
      scrollable={false}
      title={t('title')}
      headerRight={<CreditPill />}
      offlineMessage={t('offlineMessage')}
      footer={footer}>
      <FlatList
        data={roles}
        keyExtractor={role => role.url}
        renderItem={({item: role}) => (
          <RoleCard
            role={role}
            isSelected={selectedRoles.includes(role)}
            isQueued={queue.roles.some(({url}) => url === role.url)}
            onToggle={() => toggleRole(role)}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={styles.list}
      />
      <TargetsSheet {...targetsSheetProps} />
      <SpendCreditSheet
        visible={isSpendPromptVisible}
        credits={account?.credits}
        onSpend={() => runSearch({canSpendCredit: true})}
        onClose={() => setIsSpendPromptVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  header: {gap: spacing.md},
});
