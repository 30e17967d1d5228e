import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { api, type Page, type Schema } from '../../services/api';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export type Route = Schema<'Route'>;
export type RouteRequest = Schema<'RouteInputRequest'>;

export const MAX_ROUTE_COUNT = 6;

const ROUTES_KEY = ['routes', 'list'];

export function useRoutes(): UseQueryResult<Route[]> {
  return useApiQuery({
    queryKey: ROUTES_KEY,
    queryFn: ({ signal }) => api.get('/routes', { signal }),
    select: (page) => page.results,
    meta: { persist: true },
  });
}

/** Replaces the route `routeId`, or creates one without it. */
export function useSaveRoute(routeId?: string): ApiMutation<Route, RouteRequest> {
  return useApiMutation({
    mutationFn: (body, idempotencyKey) =>
      routeId
        ? api.put('/routes/{routeId}', { path: { routeId }, body })
        : api.post('/routes', { body, idempotencyKey }),
    invalidates: ['routes', 'deliveries', 'rewards'],
  });
}

export function useDeleteRoute(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: (routeId) => api.delete('/routes/{routeId}', { path: { routeId } }),
    invalidates: ['routes'],
  });
}

export function useSetRouteAlerts(routeId: string): ApiMutation<Route, boolean> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (alertsEnabled) =>
      api.patch('/routes/{routeId}', { path: { routeId }, body: { alertsEnabled } }),
    onSuccess: (savedRoute) =>
      queryClient.setQueryData<Page<Route>>(
        ROUTES_KEY,
        (page) =>
          page && {
            ...page,
            results: page.results.map((route) => (route.id === routeId ? savedRoute : route)),
          },
      ),
  });
}
