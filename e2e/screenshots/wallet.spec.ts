import type { TFunction } from 'i18next';

import {
  type App,
  capture,
  createDeliverer,
  dropResponses,
  expect,
  failRequests,
  holdRequests,
  logInDemoAccount,
  setOffline,
  test,
} from '../support';
import { addBankAccount, createPaidDeliverer } from '../support/wallet';

const WALLET_REQUESTS = /^GET \/wallet/;
const SCROLL_STEP_PIXELS = 300;

async function openWalletTab(app: App, t: TFunction): Promise<void> {
  await app.getByRole('tab', { name: t('shell.tabs.wallet') }).click();
}

/** Scrolls the list, which renders only nearby rows, to the first row that shows `text`. */
async function scrollToRow(app: App, text: string): Promise<void> {
  const row = app.getByText(text, { exact: true }).first();
  await app.page.mouse.move(180, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('wallet with a history', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openWalletTab(app, t);
  await expect(app.getByText(t('wallet.status.pending.label'), { exact: true })).toBeVisible();
  await capture(app, 'wallet');

  for (const status of ['paid', 'failed'] as const) {
    const label = t(`wallet.status.${status}.label`);
    await scrollToRow(app, label);
    if (status === 'failed') await capture(app, 'wallet-history');
    await app.getByText(label, { exact: true }).first().click();
    await expect(app.getByText(t(`wallet.status.${status}.title`))).toBeVisible();
    await capture(app, `transfer-${status}`);
    await app.getButton(t('common.back')).click();
  }
});

test('first bank account', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  await openWalletTab(app, t);
  await expect(app.getByText(t('wallet.empty.title'))).toBeVisible();
  await capture(app, 'wallet-empty');

  await app.getButton(t('wallet.transfer.open')).click();
  await capture(app, 'transfer-no-account');

  await app.getButton(t('wallet.bankAccount.add')).click();
  await app.getByLabel(t('wallet.bankAccount.holderName')).fill('Camille Martin');
  await app.getByLabel('IBAN', { exact: true }).fill('fr7630006000011234567890188');
  await app.getButton(t('common.save')).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture(app, 'bank-account-error');
});

test('transfer', async ({ openApp, t }) => {
  const account = await createPaidDeliverer(1240);
  await addBankAccount(account);
  const app = await openApp({ account });
  await openWalletTab(app, t);
  await app.getButton(t('wallet.transfer.open')).click();
  await app.getByLabel(t('wallet.transfer.amount'), { exact: true }).fill('20');
  await app.getButton(t('common.continue')).click();
  await capture(app, 'transfer-error');

  await app.getButton(t('wallet.transfer.wholeBalance')).click();
  await capture(app, 'transfer');

  await app.getButton(t('common.continue')).click();
  await capture(app, 'transfer-confirmation');

  await app.getButton(t('wallet.transfer.confirmation.action')).click();
  await expect(app.getByText(t('wallet.status.pending.title'))).toBeVisible();
  await capture(app, 'transfer-pending');
});

test('transfer reopened after a lost response', async ({ openApp, t }) => {
  const account = await createPaidDeliverer(1240);
  await addBankAccount(account);
  const app = await openApp({ account });
  await openWalletTab(app, t);
  await app.getButton(t('wallet.transfer.open')).click();
  await app.getByLabel(t('wallet.transfer.amount'), { exact: true }).fill('5');
  await dropResponses(app, 'POST /wallet/withdrawals');
  await app.getButton(t('common.continue')).click();
  await app.getButton(t('wallet.transfer.confirmation.action')).click();
  await expect(app.getByRole('alert').first()).toBeVisible();

  await app.getButton(t('common.back')).click();
  await app.getButton(t('wallet.transfer.open')).click();
  await capture(app, 'transfer-unconfirmed');

  await app.getByLabel(t('wallet.transfer.amount'), { exact: true }).fill('5');
  await app.getButton(t('common.continue')).click();
  await capture(app, 'transfer-retry');
});

test('saved bank account, then offline', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('deliverer') });
  await openWalletTab(app, t);
  await app.getButton(t('wallet.transfer.open')).click();
  await app.getButton(/FR76/).click();
  await capture(app, 'bank-account-replace');

  await app.getButton(t('common.back')).click();
  await setOffline(app, true);
  await capture(app, 'transfer-offline');

  await app.getButton(t('common.back')).click();
  await capture(app, 'wallet-offline');
});

test('wallet while loading', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    beforeLoad: (app) => holdRequests(app, WALLET_REQUESTS),
  });
  await openWalletTab(app, t);
  await capture(app, 'wallet-loading');
});

test('wallet after a server error', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    beforeLoad: (app) => failRequests(app, WALLET_REQUESTS),
  });
  await openWalletTab(app, t);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'wallet-error');
});
