import {
  callApi,
  capture,
  createDeliverer,
  createOrder,
  createStore,
  readSmsLink,
  test,
} from '../support';

for (const status of ['open', 'booked', 'ready', 'failed', 'cancelled', 'expired'] as const) {
  test(`recipient's page when the order is ${status}`, async ({ openApp }) => {
    const order = await createOrder({ store: await createStore(), status });
    const app = await openApp({ url: await readSmsLink(order.recipientPhone) });
    await capture(app, `tracking-${status}`);
  });
}

test("recipient's page with an arrival estimate", async ({ openApp }) => {
  const store = await createStore();
  const deliverer = await createDeliverer();
  const order = await createOrder({ store, deliverer, status: 'collected' });
  await callApi('POST', `/deliveries/${order.id}/position`, {
    account: deliverer,
    body: { lat: store.lat, lon: store.lon },
  });
  const app = await openApp({ url: await readSmsLink(order.recipientPhone) });
  await capture(app, 'tracking-collected');
});

test("recipient's rating", async ({ openApp }) => {
  const order = await createOrder({ store: await createStore(), status: 'delivered' });
  const app = await openApp({ url: await readSmsLink(order.recipientPhone) });
  await app.page.getByRole('radio').nth(3).check();
  await capture(app, 'tracking-rating');
  await app.page.getByRole('textbox').fill('Très aimable, merci !');
  await app.page.getByRole('button').click();
  await capture(app, 'tracking-rated');
});

test("recipient's link that is no longer active", async ({ openApp }) => {
  const order = await createOrder({ store: await createStore() });
  const app = await openApp({ url: `${await readSmsLink(order.recipientPhone)}x` });
  await capture(app, 'tracking-link-expired');
});
