import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {getGenericPassword} from 'react-native-keychain';
// Loaded here, so that transforming the whole app does not count towards a test's timeout.
import '../registerApp';
import './createDeviceServices';

// Only the libraries, which need their native halves, are mocked. The adapters are the real ones.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-firebase/app', () => ({getApps: () => []}));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-date-picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({getGenericPassword: jest.fn(async () => false)}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('./specs/NativeBilling', () => ({}));

afterEach(() => {
  delete process.env.PROOFLINE_API_URL;
});

test('renders the sign-in screen when the keychain holds no token', async () => {
  process.env.PROOFLINE_API_URL = 'https://api.proofline.example';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [appName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(await screen.findByRole('button', {name: 'Email me a code'})).toBeOnTheScreen();
  expect(getGenericPassword).toHaveBeenCalled();
  expect(appName).toBe('Proofline');
});

test.each(['http://api.proofline.example', ''])('refuses the server address %p', apiUrl => {
  process.env.PROOFLINE_API_URL = apiUrl;
  jest.resetModules();
  jest.doMock('../registerApp', () => ({}));
  jest.doMock('./createDeviceServices', () => ({}));

  expect(() => require('../../index')).toThrow('PROOFLINE_API_URL must start with https://');
});
