import path from 'node:path';

import { getPort, SERVER_DIRECTORY } from '../../dev/environment';

export const API_PORT = getPort('E2E_API_PORT', 8010);
export const PREVIEW_PORT = getPort('E2E_PREVIEW_PORT', 8090);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const VAR_DIRECTORY = path.join(SERVER_DIRECTORY, 'var/e2e');
export const READY_MESSAGE = 'The end-to-end stack is ready';

/** Returns `DATABASE_URL` with `_e2e` appended to the database's name. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.pathname = `/${url.pathname.slice(1) || 'cabas'}_e2e`;
  return url.href;
}
