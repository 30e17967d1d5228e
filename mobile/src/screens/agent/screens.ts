import type { AccountAction, DeliveryAction } from '../../hooks/queries/agent';
import type { ScreenGroup } from '../../navigation/types';

import { AccountActionScreen } from './AccountActionScreen';
import { AdjustmentScreen } from './AdjustmentScreen';
import { AgentDeliveryScreen } from './AgentDeliveryScreen';
import { AgentThreadScreen } from './AgentThreadScreen';
import { AgentUserScreen } from './AgentUserScreen';
import { DeliveryActionScreen } from './DeliveryActionScreen';

export type AgentParamList = {
  AgentThread: { threadId: string };
  AgentDelivery: { deliveryId: string };
  DeliveryAction: { deliveryId: string; action: DeliveryAction };
  AgentUser: { userId: string };
  AccountAction: { userId: string; action: AccountAction };
  Adjustment: { userId: string };
};

export const agentScreens: ScreenGroup<AgentParamList> = {
  AgentThread: AgentThreadScreen,
  AgentDelivery: AgentDeliveryScreen,
  DeliveryAction: DeliveryActionScreen,
  AgentUser: AgentUserScreen,
  AccountAction: AccountActionScreen,
  Adjustment: AdjustmentScreen,
};
