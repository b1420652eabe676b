const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'features', 'shared', 'api', 'services', 'storage', 'domain'];
const UI_LAYERS = ['navigation', 'features', 'shared'];
const FEATURE_NAMES = fs.readdirSync(path.join(__dirname, 'src/features'));
const TEST_FILES = ['**/*.test.js', 'test/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: UI_LAYERS.map((layer) => `src/${layer}`),
    from: ['src/services', 'src/storage'],
    message: 'UI code reaches data only through src/api.',
  },
  {
    target: LAYERS.map((layer) => `src/${layer}`),
    from: 'src/platform',
    message: 'Only entry points import src/platform. Use usePlatform() or the service context.',
  },
  { target: 'src', from: ['dev', 'test', 'scripts'], message: 'src must not import tooling.' },
  ...FEATURE_NAMES.map((featureName) => ({
    target: [
      'src/navigation',
      ...FEATURE_NAMES.filter((name) => name !== featureName).map((name) => `src/features/${name}`),
    ],
    from: `src/features/${featureName}`,
    except: ['./index.js'],
    message: 'Import a feature through its index.js.',
  })),
];

const BUNDLE_SIZE_IMPORTS = [
  { name: 'zod', message: "Import from 'zod/v3', which is a fifth of the bytecode." },
  { name: 'lodash', message: "Import 'lodash/<function>'." },
  { name: 'lucide-react-native', message: "Import 'lucide-react-native/icons/<name>'." },
];

const RAW_COMPONENT_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
  message: 'Use the wrapper in src/shared/components, or dialogs from usePlatform().',
};

const ABSENT_FROM_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator', property: 'from' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'screenshots/', 'test-results/', 'android/', 'ios/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'jsconfig.json') } },
    },
    rules: { curly: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': ['error', { paths: BUNDLE_SIZE_IMPORTS }],
      'no-restricted-properties': ['error', ...ABSENT_FROM_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='fontWeight']",
          message: 'fontWeight falls back to the system font on Android. Use a text variant.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|toArray|take|drop)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator first.',
        },
      ],
    },
  },
  {
    files: UI_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: [...TEST_FILES, 'src/shared/components/{Text,TextInput,Touchable}.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...BUNDLE_SIZE_IMPORTS, RAW_COMPONENT_IMPORTS] },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['scripts/**', '**/*.config.js'], languageOptions: { globals: globals.node } },
]);
