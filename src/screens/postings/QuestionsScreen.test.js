import {fireEvent, screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {ROUTES} from '../../navigation/routes';
import {buildPosting, buildQuestion} from '../../testing/buildPosting';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {QuestionsScreen} from './QuestionsScreen';

const ANSWER = 'Tested two emails with 600 shippers';
const JOB = {id: 'job-1', employer: 'Alder Logistics', title: 'Manager', confirmed: true};

async function renderQuestions(subjects, api) {
  const answeredIds = new Set();
  const getPosting = async () =>
    buildPosting({
      questions: subjects.map(buildQuestion).filter(({id}) => !answeredIds.has(id)),
    });
  const context = renderScreen(QuestionsScreen, {
    params: {postingId: 'posting-1'},
    api: {
      getPosting,
      getFacts: async () => ({jobs: [JOB], education: []}),
      answerQuestion: ({questionId}) => {
        answeredIds.add(questionId);
        return getPosting();
      },
      deleteDeclinedSkill: async ({declinedSkillId}) => answeredIds.delete(declinedSkillId),
      updatePosting: async ({motivation}) => buildPosting({motivation}),
      createDraft: async () => ({id: 'draft-1'}),
      ...api,
    },
  });
  await advanceTimers();
  // The account is requested only once the posting has loaded.
  await advanceTimers();
  return context;
}

async function confirmAnswer() {
  fireEvent.changeText(screen.getByLabelText('Your answer'), ANSWER);
  await pressAndSettle('Confirm as a fact');
  await pressAndSettle(/Alder Logistics/, 'radio');
}

test('stores an answer under the job that the user chooses', async () => {
  const {api} = await renderQuestions(['SQL']);

  await confirmAnswer();

  expect(api.answerQuestion).toHaveBeenCalledWith({
    postingId: 'posting-1',
    questionId: 'question-SQL',
    answer: ANSWER,
    jobId: JOB.id,
  });
});

test('keeps the typed answer when saving fails', async () => {
  await renderQuestions(['SQL'], {
    answerQuestion: () => Promise.reject(new ApiError({code: 'network_error'})),
  });

  await confirmAnswer();

  expect(screen.getByText(/can't reach Proofline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ANSWER);
});

test('names the limit of an overlong answer', async () => {
  await renderQuestions(['SQL']);
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'a'.repeat(1001));

  await pressAndSettle('Confirm as a fact');

  expect(screen.getByText('Keep it within 1,000 characters.')).toBeOnTheScreen();
});

test('returns to a declined question on Undo', async () => {
  await renderQuestions(['SQL', 'Tableau']);
  await pressAndSettle("I don't have this");
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();

  await pressAndSettle('Undo');

  expect(screen.getByText('Have you used SQL?')).toBeOnTheScreen();
});

test('allows skipping the rest only after five questions', async () => {
  await renderQuestions(['A', 'B', 'C', 'D', 'E', 'F', 'G']);
  for (let count = 0; count < 5; count += 1) {
    expect(screen.queryByRole('button', {name: 'Skip the rest'})).toBeNull();
    await pressAndSettle("I don't have this");
  }

  await pressAndSettle('Skip the rest');

  expect(screen.getByText('Why Northwind?')).toBeOnTheScreen();
});

test('drafts without a motivation', async () => {
  const {api, navigation} = await renderQuestions([]);

  await pressAndSettle('Start draft (1 credit)');

  expect(api.updatePosting).not.toHaveBeenCalled();
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Drafting);
});

test('saves the motivation and then drafts', async () => {
  const {api, navigation} = await renderQuestions([]);
  fireEvent.changeText(screen.getByLabelText('Why this company?'), 'I use the product daily.');

  await pressAndSettle('Start draft (1 credit)');

  expect(api.updatePosting).toHaveBeenCalledWith({
    postingId: 'posting-1',
    motivation: 'I use the product daily.',
  });
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Drafting);
});

test('asks for a sentence in place of a bare yes', async () => {
  await renderQuestions(['SQL']);
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Yes');

  await pressAndSettle('Confirm as a fact');

  expect(screen.getByText(/^Say what you did in a short sentence/)).toBeOnTheScreen();
});
