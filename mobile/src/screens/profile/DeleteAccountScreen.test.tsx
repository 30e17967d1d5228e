import { fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies, mockApi, renderScreen } from '../../../test';
import type { Schema } from '../../services/api';

import { DeleteAccountScreen } from './DeleteAccountScreen';

function mockBlockers(blockers: Partial<Schema<'DeletionBlockers'>>): void {
  mockApi
    .onGet('/account/deletion-blockers')
    .reply(200, { activeDeliveries: [], balanceCents: 0, ...blockers });
}

async function submitPassword(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Password'), 'correct-horse-42');
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
}

test('opens the delivery that blocks the deletion', async () => {
  mockBlockers({ activeDeliveries: [{ id: 'id-1', orderRef: '48213', storeName: 'Bellevue' }] });
  const { getCurrentRoute } = renderScreen(DeleteAccountScreen);

  fireEvent.press(await screen.findByRole('button', { name: /Order 48213/ }));

  expect(getCurrentRoute()).toEqual({ name: 'ActiveDelivery', params: { deliveryId: 'id-1' } });
});

test('ends the session once the account is deleted', async () => {
  mockBlockers({});
  mockApi.onDelete('/account').reply(204);
  const { getSession } = renderScreen(DeleteAccountScreen);

  await submitPassword();
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));

  await screen.findByText('Your account is deleted');
  expect(getSession().user).toBeNull();
});

test('forfeits the balance only after a warning that names the amount', async () => {
  mockBlockers({ balanceCents: 1240 });
  mockApi.onDelete('/account').reply(204);
  renderScreen(DeleteAccountScreen);

  await submitPassword();
  await screen.findByText('Give up €12.40?');
  expect(getRequestBodies('delete', '/account')).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Give it up and delete' }));

  await screen.findByText('Your account is deleted');
  expect(getRequestBodies('delete', '/account')).toMatchObject([{ forfeitBalance: true }]);
});

test('warns about a balance that arrived after the screen was loaded', async () => {
  mockBlockers({});
  mockApi.onDelete('/account').reply(409, { code: 'balance_not_empty', message: 'Not empty.' });
  renderScreen(DeleteAccountScreen);

  await submitPassword();
  mockBlockers({ balanceCents: 500 });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText('Your wallet still holds €5.00')).toBeOnTheScreen();
  expect(getRequestBodies('delete', '/account')).toMatchObject([{ forfeitBalance: false }]);
});
