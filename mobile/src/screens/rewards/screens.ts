import type { BadgeCode } from '../../hooks/queries/rewards';
import type { ScreenGroup } from '../../navigation/types';

import { BadgesScreen } from './BadgesScreen';
import { DashboardScreen } from './DashboardScreen';
import { EarnedBadgeScreen } from './EarnedBadgeScreen';
import { ReferralsScreen } from './ReferralsScreen';

export type RewardParamList = {
  Dashboard: undefined;
  Badges: undefined;
  EarnedBadge: { code: BadgeCode };
  Referrals: undefined;
};

export const rewardScreens: ScreenGroup<RewardParamList> = {
  Dashboard: DashboardScreen,
  Badges: BadgesScreen,
  EarnedBadge: EarnedBadgeScreen,
  Referrals: ReferralsScreen,
};
