import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getErrorMessage} from '../../locales';
import {radii, spacing, useTheme} from '../../theme';
import {Icon} from '../text/Icon';
import {Text} from '../text/Text';

const DEFAULT_ICONS = {error: 'alert-circle', warning: 'alert', success: 'check-circle'};

/** `title` is a bold lead-in to `message`; `children` render below them. Errors are announced. */
export function Notice({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
  style,
}) {
  const {foreground, background} = useTheme().tones[tone];
  const textStyle = [styles.text, {color: foreground}];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join(' ') : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: background}, style]}>
      {icon ? <Icon name={icon} color={foreground} /> : null}
      <View style={styles.content}>
        <Text style={textStyle}>
          {title ? (
            <Text variant="bodyStrong" style={textStyle}>
              {message ? `${title} ` : title}
            </Text>
          ) : null}
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Show the text for `error.code`, or nothing while `error` is null. */
export function ErrorNotice({error, area, ...props}) {
  return error ? <Notice tone="error" message={getErrorMessage(error, area)} {...props} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.notice,
  },
  content: {flex: 1, gap: spacing.sm},
  text: {fontSize: 14, lineHeight: 20},
});
