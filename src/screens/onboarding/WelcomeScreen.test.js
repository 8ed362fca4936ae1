import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../navigation/routes';
import {buildFactBase} from '../../testing/buildFactBase';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {WelcomeScreen} from './WelcomeScreen';

test('leads a new user to the upload', async () => {
  const getFacts = async () => buildFactBase({jobs: []});
  const {user, navigation} = renderScreen(WelcomeScreen, {api: {getFacts}});

  await user.press(screen.getByRole('button', {name: 'Get started'}));

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.UploadResume);
});

test('resumes an interrupted review', async () => {
  const {navigation} = renderScreen(WelcomeScreen, {api: {getFacts: async () => buildFactBase()}});

  await advanceTimers();

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.FactReview);
});
