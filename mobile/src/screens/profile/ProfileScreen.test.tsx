import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, renderScreen } from '../../../test';

import { ProfileScreen } from './ProfileScreen';

test('shows the rating and the delivery count below the name', async () => {
  mockApi.onGet('/dashboard').reply(200, { averageRating: 4.9, deliveryCount: 48 });
  renderScreen(ProfileScreen);

  expect(await screen.findByText('4.9 · 48 deliveries')).toBeOnTheScreen();
});

test('shows a suspended deliverer the reason', async () => {
  renderScreen(ProfileScreen, { user: { status: 'suspended', suspensionReason: 'Two no-shows' } });

  expect(await screen.findByText(/Two no-shows/)).toBeOnTheScreen();
});

test('shows an agent none of the rows of a deliverer', async () => {
  renderScreen(ProfileScreen, { user: { role: 'agent' } });

  await screen.findByText('Support team');

  expect(screen.queryByText(/Dashboard|Badges|referrals|Delete account/)).toBeNull();
});

test('logs out after a confirmation', async () => {
  const { getSession } = renderScreen(ProfileScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Log out' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, log out' }));

  await waitFor(() => expect(getSession().user).toBeNull());
});

test('switches to French from the language sheet', async () => {
  renderScreen(ProfileScreen);

  fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));

  expect(await screen.findByText('Mon profil')).toBeOnTheScreen();
});
