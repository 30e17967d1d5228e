import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConcurrentlyCommandInput } from 'concurrently';

import { SERVER_DIRECTORY } from './environment';

export type DemoAccount = { role: string; email: string; password: string };

/** Relative to `SERVER_DIRECTORY`. Calling it directly saves Poetry's start-up time. */
export const PYTHON = '.venv/bin/python';

export function hasServerPackages(): boolean {
  return existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/django-admin'));
}

export function readDemoAccounts(): DemoAccount[] {
  return JSON.parse(readFileSync(path.join(SERVER_DIRECTORY, 'dev/accounts.json'), 'utf8'));
}

/** Returns the commands of the API and of the Celery worker with its beat scheduler. */
export function createServerCommands(
  uvicornArguments: string,
  env: Record<string, string>,
): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'api',
      command: `${PYTHON} -m uvicorn dev.asgi:application --lifespan off --log-level warning ${uvicornArguments}`,
      cwd: SERVER_DIRECTORY,
      env,
    },
    {
      name: 'jobs',
      command: `${PYTHON} -m celery --quiet --app config worker --beat --pool solo --without-gossip --without-mingle --without-heartbeat`,
      cwd: SERVER_DIRECTORY,
      env: { ...env, CELERY_SKIP_CHECKS: '1' },
    },
  ];
}
