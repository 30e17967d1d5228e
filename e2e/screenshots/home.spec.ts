import {
  capture,
  createDeliverer,
  expect,
  failRequests,
  holdRequests,
  logInDemoAccount,
  NANTES,
  setOffline,
  stubEmptyList,
  test,
} from '../support';

const DEMO_ROUTE_NAME = 'Work → home';

test('home with deliveries', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer'), position: NANTES });
  const firstCard = app.getByText(t('deliveries.card.addressHidden')).first();
  await expect(firstCard).toBeVisible();
  await capture(app, 'home-nearby');

  await app.getButton(t('home.nearMe')).click();
  await capture(app, 'home-change-origin');
  await app.getButton(t('common.back')).click();

  await app.getButton(t('home.route.chip')).click();
  await capture(app, 'home-route-filter');

  await app.getByText(DEMO_ROUTE_NAME).click();
  await expect(firstCard).toBeVisible();
  await capture(app, 'home-route');

  await setOffline(app, true);
  await capture(app, 'home-offline');
});

test('home list and filters', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer(), position: NANTES });
  await expect(app.getByText(t('deliveries.card.addressHidden')).first()).toBeVisible();
  await app.getByRole('button', { expanded: false, name: /\d/ }).click();
  await app.getButton(t('home.sort.current', { order: t('home.sort.closest.label') })).click();
  await capture(app, 'home-sort');

  await app.getByText(t('home.sort.gain.description')).click();
  await expect(app.getByText(t('deliveries.card.addressHidden')).first()).toBeVisible();
  await capture(app, 'home-list');

  await app.getButton(t('home.time.chip')).click();
  await capture(app, 'home-time-filter');
});

test('home before the location permission', async ({ openApp }) => {
  const app = await openApp({
    account: await createDeliverer(),
    permissions: { location: 'undetermined' },
  });
  await expect(app.getByRole('textbox')).toBeVisible();
  await capture(app, 'home-location-request');
});

test('home with location denied', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    permissions: { location: 'blocked' },
  });
  await expect(app.getByText(t('home.origin.denied.title'))).toBeVisible();
  await capture(app, 'home-location-denied');

  await app.getByLabel(t('home.origin.townLabel')).fill('44360');
  await expect(app.getByText('44360 Cordemais')).toBeVisible();
  await capture(app, 'home-postal-code');
});

test('home while loading', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    position: NANTES,
    beforeLoad: (app) => holdRequests(app, 'GET /deliveries'),
  });
  await expect(app.getByText(t('home.heading.position'))).toBeVisible();
  await capture(app, 'home-loading');
});

test('home without deliveries', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    position: NANTES,
    beforeLoad: (app) => stubEmptyList(app, 'GET /deliveries'),
  });
  await expect(app.getByText(t('home.empty.nearby.title'))).toBeVisible();
  await capture(app, 'home-empty');
});

test('home after a server error', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    position: NANTES,
    beforeLoad: (app) => failRequests(app, /^GET \/(deliveries|towns\/area)$/),
  });
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'home-error');
});

test('home of a suspended deliverer', async ({ openApp, t }) => {
  const account = await createDeliverer({
    status: 'suspended',
    suspensionReason: 'Three orders were booked and never collected.',
  });
  const app = await openApp({ account, position: NANTES });
  await expect(app.getByText(t('deliveries.card.addressHidden')).first()).toBeVisible();
  await capture(app, 'home-suspended');
});
