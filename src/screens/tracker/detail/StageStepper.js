import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text} from '../../../components';
import {useThemedStyles} from '../../../theme';
import {PROGRESS_STAGES} from '../stages';

const MARKER_SIZE = 24;

function getLastReachedIndex({stage, appliedAt, isApproved}) {
  if (PROGRESS_STAGES.includes(stage)) {
    return PROGRESS_STAGES.indexOf(stage);
  }
  const unsentStage = isApproved ? 'approved' : 'drafted';
  return PROGRESS_STAGES.indexOf(appliedAt ? 'applied' : unsentStage);
}

export function StageStepper({application}) {
  const {t} = useTranslation('tracker');
  const styles = useThemedStyles(createStyles);
  const lastReachedIndex = getLastReachedIndex(application);

  const renderStep = (stage, index) => {
    const isSkipped = stage === 'approved' && !application.isApproved;
    const isDone = index <= lastReachedIndex && !isSkipped;
    const isCurrent = stage === application.stage;
    const getLineStyle = targetIndex => [
      styles.line,
      targetIndex <= lastReachedIndex && styles.done,
      (targetIndex === 0 || targetIndex === PROGRESS_STAGES.length) && styles.hidden,
    ];
    return (
      <View key={stage} style={styles.step}>
        <View style={styles.track}>
          <View style={getLineStyle(index)} />
          <View style={[styles.marker, isDone && styles.done]}>
            {isDone ? <Icon name="check" size={16} color="onPrimary" /> : null}
          </View>
          <View style={getLineStyle(index + 1)} />
        </View>
        <Text
          variant="labelSmall"
          color={isCurrent ? 'accent' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isCurrent && styles.currentLabel}>
          {t([`stepper.${stage}`, `stages.${stage}`])}
        </Text>
      </View>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('stepper.label', {stage: t(`stages.${application.stage}`)})}
      style={styles.stepper}>
      {PROGRESS_STAGES.map(renderStep)}
    </View>
  );
}

const createStyles = ({colors, fonts, spacing}) => ({
  stepper: {flexDirection: 'row', marginHorizontal: -spacing.md},
  step: {flex: 1, gap: spacing.xs},
  track: {flexDirection: 'row', alignItems: 'center'},
  line: {flex: 1, height: 2, backgroundColor: colors.border},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.border,
  },
  done: {backgroundColor: colors.primary, borderColor: colors.primary},
  hidden: {opacity: 0},
  currentLabel: {fontFamily: fonts.heading},
});
