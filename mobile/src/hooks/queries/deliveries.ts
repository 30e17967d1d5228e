import {
  type InfiniteData,
  type QueryKey,
  queryOptions,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Position } from '../../adapters/types';
import type { ProblemType } from '../../components/deliveries/problemTypes';
import { api, type Page, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

export type Delivery = Schema<'DeliveryWithRecipient'>;
export type DeliveryTab = 'upcoming' | 'in_progress' | 'history';

type ListRow = Schema<'DeliveryOffer'> | Schema<'DelivererDelivery'>;

export function getDeliveryQueryOptions(deliveryId: string) {
  return queryOptions({
    queryKey: ['deliveries', 'detail', deliveryId] as QueryKey,
    queryFn: ({ signal }): Promise<Delivery> =>
      api.get('/deliveries/{id}', { path: { id: deliveryId }, signal }),
    meta: { persist: true },
  });
}

export function useDelivery(deliveryId: string): UseQueryResult<Delivery> {
  return useApiQuery(getDeliveryQueryOptions(deliveryId));
}

/** The delivery with its itinerary along `routeId` or from `origin`. */
export function useDeliveryDetail(
  deliveryId: string,
  { routeId, origin }: { routeId?: string; origin?: Position },
): UseQueryResult<Schema<'DeliveryDetail'>> {
  const query = routeId ? { routeId } : { lat: origin?.lat, lon: origin?.lon };
  return useApiQuery({
    queryKey: ['deliveries', 'itinerary', deliveryId, query],
    queryFn: ({ signal }) =>
      api.get('/deliveries/{id}', { path: { id: deliveryId }, query, signal }),
  });
}

export function useMyDeliveries(
  tab: DeliveryTab,
): PagedQueryResult<Page<Schema<'DelivererDelivery'>>> {
  return usePagedQuery({
    queryKey: ['deliveries', 'mine', tab],
    queryFn: ({ signal }) => api.get('/deliveries/mine', { query: { tab }, signal }),
    meta: { persist: true },
  });
}

/** The rows that cached lists hold for a delivery, the most recently fetched first. */
export function useCachedListRows(deliveryId: string): ListRow[] {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: ['deliveries'] })
        .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
        .flatMap(({ state }) => (state.data as Partial<InfiniteData<Page<ListRow>>>)?.pages ?? [])
        .flatMap((page) => page.results)
        .filter((row) => row.id === deliveryId),
    [deliveryId, queryClient],
  );
}

function useDeliveryAction<Input>(
  sendRequest: (input: Input) => Promise<Delivery>,
): ApiMutation<Delivery, Input> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: sendRequest,
    onSuccess(delivery) {
      queryClient.setQueryData(getDeliveryQueryOptions(delivery.id).queryKey, delivery);
    },
    invalidates: ['deliveries', 'wallet', 'rewards', 'chat'],
  });
}

export function useBookDelivery(id: string): ApiMutation<Delivery, Schema<'BookRequest'>> {
  return useDeliveryAction((body) => api.post('/deliveries/{id}/book', { path: { id }, body }));
}

/** Takes the delivery's id as its input, so that one mutation serves every row of a list. */
export function useCancelBooking(): ApiMutation<Delivery, string> {
  return useDeliveryAction((id) => api.post('/deliveries/{id}/cancel', { path: { id } }));
}

export function useCollectDelivery(id: string): ApiMutation<Delivery> {
  return useDeliveryAction(() => api.post('/deliveries/{id}/collect', { path: { id } }));
}

export function useHandOverDelivery(id: string): ApiMutation<Delivery, string> {
  return useDeliveryAction((code) =>
    api.post('/deliveries/{id}/handover', { path: { id }, body: { code } }),
  );
}

export function useResendHandoverCode(id: string): ApiMutation<Delivery> {
  return useDeliveryAction(() => api.post('/deliveries/{id}/resend-code', { path: { id } }));
}

export function useReportProblem(id: string): ApiMutation<Delivery, ProblemType> {
  return useDeliveryAction((problemType) =>
    api.post('/deliveries/{id}/problems', { path: { id }, body: { problemType } }),
  );
}
