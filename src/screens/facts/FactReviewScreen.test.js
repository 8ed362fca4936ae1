import {screen} from '@testing-library/react-native';
import {ApiError} from '../../api/ApiError';
import {ROUTES} from '../../navigation/routes';
import {buildAccount} from '../../testing/buildAccount';
import {
  buildEducation,
  buildFact,
  buildFactBase,
  buildJob,
  buildProfile,
} from '../../testing/buildFactBase';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {FactReviewScreen} from './FactReviewScreen';

const pendingFact = buildFact({id: 'fact-2', text: 'Opened a depot', confirmed: false});
const pendingJob = buildJob({
  id: 'job-2',
  employer: 'Birch Bank',
  confirmed: false,
  facts: [pendingFact],
});

const findButton = name => screen.findByRole('button', {name});

function renderReview(overrides, {isOnboarded = false, saveFacts, params} = {}) {
  const factBase = buildFactBase(overrides);
  return renderScreen(FactReviewScreen, {
    params,
    api: {
      getAccount: async () => buildAccount({isOnboarded}),
      getFacts: async () => factBase,
      saveFacts: saveFacts ?? (async () => factBase),
    },
  });
}

test('resumes at the first unconfirmed card', async () => {
  renderReview({jobs: [buildJob(), pendingJob]});

  expect(await screen.findByText('Job 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Birch Bank')).toBeOnTheScreen();
});

test('disables Continue until a job is confirmed', async () => {
  renderReview({jobs: [pendingJob]});

  expect(await findButton('Continue')).toBeDisabled();
});

test('confirms a job together with its facts', async () => {
  const {user, api} = renderReview({jobs: [pendingJob]});

  await user.press(await findButton('Confirm this job'));

  expect(api.saveFacts).toHaveBeenCalledWith({
    jobs: [{...pendingJob, confirmed: true, facts: [{...pendingFact, confirmed: true}]}],
  });
});

test('shows a failed confirmation', async () => {
  const saveFacts = () => Promise.reject(new ApiError({code: 'network_error'}));
  const {user} = renderReview({jobs: [pendingJob]}, {saveFacts});

  await user.press(await findButton('Confirm this job'));

  expect(await screen.findByText(/can't reach Proofline/)).toBeOnTheScreen();
});

test('restores a deleted job on Undo', async () => {
  const {user, api} = renderReview({jobs: [pendingJob]});

  await user.press(await findButton('Delete'));
  await user.press(await findButton('Undo'));

  expect(api.saveFacts.mock.calls).toEqual([[{deletedIds: ['job-2']}], [{jobs: [pendingJob]}]]);
});

test('drops only the proposed facts of a confirmed job', async () => {
  const jobs = [buildJob({facts: [buildFact(), pendingFact]})];
  const {user, api} = renderReview({jobs}, {isOnboarded: true});

  await user.press(await findButton('Drop new'));

  expect(api.saveFacts).toHaveBeenCalledWith({deletedIds: ['fact-2']});
});

test('moves kept Other lines to Additional', async () => {
  const {user, api} = renderReview({otherLines: [pendingFact]});

  await user.press(await findButton('Keep all'));

  expect(api.saveFacts).toHaveBeenCalledWith({additional: [{...pendingFact, confirmed: true}]});
});

test('asks for a name instead of confirming contact details without one', async () => {
  const {user, api} = renderReview({profile: buildProfile({fullName: '', confirmed: false})});

  await user.press(await findButton('Add a name'));

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
  expect(api.saveFacts).not.toHaveBeenCalled();
});

test('warns about unconfirmed education before continuing', async () => {
  const {user} = renderReview({education: [buildEducation({confirmed: false})]});

  await user.press(await findButton('Continue'));

  expect(await screen.findByText('1 card left to check')).toBeOnTheScreen();
});

test('continues past the warning with Finish these later', async () => {
  const {user, navigation} = renderReview({education: [buildEducation({confirmed: false})]});

  await user.press(await findButton('Continue'));
  await user.press(await findButton('Finish these later'));
  await advanceTimers();

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Targets);
});

test('does not offer to postpone unconfirmed contact details', async () => {
  const {user} = renderReview({profile: buildProfile({confirmed: false})});

  await user.press(await findButton('Continue'));

  expect(await findButton('Keep checking')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Finish these later'})).toBeNull();
});

test('lists the values that an upload did not overwrite', async () => {
  const params = {differences: [{text: '312-555-0199'}]};
  const {user} = renderReview({}, {isOnboarded: true, params});

  await user.press(await findButton(/We kept what you saved/));

  expect(await screen.findByText(/312-555-0199/)).toBeOnTheScreen();
});
