import type { TFunction } from 'i18next';

import { generatePhone } from './accounts';
import type { App } from './app';
import { createWindow } from './orders';
import type { Store } from './stores';

export type ImportRow = { orderRef: string; name?: string; phone?: string };

/** Returns a file as French Excel saves it: semicolons, decimal commas and Windows-1252. */
export function buildImportFile(store: Store, rows: ImportRow[]): Buffer {
  const { postalCode, town } = store.area.dropOff;
  const { windowStart, windowEnd } = createWindow(1);
  const lines = rows.map(({ orderRef, name = 'Léa Moreau', phone = generatePhone() }) => {
    const recipient = [name, phone.replace('+33', ''), '8 rue des Tilleuls', postalCode, town];
    return [orderRef, ...recipient, windowStart, windowEnd, 3, '6,5'].join(';');
  });
  const header = 'Commande;Client;Portable;Adresse;CP;Ville;Début;Fin;Sacs;Pourboire';
  return Buffer.from([header, ...lines].join('\r\n'), 'latin1');
}

export async function chooseImportFile(app: App, buttonName: string, file: Buffer): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(buttonName).click();
  await (await chooser).setFiles({ name: 'commandes.csv', mimeType: 'text/csv', buffer: file });
}

export async function chooseTomorrowEvening(app: App, t: TFunction): Promise<void> {
  await app.getByRole('radio', { name: t('common.date.tomorrow') }).click();
  await app.getByRole('radio', { name: /18:00–20:00/ }).click();
}

export async function fillOrderForm(
  app: App,
  t: TFunction,
  { store, phone }: { store: Store; phone: string },
): Promise<void> {
  const { postalCode, town } = store.area.dropOff;
  await app.getByLabel(t('store.form.orderRef')).fill('48213');
  await app.getByLabel(t('store.form.recipientName')).fill('Léa Moreau');
  await app.getByLabel(t('store.form.recipientPhone')).fill(phone);
  await app.getByLabel(t('map.address.street'), { exact: true }).fill('8 rue des Tilleuls');
  await app.getByLabel(t('map.address.postalCode')).fill(postalCode);
  await app.getByLabel(t('map.address.town'), { exact: true }).fill(town);
  await chooseTomorrowEvening(app, t);
}

export async function scanQrCode(app: App, content: string): Promise<void> {
  await app.getByLabel('QR code content').fill(content);
  await app.getByLabel('QR code content').press('Enter');
}
