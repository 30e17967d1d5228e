import { i18n } from '../locales/i18n';

import { formatDay, formatRelativeTime, formatWindow } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('formatWindow', () => {
  it.each([
    ['Europe/Paris', 'Today, 18:00–19:30'],
    ['Europe/London', 'Today, 17:00–18:30'],
    ['America/Martinique', 'Today, 13:00–14:30'],
  ])('uses the wall clock of %s', (timeZone, expected) => {
    expect(formatWindow('2027-01-11T17:00:00Z', '2027-01-11T18:30:00Z', timeZone)).toBe(expected);
  });

  it('names both days when the window crosses midnight', () => {
    const text = formatWindow('2027-01-11T22:30:00Z', '2027-01-11T23:30:00Z');

    expect(text).toBe('Today, 23:30 – Tomorrow, 00:30');
  });
});

describe('formatDay', () => {
  it.each([
    ['en', '2027-01-10T10:00:00Z', 'Yesterday'],
    ['en', '2027-01-15T10:00:00Z', 'Fri 15 Jan'],
    ['en', '2026-12-24T10:00:00Z', '24 Dec 2026'],
    ['fr', '2027-01-12T10:00:00Z', 'Demain'],
    ['fr', '2027-01-15T10:00:00Z', 'Ven. 15 janv.'],
  ])('in %s formats %s as %s', async (language, instant, expected) => {
    await i18n.changeLanguage(language);

    expect(formatDay(instant)).toBe(expected);
  });

  it('starts the current day at midnight in the given zone', () => {
    jest.setSystemTime(new Date('2027-01-11T23:30:00Z'));

    expect(formatDay('2027-01-12T10:00:00Z', 'Europe/Paris')).toBe('Today');
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-11T12:00:30Z', 'Just now'],
    ['2027-01-11T11:55:00Z', '5 min ago'],
    ['2027-01-11T09:00:00Z', '3 h ago'],
    ['2027-01-10T09:00:00Z', 'Yesterday'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatRelativeTime(instant)).toBe(expected);
  });
});
