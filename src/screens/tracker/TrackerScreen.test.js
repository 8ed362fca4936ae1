import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../navigation/routes';
import {applicationsQueryKey} from '../../queries/applications';
import {refusedEditsQueryKey} from '../../queries/contacts';
import {
  APPLIED_FIELDS,
  buildContact,
  buildSummary,
  UNAPPROVED_FIELDS,
} from '../../testing/buildApplication';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {TrackerScreen} from './TrackerScreen';

const NO_DOCUMENTS = {...UNAPPROVED_FIELDS, readyDraftId: null};
const FAILED_REVISION = {latestDraftId: 'draft-2', latestDraftStatus: 'failed'};
const DETAIL_PARAMS = {applicationId: 'application-1'};

async function renderTracker(summaries, {cache = [], ...options} = {}) {
  const result = renderScreen(TrackerScreen, {
    cache: [[applicationsQueryKey, summaries], ...cache],
    ...options,
  });
  await advanceTimers();
  return result;
}

const queryCards = () => screen.queryAllByRole('button', {name: /^(Northwind|Tidewater),/});

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 5, 10)));

test.each([
  [
    'Writing your draft…',
    {...NO_DOCUMENTS, latestDraftStatus: 'running'},
    ROUTES.Drafting,
    {draftId: 'draft-1'},
  ],
  [
    'Draft failed, credit returned',
    {...NO_DOCUMENTS, latestDraftStatus: 'failed'},
    ROUTES.Drafting,
    {draftId: 'draft-1'},
  ],
  [
    'Revising your draft…',
    {latestDraftId: 'draft-2', latestDraftStatus: 'queued'},
    ROUTES.Drafting,
    {draftId: 'draft-2'},
  ],
  ['5 changes to review', UNAPPROVED_FIELDS, ROUTES.DraftReview, {draftId: 'draft-1'}],
  [
    'Revision failed. Your draft is unchanged',
    {...UNAPPROVED_FIELDS, ...FAILED_REVISION},
    ROUTES.DraftReview,
    {draftId: 'draft-1'},
  ],
  ['Ready to send', FAILED_REVISION, ROUTES.ApplicationDetail, DETAIL_PARAMS],
  ['Follow up Mar 15', APPLIED_FIELDS, ROUTES.ApplicationDetail, DETAIL_PARAMS],
])('a card that says "%s" opens its screen', async (status, fields, name, params) => {
  const {user, navigation} = await renderTracker([buildSummary(fields)]);

  await user.press(screen.getByText(status));

  expect(navigation.getCurrentRoute()).toMatchObject({name, params});
});

test('Details opens an application whose draft is unapproved', async () => {
  const {user, navigation} = await renderTracker([buildSummary(UNAPPROVED_FIELDS)]);

  await user.press(screen.getByRole('button', {name: /^Details for Northwind/}));

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.ApplicationDetail);
});

test('a stage tab shows only that stage', async () => {
  const offer = buildSummary({id: 'application-2', company: 'Tidewater', stage: 'offer'});
  const {user} = await renderTracker([buildSummary(), offer]);

  await user.press(screen.getByRole('tab', {name: 'Offer'}));

  expect(queryCards()).toHaveLength(1);
  expect(screen.getByText('Tidewater')).toBeOnTheScreen();
});

test('a search without matches offers the whole list', async () => {
  const {user} = await renderTracker([buildSummary()]);
  await user.paste(screen.getByLabelText('Search applications'), 'Acme');

  await user.press(screen.getByRole('button', {name: 'Show all applications'}));

  expect(queryCards()).toHaveLength(1);
});

test('the list refreshes until a running draft is ready', async () => {
  const {api} = await renderTracker(
    [buildSummary({...NO_DOCUMENTS, latestDraftStatus: 'running'})],
    {
      api: {listApplications: async () => [buildSummary(UNAPPROVED_FIELDS)]},
    },
  );

  await advanceTimers(10000);

  expect(screen.getByText('5 changes to review')).toBeOnTheScreen();
  expect(api.listApplications).toHaveBeenCalledTimes(1);
});

test('only a window of 500 applications is rendered', async () => {
  await renderTracker(
    Array.from({length: 500}, (_item, index) => buildSummary({id: String(index)})),
  );

  expect(queryCards().length).toBeLessThan(30);
});

test('offline, the empty tracker disables both ways to start', async () => {
  await renderTracker([], {isOnline: false});

  expect(screen.getByText('No applications yet — paste a posting link.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Paste link'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Find roles'})).toBeDisabled();
});

test('a refused edit is reported', async () => {
  const refusal = {company: 'Northwind', contact: buildContact(), code: 'not_found'};
  await renderTracker([], {cache: [[refusedEditsQueryKey, [refusal]]]});

  expect(
    screen.getByText(/Lena Sato at Northwind wasn't saved.*has been deleted/),
  ).toBeOnTheScreen();
});

test('Dismiss removes the report of a refused edit', async () => {
  const refusal = {company: 'Northwind', contact: buildContact(), code: 'not_found'};
  const {user} = await renderTracker([], {cache: [[refusedEditsQueryKey, [refusal]]]});

  await user.press(screen.getByRole('button', {name: 'Dismiss'}));
  await advanceTimers();

  expect(screen.queryByText(/wasn't saved/)).toBeNull();
});
