import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ApiError} from '../../api';
import {Divider, Icon, Notice, Text, Touchable} from '../../components';
import {getErrorMessage} from '../../locales';
import {usePlatformSignInMutation} from '../../queries/signIn';
import {useServices} from '../../services/ServicesContext';
import {radii, sizes, spacing, useTheme} from '../../theme';
import {GoogleMark} from './GoogleMark';

// Each provider prescribes its button's colors.
const BRAND_COLORS = {
  apple: {
    light: {color: '#FFFFFF', backgroundColor: '#000000', borderColor: '#000000'},
    dark: {color: '#000000', backgroundColor: '#FFFFFF', borderColor: '#FFFFFF'},
  },
  google: {
    light: {color: '#1F1F1F', backgroundColor: '#FFFFFF', borderColor: '#747775'},
    dark: {color: '#E3E3E3', backgroundColor: '#131314', borderColor: '#8E918F'},
  },
};

function ProviderButton({provider, loading, onPress}) {
  const {t} = useTranslation('auth');
  const {color, ...boxColors} = BRAND_COLORS[provider][useTheme().isDark ? 'dark' : 'light'];
  const label = t(`platform.${provider}`);
  const mark = provider === 'apple' ? <Icon name="apple" color={color} /> : <GoogleMark />;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={loading}
      onPress={onPress}
      style={[styles.row, styles.button, boxColors]}>
      {loading ? <ActivityIndicator color={color} aria-hidden /> : mark}
      <Text variant="subtitle" align="center" style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PlatformSignIn() {
  const {t} = useTranslation('auth');
  const {provider} = useServices().platformSignIn;
  const {mutate: signIn, isPending, error} = usePlatformSignInMutation();

  if (!provider) {
    return null;
  }
  const errorMessage = error instanceof ApiError ? getErrorMessage(error) : t('platform.failed');
  return (
    <>
      <View style={styles.row}>
        <Divider style={styles.rule} />
        <Text variant="caption" color="textSecondary">
          {t('platform.separator')}
        </Text>
        <Divider style={styles.rule} />
      </View>
      {error ? <Notice tone="error" message={errorMessage} /> : null}
      <ProviderButton provider={provider} loading={isPending} onPress={() => signIn()} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  rule: {flex: 1},
  button: {minHeight: sizes.control, padding: spacing.sm, borderRadius: radii.card, borderWidth: 1},
  label: {flexShrink: 1},
});
