import type { UseQueryResult } from '@tanstack/react-query';

import { api, type Schema } from '../../services/api';
import { useApiQuery } from '../useApiQuery';

export function useUnreadSummary(): UseQueryResult<Schema<'UnreadSummary'>> {
  return useApiQuery({
    queryKey: ['notifications', 'summary'],
    queryFn: ({ signal }) => api.get('/notifications/summary', { signal }),
    meta: { persist: true },
  });
}
