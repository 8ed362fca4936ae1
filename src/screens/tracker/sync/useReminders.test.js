import {act} from '@testing-library/react-native';
import {ROUTES} from '../../../navigation/routes';
import {applicationsQueryKey} from '../../../queries/applications';
import {remindersToggled} from '../../../redux/remindersSlice';
import {APPLIED_FIELDS, buildSummary} from '../../../testing/buildApplication';
import {createMockServices} from '../../../testing/createMockServices';
import {advanceTimers, renderScreen} from '../../../testing/renderScreen';
import {addDays} from '../../../utils/calendarDates';
import {MAX_SCHEDULED_REMINDERS} from './reminders';
import {useReminders} from './useReminders';

const FOLLOW_UP = {id: 'followUp:application-1', timestamp: new Date(2027, 2, 15, 9).getTime()};
const DETAIL_ROUTE = {name: ROUTES.ApplicationDetail, params: {applicationId: 'application-1'}};

function ReminderHost() {
  useReminders();
  return null;
}

async function renderReminders(
  summaries,
  {scheduled = [], permission = 'granted', initialId = null} = {},
) {
  const {reminders} = createMockServices();
  reminders.listScheduled.mockResolvedValue(scheduled);
  reminders.getPermission.mockResolvedValue(permission);
  reminders.getInitialApplicationId.mockResolvedValue(initialId);
  const result = renderScreen(ReminderHost, {
    cache: [[applicationsQueryKey, summaries]],
    services: {reminders},
  });
  await advanceTimers();
  await advanceTimers();
  return {...result, reminders};
}

const listScheduleCalls = reminders => reminders.schedule.mock.calls.map(([reminder]) => reminder);

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 5, 10)));

test('a follow-up is scheduled at 9:00 local time', async () => {
  const {reminders} = await renderReminders([buildSummary(APPLIED_FIELDS)]);

  expect(listScheduleCalls(reminders)).toMatchObject([
    {...FOLLOW_UP, title: 'Follow up with Northwind'},
  ]);
});

test('a deadline is scheduled the day before', async () => {
  const {reminders} = await renderReminders([buildSummary({deadline: '2027-04-01'})]);

  expect(listScheduleCalls(reminders)).toMatchObject([
    {timestamp: new Date(2027, 2, 31, 9).getTime()},
  ]);
});

test('a correct reminder is left alone', async () => {
  const {reminders} = await renderReminders([buildSummary(APPLIED_FIELDS)], {
    scheduled: [FOLLOW_UP],
  });

  expect(reminders.schedule).not.toHaveBeenCalled();
  expect(reminders.cancel).not.toHaveBeenCalled();
});

test('a reminder at another time is rescheduled', async () => {
  const scheduled = [{...FOLLOW_UP, timestamp: FOLLOW_UP.timestamp + 1}];

  const {reminders} = await renderReminders([buildSummary(APPLIED_FIELDS)], {scheduled});

  expect(listScheduleCalls(reminders)).toMatchObject([FOLLOW_UP]);
});

test.each([
  ['deleted', []],
  ['past applied', [buildSummary({stage: 'interviewing', deadline: '2027-04-01'})]],
  ['followed up', [buildSummary({...APPLIED_FIELDS, hasFollowedUp: true})]],
  ['backdated', [buildSummary({...APPLIED_FIELDS, followUpDate: '2027-03-01'})]],
])('the reminder of an application that is %s is cancelled', async (_state, summaries) => {
  const {reminders} = await renderReminders(summaries, {scheduled: [FOLLOW_UP]});

  expect(reminders.cancel).toHaveBeenCalledWith(FOLLOW_UP.id);
  expect(reminders.schedule).not.toHaveBeenCalled();
});

test('past the platform limit, the earliest reminders are kept', async () => {
  const summaries = Array.from({length: 70}, (_item, index) =>
    buildSummary({
      ...APPLIED_FIELDS,
      id: String(index),
      followUpDate: addDays('2027-06-01', -index),
    }),
  );

  const {reminders} = await renderReminders(summaries);

  const expectedIds = summaries
    .slice(-MAX_SCHEDULED_REMINDERS)
    .map(({id}) => id)
    .reverse();
  expect(listScheduleCalls(reminders).map(({applicationId}) => applicationId)).toEqual(expectedIds);
});

test('nothing is scheduled without permission', async () => {
  const {reminders} = await renderReminders([buildSummary(APPLIED_FIELDS)], {permission: 'denied'});

  expect(reminders.schedule).not.toHaveBeenCalled();
});

test('turning reminders off cancels them', async () => {
  const {reminders, store} = await renderReminders([buildSummary(APPLIED_FIELDS)], {
    scheduled: [FOLLOW_UP],
  });

  await act(async () => store.dispatch(remindersToggled(false)));
  await advanceTimers();

  expect(reminders.cancel).toHaveBeenCalledWith(FOLLOW_UP.id);
});

test('a reminder that launched the app opens its application', async () => {
  const {navigation} = await renderReminders([], {initialId: 'application-1'});

  expect(navigation.getCurrentRoute()).toMatchObject(DETAIL_ROUTE);
});

test('a tap that is delivered twice opens one screen', async () => {
  const {navigation, reminders} = await renderReminders([], {initialId: 'application-1'});
  const [[listener]] = reminders.subscribeToOpen.mock.calls;

  act(() => listener('application-1'));

  expect(navigation.getState().routes.filter(({name}) => name === DETAIL_ROUTE.name)).toHaveLength(
    1,
  );
});
