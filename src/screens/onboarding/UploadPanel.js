import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {RoundIcon, Text, Touchable} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTheme, useThemedStyles} from '../../theme';

const ICON_SIZE = 64;

export function FilePickerPanel({disabled, onPress}) {
  const {t} = useTranslation('onboarding');
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={t('upload.choose')}
      accessibilityHint={t('upload.formats')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.panel, styles.picker, disabled && styles.disabled]}>
      <RoundIcon icon="tray-arrow-up" tone="primary" size={ICON_SIZE} style={styles.icon} />
      <Text variant="subtitle" align="center">
        {t('upload.choose')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('upload.formats')}
      </Text>
    </Touchable>
  );
}

/** `progress` is the uploaded fraction; at 1 the server is parsing the file. */
export function UploadProgressPanel({fileName, progress}) {
  const {t} = useTranslation('onboarding');
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const status = progress < 1 ? t('upload.uploading') : t('upload.reading');
  const percentage = Math.round(progress * 100);
  useAnnouncement(status);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={status}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.panel}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.icon} />
      <Text variant="subtitle" align="center">
        {status}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {fileName}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
      </View>
    </View>
  );
}

export function UploadFailurePanel({fileName, message}) {
  const {t} = useTranslation('onboarding');
  const styles = useThemedStyles(createStyles);
  useAnnouncement(`${t('upload.failed')}. ${message}`);

  return (
    <View role="alert" style={[styles.panel, styles.failure]}>
      <RoundIcon icon="file-alert-outline" tone="error" size={48} style={styles.failureIcon} />
      <Text variant="title" align="center">
        {t('upload.failed')}
      </Text>
      {fileName ? (
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {fileName}
        </Text>
      ) : null}
      <Text align="center">{message}</Text>
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) => ({
  panel: {
    minHeight: 212,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: spacing.lg,
    backgroundColor: colors.accentContainer,
  },
  picker: {borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent},
  disabled: {opacity: 0.5},
  failure: {backgroundColor: colors.errorContainer},
  icon: {marginBottom: spacing.sm},
  failureIcon: {marginBottom: spacing.xs, backgroundColor: colors.surface},
  track: {
    alignSelf: 'stretch',
    height: 6,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  fill: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary},
});
