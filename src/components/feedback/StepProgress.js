import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useThemedStyles} from '../../theme';

/** `current` is 1-based: that many of the `total` segments are filled. */
export function StepProgress({current, total, style}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', {current, total})}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      style={[styles.bar, style]}>
      {Array.from({length: total}, (_, index) => (
        <View key={index} style={[styles.segment, index < current && styles.filledSegment]} />
      ))}
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) => ({
  bar: {flexDirection: 'row', gap: spacing.xs},
  segment: {flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border},
  filledSegment: {backgroundColor: colors.primary},
});
