import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporting} from './createCrashReporting';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const RESUME_TEXT = 'Led 9 dispatchers\n  at Alder Logistics';
const crashlyticsHandler = jest.fn();
const formatReport = error => `${error.message}\n${error.stack}`;

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  global.ErrorUtils = {getGlobalHandler: () => crashlyticsHandler, setGlobalHandler: jest.fn()};
});

test('does not use Crashlytics in a build without the Firebase file', () => {
  getApps.mockReturnValue([]);

  createCrashReporting().recordError(new Error('Failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test("keeps an error's name and stack frames", () => {
  createCrashReporting().recordError(new TypeError(RESUME_TEXT));

  expect(formatReport(recordError.mock.lastCall[1])).toMatch(/^TypeError.*createCrashReporting/s);
});

test.each([
  ['an error', new Error(RESUME_TEXT)],
  ['a thrown string', RESUME_TEXT],
])('sends no text from %s', (_, error) => {
  createCrashReporting().recordError(error);

  expect(formatReport(recordError.mock.lastCall[1])).not.toMatch(/dispatchers|Alder/);
});

test('sends no text from an uncaught error', () => {
  createCrashReporting();

  ErrorUtils.setGlobalHandler.mock.lastCall[0](new Error(RESUME_TEXT), true);

  expect(formatReport(crashlyticsHandler.mock.lastCall[0])).not.toMatch(/dispatchers|Alder/);
});
