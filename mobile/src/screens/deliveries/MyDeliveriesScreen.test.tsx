import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, getRequests, mockApi, renderScreen } from '../../../test';
import { buildBooking, buildDelivery, buildReadyDelivery } from '../../../test/deliveries';

import { MyDeliveriesScreen } from './MyDeliveriesScreen';

const CANCEL_URL = '/deliveries/delivery-1/cancel';
const PAST_INSTANT = '2020-01-01T00:00:00Z';

function renderTabs(rowsByTab: Record<string, object[]>) {
  mockApi.onGet('/deliveries/mine').reply(({ params }) => {
    return [200, buildPage(rowsByTab[params.tab] ?? [])];
  });
  return renderScreen(MyDeliveriesScreen);
}

async function pressCancel(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel booking' }));
}

test('opens the active delivery of a row', async () => {
  const { getCurrentRoute } = renderTabs({ upcoming: [buildReadyDelivery()] });

  fireEvent.press(await screen.findByText('Order 48213'));

  expect(getCurrentRoute()).toEqual({
    name: 'ActiveDelivery',
    params: { deliveryId: 'delivery-1' },
  });
});

test('lists the rows of the selected tab', async () => {
  renderTabs({ history: [buildReadyDelivery({ status: 'delivered' })] });
  await screen.findByText('No upcoming deliveries');

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test.each([
  [/Cancelling now is free/, {}],
  [/is counted on your dashboard/, { freeCancellationEndsAt: PAST_INSTANT }],
  [
    /does not count as a late cancellation/,
    {
      freeCancellationEndsAt: PAST_INSTANT,
      booking: buildBooking({ storeClosedReportedAt: PAST_INSTANT }),
    },
  ],
])('asks before cancelling, with %s', async (message, overrides) => {
  renderTabs({ upcoming: [buildReadyDelivery(overrides)] });

  await pressCancel();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getRequests('post', CANCEL_URL)).toEqual([]);
});

test('removes the row after a confirmed cancellation', async () => {
  const rowsByTab = { upcoming: [buildReadyDelivery()] };
  mockApi.onPost(CANCEL_URL).reply(() => {
    rowsByTab.upcoming = [];
    return [200, buildDelivery()];
  });
  renderTabs(rowsByTab);
  await pressCancel();
  await screen.findByText('Cancel this booking?');

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel booking' }).at(-1)!);

  expect(await screen.findByText('No upcoming deliveries')).toBeOnTheScreen();
});
