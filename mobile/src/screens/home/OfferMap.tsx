import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBoundsAround, listCorners } from '../../components/map/bounds';
import { buildRouteShapes } from '../../components/map/routeShapes';
import type { MapMarker } from '../../components/map/types';
import { useDevice } from '../../context/DeviceContext';
import type { Route } from '../../hooks/queries/routes';
import { SEARCH_RADIUS_KM, type DeliveryOffer, type SearchScope } from '../../hooks/queries/search';
import { formatMoney } from '../../utils/money';

import { listFirstByStore } from './offers';

type OfferMapProps = {
  scope: SearchScope | null;
  route: Route | undefined;
  deliveries: DeliveryOffer[];
  selectedStoreId: string | undefined;
  bottomInset: number;
  onStorePress: (storeId: string) => void;
};

export function OfferMap({
  scope,
  route,
  deliveries,
  selectedStoreId,
  bottomInset,
  onStorePress,
}: OfferMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const origin = scope?.kind === 'route' ? null : scope;
  const { markers, lines } = buildRouteShapes(route ?? {});
  if (origin) markers.push({ id: 'origin', kind: 'currentPosition', position: origin });
  const tips = listFirstByStore(deliveries).map(({ store, tipCents }): MapMarker => ({
    id: store.id,
    kind: 'tip',
    position: store,
    label: formatMoney(tipCents),
    accessibilityLabel: t('home.map.tip', { store: store.name, tip: formatMoney(tipCents) }),
    isSelected: store.id === selectedStoreId,
  }));

  return (
    <MapView
      isInteractive
      accessibilityLabel={t('home.map.label')}
      markers={[...markers, ...tips]}
      lines={lines}
      focus={
        origin && tips.length === 0
          ? listCorners(getBoundsAround(origin, SEARCH_RADIUS_KM / 2))
          : undefined
      }
      insets={{ bottom: bottomInset }}
      onMarkerPress={onStorePress}
      style={StyleSheet.absoluteFill}
    />
  );
}
