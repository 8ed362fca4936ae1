import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Illustration, Logo, Text} from '../../components';
import {useWindowSizeClass} from '../../hooks/useWindowSizeClass';
import {spacing} from '../../theme';

export function SignInHero() {
  const {t} = useTranslation('auth');
  const {isShort} = useWindowSizeClass();

  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="headline">{t('appName')}</Text>
      </View>
      <View style={styles.introduction}>
        {isShort ? null : <Illustration name="document" size={168} />}
        <Text role="heading" variant={isShort ? 'headline' : 'display'} align="center">
          {t('headline')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t('tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, gap: spacing.md},
  brand: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10},
  introduction: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
});
