import type { TFunction } from 'i18next';

import {
  type App,
  capture,
  createAgent,
  createDeliverer,
  createOrder,
  createStore,
  expect,
  failRequests,
  holdRequests,
  logInDemoAccount,
  setOffline,
  test,
} from '../support';
import { sendChatMessage, sendWrongCodes } from '../support/chat';

async function searchFor(app: App, t: TFunction, text: string): Promise<void> {
  await app.getByRole('tab', { name: t('shell.tabs.lookup') }).click();
  await app.getByRole('searchbox').fill(text);
}

test('inbox', async ({ openApp, t }) => {
  let release = (): void => {};
  const app = await openApp({
    account: await createAgent(),
    beforeLoad: async (app) => (release = await holdRequests(app, 'GET /agent/threads')),
  });
  await capture(app, 'inbox-loading');

  release();
  await expect(app.getByText('Jade')).toBeVisible();
  await capture(app, 'inbox');

  await app.getByRole('tab', { name: t('agent.inbox.mine.label') }).click();
  await expect(app.getByText(t('agent.inbox.mine.emptyTitle'))).toBeVisible();
  await capture(app, 'inbox-empty');

  const restore = await failRequests(app, 'GET /agent/threads');
  await app.getByRole('tab', { name: t('agent.inbox.resolved.label') }).click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'inbox-error');

  restore();
  await app.getButton(t('common.retry')).click();
  await expect(app.getByText('Hugo')).toBeVisible();
  await setOffline(app, true);
  await capture(app, 'inbox-offline');

  await setOffline(app, false);
  await app.getByText('Hugo').click();
  await expect(app.getByText(t('agent.thread.reopenHint'))).toBeVisible();
  await capture(app, 'agent-thread-resolved');
});

test('locked handover', async ({ openApp, t }) => {
  const deliverer = await createDeliverer({ firstName: 'Inès' });
  const order = await createOrder({ store: await createStore(), status: 'collected', deliverer });
  await sendWrongCodes(order, deliverer);
  await sendChatMessage(deliverer, 'She cannot find the text message any more.');
  const app = await openApp({ account: await createAgent() });
  await app.getByText(order.orderRef).click();
  await expect(app.getButton(t('agent.thread.resolve'))).toBeVisible();
  await capture(app, 'agent-thread');

  await app.getByRole('button', { name: order.orderRef }).click();
  await expect(app.getByText(t('agent.delivery.locked'))).toBeVisible();
  await capture(app, 'agent-delivery');

  await app.getButton(t('agent.actions.unlock.title')).click();
  await expect(app.getByLabel(t('agent.reason.label'))).toBeVisible();
  await app.getButton(t('agent.actions.unlock.title')).click();
  await capture(app, 'agent-reason-invalid');

  await app.getByLabel(t('agent.reason.label')).fill('The recipient deleted the SMS');
  await app.getButton(t('agent.actions.unlock.title')).click();
  await app.getByText(t('deliveries.timeline.event.handover_unlocked'), { exact: true }).hover();
  await capture(app, 'agent-delivery-timeline');
});

test('lookup', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('agent') });
  await searchFor(app, t, '');
  await capture(app, 'lookup');

  await searchFor(app, t, '99');
  await expect(app.getByText(t('agent.lookup.emptyTitle'))).toBeVisible();
  await capture(app, 'lookup-empty');

  await searchFor(app, t, 'camille@cabas.example');
  await expect(app.getByText(t('agent.latestDeliveries'))).toBeVisible();
  await capture(app, 'lookup-results');

  await app.getByRole('button', { name: 'camille@cabas.example' }).click();
  await expect(app.getByText(t('agent.user.joined'))).toBeVisible();
  await capture(app, 'agent-user');

  await app.getByText(t('agent.user.transactions')).scrollIntoViewIfNeeded();
  await capture(app, 'agent-user-activity');
});

test('account actions', async ({ openApp, t }) => {
  const deliverer = await createDeliverer({ firstName: 'Théo' });
  const app = await openApp({ account: await createAgent() });
  await searchFor(app, t, deliverer.email);
  await app.getByRole('button', { name: deliverer.email }).click();

  await app.getButton(t('agent.adjustment.title')).click();
  await app.getByLabel(t('agent.adjustment.amount')).fill('4,50');
  await app.getByLabel(t('agent.reason.label')).fill('Waited 30 minutes at the store');
  await capture(app, 'agent-adjustment');
  await app.getButton(t('agent.adjustment.submit.credit')).click();

  await app.getButton(t('agent.actions.suspend.title')).click();
  await app.getByLabel(t('agent.reason.label')).fill('Three orders were never collected');
  await capture(app, 'agent-suspend');

  await app.getButton(t('agent.actions.suspend.title')).click();
  await expect(app.getButton(t('agent.actions.reinstate.title'))).toBeVisible();
  await capture(app, 'agent-user-suspended');
});
