import type { SecureStorage } from '../adapters/types';

import type { Schema } from './api';

const SESSION_KEY = 'session';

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
