import { buildMessage } from '../../../test/support';

import { buildMessageRows } from './messageRows';

test('adds one day row for each date in Paris', () => {
  const messages = ['2027-03-12T23:30:00Z', '2027-03-12T22:30:00Z', '2027-03-12T08:00:00Z'].map(
    (sentAt) => buildMessage({ id: sentAt, sentAt }),
  );

  const rows = buildMessageRows(messages, []);

  expect(rows.map((row) => (row.type === 'day' ? row.date : row.type))).toEqual([
    'stored',
    '2027-03-13',
    'stored',
    'stored',
    '2027-03-12',
  ]);
});
