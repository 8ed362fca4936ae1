import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Notice, SectionLabel, Text} from '../../components';
import {spacing} from '../../theme';

const MARKS = {
  covered: {name: 'check-circle', color: 'success'},
  gap: {name: 'help-circle-outline', color: 'warning'},
  not_checked: {name: 'minus-circle-outline', color: 'textSecondary'},
};

function RequirementGroup({label, requirements}) {
  const {t} = useTranslation('postings');
  if (requirements.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <SectionLabel>{label}</SectionLabel>
      {requirements.map(({text, coverage}, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${t(`coverage.${coverage}`)}: ${text}`}
          style={styles.row}>
          <Icon {...MARKS[coverage]} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

function Legend({requirements}) {
  const {t} = useTranslation('postings');
  const coverages = Object.keys(MARKS).filter(coverage =>
    requirements.some(requirement => requirement.coverage === coverage),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {coverages.map(coverage => (
        <View key={coverage} style={styles.legendItem}>
          <Icon {...MARKS[coverage]} size={14} />
          <Text variant="caption" color="textSecondary">
            {t(`coverage.${coverage}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RequirementList({requirements, questionCount}) {
  const {t} = useTranslation('postings');
  if (requirements.length === 0) {
    return <Notice message={t('requirements.none')} />;
  }
  const hasGap = requirements.some(requirement => requirement.coverage === 'gap');
  const summaryKey = questionCount > 0 ? 'questions' : hasGap ? 'declined' : 'ready';

  return (
    <>
      <RequirementGroup
        label={t('requirements.required')}
        requirements={requirements.filter(requirement => requirement.isRequired)}
      />
      <RequirementGroup
        label={t('requirements.preferred')}
        requirements={requirements.filter(requirement => !requirement.isRequired)}
      />
      <Legend requirements={requirements} />
      <Notice message={t(`requirements.${summaryKey}`, {count: questionCount})} />
    </>
  );
}

const styles = StyleSheet.create({
  group: {gap: 10},
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
