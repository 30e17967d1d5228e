import {
  callApi,
  capture,
  createDeliverer,
  createOrder,
  createStore,
  createWindow,
  expect,
  failRequests,
  holdRequests,
  logInDemoAccount,
  setOffline,
  type Store,
  test,
} from '../support';
import { scanQrCode } from '../support/storeConsole';

async function createBusyStore(): Promise<Store> {
  const store = await createStore();
  const camille = await createDeliverer();
  const hugo = await createDeliverer({ firstName: 'Hugo' });
  const rated = await createOrder({
    store,
    deliverer: camille,
    status: 'delivered',
    orderRef: '48190',
  });
  await callApi('POST', `/store/deliveries/${rated.id}/rating`, {
    account: store.staff,
    body: { stars: 5 },
  });
  const orders = [
    {
      orderRef: '48213',
      status: 'booked',
      deliverer: camille,
      accessNotes: '2e étage, code 27B',
      retailerNotes: 'Contient des surgelés.',
    },
    { orderRef: '48217', recipientName: 'Paul Girard' },
    { orderRef: '48209', recipientName: 'Inès Robin', status: 'ready', deliverer: hugo },
    {
      orderRef: '48220',
      recipientName: 'Marc Petit',
      status: 'booked',
      deliverer: hugo,
      ...createWindow(24),
    },
    { orderRef: '48204', recipientName: 'Nina Faure', status: 'collected', deliverer: camille },
    { orderRef: '48201', recipientName: 'Luc Perrin', status: 'failed', deliverer: hugo },
    { orderRef: '48195', recipientName: 'Zoé Marchand', status: 'delivered', deliverer: hugo },
    { orderRef: '48188', recipientName: 'Yann Le Goff', status: 'cancelled' },
  ] as const;
  for (const order of orders) await createOrder({ store, ...order });
  return store;
}

test('order list', async ({ openApp, t }) => {
  const app = await openApp({ account: (await createBusyStore()).staff });
  await expect(app.getByText('48213')).toBeVisible();
  await capture(app, 'store-orders');

  await app.getButton(t('store.actions.raiseTip')).click();
  await capture(app, 'store-raise-tip');
  await app.getButton(t('common.close')).click();

  await app.getButton(t('store.bulk.select')).click();
  await app.getByRole('checkbox', { name: /48213/ }).click();
  await capture(app, 'store-orders-selection');
  await app.getButton(t('common.cancel')).click();

  await app.getByRole('tab', { name: t('store.orders.segments.underWay') }).click();
  await expect(app.getByText('48201')).toBeVisible();
  await capture(app, 'store-orders-under-way');

  await app.getByRole('tab', { name: t('store.orders.segments.done') }).click();
  await expect(app.getByText('48195')).toBeVisible();
  await capture(app, 'store-orders-done');

  await app.getByRole('searchbox').fill('Dupont');
  await expect(app.getByText(t('store.orders.empty.search.title'))).toBeVisible();
  await capture(app, 'store-orders-no-match');

  await app.getByRole('searchbox').fill('');
  await app.getByRole('tab', { name: t('store.orders.segments.toPrepare') }).click();
  await setOffline(app, true);
  await capture(app, 'store-orders-offline');
});

test('order list without rows', async ({ openApp, t }) => {
  const { staff: account } = await createStore();
  const empty = await openApp({ account });
  await expect(empty.getByText(t('store.orders.empty.toPrepare.title'))).toBeVisible();
  await capture(empty, 'store-orders-empty');

  const loading = await openApp({
    account,
    beforeLoad: (app) => holdRequests(app, 'GET /store/deliveries'),
  });
  await expect(loading.getByText('Marché Bellevue')).toBeVisible();
  await capture(loading, 'store-orders-loading');

  const failed = await openApp({
    account,
    beforeLoad: (app) => failRequests(app, 'GET /store/deliveries'),
  });
  await expect(failed.getButton(t('common.retry'))).toBeVisible();
  await capture(failed, 'store-orders-error');
});

test('order detail', async ({ openApp, t }) => {
  const app = await openApp({ account: (await createBusyStore()).staff });
  async function openOrder(orderRef: string): Promise<void> {
    await app.getByText(orderRef, { exact: true }).click();
    await expect(app.getByText(t('store.order.timeline'))).toBeVisible();
  }

  await openOrder('48213');
  await capture(app, 'store-order-booked');
  await app.getButton(t('store.actions.cancel')).click();
  await capture(app, 'store-order-cancel');
  await app.getButton(t('store.transition.cancel.dismiss')).click();
  await app.getButton(t('common.back')).click();

  await openOrder('48217');
  await capture(app, 'store-order-open');
  await app.getButton(t('common.edit')).click();
  await capture(app, 'store-order-edit');
  await app.getButton(t('common.back')).click();
  await app.getButton(t('common.back')).click();

  await app.getByRole('tab', { name: t('store.orders.segments.underWay') }).click();
  await openOrder('48201');
  await capture(app, 'store-order-failed');
  await app.getButton(t('common.back')).click();

  await app.getByRole('tab', { name: t('store.orders.segments.done') }).click();
  await app.getButton(t('store.actions.republish')).click();
  await expect(app.getByText(t('store.form.republishNotice'))).toBeVisible();
  await capture(app, 'store-order-republish');
  await app.getButton(t('common.back')).click();

  await app.getButton(t('store.actions.rate')).click();
  await app.getByRole('radio', { name: t('common.stars.option', { count: 4 }) }).click();
  await capture(app, 'store-rating');
  await app.getButton(t('common.back')).click();
  await openOrder('48190');
  await capture(app, 'store-order-delivered');
});

test('scanner', async ({ openApp, t }) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const order = await createOrder({ store, deliverer, status: 'ready', orderRef: '48213' });
  const { pickupToken } = await callApi<{ pickupToken: string }>('GET', `/deliveries/${order.id}`, {
    account: deliverer,
  });
  const app = await openApp({ account: store.staff, permissions: { camera: 'undetermined' } });

  await app.getByRole('tab', { name: t('shell.tabs.scan') }).click();
  await capture(app, 'store-scan-permission');
  await app.getButton(t('store.scan.permission.undetermined.action')).click();
  await capture(app, 'store-scan');
  await scanQrCode(app, 'https://example.com');
  await expect(app.getByText(t('store.scan.refused'))).toBeVisible();
  await capture(app, 'store-scan-refused');
  await app.getButton(t('store.scan.again')).click();
  await scanQrCode(app, pickupToken);
  await expect(app.getByText(t('store.scan.confirmed'))).toBeVisible();
  await capture(app, 'store-scan-confirmed');
  await app.getButton(t('store.scan.next')).click();
  await setOffline(app, true);
  await capture(app, 'store-scan-offline');

  const blocked = await openApp({ account: store.staff, permissions: { camera: 'blocked' } });
  await blocked.getByRole('tab', { name: t('shell.tabs.scan') }).click();
  await capture(blocked, 'store-scan-blocked');
});

test('store tab and statement', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('retailer_staff') });
  await app.getByRole('tab', { name: t('shell.tabs.store') }).click();
  await capture(app, 'store-profile');
  await app.getButton(t('store.statement.title')).click();
  await app.getButton(t('store.statement.previousMonth')).click();
  await capture(app, 'store-statement');

  const empty = await openApp({ account: (await createStore()).staff });
  await empty.getByRole('tab', { name: t('shell.tabs.store') }).click();
  await empty.getButton(t('store.statement.title')).click();
  await expect(empty.getByText(t('store.statement.empty.title'))).toBeVisible();
  await capture(empty, 'store-statement-empty');
});
