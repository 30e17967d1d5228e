import { QueryClient } from '@tanstack/react-query';

import type { ApiError } from './apiError';

/** The topics that the server's live events name. */
export const LIVE_TOPICS = [
  'account',
  'chat',
  'deliveries',
  'inbox',
  'notifications',
  'orders',
  'rewards',
  'routes',
  'wallet',
] as const;

/** The first element of a query key. */
export type QueryTopic = (typeof LIVE_TOPICS)[number] | 'faq' | 'geography';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean };
  }
}

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 2_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With the default network mode, React Query queues requests while offline.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        refetchOnReconnect: true,
        // Live events are missed while the app is in the background.
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
