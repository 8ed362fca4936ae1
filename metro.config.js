const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'build', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a cached transform is valid only for the same values.
  cacheVersion: [process.env.PROOFLINE_API_URL, process.env.PROOFLINE_GOOGLE_WEB_CLIENT_ID].join(),
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});
