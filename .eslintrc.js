module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android',
    'build',
    'ios',
    'server',
    'test-results',
    'src/services/schema.d.ts',
  ],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {files: ['*.js', 'test/**'], env: {node: true}},
    {
      files: ['dev/**', 'test/{benchmarks,e2e,screenshots}/**'],
      env: {browser: true},
    },
  ],
};
