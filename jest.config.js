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
  moduleNameMapper: {
    // The entry point that Metro uses. In the CommonJS build, worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // These two libraries have native code, and publish the mock that replaces it under Jest.
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
    '^react-native-keyboard-controller$':
      'react-native-keyboard-controller/jest',
    '\\.css$': '<rootDir>/test/support/nativeStyles.ts',
  },
};
