import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Text} from './Text';

export function SectionLabel({children, right, style}) {
  return (
    <View style={[styles.row, style]}>
      <Text variant="overline" color="textSecondary" role="heading" style={styles.label}>
        {children}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  label: {flexGrow: 1, flexShrink: 1},
});
