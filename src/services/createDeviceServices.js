import {version} from '../../package.json';
import {billing} from './billing';
import {clipboard} from './clipboard';
import {createCrashReporting} from './createCrashReporting';
import {createPdfService} from './createPdfService';
import {createPlatformSignIn} from './createPlatformSignIn';
import {createReminderService} from './createReminderService';
import {DeviceDatePicker} from './DeviceDatePicker';
import {DeviceWebView} from './DeviceWebView';
import {documentPicker} from './documentPicker';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';

/** The phone's version of every service except `api`. Call once, from an entry point. */
export function createDeviceServices({googleWebClientId} = {}) {
  return {
    appVersion: version,
    secureStorage,
    documentPicker,
    DatePicker: DeviceDatePicker,
    WebView: DeviceWebView,
    pdf: createPdfService(),
    sharing,
    clipboard,
    reminders: createReminderService(),
    billing,
    platformSignIn: createPlatformSignIn({googleWebClientId}),
    crashReporting: createCrashReporting(),
  };
}
