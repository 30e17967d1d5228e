import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Notice, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import type { OrderSummary } from '../../../hooks/queries/orders';
import { DelivererRating } from '../DelivererRating';
import { NextActionButton } from '../NextActionButton';
import { findNextAction } from '../nextAction';
import { MAX_TIP_CENTS } from '../orderLimits';
import type { RunTransition } from '../useRunTransition';

export type OrderCardFooterProps = {
  order: OrderSummary;
  isPending: boolean;
  onTransition: RunTransition;
  onRaiseTip: (order: OrderSummary) => void;
};

/** What needs attention, the deliverer and the next action. */
export function OrderCardFooter({
  order,
  isPending,
  onTransition,
  onRaiseTip,
}: OrderCardFooterProps): ReactElement {
  const { t } = useTranslation();
  const { attention, deliverer } = order;
  const action = findNextAction(order);
  const canRaiseTip = order.status === 'open' && order.tipCents < MAX_TIP_CENTS;

  return (
    <>
      {/* The Mark ready button already says what a `not_ready` order needs. */}
      {attention && attention !== 'not_ready' && (
        <Notice
          tone="warning"
          icon={ClockAlert}
          message={t(`store.attention.${attention}.title`)}
          action={
            canRaiseTip
              ? { label: t('store.actions.raiseTip'), onPress: () => onRaiseTip(order) }
              : undefined
          }
        />
      )}
      {(deliverer ?? action) && (
        <View style={styles.row}>
          {deliverer && (
            <View style={styles.deliverer}>
              <Avatar name={deliverer.firstName} size={28} />
              <Text variant="small" weight="medium" numberOfLines={1} style={styles.name}>
                {deliverer.firstName || t('store.order.erasedName')}
              </Text>
              <DelivererRating rating={deliverer.averageRating} />
            </View>
          )}
          {action && (
            <NextActionButton
              compact
              order={order}
              action={action}
              loading={isPending}
              onTransition={onTransition}
              style={styles.action}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  deliverer: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  action: { maxWidth: '100%', marginLeft: 'auto' },
});
