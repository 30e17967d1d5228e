import assert from 'node:assert/strict';
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { after, before, describe, it } from 'node:test';

import { API_PORT, DEV_PORTS, EXPO_PORT, isPortInUse, PREVIEW_PORT } from './ports';
import { readDemoAccounts } from './server';
import { READY_MESSAGE } from './summary';

const NPM_ARGUMENTS = ['run', '--silent', 'dev'];
const TIMEOUT_MS = 300_000;
const LAN_ADDRESS = '127.0.0.1';

function runUntilExit(env: Record<string, string> = {}): { status: number | null; stderr: string } {
  return spawnSync('npm', NPM_ARGUMENTS, {
    env: { ...process.env, ...env },
    encoding: 'utf8',
    timeout: TIMEOUT_MS,
  });
}

describe('npm run dev without a prerequisite', () => {
  it('prints one line when PostgreSQL does not answer', async () => {
    const silentServer = createServer().listen(0, '127.0.0.1');
    await once(silentServer, 'listening');
    const { port } = silentServer.address() as AddressInfo;

    const { status, stderr } = runUntilExit({ DATABASE_URL: `postgres://127.0.0.1:${port}` });
    silentServer.close();

    assert.equal(status, 1);
    assert.match(stderr, /^.*Start PostgreSQL.*\n$/);
  });

  it('prints one line when DATABASE_URL is not a PostgreSQL address', () => {
    assert.match(runUntilExit({ DATABASE_URL: 'cabas' }).stderr, /^Set DATABASE_URL.*\n$/);
  });
});

describe('npm run dev', { timeout: TIMEOUT_MS }, () => {
  let devProcess: ChildProcess;
  let closed: Promise<unknown>;
  let isRunning = true;

  /** Signals the whole process group, as a terminal does on Ctrl-C. */
  async function interruptProcessGroup(): Promise<void> {
    if (isRunning) process.kill(-devProcess.pid!, 'SIGINT');
    await closed;
  }

  before(async () => {
    devProcess = spawn('npm', NPM_ARGUMENTS, {
      detached: true,
      env: { ...process.env, LAN_ADDRESS },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    closed = once(devProcess, 'close').then(() => (isRunning = false));
    let output = '';
    await new Promise<void>((resolve, reject) => {
      devProcess.stdout!.on('data', (chunk) => {
        output += chunk;
        if (output.includes(READY_MESSAGE)) resolve();
      });
      void closed.then(() => reject(new Error(`npm run dev exited early:\n${output}`)));
    });
  });

  after(interruptProcessGroup);

  it('accepts the demo logins of the app', async () => {
    for (const { email, password } of readDemoAccounts().filter(
      ({ role }) => role !== 'operator',
    )) {
      const response = await fetch(`http://${LAN_ADDRESS}:${API_PORT}/auth/login`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, password }),
      });
      assert.equal(response.status, 200, email);
    }
  });

  it('gives a phone the LAN address of the API', async () => {
    const response = await fetch(`http://${LAN_ADDRESS}:${EXPO_PORT}`, {
      headers: { Accept: 'application/json', 'Expo-Platform': 'android' },
    });
    const manifest = await response.json();

    assert.equal(manifest.extra.expoClient.extra.apiUrl, `http://${LAN_ADDRESS}:${API_PORT}`);
  });

  it('serves the preview', async () => {
    const response = await fetch(`http://localhost:${PREVIEW_PORT}`);

    assert.match(await response.text(), /<script src=.*platform=web/);
  });

  it('prints one line when it is already running', () => {
    assert.equal(runUntilExit().stderr, `Stop the process that listens on port ${API_PORT}.\n`);
  });

  it('frees its ports on Ctrl-C', async () => {
    await interruptProcessGroup();

    assert.deepEqual(await Promise.all(DEV_PORTS.map(isPortInUse)), [false, false, false]);
  });
});
