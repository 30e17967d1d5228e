import type { Badge, Dashboard } from '../src/hooks/queries/rewards';

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    joinedOn: '2026-03-14',
    deliveryCount: 48,
    totalEarnedCents: 29650,
    averageRating: 4.9,
    routeSharePercent: 75,
    lateCancellationCount: 2,
    monthlyEarnings: [
      { month: '2026-12-01', earnedCents: 4700 },
      { month: '2027-01-01', earnedCents: 6550 },
    ],
    ...overrides,
  };
}

/** An earned badge that has not been celebrated yet. */
export function buildBadge(overrides: Partial<Badge> = {}): Badge {
  return {
    code: 'first_delivery',
    target: 1,
    progress: 1,
    earnedAt: '2026-03-15T17:00:00Z',
    celebratedAt: null,
    ...overrides,
  };
}
