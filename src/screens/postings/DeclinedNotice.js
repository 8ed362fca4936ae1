import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, Text} from '../../components';
import {spacing} from '../../theme';

// A snackbar would cover the buttons of the next question.
export function DeclinedNotice({subject, isUndoing, onUndo}) {
  const {t} = useTranslation('postings');
  return (
    <Card padded={false} style={styles.card}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('question.declined', {subject})}
      </Text>
      <Button compact variant="text" label={t('undo')} loading={isUndoing} onPress={onUndo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  text: {flex: 1, paddingVertical: spacing.sm},
});
