import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function Hint({icon = 'information-outline', color = 'textSecondary', children, style}) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
