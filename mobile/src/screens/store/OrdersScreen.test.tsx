import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildPage,
  getRequestBodies,
  getRequests,
  goOffline,
  mockApi,
  pressAndroidBack,
  renderScreen,
  testOnAndroid,
} from '../../../test';
import { buildOrder, STAFF, STORE_PROFILE } from '../../../test/storeOrders';
import type { Order } from '../../hooks/queries/orders';

import { OrdersScreen } from './OrdersScreen';

const firstOrder = buildOrder();
const secondOrder = buildOrder({ id: 'order-2', orderRef: '48214' });

async function renderOrders(...orders: Order[]): Promise<void> {
  mockApi.onGet('/store').reply(200, STORE_PROFILE);
  mockApi.onGet('/store/deliveries/counts').reply(200, { toPrepare: orders.length, underWay: 0 });
  mockApi.onGet('/store/deliveries').reply(200, buildPage(orders));
  renderScreen(OrdersScreen, { user: STAFF });
  await screen.findByText('48213');
}

function getReadyButton(orderRef: string) {
  return within(screen.getByTestId(`order-${orderRef}`)).getByRole('button', {
    name: 'Mark ready',
  });
}

test('shows the deliverer of a booked order with their rating', async () => {
  await renderOrders(firstOrder);

  expect(screen.getByText('Camille')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 4.9 out of 5')).toBeOnTheScreen();
});

test('shows only the pressed row as pending', async () => {
  mockApi.onPost('/store/deliveries/order-1/ready').reply(() => new Promise(() => undefined));
  await renderOrders(firstOrder, secondOrder);

  fireEvent.press(getReadyButton('48213'));

  await waitFor(() => expect(getReadyButton('48213')).toBeBusy());
  expect(getReadyButton('48214')).not.toBeBusy();
});

test('marks the booked orders of every page ready in one request', async () => {
  mockApi.onPost('/store/deliveries/ready').reply(200, { readyCount: 2, skippedCount: 0 });
  await renderOrders(firstOrder, secondOrder);
  const nextUrl = 'https://api.example.com/store/deliveries?cursor=2';
  mockApi.onGet('/store/deliveries').reply(200, buildPage([firstOrder], nextUrl));
  mockApi.onGet('/store/deliveries?cursor=2').reply(200, buildPage([secondOrder]));

  fireEvent.press(screen.getByRole('button', { name: 'Select' }));
  await screen.findByRole('checkbox', { name: /48214/ });
  fireEvent.press(screen.getByRole('button', { name: 'Select all' }));
  fireEvent.press(screen.getByRole('button', { name: 'Mark ready (2)' }));

  await screen.findByText('2 orders are ready.');
  expect(getRequestBodies('post', '/store/deliveries/ready')).toEqual([
    { ids: ['order-1', 'order-2'] },
  ]);
});

testOnAndroid('leaves the selection on back', async () => {
  await renderOrders(firstOrder, secondOrder);
  fireEvent.press(screen.getByRole('button', { name: 'Select' }));
  await screen.findByRole('checkbox', { name: /48214/ });

  pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('raises the tip of an order without a deliverer', async () => {
  const openOrder = buildOrder({ status: 'open', deliverer: null, attention: 'no_deliverer' });
  mockApi.onPost('/store/deliveries/order-1/tip').reply(200, { ...openOrder, tipCents: 800 });
  await renderOrders(openOrder);

  fireEvent.press(screen.getByText('Raise the tip'));
  fireEvent.press(screen.getByText('Offer €8.00'));

  await screen.findByText('The tip is now €8.00.');
  expect(getRequestBodies('post', '/store/deliveries/order-1/tip')).toEqual([{ tipCents: 800 }]);
});

test('searches all segments', async () => {
  await renderOrders(firstOrder);

  fireEvent.changeText(screen.getByRole('searchbox'), 'moreau ');

  await waitFor(() =>
    expect(getRequests('get', '/store/deliveries').at(-1)?.params).toEqual({ search: 'moreau' }),
  );
});

test('keeps the list and disables its actions while offline', async () => {
  await renderOrders(firstOrder);

  goOffline();

  expect(getReadyButton('48213')).toBeDisabled();
});
