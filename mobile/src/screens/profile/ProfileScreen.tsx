import type { ReactElement } from 'react';

import { useUser } from '../../context/SessionContext';

import { AgentProfile } from './AgentProfile';
import { DelivererProfile } from './DelivererProfile';

export function ProfileScreen(): ReactElement {
  return useUser().role === 'deliverer' ? <DelivererProfile /> : <AgentProfile />;
}
