import {useWindowDimensions, View} from 'react-native';
import {useThemedStyles} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Text} from '../text/Text';

// At large text sizes the segments wrap to a new row instead of breaking a word.
const MIN_SEGMENT_WIDTH = 72;

/** `options` is `[{value, label}]`. `onPage` gives the track the surface color. */
export function SegmentedControl({label, options, value, onChange, disabled, onPage, style}) {
  const styles = useThemedStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, onPage && styles.onPage, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, {flexBasis: MIN_SEGMENT_WIDTH * fontScale}]}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  onPage: {backgroundColor: colors.surface},
  target: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.notice,
  },
  selectedSegment: {backgroundColor: colors.primary},
});
