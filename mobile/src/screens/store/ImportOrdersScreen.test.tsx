import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice, getRequests, mockApi, renderScreen } from '../../../test';
import { buildOrder, STAFF } from '../../../test/storeOrders';
import type { ImportPreview } from '../../hooks/queries/store';

import { ImportOrdersScreen } from './ImportOrdersScreen';

const VALID_PREVIEW: ImportPreview = {
  timeZone: 'Europe/Paris',
  orders: [buildOrder()],
  skippedOrderRefs: [],
  ignoredColumns: [],
  errorCount: 0,
  rowErrors: [],
};

function chooseFile(preview: ImportPreview): void {
  mockApi.onPost('/store/imports/preview').reply(200, preview);
  const device = createFakeDevice();
  const file = { name: 'orders.csv', uri: 'file:///orders.csv' };
  jest.mocked(device.pickers.pickDocument).mockResolvedValue({ ...file, part: new Blob(['csv']) });
  renderScreen(ImportOrdersScreen, { user: STAFF, device });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

test('previews the orders without publishing them', async () => {
  chooseFile(VALID_PREVIEW);

  expect(await screen.findByText('48213 · Léa Moreau')).toBeOnTheScreen();
  expect(getRequests('post', '/store/imports')).toEqual([]);
});

test('names the row and column of an error, and offers no publishing', async () => {
  const rowError = { row: 37, column: 'Mobile', value: '06 12', message: 'Enter a valid number.' };

  chooseFile({ ...VALID_PREVIEW, errorCount: 1, rowErrors: [rowError] });

  expect(await screen.findByText('Row 37 · Mobile')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Publish/ })).toBeNull();
});

test('offers no publishing when every order already exists', async () => {
  chooseFile({ ...VALID_PREVIEW, orders: [], skippedOrderRefs: ['48213', '48214'] });

  expect(await screen.findByText('2 orders already exist and are skipped')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Publish/ })).toBeNull();
});

test('shares the template with a byte-order mark', async () => {
  mockApi.onGet('/store/imports/template').reply(200, 'Order number,Recipient');
  const { device } = renderScreen(ImportOrdersScreen, { user: STAFF });

  fireEvent.press(screen.getByRole('button', { name: 'Get the template' }));

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ content: '\uFEFFOrder number,Recipient' }),
    ),
  );
});
