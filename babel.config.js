const RELEASE_VARIABLES = ['PROOFLINE_API_URL', 'PROOFLINE_GOOGLE_WEB_CLIENT_ID'];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Imports only the Paper components in use, which shrinks the bundle and speeds up Jest.
  plugins: ['react-native-paper/babel'],
  env: {
    production: {
      plugins: [['transform-inline-environment-variables', {include: RELEASE_VARIABLES}]],
    },
  },
};
