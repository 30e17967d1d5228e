import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, mockApi, renderScreen } from '../../../test';
import { STAFF } from '../../../test/storeOrders';

import { StatementScreen } from './StatementScreen';

const LINE = {
  id: 'order-1',
  orderRef: '48213',
  deliveredAt: '2026-12-12T17:00:00Z',
  town: 'Orvault',
  tipCents: 750,
};

afterEach(() => jest.useRealTimers());

test('exports the month that is shown', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-15T12:00:00Z'), advanceTimers: true });
  mockApi.onGet('/store/statements/2026-12/lines').reply(200, buildPage([LINE]));
  mockApi.onGet('/store/statements/2026-12/csv').reply(200, 'Delivered on');
  const { device } = renderScreen(StatementScreen, { user: STAFF });

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  await screen.findByText('Order 48213');
  fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'cabas-statement-2026-12.csv' }),
    ),
  );
});
