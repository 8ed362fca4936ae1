import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildAccount} from '../../testing/buildAccount';
import {buildApplication} from '../../testing/buildApplication';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {OutreachCard} from './OutreachCard';

const buildJob = (employer, overrides) => ({
  employer,
  kind: 'experience',
  confirmed: true,
  ...overrides,
});
const JOBS = [
  buildJob('northwind'),
  buildJob('Unconfirmed Inc', {confirmed: false}),
  buildJob('Alder Logistics'),
  buildJob('A&B "Partners"'),
];

async function renderCard({school = 'Lakeshore', ...fields} = {}) {
  const application = buildApplication(fields);
  const result = renderScreen(() => <OutreachCard application={application} />, {
    api: {
      getAccount: async () => buildAccount({school}),
      getFacts: async () => ({jobs: JOBS, education: []}),
      updateAccount: async changes => buildAccount(changes),
      editOutreachNote: async () => application,
    },
  });
  await advanceTimers();
  return result;
}

const getSearchKeywords = () =>
  decodeURIComponent(Linking.openURL.mock.lastCall[0].split('?keywords=')[1].split('&')[0]);

beforeEach(() => jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue());

test('Copy copies the note with the school filled in', async () => {
  const {services} = await renderCard();

  await pressAndSettle('Copy note');

  expect(services.clipboard.setText).toHaveBeenCalledWith('Hi [name], we share Lakeshore.');
});

test('the alumni search quotes the company and the school', async () => {
  await renderCard();

  await pressAndSettle('Alumni at company');

  expect(getSearchKeywords()).toBe('"Northwind" "Lakeshore"');
});

test('the default employer is confirmed and is not the company itself', async () => {
  await renderCard();

  await pressAndSettle('Former colleague', 'radio');

  expect(screen.getByText('Hi [name], we share Alder Logistics.')).toBeOnTheScreen();
});

test('the colleague search encodes the picked employer', async () => {
  await renderCard();
  await pressAndSettle('Former colleague', 'radio');
  await pressAndSettle(/^Employer you share/);
  await pressAndSettle(/Partners/, 'radio');

  await pressAndSettle('Former colleagues');

  expect(getSearchKeywords()).toBe('"Northwind" "A&B Partners"');
});

test('without a school, the alumni search asks for one', async () => {
  const {user} = await renderCard({school: ''});
  await pressAndSettle('Alumni at company');
  await user.paste(screen.getByLabelText('School'), 'Wharton');

  await pressAndSettle('Save');

  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(screen.getByText('Hi [name], we share Wharton.')).toBeOnTheScreen();
});

test('the limit counts the note with its slot filled', async () => {
  const {user, api} = await renderCard();
  await pressAndSettle('Edit note');
  await user.paste(screen.getByLabelText('Your note'), '[school]'.padEnd(200, 'a'));

  await pressAndSettle('Save');

  expect(screen.getByText("That's 1 character over the limit of 200.")).toBeOnTheScreen();
  expect(api.editOutreachNote).not.toHaveBeenCalled();
});

test('an untraced claim is marked "Check this"', async () => {
  const findings = [{start: 6, end: 8, message: '“40” isn’t in your facts.'}];

  await renderCard({outreachNotes: [{connection: 'alumni', text: 'I led 40 people.', findings}]});

  expect(screen.getByText(/Check this\. “40” isn’t in your facts/)).toBeOnTheScreen();
});
