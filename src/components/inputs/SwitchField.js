import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {SwitchIndicator} from '../controls/SwitchIndicator';
import {Text} from '../text/Text';

export function SwitchField({label, hint, value, onChange}) {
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
      <SwitchIndicator value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
