const RELEASE_VARIABLES = ['PROOFLINE_API_URL', 'PROOFLINE_GOOGLE_WEB_CLIENT_ID'];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    production: {
      plugins: [['transform-inline-environment-variables', {include: RELEASE_VARIABLES}]],
    },
  },
};
