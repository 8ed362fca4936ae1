import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ListCard, Text} from '../../../components';
import {spacing} from '../../../theme';
import {CardHeading} from './CardHeading';

export function OtherLinesCard({card, editor}) {
  const {t} = useTranslation('facts');
  return (
    <ListCard>
      <CardHeading card={card} description={t('otherLines.description')} />
      {card.facts.map(line => (
        <View key={line.id} style={styles.row}>
          <Text>{line.text}</Text>
          <View style={styles.actions}>
            <Button
              compact
              variant="dangerText"
              icon="close"
              label={t('otherLines.drop')}
              accessibilityLabel={t('otherLines.dropLine', {text: line.text})}
              onPress={() => editor.deleteFacts(card, [line])}
            />
            <Button
              compact
              variant="text"
              icon="check"
              label={t('otherLines.keep')}
              accessibilityLabel={t('otherLines.keepLine', {text: line.text})}
              onPress={() => editor.editFact(card, line)}
            />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm},
});
