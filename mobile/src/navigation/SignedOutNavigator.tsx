import type { ReactElement } from 'react';

import { authScreens } from '../screens/auth/screens';
import { legalScreens } from '../screens/legal/screens';

import { ScreenStack } from './ScreenStack';

const screens = { ...authScreens, ...legalScreens };

export function SignedOutNavigator(): ReactElement {
  return <ScreenStack screens={screens} />;
}
