import {Text as NativeText} from 'react-native';
import {Text} from '../../components';
import {useThemedStyles} from '../../theme';
import {findDifferingRanges, splitIntoSegments} from './textSegments';

/**
 * Shows `text` with its `findings` underlined, and with the words that `comparedTo` lacks marked
 * as inserted or, with `isOriginal`, as deleted.
 */
export function MarkedText({text, comparedTo, findings = [], isOriginal = false, ...textProps}) {
  const styles = useThemedStyles(createStyles);
  const changedRanges = comparedTo ? findDifferingRanges(text, comparedTo) : [];
  const segments = splitIntoSegments(text, {changedRanges, flaggedRanges: findings});
  const changedStyle = isOriginal ? styles.deleted : styles.inserted;

  return (
    <Text {...textProps}>
      {segments.map(segment => (
        <NativeText
          key={segment.start}
          style={[segment.isChanged && changedStyle, segment.isFlagged && styles.flagged]}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  );
}

const createStyles = ({colors, fonts}) => ({
  inserted: {fontFamily: fonts.bodyBold, color: colors.accent},
  deleted: {textDecorationLine: 'line-through'},
  flagged: {
    fontFamily: fonts.bodyBold,
    color: colors.warning,
    textDecorationLine: 'underline',
    textDecorationColor: colors.warning,
  },
});
