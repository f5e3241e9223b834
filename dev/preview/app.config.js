const { name, scheme, icon } = require('@curbloop/mobile/app.config.js');

module.exports = {
  name,
  scheme,
  slug: 'curbloop-preview',
  platforms: ['web'],
  web: { favicon: icon },
};
