import type { TFunction } from 'i18next';

import {
  type App,
  capture,
  createDeliverer,
  expect,
  failRequests,
  holdRequests,
  logInDemoAccount,
  setOffline,
  test,
} from '../support';

async function openInbox(app: App, t: TFunction): Promise<void> {
  await app
    .getByRole('button', { name: t('shell.header.notifications') })
    .first()
    .click();
}

async function openSettings(app: App, t: TFunction): Promise<void> {
  await openInbox(app, t);
  await app.getButton(t('notifications.settings.title')).click();
  await expect(app.getByRole('switch').first()).toBeVisible();
}

test('inbox of a deliverer, online and offline', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openInbox(app, t);
  await expect(app.getByText(t('common.date.yesterday'))).toBeVisible();
  await capture(app, 'notifications');

  await setOffline(app, true);
  await capture(app, 'notifications-offline');
});

test('inbox while loading, then empty', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  const releaseRequests = await holdRequests(app, 'GET /notifications');
  await openInbox(app, t);
  await capture(app, 'notifications-loading');

  releaseRequests();
  await expect(app.getByText(t('notifications.empty.title'))).toBeVisible();
  await capture(app, 'notifications-empty');
});

test('inbox after an error, then offline without a cached copy', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  const restoreRequests = await failRequests(app, 'GET /notifications');
  await openInbox(app, t);
  await expect(app.getByText(t('shell.errors.unexpected'))).toBeVisible();
  await capture(app, 'notifications-error');

  restoreRequests();
  await setOffline(app, true);
  await app.getButton(t('common.retry')).click();
  await expect(app.getByText(t('shell.offline.title'))).toBeVisible();
  await capture(app, 'notifications-offline-uncached');
});

test('settings of a deliverer', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  await openSettings(app, t);
  await app.getByRole('switch', { name: t('notifications.settings.rewards.title') }).click();
  await capture(app, 'notification-settings');
});

test('settings of a store with the permission blocked', async ({ openApp, t }) => {
  const account = await logInDemoAccount('retailer_staff');
  const app = await openApp({ account, permissions: { push: 'blocked' } });
  await openSettings(app, t);
  await capture(app, 'notification-settings-denied');
});
