// `npm run dev`: prepares the development database, then runs the server and both Expo projects.
import { spawnSync } from 'node:child_process';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import {
  EXPO_ENVIRONMENT,
  MOBILE_DIRECTORY,
  PREVIEW_DIRECTORY,
  SERVER_DIRECTORY,
} from './environment';
import { findLanAddress } from './lanAddress';
import { API_PORT, DEV_PORTS, EXPO_PORT, PREVIEW_PORT, waitForPort } from './ports';
import { findMissingPrerequisite } from './prerequisites';
import { createServerCommands, PYTHON } from './server';
import { printSummary } from './summary';

const lanAddress = findLanAddress();
const host = lanAddress ?? 'localhost';
const apiUrl = `http://${host}:${API_PORT}`;

const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PUBLIC_URL: apiUrl,
  PYTHONUNBUFFERED: '1',
};

const COMMANDS: ConcurrentlyCommandInput[] = [
  ...createServerCommands(
    `--host 0.0.0.0 --port ${API_PORT} --reload --reload-dir cabas --reload-dir config --timeout-graceful-shutdown 1`,
    SERVER_ENVIRONMENT,
  ),
  {
    name: 'phone',
    command: `expo start --go --port ${EXPO_PORT}`,
    cwd: MOBILE_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, CABAS_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  },
  {
    name: 'preview',
    command: `expo start --port ${PREVIEW_PORT}`,
    cwd: PREVIEW_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  },
];

/** Returns whether it succeeded. The management command prints its own error. */
function prepareDatabase(): boolean {
  const { status } = spawnSync(PYTHON, ['manage.py', 'prepare_database', '--demo-data'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    stdio: 'inherit',
  });
  return status === 0;
}

async function runServices(): Promise<void> {
  const { result } = concurrently(COMMANDS, {
    prefixColors: ['auto'],
    padPrefix: true,
    killOthersOn: ['failure'],
  });
  void Promise.all(DEV_PORTS.map(waitForPort)).then(() =>
    printSummary({
      apiUrl,
      expoUrl: lanAddress && `exp://${lanAddress}:${EXPO_PORT}`,
      previewUrl: `http://localhost:${PREVIEW_PORT}`,
    }),
  );
  await result.catch(() => process.exit(1));
}

async function main(): Promise<void> {
  const instruction = await findMissingPrerequisite(DEV_PORTS);
  if (instruction) {
    console.error(instruction);
    process.exit(1);
  }
  if (!prepareDatabase()) process.exit(1);
  await runServices();
}

void main();
