import Clock from 'lucide-react-native/icons/clock';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import type { Schema } from '../../services/api';
import { formatTown } from '../../utils/addresses';
import { formatWindow } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatKm } from '../../utils/numbers';
import { DeliveryStatusPill, type DeliveryStatus } from '../deliveries/DeliveryStatusPill';
import { OrderFacts } from '../deliveries/OrderFacts';
import { Card, Icon, OriginDestination, Perforation, Pill, Text } from '../ui';

type DeliveryCardProps = {
  delivery: Omit<Schema<'DeliveryOffer'>, 'offer'>;
  offer?: Schema<'Offer'>;
  /** Whether the `extraKm` of `offer` is a detour from a route, and not the whole trip. */
  isOnRoute?: boolean;
  /** The label of a pill in the time strip, where `status` otherwise shows. */
  badge?: string;
  status?: DeliveryStatus;
  orderRef?: string;
  onPress: (deliveryId: string) => void;
  /** Buttons at the bottom of the card, outside its pressable area. */
  children?: ReactNode;
};

function getDistanceKey(extraKm: number, isOnRoute: boolean): 'trip' | 'detour' | 'noDetour' {
  if (!isOnRoute) return 'trip';
  return extraKm > 0 ? 'detour' : 'noDetour';
}

export const DeliveryCard = memo(function DeliveryCard({
  delivery,
  offer,
  isOnRoute = false,
  badge,
  status,
  orderRef,
  onPress,
  children,
}: DeliveryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = delivery;
  const category = t(`deliveries.storeCategory.${store.category}`);
  const storeSubtitle = offer
    ? t('deliveries.card.storeDistance', { category, distance: formatKm(offer.storeDistanceKm) })
    : category;
  const distanceFact = offer && {
    icon: CornerUpRight,
    label: t(`deliveries.card.${getDistanceKey(offer.extraKm, isOnRoute)}`, {
      distance: formatKm(offer.extraKm),
    }),
  };
  const isTipLost = status === 'failed' || status === 'cancelled' || status === 'expired';

  return (
    <Card flush>
      <Pressable
        role="button"
        onPress={() => onPress(delivery.id)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View style={styles.timeStrip}>
          <View style={styles.window}>
            <Icon icon={Clock} size="sm" tone="primary" />
            <Text variant="smallStrong" style={styles.windowLabel}>
              {formatWindow(delivery.windowStart, delivery.windowEnd, store.timeZone)}
            </Text>
          </View>
          {badge ? <Pill label={badge} tone="success" icon={TrendingUp} /> : null}
          {status && <DeliveryStatusPill status={status} />}
        </View>
        <OriginDestination
          origin={{ title: store.name, subtitle: storeSubtitle }}
          destination={{
            title: formatTown(delivery),
            subtitle: orderRef
              ? t('deliveries.orderRef', { orderRef })
              : t('deliveries.card.addressHidden'),
          }}
          right={
            <View style={styles.tip}>
              <Text
                variant="title"
                tone={isTipLost ? 'secondary' : 'default'}
                style={isTipLost && styles.lostTip}
              >
                {formatMoney(delivery.tipCents)}
              </Text>
              <Text variant="small" tone="secondary">
                {offer && offer.netGainCents < delivery.tipCents
                  ? t('deliveries.card.netGain', { amount: formatMoney(offer.netGainCents) })
                  : t(isTipLost ? 'deliveries.card.noTip' : 'deliveries.card.tip')}
              </Text>
            </View>
          }
          style={styles.stops}
        />
        <Perforation />
        <OrderFacts
          bags={delivery.bags}
          weightClass={delivery.weightClass}
          requiresAgeCheck={delivery.requiresAgeCheck}
          extraFact={distanceFact}
          style={styles.facts}
        />
      </Pressable>
      {children}
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  pressed: { opacity: 0.7 },
  timeStrip: {
    minHeight: 42,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
  window: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  windowLabel: { flexShrink: 1 },
  stops: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tip: { alignItems: 'flex-end', marginTop: -spacing.xs },
  lostTip: { textDecorationLine: 'line-through' },
  facts: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
