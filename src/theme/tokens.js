const brandColors = {
  primary: '#006EC2',
  onPrimary: '#FFFFFF',
  logoCheck: '#8FF0C0',
  illustrationSuccess: '#12A35F',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export const lightColors = {
  ...brandColors,
  page: '#F1F3F6',
  surface: '#FFFFFF',
  input: '#F5F6FA',
  border: '#E1E4EC',
  text: '#17212B',
  textSecondary: '#566270',
  accent: '#006EC2',
  accentContainer: '#E5F1FB',
  success: '#0B7340',
  successContainer: '#E2F6EA',
  warning: '#8A5300',
  warningContainer: '#FFF2D6',
  error: '#B9312A',
  errorContainer: '#FDE9E7',
  tertiary: '#6440B8',
  tertiaryContainer: '#EFEAFB',
  pressed: 'rgba(23, 33, 43, 0.1)',
};

export const darkColors = {
  ...brandColors,
  page: '#040B11',
  surface: '#0D1B2A',
  input: '#132537',
  border: '#22364B',
  text: '#EBEFF4',
  textSecondary: '#9FADBC',
  accent: '#6DB9F7',
  accentContainer: '#0F2E4A',
  success: '#5FD79A',
  successContainer: '#0F3126',
  warning: '#FFC65C',
  warningContainer: '#382B0F',
  error: '#FF9088',
  errorContainer: '#3B1A1B',
  tertiary: '#BBA4F7',
  tertiaryContainer: '#271F49',
  pressed: 'rgba(235, 239, 244, 0.12)',
};

// Each weight is its own family: Android ignores fontWeight for bundled font files.
export const fonts = {
  heading: 'Poppins-SemiBold',
  label: 'Poppins-Medium',
  body: 'Nunito-Regular',
  bodySemiBold: 'Nunito-SemiBold',
  bodyBold: 'Nunito-Bold',
};

export const typography = {
  display: {fontFamily: fonts.heading, fontSize: 26, lineHeight: 34},
  headline: {fontFamily: fonts.heading, fontSize: 22, lineHeight: 30},
  title: {fontFamily: fonts.heading, fontSize: 18, lineHeight: 26},
  subtitle: {fontFamily: fonts.heading, fontSize: 15, lineHeight: 22},
  labelLarge: {fontFamily: fonts.label, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.label, fontSize: 13, lineHeight: 18},
  labelStrong: {fontFamily: fonts.heading, fontSize: 13, lineHeight: 18},
  labelSmall: {fontFamily: fonts.label, fontSize: 11, lineHeight: 16},
  badge: {fontFamily: fonts.heading, fontSize: 12, lineHeight: 18},
  overline: {
    fontFamily: fonts.heading,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  bodyLarge: {fontFamily: fonts.body, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.body, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.bodyBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.body, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.bodyBold, fontSize: 13, lineHeight: 18},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {badge: 6, notice: 8, card: 12, sheet: 24, pill: 999};

export const sizes = {touchTarget: 44, control: 48};
