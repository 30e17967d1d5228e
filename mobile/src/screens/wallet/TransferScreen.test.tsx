import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getRequestBodies,
  getRequests,
  goOffline,
  mockApi,
  pressButton,
  renderScreen,
} from '../../../test';
import { buildWallet, buildWithdrawal } from '../../../test/walletRecords';

import { TransferScreen } from './TransferScreen';

const WITHDRAWALS_PATH = '/wallet/withdrawals';

async function submitAmount(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Amount'), text);
  await pressButton('Continue');
}

beforeEach(() => {
  mockApi.onGet('/wallet').reply(200, buildWallet({ balanceCents: 1240 }));
  mockApi.onPost(WITHDRAWALS_PATH).reply(201, buildWithdrawal());
});

test.each([
  ['8,20', 820],
  ['8.20', 820],
  ['8,2', 820],
  [' 8 € ', 800],
])('sends "%s" as %i cents', async (text, amountCents) => {
  renderScreen(TransferScreen);

  await submitAmount(text);
  await pressButton('Confirm the transfer');

  expect(getRequestBodies('post', WITHDRAWALS_PATH)).toEqual([{ amountCents }]);
});

test.each([
  ['0', 'The amount must be more than zero.'],
  ['-1', 'The amount must be more than zero.'],
  ['1,234', 'Use at most two decimals, such as 8.20.'],
  ['12.41', 'You can transfer up to €12.40.'],
])('refuses "%s" with the reason', async (text, expectedMessage) => {
  renderScreen(TransferScreen);

  await submitAmount(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequests('post', WITHDRAWALS_PATH)).toEqual([]);
});

test('fills in the whole balance from the shortcut', async () => {
  renderScreen(TransferScreen);

  await pressButton('Transfer all');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.40');
});

test('opens the transfer status when the withdrawal succeeds', async () => {
  const { getCurrentRoute } = renderScreen(TransferScreen);

  await submitAmount('5');
  await pressButton('Confirm the transfer');

  await waitFor(() => expect(getCurrentRoute().name).toBe('TransferStatus'));
});

test('sends nothing when the confirmation is cancelled', async () => {
  renderScreen(TransferScreen);

  await submitAmount('5');
  await pressButton('Cancel');

  expect(getRequests('post', WITHDRAWALS_PATH)).toEqual([]);
});

test('asks for one confirmation after a double tap', async () => {
  renderScreen(TransferScreen);
  fireEvent.changeText(await screen.findByLabelText('Amount'), '5');
  const continueButton = screen.getByRole('button', { name: 'Continue' });

  fireEvent.press(continueButton);
  fireEvent.press(continueButton);
  await pressButton('Confirm the transfer');

  expect(screen.queryByText('Transfer €5.00?')).toBeNull();
  expect(getRequests('post', WITHDRAWALS_PATH)).toHaveLength(1);
});

test('repeats the idempotency key when a lost response has emptied the balance', async () => {
  renderScreen(TransferScreen);
  await submitAmount('12.40');
  mockApi.onPost(WITHDRAWALS_PATH).reply(502);
  mockApi.onGet('/wallet').reply(200, buildWallet({ balanceCents: 0 }));
  await pressButton('Confirm the transfer');
  await screen.findByText('€0.00');

  await pressButton('Continue');
  await pressButton('Confirm the transfer');

  const [firstKey, secondKey] = getRequests('post', WITHDRAWALS_PATH).map(
    ({ headers }): unknown => headers?.['Idempotency-Key'],
  );
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test("shows the server's refusal", async () => {
  const message = 'The available balance is only €2.00.';
  mockApi
    .onPost(WITHDRAWALS_PATH)
    .reply(409, { code: 'insufficient_balance', message, fieldErrors: { amountCents: [message] } });
  renderScreen(TransferScreen);

  await submitAmount('5');
  await pressButton('Confirm the transfer');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('disables Continue when offline', async () => {
  renderScreen(TransferScreen);
  const continueButton = await screen.findByRole('button', { name: 'Continue' });

  goOffline();

  expect(continueButton).toBeDisabled();
});

test('leads to the bank account form when no IBAN is stored', async () => {
  mockApi.onGet('/wallet').reply(200, buildWallet({ bankAccount: null }));
  const { getCurrentRoute } = renderScreen(TransferScreen);

  await pressButton('Add my bank account');

  expect(getCurrentRoute().name).toBe('BankAccount');
});
