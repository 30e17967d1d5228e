import { screen } from '@testing-library/react-native';

import { mockApi, renderScreen } from '../../../test';
import { BANK_ACCOUNT, buildWithdrawal } from '../../../test/walletRecords';

import { TransferStatusScreen } from './TransferStatusScreen';

const SENT_AT = '2026-03-10T13:00:00Z';
const SETTLED_AT = '2026-03-12T09:00:00Z';

test.each([
  ['pending', null, null, 'Transfer pending', 'Sending to the bank'],
  ['pending', SENT_AT, null, 'Transfer pending', 'Sent to the bank'],
  ['paid', SENT_AT, SETTLED_AT, 'Transfer paid', 'Paid into your account'],
  ['failed', SENT_AT, SETTLED_AT, 'The amount is back in your wallet', 'Refused by the bank'],
] as const)(
  'shows the stage of a %s transfer (sentAt %s, settledAt %s)',
  async (status, sentAt, settledAt, expectedTitle, expectedStage) => {
    const payout = { maskedIban: BANK_ACCOUNT.maskedIban, sentAt, settledAt };
    mockApi.onGet('/wallet/transactions/1').reply(200, buildWithdrawal({ status, payout }));

    renderScreen(TransferStatusScreen, { params: { transactionId: '1' } });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedStage)).toBeOnTheScreen();
  },
);
