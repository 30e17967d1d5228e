import { addPlainDays } from './plainDates';
import { getToday, toInstant } from './timeZones';

export const TIME_FILTERS = ['any', 'soon', 'today', 'evening', 'tomorrow'] as const;

export type TimeFilter = (typeof TIME_FILTERS)[number];

const SOON_MS = 2 * 60 * 60 * 1000;
const EVENING_START_TIME = '17:00';

/** Returns the range that a delivery's window must overlap. Days are those of Europe/Paris. */
export function getTimeRange(filter: TimeFilter): { windowFrom?: string; windowTo?: string } {
  const today = getToday();
  const getMidnight = (dayOffset: number) =>
    toInstant({ date: addPlainDays(today, dayOffset), time: '00:00' });

  switch (filter) {
    case 'any':
      return {};
    case 'soon':
      return { windowTo: new Date(Date.now() + SOON_MS).toISOString() };
    case 'today':
      return { windowTo: getMidnight(1) };
    case 'evening':
      return {
        windowFrom: toInstant({ date: today, time: EVENING_START_TIME }),
        windowTo: getMidnight(1),
      };
    case 'tomorrow':
      return { windowFrom: getMidnight(1), windowTo: getMidnight(2) };
  }
}
