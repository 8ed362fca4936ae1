import {appleAuth} from '@invertase/react-native-apple-authentication';

export function createPlatformSignIn() {
  return {
    provider: 'apple',

    /** The ID token carries the SHA-256 hex digest of `nonce`. */
    async signIn({nonce}) {
      try {
        const {identityToken, authorizationCode} = await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.EMAIL],
          nonce,
        });
        return {idToken: identityToken, authorizationCode};
      } catch (error) {
        if (error.code === appleAuth.Error.CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
