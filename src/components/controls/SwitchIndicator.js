import {StyleSheet, Switch, View} from 'react-native';
import {spacing, useTheme} from '../../theme';

/** Shows the state of a row with the role "switch". A switch alone is too small a target. */
export function SwitchIndicator({value}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        thumbColor={colors.onPrimary}
        trackColor={{true: colors.primary, false: colors.textSecondary}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none', paddingRight: spacing.xs},
});
