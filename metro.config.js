const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The server's virtual environment holds thousands of files that Metro would
// otherwise crawl and watch.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, serverPattern].flat(),
  },
});
