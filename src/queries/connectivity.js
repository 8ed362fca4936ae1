import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {connectivityChanged, selectIsOnline} from '../redux/networkSlice';
import {selectIsSignedIn} from '../redux/sessionSlice';

/** Feed the network, session and foreground state to React Query. Return the unsubscriber. */
export function subscribeToConnectivity(store, baseUrl) {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    // Both values are null until the first check ends.
    store.dispatch(connectivityChanged(isConnected !== false && isInternetReachable !== false));
  });

  // Without a session React Query is offline, which holds queued mutations until the next sign-in.
  onlineManager.setEventListener(setOnline => {
    const updateOnline = () =>
      setOnline(selectIsOnline(store.getState()) && selectIsSignedIn(store.getState()));
    updateOnline();
    return store.subscribe(updateOnline);
  });

  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
