import {
  createDeliverer,
  createOrder,
  createRoute,
  createStore,
  expect,
  holdRequests,
  test,
} from '../support';

test('a route card leads to the deliveries on that route', async ({ openApp }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  await createOrder({ store });
  await createRoute({ deliverer, area: store.area });
  const app = await openApp({ account: deliverer });
  await app.getByRole('tab', { name: 'Routes' }).click();

  await app.getByText('1 delivery', { exact: true }).click();

  await expect(app.getByText('1 delivery on your way')).toBeVisible();
  await expect(app.getByText(store.name)).toBeVisible();
});

test('a postal code is remembered, and its cached list shows before any reply', async ({
  openApp,
}) => {
  const store = await createStore();
  await createOrder({ store });
  const app = await openApp({
    account: await createDeliverer(),
    permissions: { location: 'denied' },
  });
  await app.getByLabel('Postal code or town').fill(store.postalCode);
  await app.getButton(`${store.postalCode} ${store.town}`).click();
  await expect(app.getByText(store.name)).toBeVisible();
  await app.page.waitForFunction(
    (storeName) => JSON.stringify(localStorage).includes(storeName),
    store.name,
  );

  await holdRequests(app, /^GET /);
  await app.page.reload();

  await expect(app.getByText(store.name)).toBeVisible({ timeout: 5_000 });
});
