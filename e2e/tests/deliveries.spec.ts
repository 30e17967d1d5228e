import {
  callApi,
  createDeliverer,
  createOrder,
  createStore,
  dropResponses,
  expect,
  generatePhone,
  readHandoverCode,
  readVerificationCode,
  test,
} from '../support';
import {
  getWrongCode,
  openBooking,
  openMyDeliveries,
  readPickupToken,
  submitHandoverCode,
} from '../support/deliveries';
import { fillSignUpForm } from '../support/signUp';

test('takes a new deliverer from sign-up to the tip in the wallet', async ({ openApp, t }) => {
  const store = await createStore();
  const order = await createOrder({ store });
  const phone = generatePhone();
  const app = await openApp({ position: store });
  await fillSignUpForm(app, t, { phone });
  await app.getButton('Create my account').click();
  await app.getByLabel('6-digit code').fill(await readVerificationCode(phone));

  await app.getByText(store.name).click();
  await app.getButton('Book').click();
  await openBooking(app, t, order);
  await callApi('POST', `/store/deliveries/${order.id}/ready`, { account: store.staff });
  await app.getButton('I have collected the order').click();
  await app.getButton('I have arrived').click();
  await submitHandoverCode(app, t, await readHandoverCode(order.recipientPhone));
  await app.getButton('See my wallet').click();

  await expect(app.getByText('+€6.00')).toBeVisible();
  await expect(app.getByText('€6.00', { exact: true })).toBeVisible();
});

test('tells the loser of a booking race that it is already taken', async ({ openApp }) => {
  const store = await createStore();
  await createOrder({ store });
  const apps = await Promise.all(
    [1, 2].map(async () => openApp({ account: await createDeliverer(), position: store })),
  );
  for (const app of apps) {
    await app.getByText(store.name).click();
    await expect(app.getButton('Book')).toBeEnabled();
  }

  await Promise.all(apps.map((app) => app.getButton('Book').click()));

  const outcomes = await Promise.all(
    apps.map((app) =>
      app
        .getByText(/^(Already taken|My deliveries)$/)
        .first()
        .textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(['Already taken', 'My deliveries']);
});

test('refuses a fourth active delivery with a limit message', async ({ openApp }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  for (const status of ['booked', 'booked', 'ready', 'open'] as const) {
    await createOrder({ store, status, deliverer });
  }
  const app = await openApp({ account: deliverer, position: store });

  await app.getByText('Address shown after pickup').click();
  await app.getButton('Book').click();

  await expect(app.getByText('You have reached the limit of 3 active deliveries.')).toBeVisible();
});

test('shows the address only after the store confirms the pickup', async ({ openApp, t }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  const order = await createOrder({ store });
  const app = await openApp({ account: deliverer, position: store });

  await app.getByText(store.name).click();
  await expect(app.getButton('Book')).toBeEnabled();
  await expect(app.getByText(`${order.postalCode} ${order.town}`, { exact: true })).toBeVisible();
  await expect(app.getByText(order.address)).toBeHidden();

  await app.getButton('Book').click();
  await openBooking(app, t, order);
  await expect(app.getByLabel('Pickup QR code')).toBeVisible();
  await expect(app.getByText(order.address)).toBeHidden();

  const pickupToken = await readPickupToken(order, deliverer);
  await callApi('POST', '/store/pickups', { account: store.staff, body: { pickupToken } });
  await expect(app.getByText(order.address)).toBeVisible();
});

test('refuses a wrong handover code, then pays the tip for the right one', async ({
  openApp,
  t,
}) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  const order = await createOrder({ store, status: 'collected', deliverer });
  const code = await readHandoverCode(order.recipientPhone);
  const app = await openApp({ account: deliverer });
  await openMyDeliveries(app, t, 'in_progress');
  await openBooking(app, t, order);
  await app.getButton('I have arrived').click();

  await submitHandoverCode(app, t, getWrongCode(code));
  await expect(app.getByText('That code is not right.')).toBeVisible();
  await expect(app.getByText('4 attempts left')).toBeVisible();

  await submitHandoverCode(app, t, code);
  await expect(app.getByText('Delivered. Thank you!')).toBeVisible();
  expect(await callApi('GET', '/wallet/transactions', { account: deliverer })).toMatchObject({
    results: [{ type: 'tip', status: 'available', amountCents: 600 }],
  });
});

test('shows the booking to its winner when the response is lost', async ({ openApp }) => {
  const store = await createStore();
  await createOrder({ store });
  const app = await openApp({ account: await createDeliverer(), position: store });
  await dropResponses(app, /^POST .*\/book$/);
  await app.getByText(store.name).click();

  await app.getButton('Book').click();
  await app.getButton('OK').click();

  await expect(app.getButton('Open my delivery')).toBeVisible();
});

test('shows the window in the store’s time zone on a phone in London', async ({ openApp, t }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  const date = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  const window = { windowStart: `${date}T18:00`, windowEnd: `${date}T20:00` };
  await createOrder({ store, status: 'booked', deliverer, ...window });
  const app = await openApp({ account: deliverer, timezoneId: 'Europe/London' });

  await openMyDeliveries(app, t, 'upcoming');

  await expect(app.getByText('18:00–20:00')).toBeVisible();
});
