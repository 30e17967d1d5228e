import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Car from 'lucide-react-native/icons/car';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Route from 'lucide-react-native/icons/route';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Tone } from '../../constants/colors';
import type { Notification } from '../../hooks/queries/notifications';

type KindIcon = { icon: LucideIcon; tone: Tone };

const ICON_BY_KIND: Record<Notification['kind'], KindIcon> = {
  route_alert: { icon: Route, tone: 'primary' },
  order_ready: { icon: PackageCheck, tone: 'success' },
  pickup_reminder: { icon: Clock, tone: 'warning' },
  pickup_confirmed: { icon: Car, tone: 'primary' },
  booking_cancelled: { icon: CircleX, tone: 'error' },
  booking_expired: { icon: Clock, tone: 'error' },
  booking_released: { icon: Undo2, tone: 'neutral' },
  delivery_failed: { icon: TriangleAlert, tone: 'error' },
  handover_unlocked: { icon: KeyRound, tone: 'success' },
  tip_received: { icon: Wallet, tone: 'success' },
  referral_bonus: { icon: Gift, tone: 'accent' },
  wallet_adjusted: { icon: Wallet, tone: 'primary' },
  withdrawal_paid: { icon: Landmark, tone: 'success' },
  withdrawal_failed: { icon: Landmark, tone: 'error' },
  bank_account_changed: { icon: ShieldAlert, tone: 'warning' },
  account_suspended: { icon: ShieldAlert, tone: 'error' },
  account_reinstated: { icon: ShieldCheck, tone: 'success' },
  badge_earned: { icon: Award, tone: 'accent' },
  support_reply: { icon: MessageCircle, tone: 'primary' },
  support_request: { icon: MessageCircle, tone: 'warning' },
  order_booked: { icon: UserCheck, tone: 'primary' },
  order_released: { icon: Undo2, tone: 'warning' },
  order_collected: { icon: Car, tone: 'accent' },
  order_delivered: { icon: PackageCheck, tone: 'success' },
  order_failed: { icon: TriangleAlert, tone: 'error' },
  order_expired: { icon: Clock, tone: 'error' },
  order_cancelled: { icon: CircleX, tone: 'error' },
  order_unbooked: { icon: Clock, tone: 'warning' },
};

export function getKindIcon(kind: Notification['kind']): KindIcon {
  // The fallback is for a kind that a newer server added.
  return ICON_BY_KIND[kind] ?? { icon: Bell, tone: 'primary' };
}
