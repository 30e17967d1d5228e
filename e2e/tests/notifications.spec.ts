import { callApi, createDeliverer, createOrder, createStore, expect, test } from '../support';
import { openActiveDelivery } from '../support/deliveries';
import { setAppVisibility } from '../support/lifecycle';

test("a store's action reaches the deliverer's open screen as a live event", async ({
  openApp,
  t,
}) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const order = await createOrder({ store, deliverer, status: 'booked' });
  const app = await openApp({ account: deliverer, position: store });
  await openActiveDelivery(app, t, { store, tab: 'upcoming' });
  await expect(app.getByText(t('deliveries.collect.notReady'))).toBeVisible();

  await callApi('POST', `/store/deliveries/${order.id}/ready`, { account: store.staff });

  await expect(app.getByText(t('deliveries.status.ready'))).toBeVisible();
});

test('a cancellation whose events were lost shows on return to the foreground', async ({
  openApp,
  t,
}) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const order = await createOrder({ store, deliverer, status: 'booked' });
  const app = await openApp({
    account: deliverer,
    position: store,
    beforeLoad: ({ page }) => page.routeWebSocket('**/live', () => undefined),
  });
  await openActiveDelivery(app, t, { store, tab: 'upcoming' });
  await expect(app.getByText(t('deliveries.collect.notReady'))).toBeVisible();

  await setAppVisibility(app, 'hidden');
  await callApi('POST', `/store/deliveries/${order.id}/cancel`, { account: store.staff });
  await setAppVisibility(app, 'visible');

  await expect(app.getByText(t('deliveries.ended.cancelled.title'))).toBeVisible();
});

test('a tap on a push opens its delivery and clears the counter', async ({ openApp }) => {
  const store = await createStore();
  const account = await createDeliverer();
  const order = await createOrder({ store, deliverer: account, status: 'ready' });
  const { results } = await callApi<{ results: [{ id: string }] }>('GET', '/notifications', {
    account,
  });
  const app = await openApp({ account, position: store });
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();

  await app.page.evaluate((id) => window.tapNotification?.(id), results[0].id);

  await expect(app.getByText(`Order ${order.orderRef}`)).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('Notifications')).toBeVisible();
});
