import {
  type App,
  createDeliverer,
  dropResponses,
  expect,
  holdRequests,
  PASSWORD,
  test,
} from '../support';
import { addBankAccount, createPaidDeliverer, IBAN } from '../support/wallet';

async function openTransfer(app: App): Promise<void> {
  await app.getByRole('tab', { name: 'Wallet' }).click();
  await app.getButton('Transfer').click();
}

async function confirmTransfer(app: App): Promise<void> {
  await app.getButton('Continue').click();
  await app.getButton('Confirm the transfer').click();
}

async function sendFiveEurosAndDropResponse(app: App): Promise<void> {
  await app.getByLabel('Amount').fill('5');
  const restoreResponses = await dropResponses(app, 'POST /wallet/withdrawals');
  await confirmTransfer(app);
  await expect(app.getByText(/We could not confirm your transfer of €5.00/)).toBeVisible();
  restoreResponses();
}

test('withdrawing the whole balance leaves zero and a pending transfer', async ({ openApp }) => {
  const app = await openApp({ account: await createPaidDeliverer(1240) });
  await openTransfer(app);
  await app.getButton('Add my bank account').click();
  await app.getByLabel('Account holder’s full name').fill('Camille Martin');
  await app.getByLabel('IBAN', { exact: true }).fill(IBAN);
  await app.getButton('Save').click();

  await app.getByLabel('Amount').fill('12.40');
  await confirmTransfer(app);
  await expect(app.getByText('Transfer pending')).toBeVisible();
  await app.getButton('Done').click();

  await expect(app.getByTestId('balance')).toHaveText('€0.00');
  await expect(app.getButton(/Bank transfer/)).toContainText('−€12.40Pending');
});

test('retrying after a lost response creates one transfer', async ({ openApp }) => {
  const account = await createPaidDeliverer(1240);
  await addBankAccount(account);
  const app = await openApp({ account });
  await openTransfer(app);
  await sendFiveEurosAndDropResponse(app);

  await confirmTransfer(app);
  await app.getButton('Done').click();

  await expect(app.getByTestId('balance')).toHaveText('€7.40');
  await expect(app.getButton(/Bank transfer/)).toHaveCount(1);
});

test('retrying in a reopened form after a lost response creates one transfer', async ({
  openApp,
}) => {
  const account = await createPaidDeliverer(1240);
  await addBankAccount(account);
  const app = await openApp({ account });
  await openTransfer(app);
  await sendFiveEurosAndDropResponse(app);
  await app.getButton('Back').click();

  await app.getButton('Transfer').click();
  await app.getByLabel('Amount').fill('5');
  await confirmTransfer(app);
  await app.getButton('Done').click();

  await expect(app.getByTestId('balance')).toHaveText('€7.40');
  await expect(app.getButton(/Bank transfer/)).toHaveCount(1);
});

test('a reopened form waits for the transfer that is still being sent', async ({ openApp }) => {
  const account = await createPaidDeliverer(1240);
  await addBankAccount(account);
  const app = await openApp({ account });
  await openTransfer(app);
  await app.getByLabel('Amount').fill('5');
  await holdRequests(app, 'POST /wallet/withdrawals');
  await confirmTransfer(app);

  await app.getButton('Back').click();
  await app.getButton('Transfer').click();

  await expect(app.getButton('Continue')).toBeDisabled();
});

test('replacing the bank account shows the new masked IBAN', async ({ openApp }) => {
  const account = await createDeliverer();
  await addBankAccount(account);
  const app = await openApp({ account });
  await app.getByRole('tab', { name: 'Wallet' }).click();

  await app.getButton(/Bank account FR76/).click();
  await app.getByLabel('IBAN', { exact: true }).fill('de89370400440532013000');
  await app.getByLabel('Current password').fill(PASSWORD);
  await app.getButton('Replace my account').click();

  await expect(app.getButton('Bank account DE89 •••• 3000')).toBeVisible();
});
