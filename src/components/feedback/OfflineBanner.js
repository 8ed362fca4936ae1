import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {Notice} from './Notice';

export function OfflineBanner({message}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('offline.title')}
      message={message ?? t('offline.message')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
