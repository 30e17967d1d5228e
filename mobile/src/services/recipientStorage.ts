import type { SecureStorage } from '../adapters/types';

import type { Schema } from './api';

const RECIPIENTS_KEY = 'recipients';

/** The recipients of the collected deliveries, by delivery id. */
export type StoredRecipients = Record<string, Schema<'Recipient'>>;

export async function readRecipients(storage: SecureStorage): Promise<StoredRecipients> {
  return JSON.parse((await storage.getItem(RECIPIENTS_KEY)) ?? '{}');
}

export function writeRecipients(
  storage: SecureStorage,
  recipients: StoredRecipients,
): Promise<void> {
  return Object.keys(recipients).length > 0
    ? storage.setItem(RECIPIENTS_KEY, JSON.stringify(recipients))
    : storage.removeItem(RECIPIENTS_KEY);
}
