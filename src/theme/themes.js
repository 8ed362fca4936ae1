import {darkColors, fonts, lightColors, radii, sizes, spacing, typography} from './tokens';

function createTheme(colors, isDark) {
  const tones = {
    neutral: {foreground: colors.textSecondary, background: colors.input},
    primary: {foreground: colors.onPrimary, background: colors.primary},
    accent: {foreground: colors.accent, background: colors.accentContainer},
    success: {foreground: colors.success, background: colors.successContainer},
    warning: {foreground: colors.warning, background: colors.warningContainer},
    error: {foreground: colors.error, background: colors.errorContainer},
    tertiary: {foreground: colors.tertiary, background: colors.tertiaryContainer},
  };
  return {isDark, colors, tones, fonts, typography, spacing, radii, sizes};
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
