/// <reference types="node" />
import {spawnSync, type SpawnSyncReturns} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

function runReleaseBuildPhase(apiUrl: string): SpawnSyncReturns<string> {
  return spawnSync(
    '/bin/sh',
    [path.join(IOS_DIRECTORY, 'scripts/configure-transport-security.sh')],
    {
      encoding: 'utf8',
      env: {...process.env, CONFIGURATION: 'Release', LINKSIDE_API_URL: apiUrl},
    },
  );
}

test('a release build accepts an https:// API URL', () => {
  expect(runReleaseBuildPhase('https://league.example.com').status).toBe(0);
});

test.each(['', 'http://league.example.com', 'league.example.com', 'https://'])(
  'a release build rejects the API URL "%s"',
  apiUrl => {
    const {status, stderr} = runReleaseBuildPhase(apiUrl);

    expect(status).toBe(1);
    expect(stderr).toContain('LINKSIDE_API_URL must be an https:// URL');
  },
);

test('Info.plist has no App Transport Security exception', () => {
  const infoPlist = readFileSync(
    path.join(IOS_DIRECTORY, 'Linkside/Info.plist'),
    'utf8',
  );

  expect(infoPlist).not.toContain('NSAppTransportSecurity');
});
