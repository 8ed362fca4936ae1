import {StyleSheet, View} from 'react-native';
import {Button, Icon, Text} from '../../components';
import {spacing} from '../../theme';

/** One line of status with an action at its end. */
export function PromptRow({icon, color, message, actionLabel, onAction, disabled}) {
  return (
    <View style={[styles.row, actionLabel && styles.rowWithAction]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <Button
          compact
          variant="text"
          label={actionLabel}
          disabled={disabled}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  rowWithAction: {marginVertical: -spacing.sm},
  message: {flex: 1},
  action: {marginRight: -spacing.sm},
});
