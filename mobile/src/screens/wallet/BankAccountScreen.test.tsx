import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, mockApi, renderScreen } from '../../../test';
import { buildWallet } from '../../../test/walletRecords';

import { BankAccountScreen } from './BankAccountScreen';

const BANK_ACCOUNT_PATH = '/wallet/bank-account';

test('groups a pasted IBAN by four characters on blur', async () => {
  mockApi.onGet('/wallet').reply(200, buildWallet({ bankAccount: null }));
  renderScreen(BankAccountScreen);
  const ibanInput = await screen.findByLabelText('IBAN');

  fireEvent.changeText(ibanInput, 'iban : de89-370400440532013000');
  fireEvent(ibanInput, 'blur');

  expect(await screen.findByDisplayValue('DE89 3704 0044 0532 0130 00')).toBeOnTheScreen();
});

test("shows the server's reason for refusing an IBAN", async () => {
  const message = 'We can only pay accounts in the SEPA zone.';
  mockApi.onGet('/wallet').reply(200, buildWallet({ bankAccount: null }));
  mockApi
    .onPut(BANK_ACCOUNT_PATH)
    .reply(422, { code: 'invalid_input', message: 'Invalid', fieldErrors: { iban: [message] } });
  renderScreen(BankAccountScreen);

  fireEvent.changeText(await screen.findByLabelText('Account holder’s full name'), 'Camille');
  fireEvent.changeText(screen.getByLabelText('IBAN'), 'TN5910006035183598478831');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('requires the password to replace an account', async () => {
  mockApi.onGet('/wallet').reply(200, buildWallet());
  renderScreen(BankAccountScreen);

  fireEvent.changeText(await screen.findByLabelText('IBAN'), 'DE89370400440532013000');
  fireEvent.press(screen.getByRole('button', { name: 'Replace my account' }));

  expect(await screen.findByText('Enter your password.')).toBeOnTheScreen();
  expect(getRequests('put', BANK_ACCOUNT_PATH)).toEqual([]);
});
