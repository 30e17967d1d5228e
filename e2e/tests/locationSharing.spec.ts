import {
  callApi,
  createAgent,
  createDeliverer,
  createOrder,
  createStore,
  expect,
  test,
} from '../support';
import { openActiveDelivery } from '../support/deliveries';
import { setAppVisibility } from '../support/lifecycle';

test('the location task stops when an agent ends the delivery while the app is in the background', async ({
  openApp,
  t,
}) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const order = await createOrder({ store, deliverer, status: 'collected' });
  const app = await openApp({ account: deliverer, position: store });
  await openActiveDelivery(app, t, { store, tab: 'in_progress' });
  const firstResponse = app.page.waitForResponse('**/position');
  await app.getByRole('switch', { name: 'Share my arrival time' }).click();
  await app.getButton('Continue').click();
  expect((await firstResponse).status()).toBe(204);

  await setAppVisibility(app, 'hidden');
  await callApi('POST', `/agent/deliveries/${order.id}/actions`, {
    account: await createAgent(),
    body: { action: 'complete', reason: 'Confirmed with the recipient by phone.' },
  });
  const nextResponse = app.page.waitForResponse('**/position');
  await app.setPosition(store.area.dropOff);

  expect((await nextResponse).status()).toBe(409);
  await expect.poll(() => app.readDeviceLog()).toMatchObject({ isTrackingLocation: false });
});
