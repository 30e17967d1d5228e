import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const API_PORT = 8000;
export const EXPO_PORT = 8081;
export const PREVIEW_PORT = 8082;
export const DEV_PORTS = [API_PORT, EXPO_PORT, PREVIEW_PORT];

const POLL_INTERVAL_MS = 200;

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** Resolves once a local process listens on `port`. The wait does not keep Node running. */
export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
