import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, mockApi, renderScreen } from '../../../test';
import { buildBadge, buildDashboard } from '../../../test/rewards';
import type { Dashboard } from '../../hooks/queries/rewards';

import { DashboardScreen } from './DashboardScreen';

// The chart never clears its timer, which would fire after this file's environment is torn down.
jest.useFakeTimers({ advanceTimers: true });

function renderDashboard(overrides: Partial<Dashboard> = {}) {
  mockApi.onGet('/dashboard').reply(200, buildDashboard(overrides));
  mockApi.onGet('/badges').reply(200, buildPage([buildBadge()]));
  return renderScreen(DashboardScreen);
}

test('shows every figure', async () => {
  renderDashboard();

  for (const figure of ['48', '€296.50', '4.9', '75%', '2']) {
    expect(await screen.findByText(figure)).toBeOnTheScreen();
  }
});

test('describes the monthly chart to screen readers', async () => {
  renderDashboard();

  expect(await screen.findByLabelText('December €47.00, January €65.50')).toBeOnTheScreen();
});

test('says that there is no rating before the first one', async () => {
  renderDashboard({ averageRating: null });

  expect(await screen.findByText('No rating yet')).toBeOnTheScreen();
});

test('offers to find a delivery instead of Share to a user with no data', async () => {
  renderDashboard({ deliveryCount: 0, totalEarnedCents: 0 });

  expect(await screen.findByRole('button', { name: 'Find a delivery' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('opens Badges from the badge row', async () => {
  const { getCurrentRoute } = renderDashboard();

  fireEvent.press(await screen.findByRole('button', { name: 'Badges, 1 of 1' }));

  expect(getCurrentRoute().name).toBe('Badges');
});

test('passes the image card to the share sheet', async () => {
  const { device } = renderDashboard();

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  await waitFor(() =>
    expect(device.sharing.shareView).toHaveBeenCalledWith({ current: expect.anything() }),
  );
});

test('shows an error when sharing fails', async () => {
  const { device } = renderDashboard();
  jest.mocked(device.sharing.shareView).mockRejectedValue(new Error('Capture failed.'));

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(await screen.findByText(/^Sharing is not available/)).toBeOnTheScreen();
});
