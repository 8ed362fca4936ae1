import {screen} from '@testing-library/react-native';
import {buildAccount} from '../../testing/buildAccount';
import {buildEducation, buildFactBase} from '../../testing/buildFactBase';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {TargetsScreen} from './TargetsScreen';

test("finishes onboarding with the resume's school and the chosen targets", async () => {
  const account = buildAccount({
    school: '',
    targetTitles: [],
    targetCities: [],
    isOnboarded: false,
  });
  const {user, api} = renderScreen(TargetsScreen, {
    api: {
      getAccount: async () => account,
      getFacts: async () => buildFactBase({education: [buildEducation({school: 'Harbor School'})]}),
      updateAccount: async changes => ({...account, ...changes}),
    },
  });

  await user.press(await screen.findByRole('button', {name: 'Consultant'}));
  await user.press(screen.getByRole('button', {name: 'Finish'}));
  await advanceTimers();

  expect(api.updateAccount).toHaveBeenCalledWith({
    school: 'Harbor School',
    targetTitles: ['Consultant'],
    targetCities: [],
    isOnboarded: true,
  });
});
