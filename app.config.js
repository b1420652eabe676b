const { version } = require('./package.json');

const PAGE_COLOR = '#0A0B0E';
const APPLICATION_ID = 'app.leeway.mobile';

// Libraries and Expo's template request these by default. The picker and share sheet need none.
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // A debug build needs the network to reach Metro, so it must opt in.
  ...(process.env.LEEWAY_DEBUG_BUILD === '1' ? [] : ['android.permission.INTERNET']),
];

module.exports = {
  name: 'Leeway',
  slug: 'leeway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
  ],
};
