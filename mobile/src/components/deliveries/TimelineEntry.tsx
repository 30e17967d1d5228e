import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/colors';
import type { Schema } from '../../services/api';
import { formatDateTime } from '../../utils/dates';
import { IconTile, Text, TimelineItem } from '../ui';

import { STATUS_APPEARANCES } from './DeliveryStatusPill';
import { PROBLEM_TYPES } from './problemTypes';

export type DeliveryEvent = Schema<'DeliveryEvent'>;

const EVENT_APPEARANCES: Record<DeliveryEvent['type'], { tone: Tone; icon: LucideIcon }> = {
  ...STATUS_APPEARANCES,
  published: { tone: 'primary', icon: Megaphone },
  edited: { tone: 'neutral', icon: Pencil },
  tip_raised: { tone: 'primary', icon: HandCoins },
  released: { tone: 'warning', icon: UserMinus },
  problem_reported: { tone: 'warning', icon: MessageCircleWarning },
  handover_locked: { tone: 'error', icon: Lock },
  handover_unlocked: { tone: 'primary', icon: LockOpen },
  returned: { tone: 'neutral', icon: Undo2 },
  republished: { tone: 'primary', icon: Repeat },
};

type TimelineEntryProps = { event: DeliveryEvent; timeZone?: string; isLast: boolean };

export function TimelineEntry({ event, timeZone, isLast }: TimelineEntryProps): ReactElement {
  const { t } = useTranslation();
  const problemType = PROBLEM_TYPES.find((type) => type === event.reason);
  const reason = problemType ? t(`deliveries.problem.${problemType}.title`) : event.reason;
  const actor =
    event.actorRole === 'agent'
      ? t('deliveries.timeline.agent', { name: event.actorName })
      : event.actorName;

  return (
    <TimelineItem
      marker={<IconTile {...EVENT_APPEARANCES[event.type]} size={32} round />}
      connector={isLast ? 'none' : 'plain'}
    >
      <Text variant="smallStrong">{t(`deliveries.timeline.event.${event.type}`)}</Text>
      <Text variant="caption" tone="secondary">
        {[formatDateTime(event.createdAt, timeZone), actor].filter(Boolean).join(' · ')}
      </Text>
      {reason ? <Text variant="small">{reason}</Text> : null}
    </TimelineItem>
  );
}
