import {screen} from '@testing-library/react-native';
import {buildAccount} from '../../testing/buildAccount';
import {buildFactBase, buildProfile} from '../../testing/buildFactBase';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {ProfileScreen} from './ProfileScreen';

function renderProfile() {
  const getFacts = async () => buildFactBase();
  return renderScreen(ProfileScreen, {
    api: {getFacts, saveFacts: getFacts, updateAccount: async changes => buildAccount(changes)},
  });
}

test('saves contact details and targets together', async () => {
  const {user, api} = renderProfile();

  await user.paste(await screen.findByLabelText('Links'), 'a.example\n\n b.example');
  await user.press(screen.getByRole('button', {name: 'Chicago'}));
  await user.press(screen.getByRole('button', {name: 'Save'}));
  await advanceTimers();

  expect(api.saveFacts).toHaveBeenCalledWith({
    profile: buildProfile({links: ['a.example', 'b.example']}),
  });
  expect(api.updateAccount).toHaveBeenCalledWith(
    expect.objectContaining({targetCities: ['Seattle', 'Chicago']}),
  );
});

test('refuses an empty name', async () => {
  const {user, api} = renderProfile();

  await user.clear(await screen.findByLabelText('Full name'));
  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText(/Enter your name/)).toBeOnTheScreen();
  expect(api.saveFacts).not.toHaveBeenCalled();
});

test('asks before discarding edits', async () => {
  const {user} = renderProfile();

  await user.type(await screen.findByLabelText('Phone'), '3');
  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
