import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { StoredRecipients } from '../services/recipientStorage';

import { type Delivery, getDeliveryQueryOptions, useMyDeliveries } from './queries/deliveries';

export type CollectedDeliveries = {
  ids: string[];
  /** Only those loaded since the app started, because the persisted cache holds no recipient. */
  recipients: StoredRecipients;
};

/** The deliveries that the deliverer is carrying, or undefined until the list has loaded. */
export function useCollectedDeliveries(): CollectedDeliveries | undefined {
  const rows = useMyDeliveries('in_progress').data?.results;

  const combine = useCallback(
    (details: UseQueryResult<Delivery>[]) => {
      if (!rows) return undefined;
      const collected: CollectedDeliveries = { ids: [], recipients: {} };
      rows.forEach((row, index) => {
        // After a handover, the detail is updated before the list.
        const detail = details[index]?.data;
        if (detail?.booking?.endedAt) return;
        collected.ids.push(row.id);
        if (detail?.recipient) collected.recipients[row.id] = detail.recipient;
      });
      return collected;
    },
    [rows],
  );

  return useQueries({
    queries: (rows ?? []).map((row) => getDeliveryQueryOptions(row.id)),
    combine,
  });
}
