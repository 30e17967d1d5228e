import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/environment';

import { PREVIEW_URL, READY_MESSAGE } from './settings';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_CHROMIUM_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** Returns the settings that the tests and the screenshots share. */
export function createBaseConfig({ demoData }: { demoData: boolean }): PlaywrightTestConfig {
  return {
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: Number(process.env.E2E_WORKERS ?? 2),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 393, height: 852 },
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--disable-background-networking',
          '--disable-component-update',
          '--disable-gpu',
          '--disable-quic',
          '--disable-sync',
          '--no-first-run',
        ],
      },
    },
    webServer: {
      name: 'stack',
      command: `npm exec -- tsx e2e/stack/start.ts ${demoData ? '--demo-data' : ''}`,
      cwd: ROOT_DIRECTORY,
      wait: { stdout: new RegExp(READY_MESSAGE) },
      timeout: 600_000,
    },
  };
}
