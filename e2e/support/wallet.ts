import { type Account, createDeliverer } from './accounts';
import { callApi } from './api';
import { createOrder } from './orders';
import { createStore } from './stores';

export const IBAN = 'FR76 3000 6000 0112 3456 7890 189';

/** Returns a deliverer whose balance is the tip of one delivered order. */
export async function createPaidDeliverer(tipCents: number): Promise<Account> {
  const deliverer = await createDeliverer();
  await createOrder({ store: await createStore(), deliverer, status: 'delivered', tipCents });
  return deliverer;
}

export async function addBankAccount(account: Account): Promise<void> {
  await callApi('PUT', '/wallet/bank-account', {
    account,
    body: { iban: IBAN, holderName: 'Camille Martin' },
  });
}
