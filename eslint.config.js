const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEVICE_LIBRARIES = {
  group: [
    'expo',
    'expo/*',
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@expo/ui/*',
    '@react-native-community/netinfo',
    'react-native-tcp-socket',
    'react-native-cloud-storage',
    'react-native-android-widget',
    '**/platform/native/*',
  ],
  message: 'Only src/platform/native and src/widgets import device libraries.',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', 'node:*'],
  message: 'The app imports nothing from dev/, test/ or Node.',
};

/** The directories of src/ that each layer must not import. Imports point inward. */
const USER_INTERFACE = ['screens', 'navigation', 'components', 'hooks'];
const FORBIDDEN_IMPORTS = {
  domain: [...USER_INTERFACE, 'services', 'store', 'api', 'db', 'platform', 'i18n', 'widgets'],
  api: [...USER_INTERFACE, 'services', 'store', 'db', 'i18n'],
  db: [...USER_INTERFACE, 'services', 'store', 'api', 'i18n'],
  store: [...USER_INTERFACE, 'services', 'db'],
  services: USER_INTERFACE,
  hooks: ['screens', 'db'],
  components: ['screens', 'db'],
  screens: ['db'],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
  };
}

const layerConfigs = Object.entries(FORBIDDEN_IMPORTS).map(([layer, directories]) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      DEVICE_LIBRARIES,
      {
        regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
        message: `src/${layer} must not import an outer layer.`,
      },
    ],
  ),
);

const MISSING_IN_HERMES = 'Hermes does not have this API.';
const hermesConfig = {
  files: ['src/**', 'App.tsx', 'index.ts'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...['Buffer', 'crypto'].map((name) => ({ name, message: MISSING_IN_HERMES })),
      { name: 'fetch', message: 'All traffic goes through src/api/transport.' },
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { property: 'throwIfAborted' },
        { property: 'formatToParts' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'DisplayNames' },
        { object: 'Intl', property: 'Segmenter' },
      ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
          ':not([object.callee.object.name="Object"])' +
          '[property.name=/^(map|filter|some|every|find|reduce|forEach|flatMap|take|drop|toArray)$/]',
        message: 'Hermes has no iterator helpers.',
      },
      {
        selector: 'Property[key.name=/^(notation|signDisplay)$/]',
        message: 'Intl.NumberFormat on iOS does not have this option.',
      },
    ],
  },
};

module.exports = defineConfig([
  { ignores: ['ios', 'android', '**/dist', '**/.expo', 'screenshots', 'coverage'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // Services and adapters are objects of closures, whose methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
      // The type checker reports these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.disableTypeChecked] },
  restrictImports(['src/**', 'App.tsx'], [DEVICE_LIBRARIES]),
  ...layerConfigs,
  restrictImports(['src/platform/native/**', 'src/widgets/**', 'index.ts'], []),
  hermesConfig,
]);
