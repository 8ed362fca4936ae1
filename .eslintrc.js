const NATIVE_ONLY_LIBRARIES = [
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  '@react-native-google-signin/google-signin',
  'react-native-blob-util',
  'react-native-date-picker',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-share',
  'react-native-webview',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  // ESLint's parser cannot read the Flow interfaces in specs/; check:phone runs codegen on them.
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'test-results/', '*.d.ts', 'specs/'],
  settings: {'import/ignore': ['node_modules', '/specs/']},
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [{target: ['./src', './index.js'], from: './dev'}]},
    ],
  },
  overrides: [
    {
      files: ['src/**/*.js'],
      excludedFiles: ['src/services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...NATIVE_ONLY_LIBRARIES.map(name => ({name, message: 'Use it through useServices().'})),
        ],
      },
    },
    {
      files: ['src/**/*.js'],
      rules: {'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__', 'document']},
    },
    {files: ['src/testing/**', '**/*.test.js'], env: {jest: true}},
    {files: ['dev/**', 'e2e/**'], env: {browser: true}},
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
