const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**', 'e2e/**'];

const DEVICE_PACKAGES = {
  group: [
    'expo-iap',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-sharing',
    'expo-splash-screen',
    'expo-system-ui',
    '@react-native-async-storage/*',
  ],
  message: 'Only src/services/device may import a device package.',
};
const BARREL_MODULES = {
  regex: '^(lucide-react-native|date-fns|@date-fns/utc|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import the subpath: Metro bundles every export of a barrel module.',
};
const FRAMEWORK_PACKAGES = {
  regex: '^(react|expo|@react-|@expo)',
  message: 'src/utils is pure and imports no React, React Native or Expo package.',
};
const TYPED_ARRAY_STATISTICS = {
  name: 'd3-array',
  importNames: ['median', 'quantile'],
  message: 'These pass an iterator to Float64Array.from, which Hermes can read as empty.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns, paths: [TYPED_ARRAY_STATISTICS] }] };
}

const MISSING_ON_HERMES = { property: 'toSorted', message: 'Hermes lacks toSorted.' };

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_PACKAGES, BARREL_MODULES),
      'no-restricted-properties': ['error', MISSING_ON_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Imports run one way: components → hooks → services → utils.
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'src', from: ['dev', 'test', 'scripts', 'bench'] },
            { target: 'src/hooks', from: 'src/components' },
            { target: 'src/services', from: ['src/components', 'src/hooks'] },
            { target: 'src/utils', from: ['src/components', 'src/hooks', 'src/services'] },
            {
              target: [
                'src/components',
                'src/hooks',
                'src/services/*.ts',
                'src/services/!(device)/**',
              ],
              from: 'src/services/device',
              message: 'Only the entry points import device adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/device/**'],
    rules: restrictImports(BARREL_MODULES),
  },
  {
    files: ['src/utils/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(FRAMEWORK_PACKAGES, BARREL_MODULES),
      'no-restricted-properties': [
        'error',
        MISSING_ON_HERMES,
        { object: 'Date', property: 'now', message: 'Pass the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Pass a seed as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name=/Date$/][arguments.length=0]',
          message: 'Pass the time as a parameter.',
        },
      ],
    },
  },
]);
