export {createNavigationTheme} from './libraryThemes';
export {ThemeProvider, useTheme, useThemedStyles} from './ThemeProvider';
export {fonts, radii, sizes, spacing} from './tokens';
