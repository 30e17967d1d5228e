import type { TFunction } from 'i18next';

import {
  allocateArea,
  type App,
  capture,
  createDeliverer,
  createRoute,
  expect,
  failRequests,
  holdRequests,
  logInDemoAccount,
  setOffline,
  test,
} from '../support';

const DEMO_ROUTE_NAME = 'Work → home';

async function openRoutesTab(app: App, t: TFunction): Promise<void> {
  await app.getByRole('tab', { name: t('shell.tabs.routes') }).click();
}

test('saved routes', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openRoutesTab(app, t);
  await expect(app.getByText(DEMO_ROUTE_NAME)).toBeVisible();
  await capture(app, 'routes');

  await app.getButton(t('routes.editNamed', { name: DEMO_ROUTE_NAME })).click();
  await expect(app.getByText(t('map.pin.placed'))).toBeVisible();
  await capture(app, 'route-edit');

  await app.getButton(t('routes.deletion.action')).scrollIntoViewIfNeeded();
  await capture(app, 'route-edit-schedule');

  await app.getButton(t('routes.deletion.action')).click();
  await capture(app, 'route-delete');
});

test('first route', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  await openRoutesTab(app, t);
  await expect(app.getByText(t('routes.empty.title'))).toBeVisible();
  await capture(app, 'routes-empty');

  await app.getButton(t('routes.add')).click();
  await app.getButton(t('routes.form.save')).click();
  await capture(app, 'route-form-errors');

  await app.getByLabel(t('routes.form.name')).fill(DEMO_ROUTE_NAME);
  await app.getByLabel(t('map.address.postalCode')).first().fill('44000');
  await app.getByLabel(t('map.address.postalCode')).last().fill('44360');
  await app.getButton('Cordemais').scrollIntoViewIfNeeded();
  await capture(app, 'route-form-towns');

  await app.getByText(t('map.pin.add')).click();
  await app.getByLabel(t('map.pin.mapLabel', { town: 'Nantes' })).click({
    position: { x: 190, y: 180 },
  });
  await expect(app.getByLabel(t('map.pin.marker'))).toBeVisible();
  await capture(app, 'route-form-pin');
});

test('six routes', async ({ openApp, t }) => {
  const deliverer = await createDeliverer();
  const area = await allocateArea();
  for (const name of ['Grandparents on the other side of town', 'B', 'C', 'D', 'E', 'F']) {
    await createRoute({ deliverer, area, name });
  }
  const app = await openApp({ account: deliverer });
  await openRoutesTab(app, t);
  await expect(app.getByText(t('routes.limitReached'))).toBeVisible();
  await capture(app, 'routes-limit');

  await setOffline(app, true);
  await capture(app, 'routes-offline');
});

test('routes while loading', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    beforeLoad: (app) => holdRequests(app, 'GET /routes'),
  });
  await openRoutesTab(app, t);
  await capture(app, 'routes-loading');
});

test('routes after a server error', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    beforeLoad: (app) => failRequests(app, 'GET /routes'),
  });
  await openRoutesTab(app, t);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'routes-error');
});
