import {i18n} from '../../../locales';
import {addDays, getLocalTimestamp} from '../../../utils/calendarDates';
import {getOpenDeadline, getOpenFollowUpDate} from '../stages';

const REMINDER_HOUR = 9;
// Android allows 50 scheduled notifications and iOS 64.
export const MAX_SCHEDULED_REMINDERS = 50;

function buildReminder(kind, date, {id, company, title}) {
  return {
    id: `${kind}:${id}`,
    applicationId: id,
    title: i18n.t(`tracker:reminders.${kind}.title`, {company}),
    body: i18n.t(`tracker:reminders.${kind}.body`, {title}),
    timestamp: getLocalTimestamp(date, REMINDER_HOUR),
  };
}

function getReminder(application) {
  const followUpDate = getOpenFollowUpDate(application);
  const deadline = getOpenDeadline(application);
  if (followUpDate) {
    return buildReminder('followUp', followUpDate, application);
  }
  return deadline ? buildReminder('deadline', addDays(deadline, -1), application) : null;
}

/** Make the scheduled reminders equal the earliest future ones that `applications` imply. */
export async function reconcileReminders(reminders, {applications, signal}) {
  const expected = applications
    .map(getReminder)
    .filter(reminder => reminder?.timestamp > Date.now())
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_SCHEDULED_REMINDERS);
  const scheduled = await reminders.listScheduled();
  const isAbsentFrom = others => reminder =>
    !others.some(({id, timestamp}) => id === reminder.id && timestamp === reminder.timestamp);

  // Cancelling first keeps the count within the platform's limit.
  const operations = [
    ...scheduled
      .filter(isAbsentFrom(expected))
      .map(reminder => () => reminders.cancel(reminder.id)),
    ...expected.filter(isAbsentFrom(scheduled)).map(reminder => () => reminders.schedule(reminder)),
  ];
  for (const runOperation of operations) {
    if (!signal.aborted) {
      await runOperation();
    }
  }
}
