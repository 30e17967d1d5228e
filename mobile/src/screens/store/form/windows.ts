import type { TimeWindow } from '../../../hooks/queries/store';
import { addPlainDays } from '../../../utils/plainDates';
import { getToday, toInstant, toWallClock } from '../../../utils/timeZones';

/** A date ('YYYY-MM-DD') and two times ('HH:mm') on the store's clock; '' while not chosen. */
export type WindowValue = { date: string; start: string; end: string };

export const EMPTY_WINDOW: WindowValue = { date: '', start: '', end: '' };

const PRESET_TIMES = [
  { start: '08:00', end: '10:00' },
  { start: '10:00', end: '12:00' },
  { start: '12:00', end: '14:00' },
  { start: '14:00', end: '16:00' },
  { start: '16:00', end: '18:00' },
  { start: '18:00', end: '20:00' },
];

/** Booking closes 30 minutes before the end, so this leaves a deliverer 30 minutes to book. */
const MIN_REMAINING_MS = 60 * 60_000;

/** An `end` that is not after `start` is on the next day. */
export function toTimeWindow({ date, start, end }: WindowValue, timeZone: string): TimeWindow {
  const endDate = end > start ? date : addPlainDays(date, 1);
  return {
    windowStart: toInstant({ date, time: start }, timeZone),
    windowEnd: toInstant({ date: endDate, time: end }, timeZone),
  };
}

export function toWindowValue(
  { windowStart, windowEnd }: TimeWindow,
  timeZone: string,
): WindowValue {
  const { date, time } = toWallClock(windowStart, timeZone);
  return { date, start: time, end: toWallClock(windowEnd, timeZone).time };
}

export function isWindowComplete({ date, start, end }: WindowValue): boolean {
  return Boolean(date && start && end);
}

export function isSameWindow(first: WindowValue, second: WindowValue): boolean {
  return first.date === second.date && first.start === second.start && first.end === second.end;
}

/** Returns the presets of `date` that can still be booked. */
export function listPresets(date: string, timeZone: string): WindowValue[] {
  return PRESET_TIMES.map((times) => ({ date, ...times })).filter(
    (preset) =>
      Date.parse(toTimeWindow(preset, timeZone).windowEnd) >= Date.now() + MIN_REMAINING_MS,
  );
}

/** Returns a week of dates, from the first one that has a preset left. */
export function listPresetDates(timeZone: string): string[] {
  const today = getToday(timeZone);
  const firstOffset = listPresets(today, timeZone).length > 0 ? 0 : 1;
  return Array.from({ length: 7 }, (_, index) => addPlainDays(today, firstOffset + index));
}
