import type { MapLine, MapMarker, Position } from './types';

type RouteShapes = { markers: MapMarker[]; lines: MapLine[] };

/** Returns the markers of the known ends of a route, and its line when both are known. */
export function buildRouteShapes({
  start,
  end,
}: {
  start?: Position;
  end?: Position;
}): RouteShapes {
  const markers: MapMarker[] = [];
  if (start) markers.push({ id: 'routeStart', kind: 'routeStart', position: start });
  if (end) markers.push({ id: 'routeEnd', kind: 'routeEnd', position: end });
  return {
    markers,
    lines: start && end ? [{ id: 'route', variant: 'solid', positions: [start, end] }] : [],
  };
}
