import type { Badge } from '../../hooks/queries/rewards';

export function isAwaitingCelebration(badge: Badge): boolean {
  return badge.earnedAt !== null && badge.celebratedAt === null;
}

export function countEarnedBadges(badges: Badge[]): number {
  return badges.filter((badge) => badge.earnedAt !== null).length;
}
