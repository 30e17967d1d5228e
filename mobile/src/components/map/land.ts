import { Delaunay } from 'd3-delaunay';

import type { LandTone } from '../../constants/mapColors';
import type { MapTown } from '../../hooks/queries/towns';

import { toMercator, type Point } from './camera';

export type Land = {
  /** The Mercator coordinates of the paths' (0, 0). */
  origin: Point;
  /** One SVG path for all the cells of each tone. */
  paths: { tone: LandTone; path: string }[];
};

/** Path units per Mercator degree. Native SVG stores 32-bit floats, so paths stay near (0, 0). */
export const LAND_UNITS_PER_DEGREE = 1000;
export const CITY_POPULATION = 100_000;

const SUBURB_POPULATION = 8_000;
const CLIP_MARGIN = LAND_UNITS_PER_DEGREE / 2;

/** Divides the land into one Voronoi cell a town. Returns null without enough towns. */
export function buildLand(towns: MapTown[]): Land | null {
  const [largestTown] = towns;
  if (!largestTown || towns.length < 3) {
    return null;
  }
  const origin = toMercator(largestTown);
  const sites = towns
    .map(toMercator)
    .map(({ x, y }): [number, number] => [
      (x - origin.x) * LAND_UNITS_PER_DEGREE,
      (y - origin.y) * LAND_UNITS_PER_DEGREE,
    ]);
  const extent = Math.max(...sites.flat().map(Math.abs)) + CLIP_MARGIN;
  const voronoi = Delaunay.from(sites).voronoi([-extent, -extent, extent, extent]);

  const pathsByTone = new Map<LandTone, string>();
  towns.forEach((town, index) => {
    const tone = getLandTone(town);
    // A town with the same centre as another has no cell.
    pathsByTone.set(tone, (pathsByTone.get(tone) ?? '') + (voronoi.renderCell(index) ?? ''));
  });
  return { origin, paths: [...pathsByTone].map(([tone, path]) => ({ tone, path })) };
}

function getLandTone({ population }: MapTown): LandTone {
  if (population >= CITY_POPULATION) {
    return 'city';
  }
  if (population >= SUBURB_POPULATION) {
    return 'suburb';
  }
  // Any stable number would do: it only varies the green between neighbours.
  return (['forest', 'meadow', 'field'] as const)[population % 3] ?? 'field';
}
