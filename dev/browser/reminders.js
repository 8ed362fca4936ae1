import {STORAGE_KEYS} from '../fakes/storageKeys';

const OPEN_REMINDER_EVENT = 'proofline:open-reminder';

const readPermission = () =>
  localStorage.getItem(STORAGE_KEYS.reminderPermission) ?? 'undetermined';
const readReminders = () => JSON.parse(localStorage.getItem(STORAGE_KEYS.reminders) ?? '[]');
const readRemindersExcept = id => readReminders().filter(reminder => reminder.id !== id);
const writeReminders = list => localStorage.setItem(STORAGE_KEYS.reminders, JSON.stringify(list));
const grantPermission = () => localStorage.setItem(STORAGE_KEYS.reminderPermission, 'granted');

/** Records reminders in localStorage and never displays them. */
export const reminders = {
  getPermission: async () => readPermission(),

  async requestPermission() {
    if (readPermission() === 'undetermined') {
      grantPermission();
    }
    return readPermission();
  },

  openSettings: async () => grantPermission(),
  listScheduled: async () => readReminders().map(({id, timestamp}) => ({id, timestamp})),
  schedule: async reminder => writeReminders([...readRemindersExcept(reminder.id), reminder]),
  cancel: async id => writeReminders(readRemindersExcept(id)),
  cancelAll: async () => writeReminders([]),
  getInitialApplicationId: async () => null,

  subscribeToOpen(listener) {
    const handleOpen = event => listener(event.detail);
    window.addEventListener(OPEN_REMINDER_EVENT, handleOpen);
    return () => window.removeEventListener(OPEN_REMINDER_EVENT, handleOpen);
  },
};
