import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text } from '../../components/ui';
import type { Tone } from '../../constants/colors';
import { createStyles } from '../../context/ThemeContext';
import type { Transaction } from '../../hooks/queries/wallet';
import { formatDateTime } from '../../utils/dates';

type Stage = { title: string; detail: string; icon: LucideIcon; tone: Tone };

function buildDoneStage(title: string, time: string): Stage {
  return { title, detail: formatDateTime(time), icon: Check, tone: 'success' };
}

export function TransferStages({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
        return (
          <View key={title} accessible role="listitem" style={styles.stage}>
            <View style={styles.track}>
              <IconTile icon={icon} tone={tone} size={36} round solid={tone === 'primary'} />
              {!isLast && (
                <View style={[styles.connector, tone === 'success' && styles.doneConnector]} />
              )}
            </View>
            <View style={[styles.texts, !isLast && styles.spacedTexts]}>
              <Text variant="bodyStrong" tone={tone === 'neutral' ? 'secondary' : 'default'}>
                {title}
              </Text>
              <Text variant="small" tone="secondary">
                {detail}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  stage: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.divider },
  doneConnector: { backgroundColor: colors.success.text },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.lg },
}));
