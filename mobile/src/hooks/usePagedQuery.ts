import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../services/api';
import { httpClient } from '../services/httpClient';

import { REFETCH_INTERVAL_MS } from './useApiQuery';

/** The first page's response, with the `results` of every loaded page. */
export type PagedQueryResult<Response> = UseInfiniteQueryResult<Response>;

type PagedQueryOptions<Response> = {
  queryKey: QueryKey;
  /** Requests the first page; the later ones come from each page's `next` URL. */
  queryFn: (context: { signal: AbortSignal }) => Promise<Response>;
  enabled?: boolean;
  meta?: QueryMeta;
  /** Shows the previous key's rows while a new key loads, as a search field needs. */
  keepsPreviousData?: boolean;
};

function mergePages<Response extends Page<unknown>>({ pages }: InfiniteData<Response>): Response {
  return Object.assign({}, pages[0], {
    results: pages.flatMap((page) => page.results),
    next: pages.at(-1)?.next ?? null,
  });
}

/** Drops the origin of `nextUrl`, which is the server's internal one behind some proxies. */
async function fetchNextPage<Response>(nextUrl: string, signal: AbortSignal): Promise<Response> {
  const { pathname, search } = new URL(nextUrl);
  return (await httpClient.get<Response>(pathname + search, { signal })).data;
}

export function usePagedQuery<Response extends Page<unknown>>({
  queryFn,
  keepsPreviousData = false,
  ...options
}: PagedQueryOptions<Response>): PagedQueryResult<Response> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      pageParam ? fetchNextPage<Response>(pageParam, signal) : queryFn({ signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: mergePages<Response>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
