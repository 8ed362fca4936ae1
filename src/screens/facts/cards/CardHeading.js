import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, RoundIcon, Text, Touchable} from '../../../components';
import {useWindowSizeClass} from '../../../hooks/useWindowSizeClass';
import {spacing} from '../../../theme';
import {CARD_ICONS, getCardHeading} from './cardModel';

/** `description` replaces the subtitle of a card that has no entry. */
export function CardHeading({card, description, onEdit}) {
  const {t} = useTranslation('facts');
  const {isNarrow} = useWindowSizeClass();
  const {title, subtitle, details = description} = getCardHeading(card);
  const name = [title, subtitle, details].filter(Boolean).join(', ');
  const Container = onEdit ? Touchable : View;

  return (
    <Container aria-label={onEdit && t('editItem', {name})} onPress={onEdit} style={styles.row}>
      {isNarrow ? null : <RoundIcon icon={CARD_ICONS[card.type]} size={42} />}
      <View style={styles.texts}>
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
        {subtitle ? <Text>{subtitle}</Text> : null}
        {details ? (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        ) : null}
      </View>
      {onEdit ? <Icon name="pencil-outline" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, padding: spacing.lg},
  texts: {flex: 1, gap: 2},
  title: {fontSize: 17, lineHeight: 24},
});
