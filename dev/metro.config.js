const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');
const { ROOT_DIRECTORY } = require('./environment');

// Other tools create and delete directories here, which crashes Metro's file watcher.
const UNWATCHED_DIRECTORIES = [
  'dev',
  'dist',
  'node_modules/.cache',
  'node_modules/.vite',
  'node_modules/.vite-temp',
  'screenshots',
  'test-results',
];

function buildDirectoryPattern(directory) {
  const escapedPath = path
    .join(ROOT_DIRECTORY, directory)
    .replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}(/|$)`);
}

module.exports = mergeConfig(appConfig, {
  resolver: {
    blockList: [
      appConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(buildDirectoryPattern),
    ].flat(),
  },
});
