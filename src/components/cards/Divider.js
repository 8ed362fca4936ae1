import {StyleSheet} from 'react-native';
import {Divider as PaperDivider} from 'react-native-paper';
import {spacing} from '../../theme';

export function Divider({inset = false, style}) {
  return <PaperDivider bold style={[inset && styles.inset, style]} />;
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.lg},
});
