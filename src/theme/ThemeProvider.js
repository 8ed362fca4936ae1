import {createContext, useContext, useMemo} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme} from './libraryThemes';
import {darkTheme, lightTheme} from './themes';

const ThemeContext = createContext(lightTheme);

/** @param {{appearance: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({appearance, children}) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext.Provider>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Return the style sheet of `createStyles(theme)`. Define `createStyles` at module level. */
export function useThemedStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
