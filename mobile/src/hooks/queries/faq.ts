import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { api, type Page, type Schema } from '../../services/api';
import { useApiQuery } from '../useApiQuery';

export type FaqEntry = Schema<'FaqEntry'>;

export function useFaq(): UseQueryResult<Page<FaqEntry>> {
  const { language } = useSession();
  return useApiQuery({
    queryKey: ['faq', language],
    queryFn: ({ signal }) => api.get('/faq', { signal }),
    meta: { persist: true },
  });
}
