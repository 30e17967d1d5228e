import { i18n } from '../locales/i18n';

import {
  formatMonth,
  formatPlainDate,
  formatWeekday,
  toLocalDate,
  toPlainDate,
} from './plainDates';

it.each(['00:00', '23:59'])('toPlainDate keeps the date of a local Date at %s', (time) => {
  expect(toPlainDate(toLocalDate('2009-01-11', time))).toBe('2009-01-11');
});

it.each([
  ['en', '12 March 1994'],
  ['fr', '12 mars 1994'],
])('formatPlainDate names the month in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatPlainDate('1994-03-12')).toBe(expected);
});

it('formatMonth accepts a month without a day', () => {
  expect(formatMonth('2027-01')).toBe('January 2027');
});

it('formatWeekday counts from Monday', () => {
  expect([formatWeekday(0), formatWeekday(6)]).toEqual(['Monday', 'Sunday']);
});
