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
  stubResponses,
  test,
} from '../support';

const BLOCKERS_ENDPOINT = 'GET /account/deletion-blockers';

async function openProfile(app: App, t: TFunction, ...rowTitles: string[]): Promise<void> {
  await app.getByRole('tab', { name: t('shell.tabs.profile') }).click();
  for (const name of rowTitles) await app.getByRole('button', { name }).click();
}

test('profile of a deliverer', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openProfile(app, t);
  await capture(app, 'profile');
  await app.getButton(t('profile.deletion.title')).scrollIntoViewIfNeeded();
  await capture(app, 'profile-end');
  await app.getButton(t('profile.menu.logout')).click();
  await capture(app, 'profile-logout');
  await app.getButton(t('common.cancel')).click();
  await app.getByRole('button', { name: t('profile.language.title') }).click();
  await capture(app, 'profile-language');
});

test('profile of a suspended deliverer, offline', async ({ openApp, t }) => {
  const account = await createDeliverer({
    status: 'suspended',
    suspensionReason: 'Three orders were not collected.',
  });
  const app = await openApp({ account });
  await openProfile(app, t);
  await setOffline(app, true);
  await capture(app, 'profile-suspended-offline');
});

test('profile of an agent', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('agent') });
  await openProfile(app, t);
  await capture(app, 'profile-agent');
});

test('personal data and its forms', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openProfile(app, t, t('profile.menu.dataAndVehicle'));
  await capture(app, 'personal-data');
  const rowTitles = {
    'change-name': t('auth.fields.firstName'),
    vehicle: t('profile.vehicle.title'),
    'change-email': t('auth.fields.email'),
    'change-phone': t('auth.fields.phone'),
    'change-password': t('profile.changePassword.title'),
  };
  for (const [screenshotName, name] of Object.entries(rowTitles)) {
    await app.getByRole('button', { name }).click();
    await capture(app, screenshotName);
    await app.getButton(t('common.back')).click();
  }
});

test('deletion blocked by deliveries', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  const release = await holdRequests(app, BLOCKERS_ENDPOINT);
  await openProfile(app, t, t('profile.deletion.title'));
  await capture(app, 'delete-account-loading');
  release();
  await expect(app.getByText(t('profile.deletion.blockedTitle'))).toBeVisible();
  await capture(app, 'delete-account-blocked');
});

test('deletion when the server fails', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  await failRequests(app, BLOCKERS_ENDPOINT);
  await openProfile(app, t, t('profile.deletion.title'));
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'delete-account-error');
});

test('deletion with a balance', async ({ openApp, t }) => {
  const account = await createDeliverer();
  const app = await openApp({ account });
  await stubResponses(app, BLOCKERS_ENDPOINT, { activeDeliveries: [], balanceCents: 1240 });
  await openProfile(app, t, t('profile.deletion.title'));
  await expect(app.getByText(t('profile.deletion.consequences'))).toBeVisible();
  await capture(app, 'delete-account');
  await app.getByLabel(t('auth.fields.password'), { exact: true }).fill(account.password);
  await app.getButton(t('profile.deletion.submit')).click();
  await capture(app, 'delete-account-forfeit');
  await app.getButton(t('profile.deletion.forfeit')).click();
  await expect(app.getByText(t('profile.deletion.successTitle'))).toBeVisible();
  await capture(app, 'delete-account-success');
});
