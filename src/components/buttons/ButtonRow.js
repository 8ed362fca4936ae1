import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';

/** Lay buttons out side by side, and stack them when their labels do not fit. */
export function ButtonRow({children, style}) {
  const {isNarrow} = useWindowSizeClass();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.cell, isNarrow && styles.compactCell]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  cell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
  compactCell: {minWidth: '36%'},
});
