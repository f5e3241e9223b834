const productionConfig = require('@curbloop/mobile/app.config.js');

module.exports = {
  ...productionConfig,
  name: 'Curbloop Dev',
  ios: { ...productionConfig.ios, bundleIdentifier: 'app.curbloop.dev' },
  android: { ...productionConfig.android, package: 'app.curbloop.dev' },
};
