const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'iconsax-react-native',
  'nativewind',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  globalSetup: '<rootDir>/test/support/compileNativeCss.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  // Each of these libraries has native code, and publishes the mock that replaces it under Jest.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/mock',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
    '^react-native-keyboard-controller$':
      'react-native-keyboard-controller/jest',
    '\\.css$': '<rootDir>/test/support/nativeStyles.ts',
  },
};
