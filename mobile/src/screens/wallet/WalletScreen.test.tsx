import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, goOffline, mockApi, renderScreen } from '../../../test';
import { buildWallet, buildWithdrawal } from '../../../test/walletRecords';

import { WalletScreen } from './WalletScreen';

beforeEach(() => {
  mockApi.onGet('/wallet').reply(200, buildWallet({ pendingTipsCents: 750, pendingTipCount: 1 }));
  mockApi.onGet('/wallet/transactions').reply(200, buildPage([buildWithdrawal()]));
});

test('shows the balance, the pending tips and the masked IBAN', async () => {
  renderScreen(WalletScreen);

  expect(await screen.findByText('€12.40')).toBeOnTheScreen();
  expect(screen.getByText('€7.50 pending from 1 delivery')).toBeOnTheScreen();
  expect(screen.getByText('FR76 •••• 0189')).toBeOnTheScreen();
});

test('opens the status of a pressed transfer', async () => {
  const { getCurrentRoute } = renderScreen(WalletScreen);

  fireEvent.press(await screen.findByText('Bank transfer'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'TransferStatus',
    params: { transactionId: 'withdrawal-1' },
  });
});

test('suggests finding a delivery when there is no transaction', async () => {
  mockApi.onGet('/wallet/transactions').reply(200, buildPage([]));

  renderScreen(WalletScreen);

  expect(await screen.findByRole('button', { name: 'Find a delivery' })).toBeOnTheScreen();
});

test('disables Transfer when offline', async () => {
  renderScreen(WalletScreen);
  const transferButton = await screen.findByRole('button', { name: 'Transfer' });

  goOffline();

  expect(transferButton).toBeDisabled();
});
