import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapLine, MapMarker, Position } from '../../components/map/types';
import { radius, spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import type { Schema } from '../../services/api';

const WINDOW_HEIGHT_RATIO = 0.32;
// The header's corners and the first card overlap the map.
const INSETS = { top: radius.sheet, bottom: spacing.lg };

type Detail = Schema<'DeliveryDetail'>;

type ItineraryMapProps = { store: Position; detail: Detail | undefined };

function listMarkers(store: Position, detail: Detail | undefined): MapMarker[] {
  const storeMarker: MapMarker = { id: 'store', kind: 'store', position: store };
  if (!detail) return [storeMarker];

  const { start, end } = detail.itinerary;
  const markers: MapMarker[] = [];
  if (start) {
    markers.push({ id: 'start', kind: end ? 'routeStart' : 'currentPosition', position: start });
  }
  if (end) markers.push({ id: 'end', kind: 'routeEnd', position: end });
  return [
    ...markers,
    { id: 'dropOff', kind: 'dropOff', isApproximate: true, position: detail.approximatePosition },
    storeMarker,
  ];
}

function listLines({ itinerary: { start, end }, store, approximatePosition }: Detail): MapLine[] {
  const stops = [start, store, approximatePosition, end].filter((stop) => stop !== null);
  const drive: MapLine = { id: 'drive', variant: 'solid', positions: stops };
  return start && end
    ? [{ id: 'route', variant: 'dashed', positions: [start, end] }, drive]
    : [drive];
}

/** The drive through the store and the drop-off area, over the route that it departs from. */
export function ItineraryMap({ store, detail }: ItineraryMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { height } = useWindowDimensions();
  return (
    <MapView
      accessibilityLabel={t('deliveries.detail.map')}
      markers={listMarkers(store, detail)}
      lines={detail && listLines(detail)}
      insets={INSETS}
      style={{ height: height * WINDOW_HEIGHT_RATIO }}
    />
  );
}
