import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequestBodies, goOffline, mockApi, renderScreen } from '../../../test';
import { buildDelivery, buildReadyDelivery } from '../../../test/deliveries';

import { DeliveryDetailScreen } from './DeliveryDetailScreen';

const BOOK_URL = '/deliveries/delivery-1/book';

async function renderDetail(delivery = buildDelivery(), user = {}) {
  mockApi.onGet('/deliveries/delivery-1').reply(200, delivery);
  const params = { deliveryId: 'delivery-1', routeId: 'route-1' };
  const rendered = renderScreen(DeliveryDetailScreen, { params, user });
  await screen.findByText('44700 Orvault');
  return rendered;
}

test('shows the window in the time zone of the store', async () => {
  const delivery = buildDelivery();

  await renderDetail({ ...delivery, store: { ...delivery.store, timeZone: 'Indian/Reunion' } });

  expect(screen.getByText(/21:00–23:00/)).toBeOnTheScreen();
});

test('shows the detour and the net gain', async () => {
  await renderDetail();

  expect(screen.getByText('~2 km')).toBeOnTheScreen();
  expect(screen.getByText('about €7.26 after fuel')).toBeOnTheScreen();
});

test('books with the route and opens the upcoming deliveries', async () => {
  mockApi.onPost(BOOK_URL).reply(200, buildReadyDelivery());
  const { device, getCurrentRoute } = await renderDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Book' }));

  await waitFor(() =>
    expect(getCurrentRoute().params).toMatchObject({
      screen: 'Deliveries',
      params: { tab: 'upcoming' },
    }),
  );
  expect(getRequestBodies('post', BOOK_URL)).toEqual([{ routeId: 'route-1' }]);
  expect(device.haptics.playFeedback).toHaveBeenCalledWith('success');
});

test('shows the message of a refused booking', async () => {
  mockApi.onPost(BOOK_URL).reply(409, { code: 'booking_limit', message: 'Finish one first.' });
  await renderDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Book' }));

  expect(await screen.findByText('Finish one first.')).toBeOnTheScreen();
});

test.each([
  ['Already taken', { status: 'booked' }],
  ['No longer available', { status: 'cancelled' }],
  ['Booking closed', { bookingClosesAt: '2020-01-01T00:00:00Z' }],
] as const)('replaces Book with "%s" for %j', async (title, overrides) => {
  await renderDetail(buildDelivery(overrides));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('disables Book for a suspended deliverer', async () => {
  await renderDetail(buildDelivery(), { status: 'suspended' });

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('disables Book while offline', async () => {
  await renderDetail();

  goOffline();

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});
