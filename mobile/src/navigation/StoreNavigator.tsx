import type { ReactElement } from 'react';

import { storeScreens } from '../screens/store/screens';

import { ScreenStack } from './ScreenStack';
import { StoreTabs } from './StoreTabs';
import { signedInScreens } from './signedInScreens';

const screens = { StoreTabs, ...storeScreens, ...signedInScreens };

export function StoreNavigator(): ReactElement {
  return <ScreenStack screens={screens} />;
}
