const {execFileSync} = require('node:child_process');

/** Jest's global setup: runs Tailwind once, as Metro does for a phone, for all test files. */
module.exports = function compileNativeCss() {
  process.env.NATIVE_CSS = execFileSync(
    'node_modules/.bin/tailwindcss',
    ['--input', 'global.css'],
    {
      env: {...process.env, NATIVEWIND_OS: 'ios'},
      stdio: 'pipe',
      encoding: 'utf8',
    },
  );
};
