import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow, Illustration, Text} from '../../components';
import {spacing} from '../../theme';
import {CardSummaryList} from './cards/CardSummaryList';

/** The last page of Fact Review, shown once no card is pending. */
export function ReviewSummary({cards, hasConfirmedJob, editor, onSelect}) {
  const {t} = useTranslation('facts');
  const state = hasConfirmedJob ? 'complete' : 'noJob';
  return (
    <>
      <View style={styles.heading}>
        <Illustration name={hasConfirmedJob ? 'success' : 'document'} size={104} />
        <Text role="heading" variant="title" align="center">
          {t(`review.${state}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`review.${state}.message`)}
        </Text>
      </View>
      {cards.length > 0 ? <CardSummaryList cards={cards} onSelect={onSelect} /> : null}
      <ButtonRow>
        {(hasConfirmedJob ? ['experience', 'education'] : ['education']).map(type => (
          <Button
            key={type}
            compact
            variant="outline"
            icon="plus"
            label={t(`entry.${type}.add`)}
            onPress={() => editor.addEntry(type)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm},
});
