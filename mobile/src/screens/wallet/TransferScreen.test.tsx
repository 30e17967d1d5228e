import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildUser,
  getRequestBodies,
  getRequests,
  goOffline,
  mockApi,
  pressButton,
  renderScreen,
} from '../../../test';
import { buildWallet, buildWithdrawal } from '../../../test/walletRecords';
import { activateAccountStorage } from '../../services/accountStorage';

import { TransferScreen } from './TransferScreen';

const WITHDRAWALS_PATH = '/wallet/withdrawals';
const UNCONFIRMED_WARNING = /We could not confirm your transfer of €5.00/;

async function submitAmount(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Amount'), text);
  await pressButton('Continue');
}

async function sendTransfer(text: string): Promise<void> {
  await submitAmount(text);
  await pressButton('Confirm the transfer');
}

/** Mounts the screen with a new query cache, as a restart of the app does. */
function restartApp(): void {
  screen.unmount();
  renderScreen(TransferScreen);
}

function countIdempotencyKeys(): number {
  const requests = getRequests('post', WITHDRAWALS_PATH);
  return new Set(requests.map(({ headers }): unknown => headers?.['Idempotency-Key'])).size;
}

afterEach(() => jest.restoreAllMocks());

beforeEach(async () => {
  await activateAccountStorage(buildUser().id);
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

describe('after a lost response', () => {
  beforeEach(async () => {
    mockApi.onPost(WITHDRAWALS_PATH).reply(502);
    renderScreen(TransferScreen);
    await sendTransfer('5');
    await screen.findByText(UNCONFIRMED_WARNING);
    mockApi.onPost(WITHDRAWALS_PATH).reply(201, buildWithdrawal());
  });

  test('shows the warning again after a restart', async () => {
    restartApp();

    expect(await screen.findByText(UNCONFIRMED_WARNING)).toBeOnTheScreen();
  });

  test('says in the confirmation that the same amount is a retry', async () => {
    await submitAmount('5');

    expect(await screen.findByText('Retry your transfer of €5.00?')).toBeOnTheScreen();
  });

  test('repeats the idempotency key after a restart', async () => {
    restartApp();

    await sendTransfer('5');

    expect(getRequests('post', WITHDRAWALS_PATH)).toHaveLength(2);
    expect(countIdempotencyKeys()).toBe(1);
  });

  test('keeps the warning when another amount is refused', async () => {
    mockApi.onPost(WITHDRAWALS_PATH).reply(409, { code: 'insufficient_balance', message: 'No.' });
    await sendTransfer('9');

    restartApp();

    expect(await screen.findByText(UNCONFIRMED_WARNING)).toBeOnTheScreen();
  });

  test('uses a new key for another amount', async () => {
    await sendTransfer('6');

    expect(countIdempotencyKeys()).toBe(2);
  });

  test('uses a new key for the same amount once the retry has succeeded', async () => {
    await sendTransfer('5');
    restartApp();

    await sendTransfer('5');

    expect(countIdempotencyKeys()).toBe(2);
  });

  test('uses a new key for the same amount after 24 hours', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 60 * 60 * 1000);
    restartApp();

    await sendTransfer('5');

    expect(countIdempotencyKeys()).toBe(2);
  });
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
