const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  // React schedules renders with these; when they are faked, updates after a user event stall.
  fakeTimers: {enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']},
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@invertase|@notifee|immer|react-redux))',
  ],
  moduleNameMapper: {'\\.ttf$': '<rootDir>/src/testing/fontStub.js'},
});

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  // The first test of a file includes the lazy transformation of React Native's modules.
  testTimeout: 60000,
};
