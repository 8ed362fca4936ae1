import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Illustration, Logo, Text} from '../../components';
import {spacing} from '../../theme';

// Below this window height, the illustration would push the form off the screen.
const MIN_ILLUSTRATED_HEIGHT = 720;

export function SignInHero() {
  const {t} = useTranslation('auth');
  const isTallWindow = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="headline">{t('appName')}</Text>
      </View>
      <View style={styles.introduction}>
        {isTallWindow ? <Illustration name="document" size={168} /> : null}
        <Text role="heading" variant={isTallWindow ? 'display' : 'headline'} align="center">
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
