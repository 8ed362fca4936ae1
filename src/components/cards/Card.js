import {View} from 'react-native';
import {useThemedStyles} from '../../theme';
import {Touchable} from '../buttons/Touchable';

export function Card({onPress, selected = false, padded = true, style, ...props}) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, padded && styles.padded, selected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const createStyles = ({colors, radii, spacing}) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  selected: {borderColor: colors.accent},
});
