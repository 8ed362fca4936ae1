import {fireEvent, screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {ROUTES} from '../../navigation/routes';
import {applicationsQueryKey} from '../../queries/applications';
import {
  APPLIED_FIELDS,
  buildApplication,
  buildSummary,
  UNAPPROVED_FIELDS,
} from '../../testing/buildApplication';
import {createMockServices} from '../../testing/createMockServices';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {ApplicationDetailScreen} from './ApplicationDetailScreen';

const applicationId = 'application-1';

async function renderDetail(fields, {api, permission = 'granted'} = {}) {
  const {reminders} = createMockServices();
  reminders.getPermission.mockResolvedValue(permission);
  const result = renderScreen(ApplicationDetailScreen, {
    params: {applicationId},
    cache: [[applicationsQueryKey, [buildSummary(fields)]]],
    services: {reminders},
    api: {
      getApplication: async () => buildApplication(fields),
      changeStage: async change => buildApplication({...APPLIED_FIELDS, ...change}),
      updateApplication: async update => buildApplication({...fields, ...update}),
      ...api,
    },
  });
  await advanceTimers();
  await advanceTimers();
  return result;
}

async function markApplied() {
  await pressAndSettle('Mark applied');
  fireEvent.changeText(screen.getByLabelText('When did you apply?'), '2027-03-01');
  await pressAndSettle('Save');
}

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 5, 10)));

test('Mark applied sends the picked date and shows the follow-up', async () => {
  const {api} = await renderDetail();

  await markApplied();

  expect(api.changeStage).toHaveBeenCalledWith({
    applicationId,
    stage: 'applied',
    appliedAt: '2027-03-01',
  });
  expect(screen.getByText('Applied Mar 1 · Follow up Mar 15')).toBeOnTheScreen();
});

test('a stage change updates the cached tracker', async () => {
  const {queryClient} = await renderDetail();

  await markApplied();

  expect(queryClient.getQueryData(applicationsQueryKey)).toEqual([buildSummary(APPLIED_FIELDS)]);
});

test.each([
  ['undetermined', 1],
  ['denied', 0],
])('with permission %s, Mark applied asks %i times', async (permission, expectedCount) => {
  const {services} = await renderDetail({}, {permission});

  await markApplied();

  expect(services.reminders.requestPermission).toHaveBeenCalledTimes(expectedCount);
});

test('with permission denied, the date is said to show only in the app', async () => {
  await renderDetail(APPLIED_FIELDS, {permission: 'denied'});

  expect(screen.getByText(/shows only in the app/)).toBeOnTheScreen();
});

test('choosing Applied in the stage list asks for the date', async () => {
  await renderDetail();
  await pressAndSettle('Change stage');

  await pressAndSettle('Applied', 'radio');

  expect(screen.getByLabelText('When did you apply?')).toBeOnTheScreen();
});

test('Undo restores the stage and its date', async () => {
  const {api} = await renderDetail(APPLIED_FIELDS);
  await pressAndSettle('Change stage');
  await pressAndSettle('Rejected', 'radio');

  await pressAndSettle('Undo');

  expect(api.changeStage).toHaveBeenLastCalledWith({
    applicationId,
    stage: 'applied',
    appliedAt: '2027-03-01',
    hasFollowedUp: false,
  });
});

test('a due follow-up can be marked as done', async () => {
  await renderDetail({...APPLIED_FIELDS, followUpDate: '2027-03-05'});

  await pressAndSettle('Mark followed up');

  expect(screen.getByText('Applied Mar 1 · Followed up')).toBeOnTheScreen();
});

test('an unapproved draft links to its review', async () => {
  const {navigation} = await renderDetail(UNAPPROVED_FIELDS);

  await pressAndSettle('Review draft');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.DraftReview,
    params: {draftId: 'draft-1'},
  });
});

test('a saved deadline shows beside the stage', async () => {
  await renderDetail();
  await pressAndSettle(/Add a deadline/);
  fireEvent.changeText(screen.getByLabelText('Deadline'), '2027-03-06');

  await pressAndSettle('Save deadline');

  expect(screen.getByText('Deadline tomorrow')).toBeOnTheScreen();
});

test('a failed save keeps the typed notes', async () => {
  const updateApplication = () => Promise.reject(new ApiError({code: 'network_error'}));
  const {user} = await renderDetail({}, {api: {updateApplication}});
  await pressAndSettle(/Add notes/);
  await user.paste(screen.getByLabelText('Notes'), 'Ask Priya');

  await pressAndSettle('Save');

  expect(screen.getByText(/can't reach Proofline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ask Priya');
});

test('a confirmed deletion returns to a tracker without the application', async () => {
  const {navigation, queryClient} = await renderDetail(
    {},
    {api: {deleteApplication: async () => ''}},
  );
  await pressAndSettle('Delete application');

  await pressAndSettle('Delete');

  expect(queryClient.getQueryData(applicationsQueryKey)).toEqual([]);
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Tabs);
});

test('an application deleted on another device says so', async () => {
  const getApplication = () => Promise.reject(new ApiError({code: 'not_found', status: 404}));

  await renderDetail({}, {api: {getApplication}});

  expect(screen.getByText('This application was deleted')).toBeOnTheScreen();
});
