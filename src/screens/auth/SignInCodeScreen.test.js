import {screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {selectIsSignedIn} from '../../redux/sessionSlice';
import {buildAccount} from '../../testing/buildAccount';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {SignInCodeScreen} from './SignInCodeScreen';

const EMAIL = 'maya@example.com';

function renderCodeScreen(errorCode) {
  const view = renderScreen(SignInCodeScreen, {
    params: {email: EMAIL},
    state: {session: {status: 'signedOut', accountId: null}},
    api: {
      requestCode: async () => null,
      verifyCode: async () => ({token: 'token-1', account: buildAccount()}),
    },
  });
  if (errorCode) {
    view.api.verifyCode.mockRejectedValueOnce(new ApiError({code: errorCode}));
  }
  return view;
}

const getCodeInput = () => screen.getByLabelText('6-digit code');
const getResendButton = () => screen.getByRole('button', {name: /Send a new code/});

async function enterCode(user, text = '123456') {
  await user.paste(getCodeInput(), text);
  await advanceTimers();
}

test('signs in as soon as the sixth digit is typed', async () => {
  const {user, store} = renderCodeScreen();

  await user.type(getCodeInput(), '123456');
  await advanceTimers();

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('submits only the digits of pasted text', async () => {
  const {user, api} = renderCodeScreen();

  await enterCode(user, ' 012 345 is your Proofline code');

  expect(api.verifyCode.mock.calls).toEqual([[{email: EMAIL, code: '012345'}]]);
});

test("asks the system's autofill for a one-time code", () => {
  renderCodeScreen();

  expect(getCodeInput()).toHaveProp('autoComplete', 'one-time-code');
});

test('clears a wrong code and says so', async () => {
  const {user} = renderCodeScreen('wrong_code');

  await enterCode(user);

  expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

test('keeps the code for a retry after a network failure', async () => {
  const {user, store} = renderCodeScreen('network_error');
  await enterCode(user);

  await user.press(screen.getByRole('button', {name: 'Sign in'}));
  await advanceTimers();

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test.each([
  ['code_expired', /That code has expired/],
  ['too_many_attempts', /Too many wrong tries/],
])('offers a new code at once after %s', async (errorCode, expectedMessage) => {
  const {user} = renderCodeScreen(errorCode);

  await enterCode(user);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getResendButton()).toBeEnabled();
});

test('disables resending during the countdown', async () => {
  renderCodeScreen();

  await advanceTimers(10000);

  expect(screen.getByRole('button', {name: 'Send a new code in 20 s'})).toBeDisabled();
});

test('restarts the countdown after sending a new code', async () => {
  const {user, api} = renderCodeScreen();
  await advanceTimers(60000);

  await user.press(getResendButton());
  await advanceTimers();

  expect(api.requestCode).toHaveBeenCalledWith({email: EMAIL});
  expect(screen.getByRole('button', {name: 'Send a new code in 30 s'})).toBeDisabled();
});

test('explains a rate-limited resend', async () => {
  const {user, api} = renderCodeScreen();
  api.requestCode.mockRejectedValue(new ApiError({code: 'rate_limited', status: 429}));
  await advanceTimers(30000);

  await user.press(getResendButton());

  expect(await screen.findByText(/Use the latest code we sent/)).toBeOnTheScreen();
});
