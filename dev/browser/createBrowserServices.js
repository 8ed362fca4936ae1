import {version} from '../../package.json';
import {createFakeBilling} from '../fakes/createFakeBilling';
import {createFakePlatformSignIn} from '../fakes/createFakePlatformSignIn';
import {STORAGE_KEYS} from '../fakes/storageKeys';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserWebView} from './BrowserWebView';
import {documentPicker, pdf, sharing} from './fileServices';
import {reminders} from './reminders';

const APPROVE_PURCHASES_EVENT = 'proofline:approve-purchases';

const secureStorage = {
  getToken: async () => localStorage.getItem(STORAGE_KEYS.token),
  setToken: async token => localStorage.setItem(STORAGE_KEYS.token, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
};

const clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: text => navigator.clipboard.writeText(text),
};

/** Browser versions of every service except `api`. */
export function createBrowserServices() {
  const billing = createFakeBilling(localStorage);
  window.addEventListener(APPROVE_PURCHASES_EVENT, billing.approvePendingPurchases);

  return {
    appVersion: version,
    secureStorage,
    documentPicker,
    DatePicker: BrowserDatePicker,
    WebView: BrowserWebView,
    pdf,
    sharing,
    clipboard,
    reminders,
    billing,
    platformSignIn: createFakePlatformSignIn(localStorage, 'apple'),
    crashReporting: {recordError: error => window.reportError(error)},
  };
}
