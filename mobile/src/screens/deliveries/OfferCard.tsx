import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Pill, StatRow, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { Schema } from '../../services/api';
import { formatMoney } from '../../utils/money';
import { formatKm, formatMinutes } from '../../utils/numbers';

type OfferCardProps = {
  delivery: Pick<Schema<'DeliveryOffer'>, 'tipCents' | 'bags' | 'weightClass'>;
  offer: Schema<'Offer'>;
  isOnRoute: boolean;
  routeName?: string | null;
};

export function OfferCard({ delivery, offer, isOnRoute, routeName }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const formatEstimate = (value: string) =>
    isOnRoute && offer.extraKm === 0
      ? t('deliveries.detail.noDetour')
      : t('deliveries.detail.estimate', { value });

  return (
    <Card>
      <View style={styles.heading}>
        <View>
          <Text variant="hero">{formatMoney(delivery.tipCents)}</Text>
          <Text variant="small" tone="secondary">
            {offer.netGainCents < delivery.tipCents
              ? t('deliveries.detail.netGain', { amount: formatMoney(offer.netGainCents) })
              : t('deliveries.detail.noFuelCost')}
          </Text>
        </View>
        {routeName ? <Pill label={routeName} tone="success" icon={Route} /> : null}
      </View>
      <Divider />
      <StatRow
        stats={[
          {
            label: t(isOnRoute ? 'deliveries.detail.detour' : 'deliveries.detail.trip'),
            value: formatEstimate(formatKm(offer.extraKm)),
          },
          {
            label: t(isOnRoute ? 'deliveries.detail.extraTime' : 'deliveries.detail.driveTime'),
            value: formatEstimate(formatMinutes(offer.extraMinutes)),
          },
          {
            label: t('deliveries.detail.bags'),
            value: t(`deliveries.detail.bagWeight.${delivery.weightClass}`, {
              count: delivery.bags,
            }),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
