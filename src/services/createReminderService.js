import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import {i18n} from '../locales';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'proofline.notificationPermissionRequested';

async function getPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android reports DENIED before the first request as well as after a refusal.
  const isAnswered =
    Platform.OS === 'ios' || (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY));
  return isAnswered ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

function openSettings() {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

async function listScheduled() {
  const scheduled = await notifee.getTriggerNotifications();
  return scheduled.map(({notification, trigger}) => ({
    id: notification.id,
    timestamp: Number(trigger.timestamp),
  }));
}

async function schedule({id, title, body, timestamp, applicationId}) {
  // notifee throws on a past timestamp, which a backdated application produces.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createChannel({id: CHANNEL_ID, name: i18n.t('reminderChannel')});
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: {applicationId},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: '#006EC2',
        pressAction: {id: 'default'},
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm needs no special permission, and may fire some minutes late.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Call once, outside React: notifee needs its background handler before the app mounts. */
export function createReminderService() {
  const listeners = new Set();
  let undeliveredApplicationId = null;
  let hasReadInitialNotification = false;

  async function handleEvent({type, detail}) {
    const applicationId = detail.notification?.data?.applicationId;
    if (type === EventType.PRESS && applicationId) {
      undeliveredApplicationId = listeners.size === 0 ? applicationId : null;
      listeners.forEach(listener => listener(applicationId));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    openSettings,
    listScheduled,
    schedule,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),

    async getInitialApplicationId() {
      // Android returns the launch notification on every call, also after a change of account.
      const initial = hasReadInitialNotification ? null : await notifee.getInitialNotification();
      hasReadInitialNotification = true;
      const applicationId = undeliveredApplicationId ?? initial?.notification.data?.applicationId;
      undeliveredApplicationId = null;
      return applicationId ?? null;
    },

    subscribeToOpen(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
