const preset = require('@react-native/jest-preset');

// These packages are published as ES modules, Flow or JSX.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@rnmapbox',
  'standard-navigation',
  'uuid',
];

// Nothing in these directories imports React Native, so one preset is enough for their tests.
const PLATFORM_INDEPENDENT_PATTERN = '<rootDir>/src/(domain|services|utils|adapters/(common|web))/';

function createProject(platform, overrides) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    moduleNameMapper: { '\\.ttf$': '<rootDir>/test/fontAsset.js' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    ...overrides,
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    createProject('android', { testPathIgnorePatterns: [PLATFORM_INDEPENDENT_PATTERN] }),
  ],
  // The first test of a file also pays for transforming React Native when the cache is cold.
  testTimeout: 60_000,
  // A worker's heap grows with each file, and a large one misses Jest's 500 ms limit for exiting.
  workerIdleMemoryLimit: '1GB',
};
