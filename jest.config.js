const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// Metro bundles Gesture Handler's source. In its CommonJS build, which Jest would load, Babel cannot
// turn ReanimatedSwipeable's callbacks into worklets.
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';
const gestureHandlerMapper = {
  '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
  '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
  '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${GESTURE_HANDLER_SOURCE}/components/$1`,
};

// Modules below the UI have no platform-specific code, so their tests run once, in plain Node.
const NODE_TEST_PATTERN = '<rootDir>/(src/(domain|storage|services)|test/services|scripts|dev)/';
const BROWSER_TEST_PATTERN = '<rootDir>/test/browser/';
const ANDROID_TEST_PATTERN = '\\.android\\.test\\.js$';

function createPhoneProject(platformName, ignoredPatterns = []) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...moduleNameMapper, ...gestureHandlerMapper },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: [
      '/node_modules/',
      NODE_TEST_PATTERN,
      BROWSER_TEST_PATTERN,
      ...ignoredPatterns,
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // On a cold cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 180_000,
  // An unrestarted worker grows to gigabytes. Freeing them exceeds Jest's 500 ms exit timeout, which
  // Jest reports as a leaked handle.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.js'],
      testMatch: [
        '<rootDir>/src/(domain|storage|services)/**/*.test.js',
        '<rootDir>/(test/services|scripts|dev)/**/*.test.js',
      ],
    },
    createPhoneProject('ios', [ANDROID_TEST_PATTERN]),
    createPhoneProject('android'),
  ],
};
