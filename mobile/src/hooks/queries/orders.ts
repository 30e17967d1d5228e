import {
  type InfiniteData,
  keepPreviousData,
  useMutationState,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, type Page, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

export type Order = Schema<'Order'>;
export type OrderSummary = Schema<'OrderSummary'>;
export type OrderRequest = Schema<'OrderDetailsRequest'>;
export type OrderSegment = keyof typeof API_SEGMENTS;
export type OrderTransition = 'ready' | 'pickup' | 'cancel' | 'return';

type OrderFilter = {
  segment?: OrderSegment;
  status?: Order['status'];
  day?: string;
  search?: string;
};
type TransitionInput = { id: string; transition: OrderTransition };

const TRANSITION_KEY = ['orders', 'transition'];
const API_SEGMENTS = { toPrepare: 'to_prepare', underWay: 'under_way', done: 'done' } as const;

export function useOrders(filter: OrderFilter): PagedQueryResult<Page<OrderSummary>> {
  const query = { ...filter, segment: filter.segment && API_SEGMENTS[filter.segment] };
  return usePagedQuery({
    queryKey: ['orders', 'list', filter],
    queryFn: ({ signal }) => api.get('/store/deliveries', { query, signal }),
    keepsPreviousData: Boolean(filter.search),
  });
}

export function useOrderCounts(day: string | undefined): UseQueryResult<Schema<'OrderCounts'>> {
  return useApiQuery({
    queryKey: ['orders', 'counts', day],
    queryFn: ({ signal }) => api.get('/store/deliveries/counts', { query: { day }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useOrder(id: string): UseQueryResult<Order> {
  return useApiQuery({
    queryKey: ['orders', 'detail', id],
    queryFn: ({ signal }) => api.get('/store/deliveries/{id}', { path: { id }, signal }),
  });
}

/** A mutation whose response replaces the cached order at once, ahead of the refetch. */
function useOrderMutation<Input>(
  mutationFn: (input: Input, idempotencyKey: string) => Promise<Order>,
  mutationKey?: string[],
): ApiMutation<Order, Input> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    mutationKey,
    invalidates: ['orders'],
    onSuccess(order) {
      queryClient.setQueryData(['orders', 'detail', order.id], order);
      queryClient.setQueriesData<InfiniteData<Page<OrderSummary>>>(
        { queryKey: ['orders', 'list'] },
        (list) => list && { ...list, pages: list.pages.map((page) => replaceOrder(page, order)) },
      );
    },
  });
}

function replaceOrder(page: Page<OrderSummary>, order: Order): Page<OrderSummary> {
  return { ...page, results: page.results.map((row) => (row.id === order.id ? order : row)) };
}

export function useOrderCreation(): ApiMutation<Order, OrderRequest> {
  return useOrderMutation((body, idempotencyKey) =>
    api.post('/store/deliveries', { body, idempotencyKey }),
  );
}

export function useOrderEdit(id: string): ApiMutation<Order, OrderRequest> {
  return useOrderMutation((body) => api.put('/store/deliveries/{id}', { path: { id }, body }));
}

export function useOrderRepublication(id: string): ApiMutation<Order, OrderRequest> {
  return useOrderMutation((body, idempotencyKey) =>
    api.post('/store/deliveries/{id}/republish', { path: { id }, body, idempotencyKey }),
  );
}

export function useTipRaise(): ApiMutation<Order, { id: string; tipCents: number }> {
  return useOrderMutation(({ id, tipCents }) =>
    api.post('/store/deliveries/{id}/tip', { path: { id }, body: { tipCents } }),
  );
}

export function useDelivererRating(id: string): ApiMutation<Order, Schema<'OrderRatingRequest'>> {
  return useOrderMutation((body) =>
    api.post('/store/deliveries/{id}/rating', { path: { id }, body }),
  );
}

export function usePickupScan(): ApiMutation<Order, string> {
  return useOrderMutation((pickupToken) => api.post('/store/pickups', { body: { pickupToken } }));
}

export function useOrderTransition(): ApiMutation<Order, TransitionInput> {
  return useOrderMutation(
    ({ id, transition }) => api.post(`/store/deliveries/{id}/${transition}`, { path: { id } }),
    TRANSITION_KEY,
  );
}

/** The transitions that await a response. Rows are recycled, so they cannot hold this state. */
export function usePendingTransitions(): TransitionInput[] {
  return useMutationState({
    filters: { mutationKey: TRANSITION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as TransitionInput,
  });
}

export function useBulkReady(): ApiMutation<Schema<'BulkReadyResult'>, string[]> {
  return useApiMutation({
    mutationFn: (ids) => api.post('/store/deliveries/ready', { body: { ids } }),
    invalidates: ['orders'],
  });
}
