import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, SectionLabel, Text} from '../../components';
import {spacing} from '../../theme';
import {LineRow} from './LineRow';

function HeadingRow({text, detail, isPrimary}) {
  return text || detail ? (
    <View style={styles.headingRow}>
      <Text
        variant={isPrimary ? 'subtitle' : 'caption'}
        color={isPrimary ? 'text' : 'textSecondary'}
        style={styles.heading}>
        {text}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  ) : null;
}

export function ResumeSection({section, linesById}) {
  const renderLines = lineIds => lineIds.map(id => <LineRow key={id} line={linesById[id]} />);
  return (
    <Card padded={false} style={styles.card}>
      <SectionLabel style={styles.label}>{section.heading}</SectionLabel>
      {section.entries.map((entry, index) => (
        <View key={entry.roles[0].id} style={index > 0 && styles.laterEntry}>
          <HeadingRow isPrimary text={entry.organization} detail={entry.location} />
          {entry.roles.map(role => (
            <Fragment key={role.id}>
              <HeadingRow text={role.title} detail={role.dates} />
              {renderLines(role.lineIds)}
            </Fragment>
          ))}
        </View>
      ))}
      {renderLines(section.lineIds)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm, paddingTop: spacing.md},
  label: {paddingHorizontal: 10, paddingBottom: spacing.xs},
  laterEntry: {marginTop: spacing.md},
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingHorizontal: 10,
    paddingBottom: 2,
  },
  heading: {flexGrow: 1, flexBasis: '55%'},
});
