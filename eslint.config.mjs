import reactNativeConfig from '@react-native/eslint-config/flat';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// A layer of src/ imports only the layers that follow it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'domain',
  'utils',
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((outerLayer) => `src/${outerLayer}`),
  })),
  { target: ['src/screens', 'src/components'], from: 'src/services' },
  { target: [...LAYERS.map((layer) => `src/${layer}`), 'src/App.js'], from: 'src/adapters' },
  { target: ['src', 'web', 'index.js'], from: ['dev', 'test'] },
];

const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@rnmapbox/*',
    'idb-keyval',
    'maplibre-gl',
    'react-native-blob-util',
    'react-native-config',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only src/adapters imports device libraries.',
};
const REACT = {
  group: ['react', 'react-native'],
  message: 'domain and services do not depend on React.',
};

const MISSING_ON_HERMES = 'Hermes does not provide it.';
const TEST_FILES = ['**/*.test.js', 'test/**'];

export default [
  {
    ignores: [
      'android',
      'ios',
      'build',
      'dist',
      'dev/.data',
      'server',
      'test-results',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    // Packages are not parsed: some of them contain Flow syntax.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'import/named': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // React Navigation and lists take render functions as props.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Styles that depend on the theme or on data are computed inline.
      'react-native/no-inline-styles': 'off',
    },
  },
  {
    files: ['src/**', 'web/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': ['error', { allow: ['error'] }],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES] }] },
  },
  {
    files: ['src/{domain,services}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES, REACT] }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/web/**', ...TEST_FILES],
    languageOptions: { globals: { Response: 'readonly' } },
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'navigator', 'structuredClone', 'TextDecoder', 'window'].map(
          (name) => ({ name, message: MISSING_ON_HERMES }),
        ),
        { name: '__DEV__', message: 'A dev entry point passes stand-ins in instead.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((entry) => ({ ...entry, message: MISSING_ON_HERMES })),
      ],
    },
  },
  {
    files: [
      'web/**',
      'src/adapters/web/**',
      'dev/**',
      'e2e/**',
      'benchmarks/**',
      'scripts/screenshots/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.mjs', '*.config.js', '{benchmarks,dev,e2e,scripts}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    // Playwright passes a function named `use` to fixtures, and requires `{}` when they take none.
    files: ['e2e/**', 'benchmarks/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
];
