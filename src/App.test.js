import AsyncStorage from '@react-native-async-storage/async-storage';
import {render, screen} from '@testing-library/react-native';
import {App} from './App';
import {i18n} from './locales';
import {ACCOUNT_ID_KEY} from './redux/storageKeys';
import {buildAccount} from './testing/buildAccount';
import {createMockApi} from './testing/createMockApi';
import {createMockServices} from './testing/createMockServices';
import {advanceTimers} from './testing/renderScreen';

async function launchApp({token = 'token-1', accountId = 'account-1', isOnboarded = true}) {
  await AsyncStorage.clear();
  await AsyncStorage.setMany(accountId ? {[ACCOUNT_ID_KEY]: accountId} : {});
  const api = createMockApi({
    getAccount: async () => buildAccount({isOnboarded}),
    listApplications: async () => [],
  });
  const services = {...createMockServices(), api};
  services.secureStorage.getToken.mockResolvedValue(token);
  render(<App services={services} />);
  // The first pass restores the session, and the second loads the account.
  await advanceTimers();
  await advanceTimers();
}

test.each([
  ['no token', {token: null}, 'auth:email.submit'],
  ['a token left by an earlier installation', {accountId: null}, 'auth:email.submit'],
  ['an account that is not onboarded', {isOnboarded: false}, 'onboarding:welcome.start'],
  ['an onboarded account', {}, 'tracker:empty.title'],
])('chooses the first screen for %s', async (_description, storedSession, expectedTextKey) => {
  await launchApp(storedSession);

  expect(screen.getByText(i18n.t(expectedTextKey))).toBeOnTheScreen();
});
