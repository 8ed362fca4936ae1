import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {act, render, userEvent} from '@testing-library/react-native';
import {AppProviders} from '../AppProviders';
import {ROUTES} from '../navigation/routes';
import {createQueryClient} from '../queries/createQueryClient';
import {createStore} from '../redux/createStore';
import {buildAccount} from './buildAccount';
import {createMockApi} from './createMockApi';
import {createMockServices} from './createMockServices';

const TESTED_ROUTE = 'Tested';
const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/**
 * Render `Component` as a screen above the tabs, inside the real providers. Every app route is an
 * empty screen, so `navigation.getCurrentRoute()` shows where the component navigated.
 * `api` holds call implementations, and `cache` holds `[queryKey, data]` pairs.
 */
export function renderScreen(
  Component,
  {params, api: implementations, services: overrides, cache = [], isOnline = true, state} = {},
) {
  const api = createMockApi(implementations);
  const services = {...createMockServices(), ...overrides, api};
  const store = createStore({
    session: {status: 'signedIn', accountId: buildAccount().id},
    network: {isOnline},
    ...state,
  });
  const queryClient = createQueryClient(api);
  cache.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  onlineManager.setOnline(isOnline);
  const navigation = createNavigationContainerRef();
  const initialState = {routes: [{name: ROUTES.Tabs}, {name: TESTED_ROUTE, params}]};

  render(
    <QueryClientProvider client={queryClient}>
      <AppProviders services={services} store={store}>
        <NavigationContainer ref={navigation} initialState={initialState}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name={TESTED_ROUTE} component={Component} />
            {Object.values(ROUTES).map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    </QueryClientProvider>,
  );

  return {api, services, store, queryClient, navigation, user: userEvent.setup()};
}

/** Advance the fake timers, by default past a sheet's animation. */
export function advanceTimers(durationMs = 500) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
