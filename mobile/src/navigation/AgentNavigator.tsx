import type { ReactElement } from 'react';

import { agentScreens } from '../screens/agent/screens';

import { AgentTabs } from './AgentTabs';
import { ScreenStack } from './ScreenStack';
import { signedInScreens } from './signedInScreens';

const screens = { AgentTabs, ...agentScreens, ...signedInScreens };

export function AgentNavigator(): ReactElement {
  return <ScreenStack screens={screens} />;
}
