import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, Hint, Text} from '../../components';
import {spacing} from '../../theme';
import {DocumentScrollView} from './DocumentScrollView';
import {LineRow} from './LineRow';
import {indexLinesById} from './reviewLines';

export function LetterTab({draft}) {
  const {t} = useTranslation('drafts');
  const {letter} = draft.documents;
  const linesById = indexLinesById(draft.coverLetterLines);

  return (
    <DocumentScrollView>
      <Hint icon="gesture-tap">{t('review.letterHint')}</Hint>
      <Card padded={false} style={styles.card}>
        <View style={styles.fixedText}>
          <Text variant="caption" color="textSecondary">
            {letter.date}
          </Text>
          <Text variant="subtitle">{letter.salutation}</Text>
        </View>
        {letter.paragraphs.map(lineIds => (
          <View key={lineIds[0]}>
            {lineIds.map(id => (
              <LineRow key={id} line={linesById[id]} />
            ))}
            <Divider style={styles.divider} />
          </View>
        ))}
        <View style={styles.fixedText}>
          <Text>{letter.closing}</Text>
          <Text variant="subtitle">{letter.signature}</Text>
        </View>
      </Card>
    </DocumentScrollView>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, padding: spacing.sm, paddingVertical: spacing.md},
  fixedText: {gap: spacing.xs, paddingHorizontal: 10, paddingVertical: spacing.xs},
  divider: {marginHorizontal: 10, marginTop: spacing.xs},
});
