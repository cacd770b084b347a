const { name, slug, scheme, version, backgroundColor } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
};
