import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/colors';
import type { Schema } from '../../services/api';
import { Pill } from '../ui';

export type DeliveryStatus = Schema<'DelivererDelivery'>['status'];

export const STATUS_APPEARANCES: Record<DeliveryStatus, { tone: Tone; icon: LucideIcon }> = {
  open: { tone: 'warning', icon: Hourglass },
  booked: { tone: 'primary', icon: CalendarCheck },
  ready: { tone: 'success', icon: Check },
  collected: { tone: 'accent', icon: Car },
  delivered: { tone: 'success', icon: PackageCheck },
  failed: { tone: 'error', icon: TriangleAlert },
  cancelled: { tone: 'neutral', icon: Ban },
  expired: { tone: 'neutral', icon: TimerOff },
};

export function DeliveryStatusPill({ status }: { status: DeliveryStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`deliveries.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
