import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Icon, SectionLabel, Sheet, Text, Touchable} from '../../components';
import {sizes, spacing} from '../../theme';

function KeywordGroup({label, keywords, icon}) {
  return keywords.length > 0 ? (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.keywords}>
        {keywords.map(keyword => (
          <Badge key={keyword} label={keyword} icon={icon} tone="neutral" />
        ))}
      </View>
    </>
  ) : null;
}

export function KeywordCoverage({coveredKeywords, missingKeywords}) {
  const {t} = useTranslation('drafts');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const total = coveredKeywords.length + missingKeywords.length;
  const summary = t('keywords.coverage', {covered: coveredKeywords.length, total});

  return total > 0 ? (
    <>
      <Touchable aria-label={summary} onPress={() => setIsSheetVisible(true)} style={styles.row}>
        <Icon name="tag-outline" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {summary}
        </Text>
        <Icon name="information-outline" size={18} color="textSecondary" />
      </Touchable>
      <Sheet
        visible={isSheetVisible}
        title={t('keywords.title')}
        onClose={closeSheet}
        footer={<Button variant="tonal" label={t('done')} onPress={closeSheet} />}>
        <Text color="textSecondary">{t('keywords.message')}</Text>
        <KeywordGroup label={t('keywords.covered')} keywords={coveredKeywords} icon="check" />
        <KeywordGroup label={t('keywords.missing')} keywords={missingKeywords} />
      </Sheet>
    </>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -spacing.md,
  },
  summary: {flex: 1},
  keywords: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
