import {screen} from '@testing-library/react-native';
import {ApiError} from '../../api/ApiError';
import {factsQueryKey} from '../../queries/facts';
import {buildFact, buildFactBase, buildJob} from '../../testing/buildFactBase';
import {renderScreen} from '../../testing/renderScreen';
import {FactsScreen} from './FactsScreen';

const findButton = name => screen.findByRole('button', {name});
const getSavedJob = api => api.saveFacts.mock.calls[0][0].jobs[0];

function renderFacts(overrides, api) {
  const factBase = buildFactBase(overrides);
  const rendered = renderScreen(FactsScreen, {
    api: {
      getFacts: async () => factBase,
      saveFacts: async () => factBase,
      listDeclinedSkills: async () => [],
      ...api,
    },
  });
  return {...rendered, pressButton: async name => rendered.user.press(await findButton(name))};
}

test('shows cached facts offline', async () => {
  renderScreen(FactsScreen, {isOnline: false, cache: [[factsQueryKey, buildFactBase()]]});

  expect(await screen.findByText('Cut delivery time 18%')).toBeOnTheScreen();
});

test('saves only the edited fact', async () => {
  const facts = [buildFact(), buildFact({id: 'fact-2', text: 'Opened a depot'})];
  const {user, api, pressButton} = renderFacts({jobs: [buildJob({facts})]});

  await pressButton('Edit Opened a depot');
  await user.type(screen.getByLabelText('Fact'), ' in Ohio');
  await pressButton('Save');

  expect(getSavedJob(api).facts).toEqual([{...facts[1], text: 'Opened a depot in Ohio'}]);
});

test('keeps the typed text when saving fails', async () => {
  const saveFacts = () => Promise.reject(new ApiError({code: 'too_many_facts', status: 422}));
  const {user, pressButton} = renderFacts({}, {saveFacts});

  await pressButton(/^Edit Cut delivery/);
  await user.type(screen.getByLabelText('Fact'), '!');
  await pressButton('Save');

  expect(await screen.findByText(/up to 600 facts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Fact')).toHaveDisplayValue('Cut delivery time 18%!');
});

test('puts an answer on the resume', async () => {
  const answer = buildFact({source: 'answer', isOnResume: false});
  const {user, api, pressButton} = renderFacts({jobs: [buildJob({facts: [answer]})]});

  await pressButton(/Your answer/);
  await user.press(screen.getByRole('switch', {name: 'Show on my resume'}));
  await pressButton('Save');

  expect(getSavedJob(api).facts).toEqual([{...answer, isOnResume: true}]);
});

test('swaps employer and title', async () => {
  const {api, pressButton} = renderFacts();

  await pressButton(/^Edit Alder Logistics/);
  await pressButton('Swap employer and title');
  await pressButton('Save');

  expect(getSavedJob(api)).toMatchObject({
    employer: 'Operations Manager',
    title: 'Alder Logistics',
  });
});

test('adds a current job without inventing a month', async () => {
  const {user, api, pressButton} = renderFacts();

  await pressButton('Add a job');
  await user.type(screen.getByLabelText('Employer'), 'Birch Bank');
  await user.type(screen.getByLabelText('Start year'), '2026');
  await user.press(screen.getByRole('switch', {name: 'I work here now'}));
  await pressButton('Save');

  expect(getSavedJob(api)).toMatchObject({
    employer: 'Birch Bank',
    startDate: '2026',
    endDate: null,
    confirmed: true,
  });
});

test('saves a new job order', async () => {
  const jobs = [buildJob(), buildJob({id: 'job-2', employer: 'Birch Bank', facts: []})];
  const {api, pressButton} = renderFacts({jobs});

  await pressButton('Reorder jobs');
  await pressButton(/^Move up: Birch Bank/);
  await pressButton('Save');

  expect(api.saveFacts).toHaveBeenCalledWith({orderedIds: ['job-2', 'job-1']});
});

test('confirms a pending card with one tap', async () => {
  const {api, pressButton} = renderFacts({jobs: [buildJob({confirmed: false})]});

  await pressButton('Confirm Alder Logistics');

  expect(getSavedJob(api).confirmed).toBe(true);
});

test('deletes a declined skill', async () => {
  const {api, pressButton} = renderFacts(
    {},
    {
      listDeclinedSkills: async () => [{id: 'skill-1', subject: 'Tableau'}],
      deleteDeclinedSkill: async () => null,
    },
  );

  await pressButton('Ask again about Tableau');

  expect(api.deleteDeclinedSkill).toHaveBeenCalledWith({declinedSkillId: 'skill-1'});
});
