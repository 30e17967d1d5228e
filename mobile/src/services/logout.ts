import { onlineManager } from '@tanstack/react-query';

import type { SecureStorage } from '../adapters/types';

import { ApiError } from './apiError';
import { buildAuthorization, httpClient } from './httpClient';

const UNREVOKED_TOKEN_KEY = 'unrevokedToken';

/** Revokes `token` on the server, or stores it for `revokeTokenWhenOnline` if that is unreachable. */
export async function revokeToken(storage: SecureStorage, token: string): Promise<void> {
  try {
    const headers = { Authorization: buildAuthorization(token) };
    await httpClient.post('/auth/logout', undefined, { headers });
  } catch (error) {
    if (error instanceof ApiError && error.isUnreachable) {
      await storage.setItem(UNREVOKED_TOKEN_KEY, token);
    }
  }
}

async function revokeStoredToken(storage: SecureStorage): Promise<void> {
  const token = await storage.getItem(UNREVOKED_TOKEN_KEY);
  if (token === null) return;
  await storage.removeItem(UNREVOKED_TOKEN_KEY);
  await revokeToken(storage, token);
}

/**
 * Completes an offline logout, now and at each reconnection: until then the server sends that
 * account's pushes to this phone. Returns the function that stops it.
 */
export function revokeTokenWhenOnline(storage: SecureStorage): () => void {
  function handleConnectivity(isOnline: boolean): void {
    // A locked secure store is read again at the next reconnection or launch.
    if (isOnline) revokeStoredToken(storage).catch(() => undefined);
  }

  handleConnectivity(onlineManager.isOnline());
  return onlineManager.subscribe(handleConnectivity);
}
