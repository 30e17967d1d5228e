import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeliveryCard } from '../../components/cards/DeliveryCard';
import { PagedList } from '../../components/data/PagedList';
import { useRefreshControl } from '../../components/navigation';
import { spacing } from '../../constants/theme';
import type { DeliveryOffer, DeliverySearch, SearchScope } from '../../hooks/queries/search';

import { SuspensionNotice } from './SuspensionNotice';
import { findBestGainId } from './offers';

type OfferListProps = {
  search: DeliverySearch;
  scope: SearchScope | null;
  deliveries: DeliveryOffer[];
  empty: ReactElement;
};

export function OfferList({ search, scope, deliveries, empty }: OfferListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const refreshControl = useRefreshControl(search.refetch);
  const bestGainId = findBestGainId(deliveries);
  const routeId = scope?.kind === 'route' ? scope.routeId : undefined;
  const { lat, lon } = scope && scope.kind !== 'route' ? scope : { lat: null, lon: null };

  const openDelivery = useCallback(
    (deliveryId: string) =>
      navigation.navigate(
        'DeliveryDetail',
        lat === null ? { deliveryId, routeId } : { deliveryId, origin: { lat, lon } },
      ),
    [navigation, routeId, lat, lon],
  );

  return (
    <PagedList
      query={search}
      items={deliveries}
      keyExtractor={(delivery) => delivery.id}
      renderItem={({ item }) => (
        <DeliveryCard
          delivery={item}
          offer={item.offer}
          isOnRoute={routeId !== undefined}
          badge={item.id === bestGainId ? t('home.bestGain') : undefined}
          onPress={openDelivery}
        />
      )}
      empty={empty}
      ListHeaderComponent={SuspensionNotice}
      renderScrollComponent={SheetScrollView}
      refreshControl={refreshControl}
      // On Android the sheet's scroll view builds its own refresh control from these props.
      overrideProps={{
        refreshing: refreshControl?.props.refreshing,
        onRefresh: refreshControl?.props.onRefresh,
      }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.xs } });
