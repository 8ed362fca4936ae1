import {ActivityIndicator, StyleSheet} from 'react-native';
import {radii, sizes, spacing, useTheme} from '../../theme';
import {Icon} from '../text/Icon';
import {Text} from '../text/Text';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {content: 'onPrimary', background: 'primary'},
  outline: {content: 'accent', background: 'surface', border: 'accent'},
  neutral: {content: 'text', background: 'surface', border: 'border'},
  tonal: {content: 'accent', background: 'accentContainer'},
  text: {content: 'accent'},
  danger: {content: 'error', background: 'surface', border: 'border'},
  dangerFilled: {content: 'surface', background: 'error'},
  dangerText: {content: 'error'},
};

function getVariantColors(variant, isDisabled) {
  const variantColors = VARIANT_COLORS[variant];
  if (!isDisabled) {
    return variantColors;
  }
  return {content: 'textSecondary', background: variantColors.background && 'border'};
}

// Paper's Button truncates its label to one line, which clips at large text sizes.
export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {content, background, border} = getVariantColors(variant, disabled && !loading);
  const colorStyle = {
    backgroundColor: colors[background] ?? 'transparent',
    borderColor: colors[border ?? background] ?? 'transparent',
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, compact && styles.compact, colorStyle, style]}
      {...props}>
      {loading ? <ActivityIndicator size="small" color={colors[content]} aria-hidden /> : null}
      {icon && !loading ? <Icon name={icon} size={compact ? 18 : 20} color={content} /> : null}
      <Text
        variant={compact ? 'labelStrong' : 'subtitle'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: {minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.sm},
  label: {flexShrink: 1},
});
