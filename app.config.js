const { version } = require('./package.json');

const PAGE_COLOR = '#0A0B0E';
const APPLICATION_ID = 'app.leeway.mobile';

module.exports = {
  name: 'Leeway',
  slug: 'leeway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: [['expo-splash-screen', { backgroundColor: PAGE_COLOR }]],
};
