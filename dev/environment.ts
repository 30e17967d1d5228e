import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** Expo then needs no network or account, opens no window and writes no tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

/** Returns the port in the environment variable `name`, which `.env` can also set. */
export function getPort(name: string, defaultPort: number): number {
  return Number(process.env[name] ?? defaultPort);
}
