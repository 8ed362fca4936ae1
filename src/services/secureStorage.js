import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.proofline.app.session';

export const secureStorage = {
  async getToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    // A device-only item is not restored from a backup onto another phone.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('session', token, {service, accessible}))) {
      throw new Error(`setGenericPassword stored nothing for service=${service}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({service});
  },
};
