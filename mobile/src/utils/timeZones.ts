/**
 * Conversions between instants and wall-clock time in an IANA zone.
 * They use only numeric `Intl.DateTimeFormat` fields, which Hermes supports without a polyfill.
 */

export const DEFAULT_TIME_ZONE = 'Europe/Paris';

const MS_PER_DAY = 86_400_000;

/** An ISO 8601 string with an offset, a `Date`, or milliseconds since the epoch. */
export type Instant = string | Date | number;

export type WallClock = { date: string; time: string };

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall clock of `timeZone` at `timestamp`, encoded as if it were UTC. */
function shiftToZone(timestamp: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Returns the date ('YYYY-MM-DD') and time ('HH:mm') of `instant` in `timeZone`. */
export function toWallClock(instant: Instant, timeZone = DEFAULT_TIME_ZONE): WallClock {
  const isoText = new Date(shiftToZone(new Date(instant).getTime(), timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Returns the ISO 8601 instant of a wall-clock date and time in `timeZone`.
 * A time that a daylight saving change skips or repeats uses the offset from before the change.
 */
export function toInstant({ date, time }: WallClock, timeZone = DEFAULT_TIME_ZONE): string {
  const wallTimestamp = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (timestamp: number) =>
    wallTimestamp - (shiftToZone(timestamp, timeZone) - timestamp);
  const beforeChange = applyOffsetAt(wallTimestamp - MS_PER_DAY);
  const afterChange = applyOffsetAt(wallTimestamp + MS_PER_DAY);
  const match = [beforeChange, afterChange].find(
    (timestamp) => shiftToZone(timestamp, timeZone) === wallTimestamp,
  );
  return new Date(match ?? beforeChange).toISOString();
}

/** Returns the current date ('YYYY-MM-DD') in `timeZone`. */
export function getToday(timeZone = DEFAULT_TIME_ZONE): string {
  return toWallClock(Date.now(), timeZone).date;
}
