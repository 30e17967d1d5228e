import {
  callApi,
  capture,
  createDeliverer,
  createOrder,
  createStore,
  createWindow,
  expect,
  failRequests,
  holdRequests,
  readHandoverCode,
  runTask,
  setOffline,
  setOrderWindow,
  test,
} from '../support';
import {
  getWrongCode,
  openBooking,
  openMyDeliveries,
  submitHandoverCode,
} from '../support/deliveries';

const NOTES = {
  retailerNotes: 'Collect at the drive-through desk. One bag is chilled.',
  accessNotes: 'Door code 12B, second floor on the left',
};

test('my deliveries without rows', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  await openMyDeliveries(app, t, 'upcoming');
  await expect(app.getButton(t('deliveries.findDelivery'))).toBeVisible();
  await capture(app, 'my-deliveries-empty');

  await failRequests(app, 'GET /deliveries/mine');
  const release = await holdRequests(app, 'GET /deliveries/mine');
  await openMyDeliveries(app, t, 'history');
  await capture(app, 'my-deliveries-loading');
  release();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'my-deliveries-error');
});

test('upcoming deliveries and pickup', async ({ openApp, t }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  const ready = await createOrder({ store, status: 'ready', deliverer, tipCents: 750, ...NOTES });
  const booked = await createOrder({ store, status: 'booked', deliverer, ...createWindow(4) });
  await createOrder({ store, status: 'collected', deliverer });
  const app = await openApp({ account: deliverer });
  await openMyDeliveries(app, t, 'upcoming');
  const cancelButton = app.getButton(t('deliveries.cancel.button')).first();
  await expect(cancelButton).toBeVisible();
  await capture(app, 'my-deliveries-upcoming');
  await cancelButton.click();
  await capture(app, 'my-deliveries-cancel-late');
  await app.getButton(t('deliveries.cancel.keep')).click();

  await openBooking(app, t, ready);
  await capture(app, 'active-collect');
  await app.getButton(t('deliveries.problem.button')).click();
  await capture(app, 'active-problem');
  await app.getButton(t('common.close')).click();
  const body = { problemType: 'store_closed' };
  await callApi('POST', `/deliveries/${ready.id}/problems`, { account: deliverer, body });
  await expect(app.getByText(t('deliveries.collect.storeClosed'))).toBeVisible();
  await capture(app, 'active-store-closed');
  await app.getButton(t('common.back')).click();

  await openBooking(app, t, booked);
  await capture(app, 'active-collect-not-ready');
  await callApi('POST', `/deliveries/${booked.id}/cancel`, { account: deliverer });
  await expect(app.getByText(t('deliveries.ended.released.title'))).toBeVisible();
  await capture(app, 'active-released');
  await app.getButton(t('common.back')).click();
  await setOffline(app, true);
  await capture(app, 'my-deliveries-offline');
});

test('drive and handover', async ({ openApp, t }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  await createOrder({ store, status: 'delivered', deliverer });
  const fields = { tipCents: 750, requiresAgeCheck: true, ...NOTES };
  const order = await createOrder({ store, status: 'collected', deliverer, ...fields });
  const code = await readHandoverCode(order.recipientPhone);
  const app = await openApp({ account: deliverer });
  await openMyDeliveries(app, t, 'in_progress');
  await expect(app.getByText(order.orderRef)).toBeVisible();
  await capture(app, 'my-deliveries-in-progress');

  await openBooking(app, t, order);
  await expect(app.getByText(order.address)).toBeVisible();
  await capture(app, 'active-drive');
  await app.getButton(t('deliveries.drive.arrived')).click();
  await app.getByLabel(t('deliveries.handover.code')).fill(code.slice(0, 3));
  await capture(app, 'active-handover');
  await app.getButton(t('deliveries.problem.button')).click();
  await app.getByText(t('deliveries.problem.recipient_absent.title')).click();
  await capture(app, 'active-call-first');
  await app.getButton(t('common.close')).click();

  await app.getByRole('checkbox').click();
  await submitHandoverCode(app, t, getWrongCode(code));
  await expect(app.getByText(t('deliveries.handover.attemptsLeft', { count: 4 }))).toBeVisible();
  await capture(app, 'active-wrong-code');
  await setOffline(app, true);
  await capture(app, 'active-offline');
  await setOffline(app, false);
  await submitHandoverCode(app, t, code);
  await expect(app.getByText(t('deliveries.success.title'))).toBeVisible();
  await capture(app, 'active-success');
});

test('locked handover', async ({ openApp, t }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  const order = await createOrder({ store, status: 'collected', deliverer });
  const body = { code: getWrongCode(await readHandoverCode(order.recipientPhone)) };
  for (let index = 0; index < 5; index++) {
    const attempt = callApi('POST', `/deliveries/${order.id}/handover`, {
      account: deliverer,
      body,
    });
    await expect(attempt).rejects.toThrow();
  }
  const app = await openApp({ account: deliverer });
  await openMyDeliveries(app, t, 'in_progress');
  await openBooking(app, t, order);
  await expect(app.getByText(order.address)).toBeVisible();
  await capture(app, 'active-locked');
});

test('ended deliveries', async ({ openApp, t }) => {
  const [store, deliverer] = await Promise.all([createStore(), createDeliverer()]);
  const asStaff = { account: store.staff };
  const expired = await createOrder({ store, status: 'booked', deliverer });
  await setOrderWindow(expired, createWindow(-4));
  await runTask('cabas.fulfillment.tasks.expire_uncollected_deliveries');
  const cancelled = await createOrder({ store, status: 'booked', deliverer });
  await callApi('POST', `/store/deliveries/${cancelled.id}/cancel`, asStaff);
  const returned = await createOrder({ store, status: 'failed', deliverer });
  await callApi('POST', `/store/deliveries/${returned.id}/return`, asStaff);
  const failed = await createOrder({ store, status: 'failed', deliverer });
  const delivered = await createOrder({ store, status: 'delivered', deliverer });
  const app = await openApp({ account: deliverer });
  await openMyDeliveries(app, t, 'history');
  await expect(app.getByText(delivered.orderRef)).toBeVisible();
  await capture(app, 'my-deliveries-history');

  const orderByOutcome = { delivered, failed, returned, cancelled, expired };
  for (const [outcome, order] of Object.entries(orderByOutcome)) {
    await openBooking(app, t, order);
    await capture(app, `active-${outcome}`);
    await app.getButton(t('common.back')).click();
  }
});
