import {StyleSheet, Switch, View} from 'react-native';
import {Text, Touchable} from '../../../components';
import {sizes, spacing, useTheme} from '../../../theme';

/** The whole row is the control, so that the target is larger than the switch. */
export function SwitchField({label, hint, value, onChange}) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.texts}>
        <Text variant="labelLarge">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.onPrimary}
          trackColor={{true: colors.primary, false: colors.textSecondary}}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  indicator: {pointerEvents: 'none', paddingRight: spacing.xs},
});
