import { capture, createOrder, createStore, expect, logInDemoAccount, test } from '../support';
import {
  buildImportFile,
  chooseImportFile,
  chooseTomorrowEvening,
  fillOrderForm,
} from '../support/storeConsole';

test('order form', async ({ openApp, t }) => {
  const app = await openApp({ account: await logInDemoAccount('retailer_staff') });
  await app.getByRole('tab', { name: t('shell.tabs.newOrder') }).click();
  await capture(app, 'store-form');

  await chooseTomorrowEvening(app, t);
  await app.getButton(t('store.form.customWindow')).scrollIntoViewIfNeeded();
  await capture(app, 'store-form-windows');
  await app.getButton(t('store.form.customWindow')).click();
  await capture(app, 'store-form-custom-window');
  await app.getByText(t('store.form.notesSection'), { exact: true }).scrollIntoViewIfNeeded();
  await capture(app, 'store-form-goods');
});

test('order form refused by the server', async ({ openApp, t }) => {
  const store = await createStore();
  const app = await openApp({ account: store.staff });
  await app.getByRole('tab', { name: t('shell.tabs.newOrder') }).click();
  await fillOrderForm(app, t, { store, phone: '02 40 12 34 56' });
  await app.getButton(t('store.form.create')).click();
  await expect(app.getByRole('alert').first()).toBeVisible();
  await capture(app, 'store-form-refused');
});

test('import', async ({ openApp, t }) => {
  const store = await createStore();
  await createOrder({ store, orderRef: '48300' });
  const names = ['Léa Moreau', 'Paul Girard', 'Inès Robin', 'Marc Petit', 'Zoé Marchand'];
  const rows = names.map((name, index) => ({ orderRef: String(48300 + index), name }));
  const invalidRows = [
    { orderRef: '48310', phone: '02 40 12 34 56' },
    { orderRef: '48311', phone: '6,12346E+08' },
    { orderRef: '48301', name: '' },
  ];
  const chooseAgain = t('orderImport.chooseAnotherFile');
  const app = await openApp({ account: store.staff });
  await app.getByRole('tab', { name: t('shell.tabs.newOrder') }).click();
  await app.getButton(t('orderImport.title')).click();
  await capture(app, 'store-import');

  await chooseImportFile(app, t('orderImport.chooseFile'), Buffer.from('Bonjour'));
  await expect(app.getByText(t('orderImport.unreadable'))).toBeVisible();
  await capture(app, 'store-import-unreadable');

  await chooseImportFile(app, chooseAgain, buildImportFile(store, [...rows, ...invalidRows]));
  await expect(app.getByText(t('orderImport.errors.message'))).toBeVisible();
  await capture(app, 'store-import-errors');

  await chooseImportFile(app, chooseAgain, buildImportFile(store, rows));
  const publishButton = app.getButton(t('orderImport.publish', { count: 4 }));
  await expect(publishButton).toBeVisible();
  await capture(app, 'store-import-preview');

  await publishButton.click();
  await expect(app.getByText(t('orderImport.success.message'))).toBeVisible();
  await capture(app, 'store-import-success');
});
