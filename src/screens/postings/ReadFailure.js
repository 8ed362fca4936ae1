import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, RoundIcon, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';

const ICON_BY_OUTCOME = {
  blocked: 'lock-outline',
  closed: 'calendar-remove-outline',
  unreadable: 'file-question-outline',
};

export function ReadFailure({outcome, onPasteText}) {
  const {t} = useTranslation('postings');
  const title = t(`failure.${outcome}.title`);
  const message = t(`failure.${outcome}.message`);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card>
      <View style={styles.heading}>
        <RoundIcon icon={ICON_BY_OUTCOME[outcome]} tone="warning" size={42} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant="tonal"
        icon="text-box-outline"
        label={t('pasteTextInstead')}
        onPress={onPasteText}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
