import type { ReactElement } from 'react';

import { agentScreens } from '../screens/agent/screens';

import { AgentTabs } from './AgentTabs';
import { signedInScreens } from './signedInScreens';
import { ScreenStack } from './ScreenStack';

const screens = { AgentTabs, ...agentScreens, ...signedInScreens };

export function AgentNavigator(): ReactElement {
  return <ScreenStack screens={screens} />;
}
