import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Hint} from '../../components';
import {spacing} from '../../theme';

export function DocumentScrollView({children}) {
  const {t} = useTranslation('drafts');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      <Hint>{t('review.checksCanMiss')}</Hint>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
