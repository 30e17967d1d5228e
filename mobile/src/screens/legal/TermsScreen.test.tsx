import { screen } from '@testing-library/react-native';

import { mockApi, renderScreen } from '../../../test';

import { TermsScreen } from './TermsScreen';

test('names the operator that the server is configured with', async () => {
  mockApi
    .onGet('/operator')
    .reply(200, { name: 'Ouest SAS', address: 'Nantes', email: 'contact@example.com' });
  renderScreen(TermsScreen, { user: null });

  expect(await screen.findByText('Ouest SAS')).toBeOnTheScreen();
});

test('shows the terms when the operator cannot be loaded', async () => {
  mockApi.onGet('/operator').networkError();
  renderScreen(TermsScreen, { user: null });

  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.getByText('Who can deliver')).toBeOnTheScreen();
});
