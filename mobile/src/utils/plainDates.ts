/** Dates ('YYYY-MM-DD') and times ('HH:mm') that have no time zone, so they never shift. */
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';

import { getLanguage } from '../locales/i18n';

/** Returns a `Date` whose local fields hold `plainDate` and `plainTime`, as pickers expect. */
export function toLocalDate(plainDate: string, plainTime = '12:00'): Date {
  const [year = NaN, month = NaN, day = NaN] = plainDate.split('-').map(Number);
  const [hour = 0, minute = 0] = plainTime.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export function toPlainDate(localDate: Date): string {
  return format(localDate, 'yyyy-MM-dd');
}

export function toPlainTime(localDate: Date): string {
  return format(localDate, 'HH:mm');
}

export function addPlainDays(plainDate: string, dayCount: number): string {
  return toPlainDate(addDays(toLocalDate(plainDate), dayCount));
}

/** "12 March 1994" by default. `pattern` uses the tokens of date-fns. */
export function formatPlainDate(plainDate: string, pattern = 'd MMMM yyyy'): string {
  return format(toLocalDate(plainDate), pattern, { locale: getLanguage() === 'fr' ? fr : enGB });
}

/** Formats the month of 'YYYY-MM' or 'YYYY-MM-DD': "Jan", "January" or "January 2027". */
export function formatMonth(
  month: string,
  style: 'short' | 'long' | 'withYear' = 'withYear',
): string {
  const patterns = { short: 'MMM', long: 'MMMM', withYear: 'MMMM yyyy' };
  return formatPlainDate(`${month.slice(0, 7)}-01`, patterns[style]);
}

/** Formats `dayIndex`, where Monday is 0: "M", "Mon" or "Monday". */
export function formatWeekday(
  dayIndex: number,
  style: 'narrow' | 'short' | 'long' = 'long',
): string {
  const patterns = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };
  const referenceMonday = '2024-01-01';
  return formatPlainDate(addPlainDays(referenceMonday, dayIndex), patterns[style]);
}
