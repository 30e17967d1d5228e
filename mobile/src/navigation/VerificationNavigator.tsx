import type { ReactElement } from 'react';

import { VerifyPhoneScreen } from '../screens/auth/VerifyPhoneScreen';
import { legalScreens } from '../screens/legal/screens';

import { ScreenStack } from './ScreenStack';

const screens = { VerifyPhone: VerifyPhoneScreen, ...legalScreens };

export function VerificationNavigator(): ReactElement {
  return <ScreenStack screens={screens} />;
}
