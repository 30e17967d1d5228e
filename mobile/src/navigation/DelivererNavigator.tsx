import type { ReactElement } from 'react';

import { deliveryScreens } from '../screens/deliveries/screens';
import { rewardScreens } from '../screens/rewards/screens';
import { routeScreens } from '../screens/routes/screens';
import { walletScreens } from '../screens/wallet/screens';

import { DelivererEffects } from './DelivererEffects';
import { DelivererTabs } from './DelivererTabs';
import { ScreenStack } from './ScreenStack';
import { signedInScreens } from './signedInScreens';

const screens = {
  DelivererTabs,
  ...deliveryScreens,
  ...rewardScreens,
  ...routeScreens,
  ...walletScreens,
  ...signedInScreens,
};

export function DelivererNavigator(): ReactElement {
  return (
    <>
      <ScreenStack screens={screens} />
      <DelivererEffects />
    </>
  );
}
