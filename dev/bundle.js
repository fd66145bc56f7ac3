/** `npm run bundle`: builds both release bundles, compiles them with hermesc and checks them. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const MAX_BUNDLE_BYTES = 4_500_000;
const HERMESC = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.mkdirSync(outputDirectory, {recursive: true});
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
    '--assets-dest',
    outputDirectory,
  ];
  execFileSync('react-native', ['bundle', ...options], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  execFileSync(
    HERMESC,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
  return bundlePath;
}

function listProblems(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const problems = sources
    .filter(source => /^(dev|test)\//.test(path.relative(PROJECT_ROOT, source)))
    .map(source => `includes ${source}`);
  // NativeWind generates its styles during the build, and reports no error if they are missing.
  if (!fs.readFileSync(bundlePath, 'utf8').includes('rootVariables:{')) {
    problems.push('has no NativeWind styles');
  }
  if (fs.statSync(bundlePath).size > MAX_BUNDLE_BYTES) {
    problems.push(`exceeds MAX_BUNDLE_BYTES (${MAX_BUNDLE_BYTES})`);
  }
  return problems;
}

for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of JavaScript, compiled with hermesc`,
  );
  for (const problem of listProblems(bundlePath)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
