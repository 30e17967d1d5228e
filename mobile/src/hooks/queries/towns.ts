import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Bounds } from '../../components/map/bounds';
import { api, type Page, type Schema } from '../../services/api';

export type MapTown = Schema<'MapTown'>;
export type TownSuggestion = Schema<'TownSuggestion'>;

const AREA_KEY = ['geography', 'area'];
const MIN_QUERY_LENGTH = 2;
const NO_TOWNS: MapTown[] = [];

/** Returns the largest towns of `bounds` or, while they load or offline, of a cached area. */
export function useMapTowns(bounds: Bounds): MapTown[] {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: [...AREA_KEY, bounds],
    queryFn: ({ signal }) => api.get('/towns/area', { query: bounds, signal }),
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    meta: { persist: true },
  });
  return (data ?? findCachedArea(queryClient, bounds))?.results ?? NO_TOWNS;
}

/** Returns the smallest cached area that contains the centre of `bounds`. */
function findCachedArea(queryClient: QueryClient, bounds: Bounds): Page<MapTown> | undefined {
  const lat = (bounds.south + bounds.north) / 2;
  const lon = (bounds.west + bounds.east) / 2;
  const [smallestArea] = queryClient
    .getQueriesData<Page<MapTown>>({ queryKey: AREA_KEY })
    .map(([queryKey, page]) => ({ ...(queryKey.at(-1) as Bounds), page }))
    .filter((area) => area.page && area.south < lat && lat < area.north)
    .filter((area) => area.west < lon && lon < area.east)
    .sort((a, b) => a.east - a.west - (b.east - b.west));
  return smallestArea?.page;
}

/** Suggests towns for the start of a postal code or of a name. */
export function useTownSuggestions(text: string): UseQueryResult<TownSuggestion[]> {
  const query = text.trim();
  return useQuery({
    queryKey: ['geography', 'suggestions', query],
    queryFn: ({ signal }) => api.get('/towns', { query: { query }, signal }),
    select: (page) => page.results,
    enabled: query.length >= MIN_QUERY_LENGTH,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
}
