import type { Notification } from '../../hooks/queries/notifications';
import { formatDay } from '../../utils/dates';

export type InboxRow =
  | { type: 'day'; key: string; title: string }
  | {
      type: 'notification';
      key: string;
      notification: Notification;
      isFirst: boolean;
      isLast: boolean;
    };

/** Inserts a title before each day of `notifications`, which are sorted by time. */
export function buildInboxRows(notifications: Notification[]): InboxRow[] {
  const days = notifications.map((notification) => formatDay(notification.createdAt));
  return notifications.flatMap((notification, index) => {
    const day = formatDay(notification.createdAt);
    const isFirst = days[index - 1] !== day;
    const isLast = days[index + 1] !== day;
    const row: InboxRow = {
      type: 'notification',
      key: notification.id,
      notification,
      isFirst,
      isLast,
    };
    return isFirst ? [{ type: 'day', key: day, title: day }, row] : [row];
  });
}
