import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {ApiError} from '../../api';
import {ROUTES} from '../../navigation/routes';
import {buildAccount} from '../../testing/buildAccount';
import {renderScreen} from '../../testing/renderScreen';
import {SignInScreen} from './SignInScreen';

const CREDENTIAL = {idToken: 'id-token', authorizationCode: 'authorization-code'};

function renderSignIn({api, platformSignIn, status = 'signedOut'} = {}) {
  return renderScreen(SignInScreen, {
    state: {session: {status, accountId: null}},
    services: platformSignIn && {platformSignIn},
    api: {
      requestCode: async () => null,
      createNonce: async () => ({nonce: 'nonce-1'}),
      verifyPlatformSignIn: async () => ({token: 'token-1', account: buildAccount()}),
      ...api,
    },
  });
}

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', {name: 'Email me a code'}));
}

const rejectWith = code => () => Promise.reject(new ApiError({code, status: 422}));
const getAppleButton = () => screen.getByRole('button', {name: 'Continue with Apple'});

test('closes the keyboard before opening the code screen', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const {user} = renderSignIn();

  await submitEmail(user, 'maya@example.com');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('opens the code screen with the trimmed, lower-case address', async () => {
  const {user, navigation} = renderSignIn();

  await submitEmail(user, ' Maya@Example.com ');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.SignInCode,
    params: {email: 'maya@example.com'},
  });
});

test.each([
  ['', 'Enter your email address.'],
  ['maya@school', "That doesn't look like an email address."],
])('requests no code for "%s"', async (email, expectedMessage) => {
  const {user, api} = renderSignIn();

  await submitEmail(user, email);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.requestCode).not.toHaveBeenCalled();
});

test('keeps the address when the email cannot be sent', async () => {
  const {user} = renderSignIn({api: {requestCode: rejectWith('mail_unavailable')}});

  await submitEmail(user, 'maya@example.com');

  expect(await screen.findByText(/We couldn't send the email/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

test('lets a rate-limited user enter an earlier code', async () => {
  const {user, navigation} = renderSignIn({api: {requestCode: rejectWith('rate_limited')}});
  await submitEmail(user, 'maya@example.com');

  await user.press(await screen.findByRole('button', {name: 'I already have a code'}));

  expect(navigation.getCurrentRoute().params).toEqual({email: 'maya@example.com'});
});

test('explains an expired session', () => {
  renderSignIn({status: 'expired'});

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test("exchanges the platform's credential and the server's nonce for a session", async () => {
  const {user, api, services} = renderSignIn();
  services.platformSignIn.signIn.mockResolvedValue(CREDENTIAL);

  await user.press(getAppleButton());

  expect(services.platformSignIn.signIn).toHaveBeenCalledWith({nonce: 'nonce-1'});
  expect(api.verifyPlatformSignIn).toHaveBeenCalledWith({
    provider: 'apple',
    nonce: 'nonce-1',
    ...CREDENTIAL,
  });
  expect(services.secureStorage.setToken).toHaveBeenCalledWith('token-1');
});

test('treats a cancelled platform sheet as no attempt', async () => {
  const {user, api} = renderSignIn();

  await user.press(getAppleButton());

  expect(api.verifyPlatformSignIn).not.toHaveBeenCalled();
  expect(screen.queryByText(/didn't finish/)).toBeNull();
});

test("offers the emailed code when the platform's sheet fails", async () => {
  const {user, services} = renderSignIn();
  services.platformSignIn.signIn.mockRejectedValue(new Error('AuthorizationError 1000'));

  await user.press(getAppleButton());

  expect(await screen.findByText(/That sign-in didn't finish/)).toBeOnTheScreen();
});

test('asks for the emailed code when Google has not verified the address', async () => {
  const {user} = renderSignIn({
    platformSignIn: {provider: 'google', signIn: async () => CREDENTIAL},
    api: {verifyPlatformSignIn: rejectWith('email_unverified')},
  });

  await user.press(screen.getByRole('button', {name: 'Continue with Google'}));

  expect(await screen.findByText(/We need to confirm your address/)).toBeOnTheScreen();
});

test('shows no platform button without a provider', () => {
  renderSignIn({platformSignIn: {provider: null}});

  expect(screen.queryByRole('button', {name: /Continue with/})).toBeNull();
});
