import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text, TimelineItem } from '../../components/ui';
import type { Tone } from '../../constants/colors';
import type { Transaction } from '../../hooks/queries/wallet';
import { formatDateTime } from '../../utils/dates';

type Stage = { title: string; detail: string; icon: LucideIcon; tone: Tone };

function buildDoneStage(title: string, time: string): Stage {
  return { title, detail: formatDateTime(time), icon: Check, tone: 'success' };
}

export function TransferStages({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const sentAt = transaction.payout?.sentAt;
  const settledAt = transaction.payout?.settledAt;

  function buildSendStage(): Stage {
    if (sentAt) return buildDoneStage(t('wallet.stages.sent'), sentAt);
    return {
      title: t('wallet.stages.sending'),
      detail: t('wallet.stages.sendingDetail'),
      icon: Send,
      tone: 'primary',
    };
  }

  function buildResultStage(): Stage {
    if (!settledAt) {
      return {
        title: t('wallet.stages.paying'),
        detail: t('wallet.stages.payingDetail'),
        icon: Landmark,
        tone: sentAt ? 'primary' : 'neutral',
      };
    }
    if (transaction.status === 'paid') return buildDoneStage(t('wallet.stages.paid'), settledAt);
    return { ...buildDoneStage(t('wallet.stages.failed'), settledAt), icon: X, tone: 'error' };
  }

  const stages = [
    buildDoneStage(t('wallet.stages.requested'), transaction.createdAt),
    buildSendStage(),
    buildResultStage(),
  ];

  return (
    <View role="list">
      {stages.map(({ title, detail, icon, tone }, index) => {
        const isLast = index === stages.length - 1;
        const connector = tone === 'success' ? 'done' : 'plain';
        return (
          <TimelineItem
            key={title}
            marker={<IconTile icon={icon} tone={tone} size={36} round solid={tone === 'primary'} />}
            connector={isLast ? 'none' : connector}
          >
            <Text variant="bodyStrong" tone={tone === 'neutral' ? 'secondary' : 'default'}>
              {title}
            </Text>
            <Text variant="small" tone="secondary">
              {detail}
            </Text>
          </TimelineItem>
        );
      })}
    </View>
  );
}
