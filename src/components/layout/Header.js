import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Text} from '../text/Text';

export function Header({title, subtitle, overline, onBack, left, right}) {
  const {t} = useTranslation();
  const isLargeTitle = !onBack && !overline;

  const renderCaption = text =>
    text ? (
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {text}
      </Text>
    ) : null;

  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton
          icon="chevron-left"
          size={30}
          color="text"
          label={t('back')}
          onPress={onBack}
          style={styles.backButton}
        />
      ) : null}
      {left}
      <View style={styles.titles}>
        {renderCaption(overline)}
        {title ? (
          <Text role="heading" variant={isLargeTitle ? 'headline' : 'title'} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {renderCaption(subtitle)}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  backButton: {marginLeft: -spacing.sm, marginRight: -6},
  titles: {flex: 1},
});
