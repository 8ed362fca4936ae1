import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState} from 'react';
import {AppProviders} from './AppProviders';
import {ErrorBoundary} from './components';
import {RootNavigator} from './navigation/RootNavigator';
import {subscribeToConnectivity} from './queries/connectivity';
import {createQueryClient} from './queries/createQueryClient';
import {createPersistOptions} from './queries/persistence';
import {expireSession} from './queries/session';
import {createStore} from './redux/createStore';
import {restoreState} from './redux/persistence';

/** `services` holds the api module and the device capabilities, and never changes. */
export function App({services}) {
  const [store] = useState(() => createStore());
  const [queryClient] = useState(() => createQueryClient(services.api));
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => {
    services.api.setUnauthorizedHandler(() => expireSession(store, services));
    restoreState(store, services);
    return subscribeToConnectivity(store, services.api.baseUrl);
  }, [services, store]);

  // Returning the promise would delay the first screen until the queue has synced.
  const handleCacheRestored = () => {
    // Writes are throttled, so the stored data can lack the last changes before the app closed.
    queryClient.invalidateQueries({refetchType: 'none'});
    queryClient.resumePausedMutations();
  };

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={handleCacheRestored}>
      <AppProviders services={services} store={store}>
        <ErrorBoundary onError={services.crashReporting.recordError}>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    </PersistQueryClientProvider>
  );
}
