import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useReadMark } from '../../hooks/queries/chat';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Marks the messages up to `latestMessageId` as read while the screen is visible. */
export function useMarkAsRead(latestMessageId: string | undefined, unreadCount: number): void {
  const { mutate: markAsRead } = useReadMark();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const shouldMark = unreadCount > 0 && isFocused && isAppActive && !isOffline;

  useEffect(() => {
    if (shouldMark && latestMessageId) markAsRead(latestMessageId);
  }, [shouldMark, latestMessageId, markAsRead]);
}
