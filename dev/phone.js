// The entry point of debug phone builds: real device services, except billing and sign-in.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {DevSettings, NativeModules, Platform} from 'react-native';
import {registerApp} from '../src/registerApp';
import {createDeviceServices} from '../src/services/createDeviceServices';
import {BILLING_OUTCOMES, createFakeBilling} from './fakes/createFakeBilling';
import {createFakePlatformSignIn} from './fakes/createFakePlatformSignIn';
import {STORAGE_KEYS} from './fakes/storageKeys';

const API_PORT = 8000;

// The development server runs on the machine that serves this bundle.
const [metroOrigin] = NativeModules.SourceCode.getConstants().scriptURL.match(/^http:\/\/[^:/]+/);

const billing = createFakeBilling(AsyncStorage);
for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Purchases: ${outcome}`, () =>
    AsyncStorage.setItem(STORAGE_KEYS.billingOutcome, outcome),
  );
}
DevSettings.addMenuItem('Approve pending purchases', billing.approvePendingPurchases);

registerApp(`${metroOrigin}:${API_PORT}`, {
  ...createDeviceServices(),
  billing,
  platformSignIn: createFakePlatformSignIn(
    AsyncStorage,
    Platform.OS === 'ios' ? 'apple' : 'google',
  ),
});
