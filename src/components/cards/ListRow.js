import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../text/Icon';
import {Text} from '../text/Text';
import {RoundIcon} from './RoundIcon';

/** A pressable row ends in a chevron unless `right` is given; pass null for no accessory. */
export function ListRow({title, subtitle, icon, tone, left, right, onPress, style, ...props}) {
  const Container = onPress ? Touchable : View;
  const defaultRight = onPress ? <Icon name="chevron-right" /> : null;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {icon ? <RoundIcon icon={icon} tone={tone} /> : left}
      <View style={styles.texts}>
        <Text variant="labelLarge" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right === undefined ? defaultRight : right}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
