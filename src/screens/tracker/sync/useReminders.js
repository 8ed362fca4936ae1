import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../navigation/routes';
import {useApplicationsQuery} from '../../../queries/applications';
import {useReminderPermissionQuery} from '../../../queries/reminderPermission';
import {selectRemindersEnabled} from '../../../redux/remindersSlice';
import {useServices} from '../../../services/ServicesContext';
import {reconcileReminders} from './reminders';

function useReminderSchedule() {
  const {reminders, crashReporting} = useServices();
  const {data: applications} = useApplicationsQuery();
  // Every resume reads the permission again, which also covers a new time zone and freed capacity.
  const {data: permission, dataUpdatedAt: resumedAt} = useReminderPermissionQuery();
  const isEnabled = useSelector(selectRemindersEnabled);
  const previousRunRef = useRef(Promise.resolve());

  useEffect(() => {
    const remindedApplications = isEnabled && permission === 'granted' ? applications : [];
    if (!permission || !remindedApplications) {
      return undefined;
    }
    const controller = new AbortController();
    const options = {applications: remindedApplications, signal: controller.signal};
    previousRunRef.current = previousRunRef.current
      .then(() => reconcileReminders(reminders, options))
      .catch(error => crashReporting.recordError(error));
    return () => controller.abort();
  }, [applications, permission, resumedAt, isEnabled, reminders, crashReporting]);
}

function useReminderTaps() {
  const {reminders, crashReporting} = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const openApplication = applicationId => {
      const {name, params} = navigation.getState()?.routes.at(-1) ?? {};
      const isOpen = name === ROUTES.ApplicationDetail && params.applicationId === applicationId;
      if (applicationId && !isOpen) {
        navigation.dispatch(StackActions.push(ROUTES.ApplicationDetail, {applicationId}));
      }
    };
    reminders.getInitialApplicationId().then(openApplication, crashReporting.recordError);
    return reminders.subscribeToOpen(openApplication);
  }, [navigation, reminders, crashReporting]);
}

/** Keep the scheduled reminders true to the tracker, and open the application of a tapped one. */
export function useReminders() {
  useReminderSchedule();
  useReminderTaps();
}
