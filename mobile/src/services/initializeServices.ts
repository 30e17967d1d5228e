import type { Device } from '../adapters/types';

import { httpClient } from './httpClient';
import { reportPosition } from './positionTracking';

/** Runs once, in the entry point, also when the system starts the app for its background task. */
export function initializeServices({ device, apiUrl }: { device: Device; apiUrl: string }): void {
  httpClient.defaults.baseURL = apiUrl;
  device.backgroundLocation.defineTask((position) => reportPosition(device, position));
}
