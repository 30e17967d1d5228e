import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

import type { Tone } from '../../constants/colors';
import type { AccountAction, DeliveryAction } from '../../hooks/queries/agent';

export type AgentAction = AccountAction | DeliveryAction;

export const ACTION_APPEARANCES: Record<AgentAction, { icon: LucideIcon; tone: Tone }> = {
  unlock: { icon: LockOpen, tone: 'primary' },
  complete: { icon: PackageCheck, tone: 'success' },
  fail: { icon: PackageX, tone: 'error' },
  release: { icon: Undo2, tone: 'warning' },
  cancel: { icon: Ban, tone: 'error' },
  suspend: { icon: UserX, tone: 'error' },
  reinstate: { icon: UserCheck, tone: 'success' },
};
