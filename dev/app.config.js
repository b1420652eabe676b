const rootConfig = require('../app.config');

// Icons, the splash screen and config plugins apply only to native builds, which use the root config.
const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } = rootConfig;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
