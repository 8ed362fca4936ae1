import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../navigation/routes';
import {selectIsSignedIn} from '../../redux/sessionSlice';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {AccountMenuButton} from './AccountMenuButton';

async function chooseAction(name) {
  const view = renderScreen(AccountMenuButton, {api: {signOut: async () => null}});
  await view.user.press(screen.getByRole('button', {name: 'Account'}));
  await advanceTimers();
  await view.user.press(screen.getByRole('button', {name}));
  await advanceTimers();
  return view;
}

test.each([
  [/Privacy and your data/, ROUTES.Privacy],
  [/Delete account/, ROUTES.DeleteAccount],
])('the action %s opens %s', async (name, expectedRoute) => {
  const {navigation} = await chooseAction(name);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});

test('signs out', async () => {
  const {store} = await chooseAction(/Sign out/);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});
