const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-calendar-events',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-wifi-reborn',
];

// A directory of src/ may import its own layer and the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['sync'],
  ['api', 'services'],
  ['domain'],
];

function restrictImports(files, directories, libraries) {
  const patterns = [
    {
      regex: `^\\.\\.?/(\\.\\./)*(${directories.join('|')})(/|$)`,
      message: 'Imports run one way; see docs/architecture.md.',
    },
  ];
  const paths = libraries.map(name => ({
    name,
    message: 'This layer may not import the library; see docs/architecture.md.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const layerRules = LAYERS.map((layer, index) =>
  restrictImports(
    layer.map(directory => `src/${directory}/**`),
    ['dev', 'native', ...LAYERS.slice(0, index).flat()],
    layer.includes('sync') || layer.includes('domain')
      ? [...NATIVE_LIBRARIES, 'react', 'react-native']
      : NATIVE_LIBRARIES,
  ),
);

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      '.dev-data/',
      'playwright-report/',
      'src/api/generated/',
    ],
  },
  ...reactNativeConfig,
  ...typescriptEslint.config({
    files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  }),
  // `void promise` marks a promise that is deliberately not awaited.
  { rules: { 'no-void': 'off' } },
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly' } },
  },
  restrictImports(['src/**'], ['dev', 'native'], NATIVE_LIBRARIES),
  restrictImports(['src/native/**'], ['dev', 'screens', 'components'], []),
  restrictImports(['dev/**'], ['src/native'], []),
  ...layerRules,
];
