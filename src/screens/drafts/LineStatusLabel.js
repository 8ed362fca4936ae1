import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components';
import {spacing, useTheme} from '../../theme';

export function LineStatusLabel({status}) {
  const {t} = useTranslation('drafts');
  const {foreground} = useTheme().tones[status.tone];
  return (
    <View style={styles.row}>
      <Icon name={status.icon} size={14} color={foreground} />
      <Text variant="badge" style={{color: foreground}}>
        {t(`status.${status.name}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
