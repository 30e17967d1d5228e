// Runs the server on an empty database and serves the preview. Playwright starts and stops it.
import { rmSync } from 'node:fs';

import { concurrently } from 'concurrently';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../dev/environment';
import { isPortInUse, waitForPort } from '../../dev/ports';
import { createServerCommands, PYTHON } from '../../dev/server';

import { BUILD_DIRECTORY, buildPreview } from './previewBuild';
import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  PREVIEW_PORT,
  READY_MESSAGE,
  VAR_DIRECTORY,
} from './settings';

const SERVER_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl(),
  DJANGO_SETTINGS_MODULE: 'dev.e2e.settings',
  PUBLIC_URL: API_URL,
  VAR_DIRECTORY,
};

async function prepareDatabase(): Promise<void> {
  const command = `${PYTHON} manage.py prepare_database --recreate ${process.argv.slice(2).join(' ')}`;
  await concurrently([{ command, cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT }], { raw: true })
    .result;
}

async function runStack(): Promise<void> {
  for (const port of [API_PORT, PREVIEW_PORT]) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} is in use. Set E2E_API_PORT and E2E_PREVIEW_PORT.`);
    }
  }
  rmSync(VAR_DIRECTORY, { recursive: true, force: true });
  await Promise.all([prepareDatabase(), buildPreview()]);

  const { result } = concurrently(
    [
      // Node reuses an idle connection, so the server must not close it during a test.
      ...createServerCommands(`--port ${API_PORT} --timeout-keep-alive 300`, SERVER_ENVIRONMENT),
      {
        command: `serve "${BUILD_DIRECTORY}" --single --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-compression --no-request-logging`,
        cwd: ROOT_DIRECTORY,
        env: { NO_UPDATE_CHECK: '1' },
      },
    ],
    { raw: true, killOthersOn: ['failure', 'success'] },
  );
  void Promise.all([API_PORT, PREVIEW_PORT].map(waitForPort)).then(() =>
    console.log(READY_MESSAGE),
  );
  await result;
}

runStack().catch((error: unknown) => {
  // A command that fails has already printed its own error.
  if (error instanceof Error) console.error(error.message);
  process.exit(1);
});
