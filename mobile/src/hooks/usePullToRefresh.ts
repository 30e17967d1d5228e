import { useState } from 'react';

/** Unlike a query's `isRefetching`, `isRefreshing` stays false during background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  isRefreshing: boolean;
  refresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
