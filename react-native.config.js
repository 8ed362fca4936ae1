const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(
  path.join(__dirname, 'ios/Proofline/GoogleService-Info.plist'),
);

module.exports = {
  dependencies: {
    // Each platform offers only its own sign-in.
    '@invertase/react-native-apple-authentication': {platforms: {android: null}},
    '@react-native-google-signin/google-signin': {platforms: {ios: null}},
    // The symbol upload phase fails the build when the Firebase file is absent.
    ...(!hasIosFirebaseFile && {
      '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
    }),
  },
};
