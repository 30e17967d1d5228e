import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Bounds } from '../../components/map/bounds';
import { api, type Schema } from '../../services/api';

export type MapTown = Schema<'MapTown'>;
export type TownSuggestion = Schema<'TownSuggestion'>;

const MIN_QUERY_LENGTH = 2;
const NO_TOWNS: MapTown[] = [];

/** Returns the largest towns of `bounds`; the previous area's while they load, else none. */
export function useMapTowns(bounds: Bounds): MapTown[] {
  const { data } = useQuery({
    queryKey: ['geography', 'area', bounds],
    queryFn: ({ signal }) => api.get('/towns/area', { query: bounds, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { persist: true },
  });
  return data?.results ?? NO_TOWNS;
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
  });
}
