import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card, Icon, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing, useTheme} from '../../theme';

// The server redacts as the first act of `writing`, so it never reports `redacting`.
const STEPS = ['matching', 'redacting', 'writing', 'checking'];

function StepRow({label, state}) {
  const {t} = useTranslation('drafts');
  const {colors} = useTheme();
  const marks = {
    done: <Icon name="check-circle" size={24} color="success" />,
    current: <ActivityIndicator size="small" color={colors.accent} aria-hidden />,
    waiting: <Icon name="circle-outline" size={24} color="textSecondary" />,
  };
  return (
    <View
      accessible
      aria-label={t(`drafting.stepState.${state}`, {step: label})}
      style={styles.row}>
      <View style={styles.mark}>{marks[state]}</View>
      <Text
        variant={state === 'current' ? 'subtitle' : 'body'}
        color={state === 'waiting' ? 'textSecondary' : 'text'}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function DraftingSteps({draft}) {
  const {t} = useTranslation('drafts');
  const currentIndex = STEPS.indexOf(draft.step);
  useAnnouncement(t(`drafting.steps.${draft.step}`));

  const getState = index => {
    if (index === currentIndex) {
      return 'current';
    }
    return index < currentIndex ? 'done' : 'waiting';
  };

  return (
    <Card style={styles.card}>
      {STEPS.map((step, index) => (
        <StepRow key={step} label={t(`drafting.steps.${step}`)} state={getState(index)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20, gap: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  mark: {width: 24, height: 24, alignItems: 'center', justifyContent: 'center'},
  label: {flex: 1},
});
