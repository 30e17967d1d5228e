import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TFunction } from 'i18next';

import { ROOT_DIRECTORY } from '../../dev/environment';
import {
  type App,
  capture,
  createDeliverer,
  createOrder,
  createStore,
  expect,
  failRequests,
  holdRequests,
  logInDemoAccount,
  setOffline,
  stubResponses,
  test,
} from '../support';

const SCREEN_NAMES = ['dashboard', 'badges', 'referrals'] as const;

async function openScreen(
  app: App,
  t: TFunction,
  name: (typeof SCREEN_NAMES)[number],
): Promise<void> {
  await app.getByRole('tab', { name: t('shell.tabs.profile') }).click();
  await app.getButton(t(`profile.menu.${name}`)).click();
}

/** Presses Share and saves the image that the share sheet receives. */
async function captureSharedImage(app: App, t: TFunction, name: string): Promise<void> {
  await app.getButton(t('rewards.share.action')).click();
  await expect.poll(async () => (await app.readDeviceLog()).shares).toHaveLength(1);
  const [share] = (await app.readDeviceLog()).shares;
  if (share?.kind !== 'image') throw new Error(`Expected an image share, got ${share?.kind}.`);
  const { metadata, name: projectName } = test.info().project;
  const variant = metadata.isPrimary ? 'light' : projectName;
  const base64 = share.dataUri.slice(share.dataUri.indexOf(',') + 1);
  await writeFile(
    path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
    base64,
    'base64',
  );
}

test('dashboard', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openScreen(app, t, 'dashboard');
  await expect(app.getByText(t('rewards.dashboard.monthlyEarnings'))).toBeVisible();
  await capture(app, 'dashboard');
  await captureSharedImage(app, t, 'dashboard-shared-image');

  await setOffline(app, true);
  await app.getByText(t('rewards.dashboard.lateCancellationRule')).scrollIntoViewIfNeeded();
  await capture(app, 'dashboard-offline');
});

test('badges', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openScreen(app, t, 'badges');
  const earnedBadge = app.getByText(t('rewards.badge.ten_on_route.title'));
  await expect(earnedBadge).toBeVisible();
  await capture(app, 'badges');

  await earnedBadge.click();
  await capture(app, 'badge-earned');
  await captureSharedImage(app, t, 'badge-shared-image');
});

test('referrals', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openScreen(app, t, 'referrals');
  await app.getByText('Hugo').scrollIntoViewIfNeeded();
  await capture(app, 'referrals');

  await app.getButton(t('rewards.code.copy')).click();
  await capture(app, 'referrals-code-copied');
});

test('referrals without a bonus', async ({ openApp, t }) => {
  const unpaid = { joinedAt: new Date().toISOString(), rewardedAt: null, bonusCents: null };
  const results = [
    { ...unpaid, id: '1', firstName: 'Marie-Antoinette', status: 'not_eligible' },
    { ...unpaid, id: '2', firstName: '', status: 'account_deleted' },
  ];
  const app = await openApp({
    account: await createDeliverer(),
    beforeLoad: (app) => stubResponses(app, 'GET /referrals', { results, next: null }),
  });
  await openScreen(app, t, 'referrals');
  await app.getByText(t('rewards.referrals.detail.account_deleted')).scrollIntoViewIfNeeded();
  await capture(app, 'referrals-no-bonus');
});

test('first delivery', async ({ openApp, t }) => {
  const deliverer = await createDeliverer();
  const store = await createStore();
  await createOrder({ store, deliverer, status: 'delivered' });
  const app = await openApp({ account: deliverer, position: store });
  await expect(app.getByText(t('rewards.celebration.title'))).toBeVisible();
  await capture(app, 'badge-banner');

  await openScreen(app, t, 'dashboard');
  await expect(app.getByText(t('rewards.dashboard.noRating'))).toBeVisible();
  await capture(app, 'dashboard-first-delivery');
});

for (const name of SCREEN_NAMES) {
  test(`${name} of a new user`, async ({ openApp, t }) => {
    const app = await openApp({ account: await createDeliverer() });
    await openScreen(app, t, name);
    await expect(app.getByLabel(t('common.loading'))).toBeHidden();
    await capture(app, `${name}-empty`);
  });

  test(`${name} while loading, then after a server error`, async ({ openApp, t }) => {
    let releaseRequests = (): void => {};
    const app = await openApp({
      account: await createDeliverer(),
      beforeLoad: async (app) => {
        await failRequests(app, `GET /${name}`);
        releaseRequests = await holdRequests(app, `GET /${name}`);
      },
    });
    await openScreen(app, t, name);
    await capture(app, `${name}-loading`);

    releaseRequests();
    await app.getButton(t('common.retry')).scrollIntoViewIfNeeded();
    await capture(app, `${name}-error`);
  });
}
