import {
  type Account,
  type App,
  callApi,
  createDeliverer,
  createOrder,
  createStore,
  expect,
  setOffline,
  test,
} from '../support';
import { openActiveDelivery } from '../support/deliveries';
import { readStorage, setAppVisibility, waitForPersistedText } from '../support/lifecycle';

async function submitLogin(app: App, account: Account): Promise<void> {
  await app.getByLabel('E-mail').fill(account.email);
  await app.getByLabel('Password', { exact: true }).fill(account.password);
  await app.getButton('Log in').click();
}

test('the next user of the phone gets nothing of a user who logged out offline', async ({
  openApp,
}) => {
  const store = await createStore();
  const firstUser = await createDeliverer();
  const order = await createOrder({ store, deliverer: firstUser, status: 'collected' });
  const app = await openApp({ account: firstUser, position: store });
  await waitForPersistedText(app, order.id);

  await setOffline(app, true);
  await app.getByRole('tab', { name: 'My profile' }).click();
  await app.getButton('Log out').click();
  await app.getButton('Yes, log out').click();
  await setOffline(app, false);
  await app.getButton('Log in').click();
  await submitLogin(app, await createDeliverer({ firstName: 'Hugo' }));
  await app.getButton('Notifications').click();

  await expect(app.getByText('No notifications yet')).toBeVisible();
  const storedText = (await readStorage(app, 'plain')) + (await readStorage(app, 'secure'));
  for (const secret of [firstUser.id, firstUser.token, order.id, order.address]) {
    expect(storedText).not.toContain(secret);
  }
});

test('a token revoked during a delivery leads to Login, then back to the delivery', async ({
  openApp,
  t,
}) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const order = await createOrder({ store, deliverer, status: 'collected' });
  const app = await openApp({ account: deliverer, position: store });
  await openActiveDelivery(app, t, { store, tab: 'in_progress' });
  await app.getButton('I have arrived').click();
  await expect(app.getByLabel('Handover code')).toBeVisible();

  await setAppVisibility(app, 'hidden');
  await callApi('POST', '/auth/logout', { account: deliverer });
  await setAppVisibility(app, 'visible');
  await submitLogin(app, deliverer);

  await expect(app.getByText(order.address)).toBeVisible();
  await expect(app.getByLabel('Handover code')).toBeVisible();
});
