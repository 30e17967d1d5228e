import { buildWithdrawal } from '../../../test/walletRecords';

import { groupTransactions } from './groupTransactions';

function groupByTime(...times: string[]): ReturnType<typeof groupTransactions> {
  return groupTransactions(times.map((createdAt) => buildWithdrawal({ createdAt })));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-17T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-03-14T23:30:00Z', 'This week'],
  ['2027-03-14T22:30:00Z', 'March 2027'],
  ['2027-02-28T22:30:00Z', 'February 2027'],
  ['2026-03-17T12:00:00Z', 'March 2026'],
])('groups %s under "%s", in Paris time', (createdAt, expectedTitle) => {
  expect(groupByTime(createdAt)[0]?.groupTitle).toBe(expectedTitle);
});

test('marks the first and the last row of each group', () => {
  const rows = groupByTime('2027-03-17T08:00:00Z', '2027-03-16T08:00:00Z', '2027-02-01T08:00:00Z');

  expect(rows).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
