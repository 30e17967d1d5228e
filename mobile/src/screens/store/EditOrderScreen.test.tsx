import { fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies, mockApi, renderScreen } from '../../../test';
import { buildOrder, STAFF } from '../../../test/storeOrders';

import { EditOrderScreen } from './EditOrderScreen';

test('keeps the pin and an overnight window when another field is edited', async () => {
  const window = { windowStart: '2027-03-12T22:30:00.000Z', windowEnd: '2027-03-12T23:45:00.000Z' };
  const order = buildOrder({ status: 'open', pin: { lat: 47.27, lon: -1.62 }, ...window });
  mockApi.onGet('/store/deliveries/order-1').reply(200, order);
  mockApi.onPut('/store/deliveries/order-1').reply(200, order);
  renderScreen(EditOrderScreen, { user: STAFF, params: { deliveryId: 'order-1' } });

  fireEvent.changeText(await screen.findByLabelText('Tip'), '8,2');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Order 48213 is updated.');
  expect(getRequestBodies('put', '/store/deliveries/order-1')).toMatchObject([
    { tipCents: 820, ...order.pin, ...window },
  ]);
});
