import { toInstant, toWallClock } from './timeZones';

describe('toWallClock', () => {
  it('returns hour 00 of the next date just after midnight in the zone', () => {
    expect(toWallClock('2027-01-10T23:30:00Z')).toEqual({ date: '2027-01-11', time: '00:30' });
  });
});

describe('toInstant', () => {
  it.each([
    ['winter time', '2027-03-22', '08:00', '2027-03-22T07:00:00.000Z'],
    ['summer time', '2027-03-29', '08:00', '2027-03-29T06:00:00.000Z'],
    ['the morning after the change', '2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
    ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
    ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ])('converts %s in Paris', (_name, date, time, expected) => {
    expect(toInstant({ date, time }, 'Europe/Paris')).toBe(expected);
  });

  it('converts a time in a zone west of UTC', () => {
    const instant = toInstant({ date: '2027-01-11', time: '22:00' }, 'America/Martinique');

    expect(instant).toBe('2027-01-12T02:00:00.000Z');
  });
});
