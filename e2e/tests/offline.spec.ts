import {
  callApi,
  createDeliverer,
  createOrder,
  createStore,
  expect,
  holdRequests,
  setOffline,
  test,
} from '../support';
import { openActiveDelivery } from '../support/deliveries';
import { readStorage, restartWithoutServer, waitForPersistedText } from '../support/lifecycle';

const OFFLINE_BANNER = /^Offline/;

test('airplane mode shows the cached Home under the banner and disables Book until it ends', async ({
  openApp,
}) => {
  const store = await createStore();
  await createOrder({ store });
  const app = await openApp({ account: await createDeliverer(), position: store });
  const card = app.getByText(store.name, { exact: true });
  await expect(card).toBeVisible();

  await setOffline(app, true);

  await expect(app.getByText(OFFLINE_BANNER)).toBeVisible();
  await card.click();
  await expect(app.getButton('Book')).toBeDisabled();

  await setOffline(app, false);

  await expect(app.getButton('Book')).toBeEnabled();
  await expect(app.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('Home shows its cached list before any response after a restart', async ({ openApp }) => {
  const store = await createStore();
  const order = await createOrder({ store });
  const app = await openApp({ account: await createDeliverer(), position: store });
  await waitForPersistedText(app, order.id);

  await holdRequests(app, /.*/);
  await app.page.reload();

  await expect(app.getByText(store.name, { exact: true })).toBeVisible({ timeout: 5_000 });
});

test('a booking whose connection dropped is not replayed after a restart', async ({ openApp }) => {
  const store = await createStore();
  const order = await createOrder({ store });
  const account = await createDeliverer();
  const app = await openApp({ account, position: store });
  await waitForPersistedText(app, order.id);
  await app.getByText(store.name, { exact: true }).click();
  await app.page.route('**/book', (route) => route.abort(), { times: 1 });
  await app.getButton('Book').click();
  await expect(app.getByText('Booking not confirmed')).toBeVisible();

  const restoreServer = await restartWithoutServer(app);
  await expect(app.getByText(OFFLINE_BANNER)).toBeVisible();
  await restoreServer();
  await expect(app.getByText(OFFLINE_BANNER)).toBeHidden();

  expect(await callApi('GET', `/deliveries/${order.id}`, { account })).toMatchObject({
    status: 'open',
  });
});

test('the address of a collected order survives an offline restart, in the secure store only', async ({
  openApp,
  t,
}) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const order = await createOrder({ store, deliverer, status: 'collected' });
  const app = await openApp({ account: deliverer, position: store });
  await waitForPersistedText(app, '"recipient":null');
  await expect.poll(() => readStorage(app, 'secure')).toContain(order.address);

  await restartWithoutServer(app);
  await openActiveDelivery(app, t, { store, tab: 'in_progress' });

  await expect(app.getByText(order.address)).toBeVisible();
  expect(await readStorage(app, 'plain')).not.toContain(order.address);
});
