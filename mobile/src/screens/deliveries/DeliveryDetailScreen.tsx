import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryFallbackScreen } from '../../components/data/QueryFallbackScreen';
import { Screen, StackHeader } from '../../components/navigation';
import { Card, Notice, OriginDestination } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useCachedListRows, useDeliveryDetail } from '../../hooks/queries/deliveries';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { formatAddress, formatTown } from '../../utils/addresses';
import { formatWindow } from '../../utils/dates';

import { AgeCheckNotice } from './AgeCheckNotice';
import { BookingFooter } from './BookingFooter';
import { DeliverySkeleton } from './DeliverySkeleton';
import { ItineraryMap } from './ItineraryMap';
import { OfferCard } from './OfferCard';

export function DeliveryDetailScreen({ route }: ScreenProps<'DeliveryDetail'>): ReactElement {
  const { t } = useTranslation();
  const { deliveryId, routeId } = route.params;
  const isOffline = useIsOffline();
  const query = useDeliveryDetail(deliveryId, route.params);
  const detail = query.data;
  // The search result fills the screen until the detail arrives, and while offline.
  const searchResult = useCachedListRows(deliveryId).find((row) => 'offer' in row);
  const delivery = detail ?? searchResult;
  const offer = detail?.itinerary.offer ?? searchResult?.offer;
  const hasFailed = !detail && query.error !== null && !query.error.isUnreachable;

  if (!delivery || !offer || hasFailed) {
    return (
      <QueryFallbackScreen
        title={t('deliveries.detail.title')}
        query={query}
        skeleton={<DeliverySkeleton />}
      />
    );
  }

  const { store } = delivery;
  return (
    <Screen
      header={
        <StackHeader
          title={store.name}
          subtitle={formatWindow(delivery.windowStart, delivery.windowEnd, store.timeZone)}
          overlap={!isOffline}
        />
      }
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={
        <BookingFooter
          deliveryId={deliveryId}
          routeId={routeId}
          detail={detail}
          fetchedAt={query.dataUpdatedAt}
        />
      }
      onRefresh={query.refetch}
      contentStyle={styles.content}
    >
      <ItineraryMap store={store} detail={detail} />
      <View style={styles.cards}>
        <OfferCard
          delivery={delivery}
          offer={offer}
          isOnRoute={Boolean(detail ? detail.itinerary.routeName : routeId)}
          routeName={detail?.itinerary.routeName}
        />
        {delivery.requiresAgeCheck && <AgeCheckNotice />}
        <Card>
          <OriginDestination
            origin={{ title: store.name, subtitle: detail && formatAddress(detail.store) }}
            destination={{
              title: formatTown(delivery),
              subtitle: t('deliveries.detail.addressHidden'),
            }}
          />
        </Card>
        {detail?.retailerNotes ? <Notice message={detail.retailerNotes} /> : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, padding: 0 },
  cards: { gap: spacing.md, marginTop: -spacing.lg, paddingHorizontal: spacing.lg },
});
