import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider, useSelector} from 'react-redux';
import {SnackbarProvider} from './components';
import {i18n} from './locales';
import {selectAppearance} from './redux/appearanceSlice';
import {ServicesContext} from './services/ServicesContext';
import {ThemeProvider} from './theme';

function SelectedThemeProvider({children}) {
  const appearance = useSelector(selectAppearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function AppProviders({services, store, children}) {
  return (
    <ServicesContext.Provider value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <SelectedThemeProvider>
                <SnackbarProvider>{children}</SnackbarProvider>
              </SelectedThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext.Provider>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
