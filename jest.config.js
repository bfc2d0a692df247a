// Packages that are published as ES modules, Flow or JSX, and so need Babel.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  'immer',
  'react-redux',
  'victory[^/]*',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/App', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  // With an empty Babel cache, the first test of a file also compiles lazily imported modules.
  testTimeout: 180_000,
};
