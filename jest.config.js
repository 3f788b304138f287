// Packages that ship untranspiled code or only ES modules.
const TRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'immer',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/platform/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/platform/'],
  transform: { '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
  maxWorkers: '100%',
  // A screen's first render loads React Native's modules lazily, inside the test.
  testTimeout: 60_000,
};
