import { getTimeRange } from './timeFilters';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-26T23:30:00Z') }));
afterEach(() => jest.useRealTimers());

test('today ends at midnight in Paris when the UTC date differs', () => {
  expect(getTimeRange('today')).toEqual({ windowTo: '2027-03-27T23:00:00.000Z' });
});

test('tomorrow lasts 23 hours when daylight saving time starts', () => {
  expect(getTimeRange('tomorrow')).toEqual({
    windowFrom: '2027-03-27T23:00:00.000Z',
    windowTo: '2027-03-28T22:00:00.000Z',
  });
});
