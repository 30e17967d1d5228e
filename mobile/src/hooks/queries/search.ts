import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Position } from '../../components/map/types';
import { api, type Page, type Schema } from '../../services/api';
import { getTimeRange, type TimeFilter } from '../../utils/timeFilters';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export type DeliveryOffer = Schema<'DeliveryOffer'>;
export type DeliverySearch = PagedQueryResult<Page<DeliveryOffer>>;
export type SortOrder = 'closest' | 'soonest' | 'gain';
export type SearchFilters = { sort: SortOrder; time: TimeFilter };

export type SearchOrigin = Position &
  ({ kind: 'position' } | { kind: 'town'; postalCode: string; name: string });
export type SearchScope = SearchOrigin | { kind: 'route'; routeId: string };

export const DEFAULT_FILTERS: SearchFilters = { sort: 'closest', time: 'any' };
export const SEARCH_RADIUS_KM = 10;

/** Lists the bookable deliveries of `scope`. It is disabled while `scope` is null. */
export function useDeliverySearch(
  scope: SearchScope | null,
  { sort, time }: SearchFilters = DEFAULT_FILTERS,
): DeliverySearch {
  const queryClient = useQueryClient();
  // The phone's coordinates are not in the key, so the cached list outlives a move while offline.
  const queryKey = [
    'deliveries',
    'search',
    scope?.kind === 'position' ? 'position' : scope,
    sort,
    time,
  ];
  const search = usePagedQuery({
    queryKey,
    queryFn: ({ signal }) =>
      api.get('/deliveries', {
        query: { ...toScopeQuery(scope), ...getTimeRange(time), sort },
        signal,
      }),
    enabled: scope !== null,
    meta: { persist: true },
  });

  const coordinates = scope?.kind === 'position' ? `${scope.lat},${scope.lon}` : null;
  const previousCoordinates = useRef(coordinates);
  const restartSearch = useEffectEvent(async () => {
    await queryClient.cancelQueries({ queryKey });
    await search.refetch();
  });
  useEffect(() => {
    if (coordinates === null) return;
    const hasMoved = (previousCoordinates.current ?? coordinates) !== coordinates;
    previousCoordinates.current = coordinates;
    if (hasMoved) void restartSearch();
  }, [coordinates]);

  return search;
}

/** Returns the number of loaded rows, and "+" when the server has more: it sends no total. */
export function getResultCount({ results, next }: Page<DeliveryOffer>): {
  count: number;
  suffix: string;
} {
  return { count: results.length, suffix: next ? '+' : '' };
}

function toScopeQuery(scope: SearchScope | null) {
  return scope?.kind === 'route'
    ? { routeId: scope.routeId }
    : { lat: scope?.lat, lon: scope?.lon, radius: SEARCH_RADIUS_KM };
}
