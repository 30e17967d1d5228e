import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';

import { getAccountStorage } from '../services/accountStorage';
import { createQueryClient } from '../services/queryClient';
import { createPersistOptions } from '../services/queryPersistence';

/** Holds the screens back, so that their first render shows the cached copy. */
function RestoredCacheGate({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

/** One query cache for one account. Mount it with `userId` as its key. */
export function AccountQueryProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string | null }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(userId ? getAccountStorage(userId) : null),
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredCacheGate>{children}</RestoredCacheGate>
    </PersistQueryClientProvider>
  );
}
