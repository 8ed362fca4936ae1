import {screen} from '@testing-library/react-native';
import {buildAccount} from '../../testing/buildAccount';
import {renderScreen} from '../../testing/renderScreen';
import {PrivacyScreen} from './PrivacyScreen';

test("names the server's model provider", async () => {
  renderScreen(PrivacyScreen);

  expect(await screen.findByText(/allowed us to send this to Example AI/)).toBeOnTheScreen();
});

test('withdraws the consent to model requests', async () => {
  const {user} = renderScreen(PrivacyScreen, {
    api: {updateAccount: async changes => buildAccount(changes)},
  });

  await user.press(await screen.findByRole('button', {name: 'Withdraw permission'}));

  expect(await screen.findByText(/need your permission/)).toBeOnTheScreen();
});

test('gives the consent to model requests', async () => {
  const {user} = renderScreen(PrivacyScreen, {
    api: {
      getAccount: async () => buildAccount({hasModelConsent: false}),
      updateAccount: async changes => buildAccount(changes),
    },
  });

  await user.press(await screen.findByRole('button', {name: 'Give permission'}));

  expect(await screen.findByText(/allowed us to send this/)).toBeOnTheScreen();
});
