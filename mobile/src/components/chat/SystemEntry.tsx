import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../context/ThemeContext';
import type { ChatMessage } from '../../hooks/queries/chat';
import { formatTime } from '../../utils/dates';
import { Icon, Text } from '../ui';

export function SystemEntry({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { kind, text, orderRef, sentAt } = message;
  const tone = kind === 'resolution' ? 'success' : 'warning';
  return (
    <View accessible style={[styles.entry, { backgroundColor: colors[tone].tint }]}>
      <Icon icon={kind === 'resolution' ? CircleCheck : TriangleAlert} size="sm" tone={tone} />
      <View style={styles.texts}>
        <Text variant="small" weight="medium" tone={tone}>
          {text}
        </Text>
        {orderRef ? (
          <Text variant="caption" tone={tone}>
            {t('deliveries.orderRef', { orderRef })} · {formatTime(sentAt)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  entry: {
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  texts: { flexShrink: 1 },
}));
