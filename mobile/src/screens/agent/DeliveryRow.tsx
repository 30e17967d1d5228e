import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DeliveryStatusPill } from '../../components/deliveries/DeliveryStatusPill';
import { Text } from '../../components/ui';
import { createStyles } from '../../context/ThemeContext';
import type { Schema } from '../../services/api';
import { formatWindow } from '../../utils/dates';

type DeliveryRowProps = { delivery: Schema<'AgentDeliverySummary'> };

export function DeliveryRow({ delivery }: DeliveryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const window = formatWindow(delivery.windowStart, delivery.windowEnd, delivery.timeZone);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('AgentDelivery', { deliveryId: delivery.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.titleLine}>
        <Text variant="bodyStrong">
          {t('deliveries.orderRef', { orderRef: delivery.orderRef })}
        </Text>
        <DeliveryStatusPill status={delivery.status} />
      </View>
      <Text variant="small" tone="secondary">
        {`${delivery.storeName}\n${window}`}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.neutral.tint },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
