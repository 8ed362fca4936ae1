import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, EmptyState} from '../../components';

export function PasteLinkIntro({onPasteText}) {
  const {t} = useTranslation('postings');
  return (
    <EmptyState title={t('intro.title')} message={t('intro.message')} style={styles.intro}>
      <Button variant="text" label={t('pasteTextInstead')} onPress={onPasteText} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  intro: {paddingVertical: 0},
});
