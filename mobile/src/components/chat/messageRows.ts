import type { ChatMessage } from '../../hooks/queries/chat';
import { getToday, toWallClock } from '../../utils/timeZones';

import type { PendingMessage } from './usePendingMessages';

export type MessageRow = { key: string; date: string } & (
  | { type: 'day' }
  | { type: 'stored'; message: ChatMessage }
  | { type: 'pending'; message: PendingMessage }
);

/** Returns the rows of an inverted list: newest first, with a day row after each day's messages. */
export function buildMessageRows(
  storedMessages: readonly ChatMessage[],
  pendingMessages: readonly PendingMessage[],
): MessageRow[] {
  const pendingRows = pendingMessages.map((message): MessageRow => ({
    type: 'pending',
    key: message.clientId,
    date: getToday(),
    message,
  }));
  const storedRows = storedMessages.map((message): MessageRow => ({
    type: 'stored',
    key: message.id,
    date: toWallClock(message.sentAt).date,
    message,
  }));
  const rows = [...pendingRows.reverse(), ...storedRows];
  return rows.flatMap((row, index) => {
    const dayRow: MessageRow = { type: 'day', key: `day-${row.key}`, date: row.date };
    return rows[index + 1]?.date === row.date ? [row] : [row, dayRow];
  });
}
