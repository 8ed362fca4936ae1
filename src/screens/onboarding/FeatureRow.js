import {StyleSheet, View} from 'react-native';
import {RoundIcon, Text} from '../../components';
import {spacing} from '../../theme';

export function FeatureRow({icon, tone, title, message}) {
  return (
    <View accessible style={styles.row}>
      <RoundIcon icon={icon} tone={tone} />
      <View style={styles.texts}>
        {title ? <Text variant="subtitle">{title}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
