import type { SecureStorage } from '../adapters/types';

import type { Schema } from './api';

const SESSION_KEY = 'session';
export const SECURE_STORAGE_RETRY_MS = 1_000;

export type User = Schema<'User'>;

/** The user is stored with the token, so that the app starts without a network. */
export type StoredSession = { token: string; user: User };

export async function readSession(storage: SecureStorage): Promise<StoredSession | null> {
  const json = await storage.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeSession(storage: SecureStorage, session: StoredSession | null): Promise<void> {
  return session
    ? storage.setItem(SESSION_KEY, JSON.stringify(session))
    : storage.removeItem(SESSION_KEY);
}

/** Repeats `operation` until it resolves, for a locked phone. Returns the function that cancels. */
export function retryUntilUnlocked(
  operation: (signal: AbortSignal) => Promise<unknown>,
): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runOperation(): void {
    operation(controller.signal).catch(() => {
      if (!controller.signal.aborted) timer = setTimeout(runOperation, SECURE_STORAGE_RETRY_MS);
    });
  }

  runOperation();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
