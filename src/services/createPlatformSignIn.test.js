import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';

import {createPlatformSignIn as createGoogleSignIn} from './createPlatformSignIn.android';
import {createPlatformSignIn as createAppleSignIn} from './createPlatformSignIn.ios';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

describe('iOS', () => {
  const performRequest = jest.spyOn(appleAuth, 'performRequest');
  const signIn = () => createAppleSignIn().signIn({nonce: 'n1'});

  test('returns the token and code that Apple issued for the nonce', async () => {
    performRequest.mockImplementation(async ({nonce}) => ({
      identityToken: `token-${nonce}`,
      authorizationCode: 'code',
    }));

    expect(await signIn()).toEqual({idToken: 'token-n1', authorizationCode: 'code'});
  });

  test('returns null on cancellation', async () => {
    performRequest.mockRejectedValue({code: appleAuth.Error.CANCELED});

    expect(await signIn()).toBeNull();
  });

  test('rethrows a failure', async () => {
    performRequest.mockRejectedValue({code: appleAuth.Error.FAILED});

    await expect(signIn()).rejects.toEqual({code: appleAuth.Error.FAILED});
  });
});

describe('Android', () => {
  const signIn = () => createGoogleSignIn({googleWebClientId: 'web-client'}).signIn({nonce: 'n1'});

  test('offers no provider without a client id', () => {
    expect(createGoogleSignIn({}).provider).toBeNull();
  });

  test('returns the token that Google issued for the web client', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'success', data: {idToken: 'token'}});

    expect(await signIn()).toEqual({idToken: 'token', authorizationCode: null});
    expect(GoogleSignin.configure).toHaveBeenCalledWith({webClientId: 'web-client'});
  });

  test('returns null on cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

    expect(await signIn()).toBeNull();
  });
});
