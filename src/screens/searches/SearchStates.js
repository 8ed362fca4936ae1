import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, SectionLabel, Text} from '../../components';
import {spacing} from '../../theme';

function describeSources({employerCount, boardsReadAt}, t) {
  return t('sources', {count: employerCount, time: dayjs(boardsReadAt).format('MMM D, h:mm A')});
}

const listTargets = ({titles, cities}) => [...titles, ...cities].join(', ');

export function ResultsHeading({search, targets}) {
  const {t} = useTranslation('searches');
  const searchedTargets = listTargets(search);
  return (
    <View style={styles.heading}>
      <SectionLabel>{t('roleCount', {count: search.results.length})}</SectionLabel>
      <Text variant="caption" color="textSecondary">
        {describeSources(search, t)}
      </Text>
      {searchedTargets === listTargets(targets) ? null : (
        <Text variant="caption" color="warning">
          {t('earlierTargets', {targets: searchedTargets})}
        </Text>
      )}
    </View>
  );
}

export function FirstSearchState() {
  const {t} = useTranslation('searches');
  return <EmptyState illustration="search" title={t('intro.title')} message={t('intro.message')} />;
}

export function NoRolesState({search, onEditTargets, onShowLatest}) {
  const {t} = useTranslation('searches');
  return (
    <EmptyState illustration="search" title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.editTargets')} onPress={onEditTargets} />
      {onShowLatest ? (
        <Button variant="text" label={t('empty.showLatest')} onPress={onShowLatest} />
      ) : null}
      <Text variant="caption" color="textSecondary" align="center">
        {describeSources(search, t)}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2, marginTop: spacing.xs},
});
