import {StyleSheet, View} from 'react-native';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';
import {spacing} from '../../theme';
import {Text} from '../text/Text';
import {InitialAvatar} from './InitialAvatar';

export function RoleHeading({title, company, location, variant = 'subtitle', right, style}) {
  const {isNarrow} = useWindowSizeClass();
  return (
    <View style={[styles.row, style]}>
      {isNarrow ? null : <InitialAvatar name={company} />}
      <View style={styles.texts}>
        <Text variant={variant}>{title}</Text>
        <Text variant={variant === 'title' ? 'body' : 'caption'} color="textSecondary">
          {[company, location].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1, marginRight: -spacing.xs},
});
