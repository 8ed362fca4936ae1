import {screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {selectIsSignedIn} from '../../redux/sessionSlice';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';

const getDeleteButton = () => screen.getByRole('button', {name: 'Delete my account'});

async function typeConfirmation(text, options) {
  const view = renderScreen(DeleteAccountScreen, options);
  await view.user.paste(screen.getByLabelText('Type DELETE to confirm'), text);
  return view;
}

async function confirmDeletion(deleteAccount) {
  const view = await typeConfirmation('DELETE', {api: {deleteAccount}});
  await view.user.press(getDeleteButton());
  await advanceTimers();
  return view;
}

test('says how many credits will be lost', async () => {
  renderScreen(DeleteAccountScreen);

  expect(await screen.findByText("You'll lose 2 credits.")).toBeOnTheScreen();
});

test.each(['', 'DELET'])('disables deletion for the confirmation "%s"', async text => {
  await typeConfirmation(text);

  expect(getDeleteButton()).toBeDisabled();
});

test('accepts the confirmation in any case and with a trailing space', async () => {
  await typeConfirmation('Delete ');

  expect(getDeleteButton()).toBeEnabled();
});

test('disables deletion offline', async () => {
  await typeConfirmation('DELETE', {isOnline: false});

  expect(getDeleteButton()).toBeDisabled();
});

test('removes the token, reminders and exported files from the device', async () => {
  const {services} = await confirmDeletion(async () => ({needsAppleRevocation: false}));

  expect(services.secureStorage.clearToken).toHaveBeenCalledTimes(1);
  expect(services.reminders.cancelAll).toHaveBeenCalledTimes(1);
  expect(services.sharing.clearExportedFiles).toHaveBeenCalledTimes(1);
});

test("says how to unlink Apple when the server couldn't", async () => {
  await confirmDeletion(async () => ({needsAppleRevocation: true}));

  expect(screen.getByText(/remove Proofline under Sign in with Apple/)).toBeOnTheScreen();
});

test('keeps the session and shows the error when the request fails', async () => {
  const {store} = await confirmDeletion(() => Promise.reject(new ApiError({code: 'timeout'})));

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(selectIsSignedIn(store.getState())).toBe(true);
});
