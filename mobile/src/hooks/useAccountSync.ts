import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../context/SessionContext';
import { i18n } from '../locales/i18n';
import { api } from '../services/api';

import { REFETCH_INTERVAL_MS } from './useApiQuery';
import { useIsOffline } from './useIsOffline';

/** Keeps the session's user, and the server's texts, up to date. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  const session = useSession();
  const { language } = session;
  const isOffline = useIsOffline();
  const updateUser = useEffectEvent(session.updateUser);
  const getAccountLanguage = useEffectEvent(() => session.user?.language);
  const { data: user } = useQuery({
    queryKey: ['account'],
    queryFn: ({ signal }) => api.get('/account', { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);

  // Pushes and text messages use the account's language. A change made on another phone does not
  // trigger this effect, so two phones never overwrite each other in a loop.
  useEffect(() => {
    if (isOffline || language === getAccountLanguage()) return;
    api.patch('/account', { body: { language } }).then(
      (account) => queryClient.setQueryData(['account'], account),
      () => undefined,
    );
  }, [isOffline, language, queryClient]);

  useEffect(() => {
    const refetchTexts = () => void queryClient.invalidateQueries();
    i18n.on('languageChanged', refetchTexts);
    return () => i18n.off('languageChanged', refetchTexts);
  }, [queryClient]);
}
