import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryStatusPill } from '../../../components/deliveries/DeliveryStatusPill';
import { Card, Icon, PressableScale, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { formatTown } from '../../../utils/addresses';
import { formatTimeRange, formatWindow } from '../../../utils/dates';
import { getToday, toWallClock } from '../../../utils/timeZones';

import { OrderCardFooter, type OrderCardFooterProps } from './OrderCardFooter';

type OrderCardProps = OrderCardFooterProps & {
  /** Defined while staff select several orders: the card is then a checkbox. */
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
};

export const OrderCard = memo(function OrderCard({
  isSelected,
  onToggle,
  ...footer
}: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { order } = footer;
  const isSelecting = isSelected !== undefined;
  const isToday = toWallClock(order.windowStart, order.timeZone).date === getToday(order.timeZone);
  const formatOrderWindow = isToday ? formatTimeRange : formatWindow;

  return (
    <Card testID={`order-${order.orderRef}`}>
      <PressableScale
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() =>
          isSelecting
            ? onToggle(order.id)
            : navigation.navigate('OrderDetail', { deliveryId: order.id })
        }
        style={styles.summary}
      >
        {isSelecting && (
          <Icon
            icon={isSelected ? SquareCheck : Square}
            size="lg"
            tone={isSelected ? 'primary' : 'secondary'}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <View style={styles.title}>
              <Text variant="cardTitle" weight="bold">
                {order.orderRef}
              </Text>
              <Text variant="small" tone="secondary" weight="medium">
                {formatOrderWindow(order.windowStart, order.windowEnd, order.timeZone)}
              </Text>
            </View>
            <DeliveryStatusPill status={order.status} />
          </View>
          <Text variant="small" tone="secondary">
            {order.recipientName || t('store.order.erasedName')} · {formatTown(order)}
          </Text>
        </View>
      </PressableScale>
      {!isSelecting && <OrderCardFooter {...footer} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The negative margin extends the target over the card's padding.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: -spacing.lg,
    padding: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
