import AsyncStorage from '@react-native-async-storage/async-storage';
import {MutationObserver} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {ROUTES} from '../../navigation/routes';
import {QUEUED_MUTATION_OPTIONS} from '../../queries/createQueryClient';
import {selectAppearance} from '../../redux/appearanceSlice';
import {createStore} from '../../redux/createStore';
import {restoreState} from '../../redux/persistence';
import {selectRemindersEnabled} from '../../redux/remindersSlice';
import {selectIsSignedIn} from '../../redux/sessionSlice';
import {buildAccount} from '../../testing/buildAccount';
import {createMockServices} from '../../testing/createMockServices';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {SettingsScreen} from './SettingsScreen';

const FACT_BASE = {
  jobs: [
    {confirmed: true, facts: [{confirmed: true}, {confirmed: false}]},
    {confirmed: false, facts: [{confirmed: true}]},
  ],
  education: [{confirmed: true, facts: [{confirmed: true}]}],
  additional: [{confirmed: true}],
};

async function renderSettings({permission = 'granted', ...options} = {}) {
  const {reminders} = createMockServices();
  reminders.getPermission.mockResolvedValue(permission);
  const view = renderScreen(SettingsScreen, {
    services: {reminders},
    api: {
      getFacts: async () => FACT_BASE,
      updateAccount: async changes => buildAccount(changes),
      signOut: async () => null,
    },
    ...options,
  });
  await advanceTimers();
  return view;
}

async function openSignOutSheet(user) {
  await user.press(screen.getByRole('button', {name: /Sign out/}));
  await advanceTimers();
}

const getRemindersSwitch = () => screen.getByRole('switch', {name: /Reminders/});

beforeEach(() => AsyncStorage.clear());

test.each([
  [/Maya Castillo/, ROUTES.Profile],
  [/Manage facts/, ROUTES.Facts],
  [/Credits/, ROUTES.Store],
  [/Privacy and your data/, ROUTES.Privacy],
  [/Delete account/, ROUTES.DeleteAccount],
])('the row %s opens %s', async (name, expectedRoute) => {
  const {user, navigation} = await renderSettings();

  await user.press(screen.getByRole('button', {name}));

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});

test('counts only what can reach a draft', async () => {
  await renderSettings();

  expect(screen.getByText('1 job · 3 confirmed facts')).toBeOnTheScreen();
});

test('applies an appearance and saves it to the account', async () => {
  const {user, store, api} = await renderSettings();

  await user.press(screen.getByRole('radio', {name: 'Dark'}));

  expect(selectAppearance(store.getState())).toBe('dark');
  expect(api.updateAccount).toHaveBeenCalledWith({appearance: 'dark'});
});

test('keeps reminders off after a restart', async () => {
  const {user, services} = await renderSettings();
  await user.press(getRemindersSwitch());
  const restartedStore = createStore();

  await restoreState(restartedStore, services);

  expect(selectRemindersEnabled(restartedStore.getState())).toBe(false);
});

test('asks for permission when reminders are first turned on', async () => {
  const {user, services} = await renderSettings({
    permission: 'undetermined',
    state: {remindersEnabled: false},
  });

  await user.press(getRemindersSwitch());

  expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
});

test("opens the system's settings when notifications are blocked", async () => {
  const {user, services} = await renderSettings({permission: 'denied'});

  await user.press(screen.getByRole('button', {name: /Blocked in your phone's settings/}));

  expect(services.reminders.openSettings).toHaveBeenCalledTimes(1);
});

test('signs out after a confirmation', async () => {
  const {user, api, store} = await renderSettings();
  await openSignOutSheet(user);

  await user.press(screen.getByLabelText('Sign out'));
  await advanceTimers();

  expect(api.signOut).toHaveBeenCalledTimes(1);
  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('warns before a sign-out discards unsynced edits', async () => {
  const {user, queryClient} = await renderSettings({isOnline: false});
  const queuedEdit = new MutationObserver(queryClient, {
    ...QUEUED_MUTATION_OPTIONS,
    mutationFn: jest.fn(),
  });
  act(() => {
    queuedEdit.mutate();
  });

  await openSignOutSheet(user);

  expect(screen.getByText("1 edit hasn't synced yet.")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sign out and lose edits'})).toBeOnTheScreen();
});
