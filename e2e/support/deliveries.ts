import type { TFunction } from 'i18next';

import type { Account } from './accounts';
import { callApi } from './api';
import type { App } from './app';
import type { Order } from './orders';
import type { Store } from './stores';

type DeliveryTab = 'history' | 'in_progress' | 'upcoming';

export async function openMyDeliveries(app: App, t: TFunction, tab: DeliveryTab): Promise<void> {
  await app.getByRole('tab', { name: t('shell.tabs.deliveries') }).click();
  await app.getByRole('tab', { name: t(`deliveries.mine.tabs.${tab}`) }).click();
}

/** Opens the card of `order` in the visible tab of My deliveries. */
export async function openBooking(app: App, t: TFunction, { orderRef }: Order): Promise<void> {
  await app.getByText(t('deliveries.orderRef', { orderRef })).click();
}

/** Opens Active delivery for the deliverer's only order of `store`, from any tab. */
export async function openActiveDelivery(
  app: App,
  t: TFunction,
  { store, tab }: { store: Store; tab: DeliveryTab },
): Promise<void> {
  await openMyDeliveries(app, t, tab);
  await app.getByText(store.name, { exact: true }).click();
}

export async function submitHandoverCode(app: App, t: TFunction, code: string): Promise<void> {
  await app.getByLabel(t('deliveries.handover.code')).fill(code);
  await app.getButton(t('deliveries.handover.complete')).click();
}

export function getWrongCode(code: string): string {
  return code === '1234' ? '4321' : '1234';
}

export function bookOrder(order: Order, deliverer: Account): Promise<void> {
  return callApi('POST', `/deliveries/${order.id}/book`, { account: deliverer, body: {} });
}

/** Returns the content of the QR code that the app shows to the store. */
export async function readPickupToken(order: Order, deliverer: Account): Promise<string> {
  const delivery = await callApi<{ pickupToken: string }>('GET', `/deliveries/${order.id}`, {
    account: deliverer,
  });
  return delivery.pickupToken;
}
