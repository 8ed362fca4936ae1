import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'device-only'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'com.proofline.app.session';

test.each([
  [{username: 'session', password: 'token'}, 'token'],
  [false, null],
])('reads the keychain result %p as %p', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await secureStorage.getToken()).toBe(expected);
});

test('stores the token for this device only', async () => {
  setGenericPassword.mockResolvedValue({service});

  await secureStorage.setToken('token');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service,
    accessible: 'device-only',
  });
});

test('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setToken('token')).rejects.toThrow('stored nothing');
});

test('clears the stored item', async () => {
  await secureStorage.clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({service});
});
