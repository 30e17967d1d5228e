/** Formats instants in a given time zone, whatever the phone's own zone is. */
import { i18n } from '../locales/i18n';

import { addPlainDays, formatPlainDate } from './plainDates';
import { DEFAULT_TIME_ZONE, getToday, toWallClock, type Instant } from './timeZones';

const MS_PER_MINUTE = 60_000;

/** "17:30" */
export function formatTime(instant: Instant, timeZone = DEFAULT_TIME_ZONE): string {
  return toWallClock(instant, timeZone).time;
}

/** "12 March 2027" */
export function formatDate(instant: Instant, timeZone = DEFAULT_TIME_ZONE): string {
  return formatPlainDate(toWallClock(instant, timeZone).date);
}

/** Formats 'YYYY-MM-DD' relative to the current date in `timeZone`, as `formatDay` does. */
export function formatPlainDay(plainDate: string, timeZone = DEFAULT_TIME_ZONE): string {
  const today = getToday(timeZone);
  switch (plainDate) {
    case today:
      return i18n.t('common.date.today');
    case addPlainDays(today, 1):
      return i18n.t('common.date.tomorrow');
    case addPlainDays(today, -1):
      return i18n.t('common.date.yesterday');
  }
  const isCurrentYear = plainDate.slice(0, 4) === today.slice(0, 4);
  const text = formatPlainDate(plainDate, isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Today", "Tomorrow", "Yesterday", "Fri 12 Mar", or "12 Mar 2026" in another year. */
export function formatDay(instant: Instant, timeZone = DEFAULT_TIME_ZONE): string {
  return formatPlainDay(toWallClock(instant, timeZone).date, timeZone);
}

/** "Today, 12:41" */
export function formatDateTime(instant: Instant, timeZone = DEFAULT_TIME_ZONE): string {
  return `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "17:30–19:00" */
export function formatTimeRange(
  start: Instant,
  end: Instant,
  timeZone = DEFAULT_TIME_ZONE,
): string {
  return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** "Today, 17:30–19:00", or "Today, 23:30 – Tomorrow, 00:30" when it ends on another date. */
export function formatWindow(start: Instant, end: Instant, timeZone = DEFAULT_TIME_ZONE): string {
  if (toWallClock(start, timeZone).date !== toWallClock(end, timeZone).date) {
    return `${formatDateTime(start, timeZone)} – ${formatDateTime(end, timeZone)}`;
  }
  return `${formatDay(start, timeZone)}, ${formatTimeRange(start, end, timeZone)}`;
}

/** Formats a past instant: "Just now", "5 min ago", "3 h ago", then as `formatDay` does. */
export function formatRelativeTime(instant: Instant, timeZone = DEFAULT_TIME_ZONE): string {
  const minutes = Math.floor((Date.now() - new Date(instant).getTime()) / MS_PER_MINUTE);
  if (minutes < 1) {
    return i18n.t('common.date.justNow');
  }
  if (minutes < 60) {
    return i18n.t('common.date.minutesAgo', { minutes });
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? i18n.t('common.date.hoursAgo', { hours }) : formatDay(instant, timeZone);
}
