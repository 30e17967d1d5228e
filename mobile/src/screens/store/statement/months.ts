import { addMonths } from 'date-fns/addMonths';

import { toLocalDate, toPlainDate } from '../../../utils/plainDates';
import { getToday } from '../../../utils/timeZones';

/** Returns 'YYYY-MM' in Europe/Paris, the zone of every monthly figure. */
export function getCurrentMonth(): string {
  return getToday().slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return toPlainDate(addMonths(toLocalDate(`${month}-01`), monthCount)).slice(0, 7);
}
