const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');
const PYTHON = path.join(BIN_DIRECTORY, 'python');

/** Returns the Procfile's commands by process name. */
function readProcfile() {
  const text = fs.readFileSync(path.join(SERVER_DIRECTORY, 'Procfile'), 'utf8');
  return Object.fromEntries(
    [...text.matchAll(/^(\w+): (.+)$/gm)].map(([, name, command]) => [
      name,
      command,
    ]),
  );
}

/** The environment in which the Procfile's commands run from the virtualenv, on loopback. */
function createServerEnvironment({settingsModule, port}) {
  return {
    ...process.env,
    PATH: `${BIN_DIRECTORY}${path.delimiter}${process.env.PATH}`,
    DJANGO_SETTINGS_MODULE: settingsModule,
    PYTHONUNBUFFERED: '1',
    HOST: '127.0.0.1',
    PORT: String(port),
  };
}

module.exports = {
  createServerEnvironment,
  PYTHON,
  readProcfile,
  SERVER_DIRECTORY,
};
