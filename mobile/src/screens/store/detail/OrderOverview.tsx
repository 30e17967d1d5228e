import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryStatusPill } from '../../../components/deliveries/DeliveryStatusPill';
import { OrderFacts } from '../../../components/deliveries/OrderFacts';
import { Avatar, Card, Divider, IconTile, Stars, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import type { Order } from '../../../hooks/queries/orders';
import { formatMoney } from '../../../utils/money';
import { DelivererRating } from '../DelivererRating';

/** The status, the tip, the goods and the deliverer. */
export function OrderOverview({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { deliverer } = order;

  return (
    <Card>
      <View style={styles.row}>
        <View>
          <DeliveryStatusPill status={order.status} />
        </View>
        <Text variant="title" weight="extrabold" align="right" style={styles.fill}>
          {formatMoney(order.tipCents)}
          <Text variant="small" tone="secondary">
            {' '}
            {t('store.order.tip')}
          </Text>
        </Text>
      </View>
      <OrderFacts
        bags={order.bags}
        weightClass={order.weightClass}
        requiresAgeCheck={order.requiresAgeCheck}
      />
      {order.retailerNotes ? (
        <Text variant="small" tone="secondary">
          {order.retailerNotes}
        </Text>
      ) : null}
      {(deliverer !== null || order.status === 'open') && <Divider />}
      {order.status === 'open' && (
        <View style={styles.row}>
          <IconTile icon={Search} round />
          <Text variant="small" tone="secondary" style={styles.fill}>
            {t('store.order.waiting')}
          </Text>
        </View>
      )}
      {deliverer && (
        <View style={styles.row}>
          <Avatar name={deliverer.firstName} />
          <View style={styles.deliverer}>
            <Text variant="bodyStrong">{deliverer.firstName || t('store.order.erasedName')}</Text>
            <DelivererRating rating={deliverer.averageRating} />
            {deliverer.vehicleDescription ? (
              <Text variant="small" tone="secondary">
                {deliverer.vehicleDescription}
              </Text>
            ) : null}
          </View>
          {order.givenStars !== null && (
            <View style={styles.givenStars}>
              <Text variant="caption" tone="secondary">
                {t('store.rating.given')}
              </Text>
              <Stars rating={order.givenStars} />
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  deliverer: { flex: 1, alignItems: 'flex-start' },
  givenStars: { alignItems: 'flex-end', gap: spacing.xs },
});
