/** `npm run dev`: prepares the dev database, then runs the server, Metro and the preview. */
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {concurrently} = require('concurrently');
const {
  createServerEnvironment,
  PYTHON,
  readProcfile,
  SERVER_DIRECTORY,
} = require('./serverProcesses');

const {API_PORT = '8000', PREVIEW_PORT = '8080'} = process.env;
const env = createServerEnvironment({
  settingsModule: 'dev.settings',
  port: API_PORT,
});

if (!fs.existsSync(PYTHON)) {
  console.error(
    "The server's packages are missing. Run: poetry -C server install",
  );
  process.exit(1);
}

const preparation = spawnSync(PYTHON, ['manage.py', 'prepare_dev_database'], {
  cwd: SERVER_DIRECTORY,
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
  encoding: 'utf8',
});
if (preparation.status !== 0) {
  process.exit(1);
}
console.log('Starting. The first build of the preview takes a minute.');

const {web, worker, beat} = readProcfile();
const serverCommands = Object.entries({
  web: `${web} --reload`,
  worker,
  beat,
}).map(([name, command]) => ({name, command, cwd: SERVER_DIRECTORY, env}));
const appCommands = [
  {name: 'metro', command: 'react-native start --host 127.0.0.1'},
  {name: 'preview', command: 'webpack serve --config dev/webpack.config.js'},
];

const {commands, result} = concurrently([...serverCommands, ...appCommands], {
  cwd: path.resolve(__dirname, '..'),
  prefix: 'name',
  killOthersOn: ['failure'],
});
result.catch(() => (process.exitCode = 1));

// Printed after the first build, so that the processes' start-up output does not bury it.
const firstBuild = commands.at(-1).stdout.subscribe(() => {
  firstBuild.unsubscribe();
  console.log(
    `\nPreview: http://127.0.0.1:${PREVIEW_PORT}\n${preparation.stdout}`,
  );
});
