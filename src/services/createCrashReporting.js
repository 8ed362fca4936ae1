import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns an error with only the name and stack frames: a message can quote the user's text. */
function redactError(error) {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** Reports to Crashlytics, or nowhere in a build without the Firebase configuration file. */
export function createCrashReporting() {
  if (getApps().length === 0) {
    return {recordError() {}};
  }
  // getCrashlytics installs a global handler that would upload uncaught errors' messages.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return {recordError: error => recordError(crashlytics, redactError(error))};
}
