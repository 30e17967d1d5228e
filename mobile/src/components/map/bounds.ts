import type { MapInsets, MapViewProps, Position } from './types';

export type Bounds = { south: number; west: number; north: number; east: number };

export const KM_PER_LATITUDE_DEGREE = 111.2;
export const APPROXIMATE_AREA_RADIUS_KM = 1;

const MIN_FOCUS_SPAN_KM = 3;
const FRANCE: Bounds = { south: 42.3, west: -4.8, north: 51.1, east: 8.3 };
/** Room for a marker at the edge of the focus, and for what rises above or floats beside it. */
const MARKER_PADDING = 30;
const TALL_MARKER_PADDING = 46;
const FLIPPED_TIP_PADDING = 38;
const SIDE_PADDING = 48;
const CONTROLS_PADDING = 84;

/** Returns the bounds that reach `radiusKm` from `center` in each direction. */
export function getBoundsAround(center: Position, radiusKm: number): Bounds {
  const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lonSpan = latSpan / Math.cos((center.lat * Math.PI) / 180);
  return {
    south: center.lat - latSpan,
    west: center.lon - lonSpan,
    north: center.lat + latSpan,
    east: center.lon + lonSpan,
  };
}

export function listCorners({ south, west, north, east }: Bounds): [Position, Position] {
  return [
    { lat: north, lon: west },
    { lat: south, lon: east },
  ];
}

/** Returns the area that a map must show: at least `MIN_FOCUS_SPAN_KM` wide, France if empty. */
export function getFocusBounds({ focus, markers, lines = [] }: MapViewProps): Bounds {
  const positions = focus ?? [
    ...markers.map((marker) => marker.position),
    ...lines.flatMap((line) => line.positions),
  ];
  if (positions.length === 0) {
    return FRANCE;
  }
  const { south, west, north, east } = enclosePositions(positions);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const minimumBounds = getBoundsAround(center, MIN_FOCUS_SPAN_KM / 2);
  return enclosePositions([...positions, ...listCorners(minimumBounds)]);
}

export function getFocusPadding({ markers, insets = {}, isInteractive }: MapViewProps): MapInsets {
  const hasTallMarker = markers.some(({ kind }) => kind === 'tip');
  return {
    top: (hasTallMarker ? TALL_MARKER_PADDING : MARKER_PADDING) + (insets.top ?? 0),
    right: (isInteractive ? CONTROLS_PADDING : SIDE_PADDING) + (insets.right ?? 0),
    bottom: (hasTallMarker ? FLIPPED_TIP_PADDING : MARKER_PADDING) + (insets.bottom ?? 0),
    left: SIDE_PADDING + (insets.left ?? 0),
  };
}

function enclosePositions(positions: Position[]): Bounds {
  const lats = positions.map((position) => position.lat);
  const lons = positions.map((position) => position.lon);
  return {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
}
