import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';

import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOffline } from '../hooks/useIsOffline';
import { openLiveConnection } from '../services/liveConnection';
import { LIVE_TOPICS } from '../services/queryClient';

import { useSession } from './SessionContext';

export const LiveContext = createContext(false);

/** Refetches the topics that the server reports, while a verified user has the app open. */
export function LiveProvider({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();
  const { token, user } = useSession();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const [isConnected, setIsConnected] = useState(false);
  const shouldConnect = user?.status !== 'pending_phone' && isAppActive;

  useEffect(() => {
    if (!token || !shouldConnect) return;

    function refetchTopics(topics: readonly string[]): void {
      topics.forEach((topic) => void queryClient.invalidateQueries({ queryKey: [topic] }));
    }

    return openLiveConnection(token, {
      onConnectionChange(isNowConnected) {
        setIsConnected(isNowConnected);
        // The server does not replay the events that it sent while the socket was closed.
        if (isNowConnected) refetchTopics(LIVE_TOPICS);
      },
      onTopicsChange: refetchTopics,
      // If the token is revoked, this request gets the 401 that ends the session.
      onTokenRejected: () => refetchTopics(['account']),
    });
  }, [queryClient, shouldConnect, token]);

  return <LiveContext value={isConnected && !isOffline}>{children}</LiveContext>;
}

export function useIsLiveConnected(): boolean {
  return use(LiveContext);
}
