import {screen} from '@testing-library/react-native';
import {DiscardSheet, Screen} from '../components';
import {ROUTES} from '../navigation/routes';
import {advanceTimers, renderScreen} from '../testing/renderScreen';
import {useUnsavedEditsGuard} from './useUnsavedEditsGuard';

function EditedScreen() {
  const {discardSheetProps} = useUnsavedEditsGuard(true);
  return (
    <Screen title="Profile">
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

async function goBackAndChoose(buttonName) {
  const {user, navigation} = renderScreen(EditedScreen);
  await user.press(screen.getByRole('button', {name: 'Back'}));
  await user.press(screen.getByRole('button', {name: buttonName}));
  await advanceTimers();
  return navigation;
}

test('Keep editing stays on the screen', async () => {
  await goBackAndChoose('Keep editing');

  expect(screen.getByRole('heading', {name: 'Profile'})).toBeOnTheScreen();
});

test('Discard completes the blocked navigation', async () => {
  const navigation = await goBackAndChoose('Discard');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Tabs);
});
