import type { ScreenGroup } from '../../navigation/types';

import { BadgesScreen } from './BadgesScreen';
import { DashboardScreen } from './DashboardScreen';
import { ReferralsScreen } from './ReferralsScreen';

export type RewardParamList = {
  Dashboard: undefined;
  Badges: undefined;
  Referrals: undefined;
};

export const rewardScreens: ScreenGroup<RewardParamList> = {
  Dashboard: DashboardScreen,
  Badges: BadgesScreen,
  Referrals: ReferralsScreen,
};
