import AsyncStorage from '@react-native-async-storage/async-storage';
import {appearanceChanged} from './appearanceSlice';
import {remindersToggled} from './remindersSlice';
import {sessionRestored} from './sessionSlice';
import {ACCOUNT_ID_KEY, APPEARANCE_KEY, REMINDERS_ENABLED_KEY} from './storageKeys';

export function saveAccountId(accountId) {
  return accountId
    ? AsyncStorage.setItem(ACCOUNT_ID_KEY, accountId)
    : AsyncStorage.removeItem(ACCOUNT_ID_KEY);
}

export function saveAppearance(appearance) {
  return AsyncStorage.setItem(APPEARANCE_KEY, appearance);
}

export function saveRemindersEnabled(isEnabled) {
  return AsyncStorage.setItem(REMINDERS_ENABLED_KEY, String(isEnabled));
}

/** Load the session and the preferences. A value that cannot be read counts as absent. */
export async function restoreState(store, {api, secureStorage, crashReporting}) {
  const reads = [
    secureStorage.getToken(),
    AsyncStorage.getItem(ACCOUNT_ID_KEY),
    AsyncStorage.getItem(APPEARANCE_KEY),
    AsyncStorage.getItem(REMINDERS_ENABLED_KEY),
  ];
  const [token, accountId, appearance, remindersEnabled] = await Promise.all(
    reads.map(read => read.catch(error => crashReporting.recordError(error))),
  );

  // The iOS keychain survives an uninstall, so a token without an account id is obsolete.
  api.setToken(token && accountId ? token : null);
  if (appearance) {
    store.dispatch(appearanceChanged(appearance));
  }
  if (remindersEnabled === 'false') {
    store.dispatch(remindersToggled(false));
  }
  store.dispatch(sessionRestored({accountId, hasToken: Boolean(token)}));
}
