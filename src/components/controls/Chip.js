import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, useTheme} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../text/Icon';
import {Text} from '../text/Text';

/** A pressable chip. For a static label use Badge. */
export function Chip({label, icon, trailingIcon, selected, tone = 'accent', ...props}) {
  const {foreground, background} = useTheme().tones[selected ? 'primary' : tone];
  return (
    <Touchable aria-label={label} aria-selected={selected} style={styles.target} {...props}>
      <View style={[styles.chip, {backgroundColor: background}]}>
        {icon ? <Icon name={icon} size={16} color={foreground} /> : null}
        <Text variant="labelStrong" style={[styles.label, {color: foreground}]}>
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={16} color={foreground} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.notice,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.notice,
  },
  label: {flexShrink: 1},
});
