import { queryOptions, useQuery } from '@tanstack/react-query';

import type { SecureStorage } from '../adapters/types';
import { useDevice } from '../context/DeviceContext';
import type { Schema } from '../services/api';
import { readRecipients } from '../services/recipientStorage';
import { SECURE_STORAGE_RETRY_MS } from '../services/sessionStorage';

export function getStoredRecipientsOptions(storage: SecureStorage) {
  return queryOptions({
    queryKey: ['storedRecipients'],
    queryFn: () => readRecipients(storage),
    staleTime: 'static',
    retry: true,
    retryDelay: SECURE_STORAGE_RETRY_MS,
  });
}

/** The secure store's copy of a collected delivery's recipient, for a restart with no network. */
export function useStoredRecipient(deliveryId: string): Schema<'Recipient'> | null {
  const { data } = useQuery(getStoredRecipientsOptions(useDevice().secureStorage));
  return data?.[deliveryId] ?? null;
}
