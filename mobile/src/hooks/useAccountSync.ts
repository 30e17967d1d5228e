import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../context/SessionContext';
import { i18n } from '../locales/i18n';
import { api } from '../services/api';

import { REFETCH_INTERVAL_MS } from './useApiQuery';

/** Keeps the session's user, and the server's texts, up to date. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  const updateUser = useEffectEvent(useSession().updateUser);
  const { data: user } = useQuery({
    queryKey: ['account'],
    queryFn: ({ signal }) => api.get('/account', { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);

  useEffect(() => {
    const refetchTexts = () => void queryClient.invalidateQueries();
    i18n.on('languageChanged', refetchTexts);
    return () => i18n.off('languageChanged', refetchTexts);
  }, [queryClient]);
}
