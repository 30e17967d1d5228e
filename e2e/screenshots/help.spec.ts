import type { TFunction } from 'i18next';

import {
  type App,
  callApi,
  capture,
  createDeliverer,
  createOrder,
  createStore,
  expect,
  failRequests,
  holdRequests,
  setOffline,
  test,
} from '../support';
import { choosePhoto, sendAgentReply } from '../support/chat';

function openChat(app: App, t: TFunction): Promise<void> {
  return app.getByRole('button', { name: t('shell.header.chat') }).click();
}

test('help', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  await openChat(app, t);
  const release = await holdRequests(app, 'GET /faq');
  await app.getButton(t('help.chat.openFaq')).click();
  await capture(app, 'help-loading');

  release();
  await app.getByRole('button', { expanded: false }).nth(1).click();
  await capture(app, 'help');

  await app.getByRole('searchbox').fill('iban');
  await app.getByRole('button', { expanded: false }).click();
  await capture(app, 'help-search');

  await app.getByRole('searchbox').fill('scooter');
  await capture(app, 'help-no-match');
});

test('help and chat after an error', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    beforeLoad: (app) => failRequests(app, /^GET \/(chat|faq)/),
  });
  await openChat(app, t);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'chat-error');

  await app.getButton(t('help.chat.openFaq')).click();
  await capture(app, 'help-error');
});

test('first message', async ({ openApp, t }) => {
  const app = await openApp({
    account: await createDeliverer(),
    permissions: { camera: 'blocked' },
  });
  const releaseList = await holdRequests(app, 'GET /chat');
  await openChat(app, t);
  await capture(app, 'chat-loading');

  releaseList();
  await expect(app.getByText(t('help.chat.emptyTitle'))).toBeVisible();
  await capture(app, 'chat-empty');

  await app.getButton(t('help.photo.add')).click();
  await app.getButton(t('help.photo.camera')).click();
  await capture(app, 'chat-camera-denied');

  await app.getButton(t('help.photo.add')).click();
  await setOffline(app, true);
  await app.getByLabel(t('help.composer.placeholder')).fill('Can I bring a friend along?');
  await app.getButton(t('help.composer.send')).click();
  await expect(app.getByText(t('help.message.failed'))).toBeVisible();
  await capture(app, 'chat-offline');
});

test('damage report', async ({ openApp, t }) => {
  const account = await createDeliverer();
  const store = await createStore();
  const order = await createOrder({ store, status: 'collected', deliverer: account });
  const body = { problemType: 'damaged_goods' };
  await callApi('POST', `/deliveries/${order.id}/problems`, { account, body });
  const app = await openApp({ account });
  await openChat(app, t);
  await expect(app.getByText(t('help.chat.photoPrompt'))).toBeVisible();
  await capture(app, 'chat-photo-prompt');

  await choosePhoto(app, t('help.photo.library'));
  await app.getByLabel(t('help.composer.placeholder')).fill('Two eggs are broken.');
  await capture(app, 'chat-photo-attached');

  const release = await holdRequests(app, 'POST /chat');
  await app.getButton(t('help.composer.send')).click();
  await capture(app, 'chat-sending');

  release();
  await expect(app.getByText(t('help.message.sending'))).toBeHidden();
  await sendAgentReply(account, 'Thanks for telling us. Please go ahead: your tip stays the same.');
  await expect(app.getByText('Thanks for telling us.')).toBeVisible();
  await capture(app, 'chat');

  await app.getButton(t('help.photo.open')).click();
  await capture(app, 'chat-photo-viewer');
});
