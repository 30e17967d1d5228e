import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, getRequestBodies, mockApi, renderScreen } from '../../../test';
import { buildBadge } from '../../../test/rewards';
import type { Badge } from '../../hooks/queries/rewards';

import { BadgesScreen } from './BadgesScreen';
import { EarnedBadgeScreen } from './EarnedBadgeScreen';
import { NewBadgeBanner } from './NewBadgeBanner';

const newBadge = buildBadge();
const celebratedBadge = buildBadge({ code: 'first_route', celebratedAt: '2026-03-15T18:00:00Z' });
const lockedBadge = buildBadge({ code: '50_deliveries', target: 50, progress: 48, earnedAt: null });

function mockBadges(badges: Badge[]) {
  mockApi.onGet('/badges').reply(200, buildPage(badges));
}

function getCelebrationBodies() {
  return getRequestBodies('post', '/badges/celebrations');
}

beforeEach(() => {
  mockApi.onPost('/badges/celebrations').reply(204);
});

describe('Badges', () => {
  test('shows the condition and the progress of a locked badge', async () => {
    mockBadges([lockedBadge]);
    renderScreen(BadgesScreen);

    expect(await screen.findByText('Make 50 deliveries')).toBeOnTheScreen();
    expect(screen.getByText('48 of 50')).toBeOnTheScreen();
  });

  test('opens an earned badge when it is pressed', async () => {
    mockBadges([celebratedBadge]);
    const { getCurrentRoute } = renderScreen(BadgesScreen);

    fireEvent.press(await screen.findByRole('button', { name: /^First route, earned/ }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'EarnedBadge',
      params: { code: 'first_route' },
    });
  });

  test('opens the celebration of a new badge without a press', async () => {
    mockBadges([celebratedBadge, newBadge]);
    const { getCurrentRoute } = renderScreen(BadgesScreen);

    await waitFor(() => expect(getCurrentRoute().params).toEqual({ code: 'first_delivery' }));
  });
});

describe('the celebration', () => {
  test('is recorded for a new badge', async () => {
    mockBadges([newBadge]);
    renderScreen(EarnedBadgeScreen, { params: { code: 'first_delivery' } });

    await waitFor(() => expect(getCelebrationBodies()).toEqual([{ codes: ['first_delivery'] }]));
  });

  test('is not recorded again for a celebrated badge', async () => {
    mockBadges([celebratedBadge]);
    renderScreen(EarnedBadgeScreen, { params: { code: 'first_route' } });

    await screen.findByRole('heading', { name: 'First route' });

    expect(getCelebrationBodies()).toEqual([]);
  });
});

describe('the new badge banner', () => {
  test('opens the celebration of the badge that is new', async () => {
    mockBadges([lockedBadge, celebratedBadge, newBadge]);
    const { getCurrentRoute } = renderScreen(NewBadgeBanner);

    fireEvent.press(await screen.findByText('First delivery'));

    expect(getCurrentRoute().params).toEqual({ code: 'first_delivery' });
  });

  test('records the celebration when it is dismissed', async () => {
    mockBadges([newBadge]);
    renderScreen(NewBadgeBanner);

    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

    await waitFor(() => expect(getCelebrationBodies()).toEqual([{ codes: ['first_delivery'] }]));
  });

  test('closes even when the server is unreachable', async () => {
    mockBadges([newBadge]);
    mockApi.onPost('/badges/celebrations').networkError();
    renderScreen(NewBadgeBanner);

    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

    await waitFor(() => expect(getCelebrationBodies()).toHaveLength(1));
    expect(screen.queryByText('First delivery')).toBeNull();
  });
});
