import { capture, createDeliverer, expect, stubResponses, test } from '../support';

test('crash of a screen', async ({ openApp, t }) => {
  const app = await openApp({ account: await createDeliverer() });
  await stubResponses(app, 'GET /notifications', { results: [null], next: null });
  await app.getButton(t('shell.header.notifications')).click();
  await expect(app.getByText(t('shell.crash.title'))).toBeVisible();
  await capture(app, 'crash');
});
