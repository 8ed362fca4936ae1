import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme} from '../../theme';
import {Icon} from '../text/Icon';
import {Text} from '../text/Text';

export function Badge({label, tone = 'neutral', icon, style}) {
  const {foreground, background} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: background}, style]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="badge" style={[styles.label, {color: foreground}]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: {flexShrink: 1},
});
