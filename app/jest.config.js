const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@hookform',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  setupFiles: [
    '<rootDir>/device/testing/nativeMocks.ts',
    '<rootDir>/testing/setup.ts',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 60_000,
};
