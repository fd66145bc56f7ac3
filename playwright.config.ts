import {defineConfig} from '@playwright/test';
import {
  createServerEnvironment,
  readProcfile,
  SERVER_DIRECTORY,
} from './dev/serverProcesses';
import {findChromium} from './test/e2e/support/chromium';

const apiPort = Number(process.env.E2E_PORT ?? 8400);
const previewPort = apiPort + 1;
const previewMode = process.env.PREVIEW_MODE ?? 'development';
const {web, worker} = readProcfile();
const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: createServerEnvironment({
    settingsModule: 'dev.e2e.settings',
    port: apiPort,
  }),
  stderr: 'ignore',
  timeout: 120_000,
} as const;

export default defineConfig({
  outputDir: `test-results/${apiPort}`,
  // Each test resets the one database.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: {width: 390, height: 844},
    // Far from the league's, so that a time formatted in the phone's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'benchmarks', testDir: 'test/benchmarks', timeout: 300_000},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: {deviceScaleFactor: 2},
      timeout: 300_000,
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: `python manage.py prepare_dev_database --no-seed && ${web}`,
      url: `http://127.0.0.1:${apiPort}/health`,
    },
    {...serverOptions, command: worker},
    {
      command: `webpack serve --config dev/webpack.config.js --mode ${previewMode} --no-live-reload --no-client`,
      env: {API_PORT: String(apiPort), PREVIEW_PORT: String(previewPort)},
      url: `http://127.0.0.1:${previewPort}`,
      stdout: 'pipe',
      timeout: 600_000,
    },
  ],
});
