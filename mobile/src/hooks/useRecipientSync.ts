import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';
import { readRecipients, writeRecipients } from '../services/recipientStorage';
import { retryUntilUnlocked } from '../services/sessionStorage';

import type { CollectedDeliveries } from './useCollectedDeliveries';
import { getStoredRecipientsOptions } from './useStoredRecipient';

/** Keeps the recipients of the `collected` deliveries in the secure store, and no other. */
export function useRecipientSync(collected: CollectedDeliveries | undefined): void {
  const { secureStorage } = useDevice();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!collected) return;
    return retryUntilUnlocked(async (signal) => {
      const knownRecipients = { ...(await readRecipients(secureStorage)), ...collected.recipients };
      if (signal.aborted) return;
      const recipients = Object.fromEntries(
        Object.entries(knownRecipients).filter(([id]) => collected.ids.includes(id)),
      );
      queryClient.setQueryData(getStoredRecipientsOptions(secureStorage).queryKey, recipients);
      await writeRecipients(secureStorage, recipients);
    });
  }, [collected, queryClient, secureStorage]);
}
