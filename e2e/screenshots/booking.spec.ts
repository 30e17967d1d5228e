import {
  callApi,
  capture,
  createDeliverer,
  createOrder,
  createRoute,
  createStore,
  createWindow,
  dropResponses,
  expect,
  holdRequests,
  setOffline,
  setOrderWindow,
  test,
} from '../support';
import { bookOrder } from '../support/deliveries';

const DETAIL_ENDPOINT = /^GET \/deliveries\/[0-9a-f-]{36}$/;
const NOTES = {
  retailerNotes: 'Collect at the drive-through desk. One bag is chilled.',
};

test('delivery detail along a route', async ({ openApp, t }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  // The route passes beside the store and the drop-off, so that the map shows a detour.
  const { centre, dropOff } = store.area;
  const area = {
    centre: { ...centre, lat: centre.lat + 0.008, lon: centre.lon + 0.01 },
    dropOff: { ...dropOff, lat: dropOff.lat + 0.008, lon: dropOff.lon + 0.01 },
  };
  const route = await createRoute({ deliverer, area, name: 'Work → home' });
  const order = await createOrder({ store, tipCents: 750, ...NOTES });
  const app = await openApp({ account: deliverer, position: store });
  await app.getButton(t('home.route.chip')).click();
  await app.getByText(route.name).click();
  await expect(app.getByText(t('home.count.route', { count: 1, suffix: '' }))).toBeVisible();

  const release = await holdRequests(app, DETAIL_ENDPOINT);
  await app.getByText(store.name).click();
  await capture(app, 'delivery-detail-loading');
  release();
  await expect(app.getByText(NOTES.retailerNotes)).toBeVisible();
  await capture(app, 'delivery-detail');

  await bookOrder(order, await createDeliverer());
  await app.getButton(t('deliveries.detail.book')).click();
  await expect(app.getByText(t('deliveries.detail.bookingFailed'))).toBeVisible();
  await capture(app, 'delivery-detail-refused');
  await app.getButton(t('common.ok')).click();
  await capture(app, 'delivery-detail-taken');
});

test('delivery detail nearby', async ({ openApp, t }) => {
  const store = await createStore({ name: 'Cave des Halles', category: 'independent' });
  const deliverer = await createDeliverer();
  for (const status of ['booked', 'booked', 'booked', 'open'] as const) {
    await createOrder({ store, status, deliverer, requiresAgeCheck: true, weightClass: 'heavy' });
  }
  const position = { lat: store.lat + 0.012, lon: store.lon - 0.02 };
  const app = await openApp({ account: deliverer, position });
  await app.getByText(t('deliveries.card.addressHidden')).click();
  await expect(app.getButton(t('deliveries.detail.book'))).toBeEnabled();
  await capture(app, 'delivery-detail-age-check');

  await app.getButton(t('deliveries.detail.book')).click();
  await expect(app.getByText(t('deliveries.detail.limitTitle'))).toBeVisible();
  await capture(app, 'delivery-detail-limit');
  await app.getButton(t('common.close')).click();
  await setOffline(app, true);
  await capture(app, 'delivery-detail-offline');
});

test('booking after the deadline', async ({ openApp, t }) => {
  const store = await createStore();
  const order = await createOrder({ store });
  const app = await openApp({ account: await createDeliverer(), position: store });
  await app.getByText(store.name).click();
  const bookButton = app.getButton(t('deliveries.detail.book'));
  await expect(bookButton).toBeEnabled();

  // The window ends in less than 30 minutes, so the server refuses the booking.
  const windowEnd = new Date(Date.now() + 10 * 60_000).toISOString();
  await setOrderWindow(order, { ...createWindow(-2), windowEnd });
  await bookButton.click();
  await expect(app.getByText(t('deliveries.detail.bookingFailed'))).toBeVisible();
  await capture(app, 'delivery-detail-too-late');
  await app.getButton(t('common.ok')).click();
  await expect(app.getByText(t('deliveries.detail.unavailable.closed.message'))).toBeVisible();
  await capture(app, 'delivery-detail-closed');
});

test('booking of a cancelled order', async ({ openApp, t }) => {
  const store = await createStore();
  const order = await createOrder({ store });
  const app = await openApp({ account: await createDeliverer(), position: store });
  await app.getByText(store.name).click();
  await expect(app.getButton(t('deliveries.detail.book'))).toBeEnabled();

  await callApi('POST', `/store/deliveries/${order.id}/cancel`, { account: store.staff });
  await app.getButton(t('deliveries.detail.book')).click();
  await app.getButton(t('common.ok')).click();
  await expect(app.getByText(t('deliveries.detail.unavailable.cancelled.message'))).toBeVisible();
  await capture(app, 'delivery-detail-cancelled');
});

test('booking without a response', async ({ openApp, t }) => {
  const store = await createStore();
  await createOrder({ store });
  const app = await openApp({ account: await createDeliverer(), position: store });
  await dropResponses(app, /^POST .*\/book$/);
  await app.getByText(store.name).click();
  await app.getButton(t('deliveries.detail.book')).click();
  await expect(app.getByText(t('deliveries.detail.bookingUnconfirmed'))).toBeVisible();
  await capture(app, 'delivery-detail-unconfirmed');
});

test('booking while suspended', async ({ openApp, t }) => {
  const store = await createStore();
  await createOrder({ store });
  const account = await createDeliverer({
    status: 'suspended',
    suspensionReason: 'Missed pickups.',
  });
  const app = await openApp({ account, position: store });
  await app.getByText(store.name).click();
  await expect(app.getByText(t('deliveries.detail.suspended'))).toBeVisible();
  await capture(app, 'delivery-detail-suspended');
});
