import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {darkColors, fonts, lightColors} from './tokens';

const createFont = fontFamily => ({fontFamily, fontWeight: '400'});

function getPaperFontFamily(variant) {
  if (/^(display|headline|title)/.test(variant)) {
    return fonts.heading;
  }
  return variant.startsWith('label') ? fonts.label : fonts.body;
}

const paperFonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(MD3LightTheme.fonts).map(variant => [
      variant,
      {...createFont(getPaperFontFamily(variant)), letterSpacing: 0},
    ]),
  ),
});

export function createPaperTheme({isDark, colors}) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...baseTheme,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.accentContainer,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.surface,
      secondaryContainer: colors.accentContainer,
      onSecondaryContainer: colors.accent,
      tertiary: colors.tertiary,
      onTertiary: colors.surface,
      tertiaryContainer: colors.tertiaryContainer,
      onTertiaryContainer: colors.tertiary,
      error: colors.error,
      onError: colors.surface,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.input,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.textSecondary,
      outlineVariant: colors.border,
      inverseSurface: inverseColors.input,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({isDark, colors}) {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: createFont(fonts.body),
      medium: createFont(fonts.label),
      bold: createFont(fonts.heading),
      heavy: createFont(fonts.heading),
    },
  };
}
