import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '../src/services/queryClient';

export function createTestQueryClient(): QueryClient {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // A finite `gcTime` starts timers that keep Jest's process alive.
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return queryClient;
}
