import {StyleSheet, View} from 'react-native';
import {StepProgress, Text} from '../../components';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';
import {spacing} from '../../theme';

const ONBOARDING_STEP_COUNT = 3;

/** `step` is the 1-based onboarding step; without it the progress bar is omitted. */
export function PageHeading({step, title, message, isCentered = false}) {
  const {isNarrow} = useWindowSizeClass();
  const align = isCentered ? 'center' : undefined;
  return (
    <View style={styles.heading}>
      {step ? (
        <StepProgress current={step} total={ONBOARDING_STEP_COUNT} style={styles.progress} />
      ) : null}
      <Text role="heading" variant={isNarrow ? 'headline' : 'display'} align={align}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" align={align}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.sm, marginBottom: spacing.sm},
  progress: {marginBottom: spacing.lg},
});
