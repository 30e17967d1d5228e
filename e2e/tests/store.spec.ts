import {
  type Account,
  callApi,
  createDeliverer,
  createOrder,
  createStore,
  expect,
  generatePhone,
  holdRequests,
  readHandoverCode,
  readSmsLink,
  type Store,
  test,
} from '../support';
import {
  buildImportFile,
  chooseImportFile,
  chooseTomorrowEvening,
  fillOrderForm,
  scanQrCode,
} from '../support/storeConsole';

type Booking = { id: string; pickupToken: string };

async function listOrders(store: Store): Promise<{ id: string; status: string }[]> {
  type OrderPage = { results: { id: string; status: string }[] };
  return (await callApi<OrderPage>('GET', '/store/deliveries', { account: store.staff })).results;
}

async function bookOnlyOrder(store: Store, deliverer: Account): Promise<Booking> {
  const orders = await listOrders(store);
  expect(orders).toHaveLength(1);
  return callApi('POST', `/deliveries/${orders[0]?.id}/book`, { account: deliverer, body: {} });
}

test('creates an order, marks it ready and scans its pickup', async ({ openApp, t }) => {
  const store = await createStore();
  const app = await openApp({ account: store.staff, permissions: { camera: 'granted' } });

  await app.getByRole('tab', { name: 'New' }).click();
  await fillOrderForm(app, t, { store, phone: generatePhone() });
  await app.getButton('Create order').click();
  await expect(app.getByTestId('order-48213')).toContainText('Tomorrow, 18:00–20:00');

  const { pickupToken } = await bookOnlyOrder(store, await createDeliverer());
  await app.getButton('Mark ready').click();
  await app.getButton('Confirm pickup').click();
  await scanQrCode(app, pickupToken);

  await expect(app.getByText('Pickup confirmed')).toBeVisible();
  expect(await listOrders(store)).toMatchObject([{ status: 'collected' }]);
});

test('takes an imported order through to both ratings', async ({ openApp }) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const phone = generatePhone();
  const app = await openApp({ account: store.staff });

  await app.getButton('Import orders').click();
  await chooseImportFile(app, 'Choose a file', buildImportFile(store, [{ orderRef: '71', phone }]));
  await expect(app.getByText('71 · Léa Moreau')).toBeVisible();
  await app.getButton('Publish 1 order').click();
  await app.getButton('OK').click();

  const { id } = await bookOnlyOrder(store, deliverer);
  await app.getByText('Léa Moreau').click();
  await app.getButton('Confirm pickup without scanning').click();
  await app.getButton('Yes, it is collected').click();
  await expect(app.getByText('Order 71 is on its way.')).toBeVisible();
  const body = { code: await readHandoverCode(phone) };
  await callApi('POST', `/deliveries/${id}/handover`, { account: deliverer, body });

  await app.getButton('Rate deliverer').click();
  await app.getByRole('radio', { name: '4 stars' }).click();
  await app.getButton('Send rating').click();
  await expect(app.getByText('Your rating', { exact: true })).toBeVisible();

  const recipient = await openApp({ url: await readSmsLink(phone) });
  await recipient.getByLabel('5 out of 5').check();
  await recipient.getButton('Send my rating').click();
  await expect(recipient.getByText('Thank you for your rating')).toBeVisible();

  const dashboard = await callApi('GET', '/dashboard', { account: deliverer });
  expect(dashboard).toMatchObject({ averageRating: 4.5, totalEarnedCents: 650 });
});

test('takes a failed order through its return and republishing', async ({ openApp, t }) => {
  const store = await createStore();
  const order = await createOrder({ store, status: 'failed' });
  const firstLink = await readSmsLink(order.recipientPhone);
  const app = await openApp({ account: store.staff });

  await app.getByRole('tab', { name: 'Under way' }).click();
  await app.getByText(order.orderRef).click();
  await app.getButton('Confirm return').click();
  await app.getButton('Yes, it is back').click();
  await app.getButton('Republish').click();
  await chooseTomorrowEvening(app, t);
  await app.getButton('Publish again').click();

  await expect(app.getByText('Nearby drivers can see this order')).toBeVisible();
  const recipient = await openApp({ url: await readSmsLink(order.recipientPhone, firstLink) });
  await expect(recipient.getByText('Finding your deliverer')).toBeVisible();
});

test('shows no other row as ready after one is marked and 60 are scrolled', async ({ openApp }) => {
  const store = await createStore();
  const orderRefs = Array.from({ length: 59 }, (_, index) => String(101 + index));
  await createOrder({ store, status: 'booked', orderRef: '100' });
  for (const orderRef of orderRefs) await createOrder({ store, orderRef });
  const app = await openApp({ account: store.staff });
  // Holding the response keeps row 1 in its pending state while its view is recycled.
  await holdRequests(app, /^POST .*\/ready$/);

  await app.getButton('Mark ready').click();
  await app.getByTestId('order-101').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.getByTestId('order-159')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  const cardsInView = app.page.getByTestId(/^order-15\d$/);
  await expect(cardsInView.locator('[aria-busy="true"]')).toHaveCount(0);
  await expect(cardsInView.filter({ hasNotText: 'Awaiting deliverer' })).toHaveCount(0);
});
