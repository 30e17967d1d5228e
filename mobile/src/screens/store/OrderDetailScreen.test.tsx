import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, mockApi, renderScreen } from '../../../test';
import { buildOrder, STAFF } from '../../../test/storeOrders';
import type { Order } from '../../hooks/queries/orders';

import { OrderDetailScreen } from './OrderDetailScreen';

async function renderOrder(overrides: Partial<Order> = {}) {
  mockApi.onGet('/store/deliveries/order-1').reply(200, buildOrder(overrides));
  const rendered = renderScreen(OrderDetailScreen, {
    user: STAFF,
    params: { deliveryId: 'order-1' },
  });
  await screen.findByText('Order 48213');
  return rendered;
}

test.each<[string, Partial<Order>]>([
  ['Edit', { status: 'open', deliverer: null }],
  ['Confirm pickup', { status: 'ready' }],
  ['Confirm return', { status: 'failed', attention: 'awaiting_return' }],
  ['Rate deliverer', { status: 'delivered' }],
  ['Republish', { status: 'expired', canRepublish: true }],
])('offers %s for %j', async (name, overrides) => {
  await renderOrder(overrides);

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

test('attaches the order to the chat with support', async () => {
  const { getCurrentRoute } = await renderOrder();

  fireEvent.press(screen.getByRole('button', { name: 'Chat with support' }));

  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { deliveryId: 'order-1' } });
});

test('offers no second rating', async () => {
  await renderOrder({ status: 'delivered', givenStars: 5 });

  expect(screen.queryByRole('button', { name: 'Rate deliverer' })).toBeNull();
});

test('sends no cancellation when it is not confirmed', async () => {
  await renderOrder();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel the order' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Keep the order' }));

  await screen.findByRole('button', { name: 'Cancel the order' });
  expect(getRequests('post', '/store/deliveries/order-1/cancel')).toEqual([]);
});

test('shows the reason when an action is refused', async () => {
  const refusal = { code: 'invalid_status', message: 'This order has changed.' };
  mockApi.onPost('/store/deliveries/order-1/ready').reply(409, refusal);
  await renderOrder();

  fireEvent.press(screen.getByRole('button', { name: 'Mark ready' }));

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
});
