import {STORAGE_KEYS} from './storageKeys';

const DEFAULT_EMAIL = 'platform.user@example.com';

/** Issues the unsigned tokens that the development server accepts. */
export function createFakePlatformSignIn(storage, provider) {
  return {
    provider,

    async signIn({nonce}) {
      const outcome = await storage.getItem(STORAGE_KEYS.signInOutcome);
      if (outcome === 'cancelled') {
        return null;
      }
      if (outcome === 'failed') {
        throw new Error(`${STORAGE_KEYS.signInOutcome} is "failed"`);
      }
      const email = (await storage.getItem(STORAGE_KEYS.signInEmail)) ?? DEFAULT_EMAIL;
      const idToken = JSON.stringify({subject: `${provider}:${email}`, email, nonce});
      return {idToken, authorizationCode: null};
    },
  };
}
