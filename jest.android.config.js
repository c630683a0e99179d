const baseConfig = require('./jest.config');

// The preset resolves modules as iOS. This resolves the entry point's as Android.
module.exports = {
  ...baseConfig,
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  testMatch: ['<rootDir>/__tests__/native/index.test.jsx'],
};
