import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {createApi} from './api';
import {App} from './App';

/** Registers the root component that the native projects start. */
export function registerApp(apiUrl, deviceServices) {
  const services = {...deviceServices, api: createApi({baseUrl: apiUrl})};
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
}
