import {GoogleSignin} from '@react-native-google-signin/google-signin';

export function createPlatformSignIn({googleWebClientId}) {
  return {
    // Google issues an ID token only for a web client id.
    provider: googleWebClientId ? 'google' : null,

    /** This library cannot put a nonce in the ID token. */
    async signIn() {
      GoogleSignin.configure({webClientId: googleWebClientId});
      await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
      // Without this, Google reuses the previous account and shows no account chooser.
      await GoogleSignin.signOut();
      const {type, data} = await GoogleSignin.signIn();
      return type === 'success' ? {idToken: data.idToken, authorizationCode: null} : null;
    },
  };
}
