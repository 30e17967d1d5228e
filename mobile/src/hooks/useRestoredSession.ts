import { useEffect, useState } from 'react';

import type { SecureStorage } from '../adapters/types';
import { restoreLanguage } from '../services/languagePreference';
import { readSession, retryUntilUnlocked, type StoredSession } from '../services/sessionStorage';

/** Returns undefined until the secure store has been read: a read failure is not a logout. */
export function useRestoredSession(storage: SecureStorage): StoredSession | null | undefined {
  const [session, setSession] = useState<StoredSession | null>();

  useEffect(
    () =>
      retryUntilUnlocked(async () => {
        await restoreLanguage();
        setSession(await readSession(storage));
      }),
    [storage],
  );

  return session;
}
