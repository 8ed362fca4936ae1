import notifee, {AlarmType, AuthorizationStatus, EventType} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {createReminderService} from './createReminderService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const reminder = {id: 'follow-up-1', title: 'Follow up', body: 'Northwind', applicationId: 'a1'};
const pressEvent = {type: EventType.PRESS, detail: {notification: {data: {applicationId: 'a1'}}}};

let reminders;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
  reminders = createReminderService();
});

test.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted'],
])('on %s, reads %s before any request as %s', async (platform, status, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await reminders.getPermission()).toBe(expected);
});

test('on Android, reads DENIED after a request as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await reminders.requestPermission()).toBe('denied');
});

test('schedules an alarm that needs no exact-alarm permission', async () => {
  const timestamp = Date.now() + 60000;

  await reminders.schedule({...reminder, timestamp});

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    {id: 'follow-up-1', data: {applicationId: 'a1'}},
    {timestamp, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
  ]);
});

test('skips a reminder in the past', async () => {
  await reminders.schedule({...reminder, timestamp: Date.now() - 1});

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('lists scheduled reminders', async () => {
  notifee.getTriggerNotifications.mockResolvedValue([
    {notification: {id: 'follow-up-1'}, trigger: {timestamp: 5000}},
  ]);

  expect(await reminders.listScheduled()).toEqual([{id: 'follow-up-1', timestamp: 5000}]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async method => {
  const listener = jest.fn();
  reminders.subscribeToOpen(listener);

  await notifee[method].mock.lastCall[0](pressEvent);

  expect(listener).toHaveBeenCalledWith('a1');
});

test('keeps a press that arrives before any subscriber, and returns it once', async () => {
  await notifee.onForegroundEvent.mock.lastCall[0](pressEvent);

  expect(await reminders.getInitialApplicationId()).toBe('a1');
  expect(await reminders.getInitialApplicationId()).toBeNull();
});

test('reports the notification that launched the app only once', async () => {
  notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);

  const applicationIds = [
    await reminders.getInitialApplicationId(),
    await reminders.getInitialApplicationId(),
  ];

  expect(applicationIds).toEqual(['a1', null]);
});
