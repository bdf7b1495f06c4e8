// Packages that ship ES modules or Flow. Each name is a prefix.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'd3-',
  'internmap',
  'lucide-react-native',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/{components,hooks,services}/**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    resolver: 'react-native-worklets/jest/resolver',
    // Jest merges this with the preset's transforms, which omit .mjs files.
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(ts|m?js)$': 'babel-jest' },
      testMatch: ['<rootDir>/{src/utils,scripts,plugins}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
    },
  ],
};
