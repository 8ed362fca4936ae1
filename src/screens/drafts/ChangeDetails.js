import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Hint, Icon, Notice, SectionLabel, Text} from '../../components';
import {useThemedStyles} from '../../theme';
import {LineStatusLabel} from './LineStatusLabel';
import {MarkedText} from './MarkedText';
import {getLineStatus} from './reviewLines';

function Field({label, right, children}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <SectionLabel right={right}>{label}</SectionLabel>
      {children}
    </View>
  );
}

export function FindingsNotice({line}) {
  const {t} = useTranslation('drafts');
  const message = [...new Set(line.findings.map(finding => finding.message))].join(' ');
  if (!message || line.decision === 'rejected') {
    return null;
  }
  return line.needsCheck ? (
    <Notice tone="warning" title={t('change.checkThis')} message={message} />
  ) : (
    <Notice icon="account-check-outline" title={t('change.confirmedFinding')} message={message} />
  );
}

export function CitedFacts({line, facts}) {
  const {t} = useTranslation('drafts');
  const styles = useThemedStyles(createStyles);
  const citedFacts = facts.filter(fact => line.factIds.includes(fact.id));

  if (citedFacts.length === 0) {
    return line.findings.length === 0 && line.decision !== 'edited' ? (
      <Hint>{t('change.noFact')}</Hint>
    ) : null;
  }
  return citedFacts.map(fact => (
    <View key={fact.id} style={styles.fact}>
      <View style={styles.factHeading}>
        <Icon name="check-decagram" size={18} color="success" />
        <Text variant="label" color="success" style={styles.factOrigin}>
          {t('change.fact', {origin: fact.origin})}
        </Text>
      </View>
      <Text>{fact.text}</Text>
    </View>
  ));
}

function getWordingLabelKey(line) {
  if (line.decision === 'edited') {
    return 'change.field';
  }
  if (line.decision === 'rejected') {
    return 'change.suggested';
  }
  return line.changeType === 'unchanged' ? 'change.line' : 'change.new';
}

export function ChangeDetails({line, facts}) {
  const {t} = useTranslation('drafts');
  const status = getLineStatus(line);
  const wording = line.editedText ?? line.newText;
  const isDecided = line.decision !== 'pending' && !line.needsCheck;

  return (
    <>
      <FindingsNotice line={line} />
      <Field
        label={t(getWordingLabelKey(line))}
        right={isDecided ? <LineStatusLabel status={status} /> : null}>
        {wording ? (
          <MarkedText
            variant="bodyLarge"
            text={wording}
            comparedTo={line.originalText}
            findings={line.findings}
          />
        ) : (
          <Text variant="bodyLarge">{t('change.removedLine')}</Text>
        )}
      </Field>
      {line.originalText && line.originalText !== wording ? (
        <Field label={t('change.original')}>
          <MarkedText
            isOriginal
            color="textSecondary"
            text={line.originalText}
            comparedTo={line.decision === 'rejected' ? null : wording}
          />
        </Field>
      ) : null}
      {line.reason && line.decision !== 'edited' ? (
        <Field label={t(line.changeType === 'added' ? 'change.addedReason' : 'change.reason')}>
          <Text>{line.reason}</Text>
        </Field>
      ) : null}
      <CitedFacts line={line} facts={facts} />
    </>
  );
}

const createStyles = ({colors, radii, spacing}) => ({
  field: {gap: 2, marginTop: 2},
  fact: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  factHeading: {flexDirection: 'row', alignItems: 'center', gap: 6},
  factOrigin: {flex: 1},
});
