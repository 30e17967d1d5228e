import { randomInt } from 'node:crypto';

import { type Account, createDeliverer, generatePhone } from './accounts';
import { callApi, runTask } from './api';
import { readHandoverCode } from './sms';
import type { Store } from './stores';

const HOUR_MS = 3_600_000;

type TimeWindow = { windowStart: string; windowEnd: string };

/** The body of `POST /store/deliveries`. */
export type OrderFields = TimeWindow & {
  orderRef: string;
  recipientName: string;
  recipientPhone: string;
  address: string;
  postalCode: string;
  town: string;
  bags: number;
  weightClass: 'heavy' | 'light' | 'medium';
  tipCents: number;
  retailerNotes?: string;
  accessNotes?: string;
  requiresAgeCheck?: boolean;
  lat?: number;
  lon?: number;
};

export type Order = OrderFields & { id: string };

type BookedStatus = 'booked' | 'collected' | 'delivered' | 'failed' | 'ready';

type OrderOptions = Partial<OrderFields> & {
  store: Store;
  status?: BookedStatus | 'cancelled' | 'expired' | 'open';
  /** Books the order. Defaults to a new deliverer. */
  deliverer?: Account;
  routeId?: string;
};

/** Returns a two-hour window that starts `hourOffset` hours after the current full hour. */
export function createWindow(hourOffset: number): TimeWindow {
  const start = (Math.floor(Date.now() / HOUR_MS) + hourOffset) * HOUR_MS;
  return {
    windowStart: new Date(start).toISOString(),
    windowEnd: new Date(start + 2 * HOUR_MS).toISOString(),
  };
}

/** Overwrites the window without validation, so it can be in the past. */
export async function setOrderWindow(order: { id: string }, window: TimeWindow): Promise<void> {
  await callApi('PUT', `/e2e/deliveries/${order.id}/window`, { body: window });
}

async function publishOrder(store: Store, fields: Partial<OrderFields>): Promise<Order> {
  const body: OrderFields = {
    orderRef: String(randomInt(100_000, 1_000_000)),
    recipientName: 'Léa Moreau',
    recipientPhone: generatePhone(),
    address: '8 rue des Tilleuls',
    postalCode: store.area.dropOff.postalCode,
    town: store.area.dropOff.town,
    bags: 3,
    weightClass: 'medium',
    tipCents: 600,
    ...createWindow(1),
    ...fields,
  };
  const { id } = await callApi<{ id: string }>('POST', '/store/deliveries', {
    account: store.staff,
    body,
  });
  return { ...body, id };
}

async function advanceOrder(
  order: Order,
  options: { store: Store; status: BookedStatus; deliverer: Account; routeId?: string },
): Promise<void> {
  const { store, status, deliverer, routeId } = options;
  const postAsDeliverer = (action: string, body: object = {}): Promise<void> =>
    callApi('POST', `/deliveries/${order.id}/${action}`, { account: deliverer, body });

  await postAsDeliverer('book', { routeId });
  if (status === 'booked') return;
  await callApi('POST', `/store/deliveries/${order.id}/ready`, { account: store.staff });
  if (status === 'ready') return;
  await postAsDeliverer('collect');
  if (status === 'failed') await postAsDeliverer('problems', { problemType: 'recipient_absent' });
  if (status === 'delivered') {
    await postAsDeliverer('handover', { code: await readHandoverCode(order.recipientPhone) });
  }
}

/** Publishes an order and takes it to `status` through the public API. */
export async function createOrder(options: OrderOptions): Promise<Order> {
  const { store, status = 'open', deliverer, routeId, ...fields } = options;
  const order = await publishOrder(store, fields);

  if (status === 'cancelled') {
    await callApi('POST', `/store/deliveries/${order.id}/cancel`, { account: store.staff });
  } else if (status === 'expired') {
    const pastWindow = createWindow(-3);
    await setOrderWindow(order, pastWindow);
    await runTask('cabas.fulfillment.tasks.expire_open_deliveries');
    return { ...order, ...pastWindow };
  } else if (status !== 'open') {
    await advanceOrder(order, {
      store,
      status,
      deliverer: deliverer ?? (await createDeliverer()),
      routeId,
    });
  }
  return order;
}
