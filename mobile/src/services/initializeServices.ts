import type { Device } from '../adapters/types';

import { httpClient } from './httpClient';

/** Runs once, in the entry point, before the app mounts. */
export function initializeServices({ apiUrl }: { device: Device; apiUrl: string }): void {
  httpClient.defaults.baseURL = apiUrl;
}
