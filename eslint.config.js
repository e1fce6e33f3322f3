const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const importDirections = require('./dev/eslint/importDirections');
const workletCalls = require('./dev/eslint/workletCalls');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED_FILES = ['index.ts', 'components/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

const PURE_SERVICES = ['services/chemistry', 'services/logbook', 'services/i18n'];
const IO_DEPENDENCIES = [
  ...PURE_SERVICES,
  'services/storage',
  'services/platform',
  'services/scheduling',
];

/** Directory under src -> the other paths under src that it may import. */
const ALLOWED_IMPORTS = {
  'services/chemistry': [],
  'services/scheduling': [],
  'services/platform': [],
  'services/logbook': ['services/chemistry'],
  'services/i18n': ['services/chemistry', 'services/logbook', 'services/platform/deviceLocale.ts'],
  'services/storage': ['services/logbook', 'services/scheduling'],
  'services/backup': IO_DEPENDENCIES,
  'services/reminders': IO_DEPENDENCIES,
  'services/report': IO_DEPENDENCIES,
  'services/exchange': [...IO_DEPENDENCIES, 'services/backup/snapshot'],
  'services/device': ['services/platform', 'services/storage/sqliteAdapter.ts'],
  hooks: PURE_SERVICES,
  components: [...PURE_SERVICES, 'hooks/useFormat.ts'],
  screens: [...PURE_SERVICES, 'components', 'hooks'],
};

const PURE_FORBIDDEN_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@react-*/*', '@nozbe/*'];

const DESIGN_SYSTEM_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Button', 'Alert', 'Switch'],
  message: 'Import the design system component from components/.',
};

const BARREL_IMPORTS = ['lucide-react-native', 'victory-native', 'date-fns', 'date-fns/locale'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Metro does not tree-shake: import each export by its own path.',
  }),
);

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    plugins: {
      limpid: { rules: { 'import-directions': importDirections, 'worklet-calls': workletCalls } },
    },
    rules: {
      // TypeScript checks these, and the plugin would parse all of node_modules to repeat it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'limpid/import-directions': ['error', ALLOWED_IMPORTS],
      'limpid/worklet-calls': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-globals': ['error', 'parseFloat', 'crypto', '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES,
        { property: 'localeCompare', message: 'Slow on Hermes: use Formatter.compareText.' },
        { object: 'Number', property: 'parseFloat', message: 'Use parseNumber.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Browser stand-ins belong in dev/.',
        },
        {
          selector: "JSXAttribute[name.name='numberOfLines']",
          message: 'A line limit clips large text.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [DESIGN_SYSTEM_IMPORTS] }] },
  },
  {
    files: PURE_SERVICES.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: PURE_FORBIDDEN_PACKAGES }] },
  },
]);
