import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button, EmptyState, TextField, UnderlineTabs} from '../../components';
import {spacing} from '../../theme';
import {RefusedEdits} from '../outreach/RefusedEdits';
import {ApplicationCard} from './ApplicationCard';
import {filterApplications, sortApplications} from './applicationList';
import {CountCards} from './CountCards';
import {STAGES} from './stages';
import {StartButtons} from './StartButtons';
import {useToday} from './useToday';

const getApplicationId = application => application.id;

function NoMatches({filter, searchText, onShowAll}) {
  const {t} = useTranslation('tracker');
  const filterTitle =
    filter === 'due' ? t('noMatches.due') : t('noMatches.stage', {filter: t(`stages.${filter}`)});
  return (
    <EmptyState
      illustration="search"
      title={searchText ? t('noMatches.search', {searchText}) : filterTitle}>
      <Button variant="text" label={t('noMatches.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

export function TrackerList({applications, refreshControl}) {
  const {t} = useTranslation('tracker');
  const today = useToday();
  const listRef = useRef(null);
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  // A keystroke shows at once, without waiting for the matching cards to render.
  const deferredSearchText = useDeferredValue(searchText);
  useScrollToTop(listRef);

  const sortedApplications = useMemo(
    () => sortApplications(applications, today),
    [applications, today],
  );
  const visibleApplications = useMemo(
    () => filterApplications(sortedApplications, {filter, searchText: deferredSearchText, today}),
    [sortedApplications, filter, deferredSearchText, today],
  );
  const renderApplication = useCallback(
    ({item}) => (
      <View style={styles.item}>
        <ApplicationCard application={item} today={today} />
      </View>
    ),
    [today],
  );
  const showAll = () => {
    setFilter('all');
    setSearchText('');
  };
  const filterOptions = [
    {value: 'all', label: t('filters.all')},
    ...STAGES.map(stage => ({value: stage, label: t(`stages.${stage}`)})),
  ];

  const header = (
    <>
      <View style={styles.controls}>
        <RefusedEdits />
        <CountCards
          applications={applications}
          today={today}
          selectedFilter={filter}
          onSelect={setFilter}
        />
        <StartButtons />
        <TextField
          hideLabel
          clearable
          onPage
          icon="magnify"
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <UnderlineTabs scrollable options={filterOptions} value={filter} onChange={setFilter} />
    </>
  );

  return (
    <FlatList
      ref={listRef}
      data={visibleApplications}
      keyExtractor={getApplicationId}
      renderItem={renderApplication}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoMatches filter={filter} searchText={deferredSearchText.trim()} onShowAll={showAll} />
      }
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.lg},
  controls: {gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs},
  item: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
