import type { ScreenGroup } from '../../navigation/types';

import { AgentThreadScreen } from './AgentThreadScreen';

export type AgentParamList = {
  AgentThread: { threadId: string };
};

export const agentScreens: ScreenGroup<AgentParamList> = {
  AgentThread: AgentThreadScreen,
};
