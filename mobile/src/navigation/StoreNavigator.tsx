import type { ReactElement } from 'react';

import { storeScreens } from '../screens/store/screens';

import { StoreTabs } from './StoreTabs';
import { signedInScreens } from './signedInScreens';
import { ScreenStack } from './ScreenStack';

const screens = { StoreTabs, ...storeScreens, ...signedInScreens };

export function StoreNavigator(): ReactElement {
  return <ScreenStack screens={screens} />;
}
