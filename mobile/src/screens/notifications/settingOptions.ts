import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Tone } from '../../constants/colors';
import type { PushSettings } from '../../hooks/queries/notifications';
import type { User } from '../../services/sessionStorage';

export type SettingOption = {
  category: keyof PushSettings;
  /** The key of its texts under `notifications.settings`. */
  textKey: keyof PushSettings | 'orders' | 'requests';
  icon: LucideIcon;
  tone: Tone;
};

export const SETTING_OPTIONS_BY_ROLE: Record<User['role'], SettingOption[]> = {
  deliverer: [
    { category: 'deliveries', textKey: 'deliveries', icon: Package, tone: 'primary' },
    { category: 'routes', textKey: 'routes', icon: Route, tone: 'accent' },
    { category: 'wallet', textKey: 'wallet', icon: Wallet, tone: 'success' },
    { category: 'rewards', textKey: 'rewards', icon: Award, tone: 'warning' },
    { category: 'support', textKey: 'support', icon: MessageCircle, tone: 'primary' },
  ],
  retailer_staff: [
    { category: 'deliveries', textKey: 'orders', icon: ClipboardList, tone: 'primary' },
    { category: 'support', textKey: 'support', icon: MessageCircle, tone: 'accent' },
  ],
  agent: [{ category: 'support', textKey: 'requests', icon: MessageCircle, tone: 'primary' }],
};
