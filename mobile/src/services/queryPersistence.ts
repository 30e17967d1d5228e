import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { AccountStorage } from './accountStorage';
import { CACHE_MAX_AGE_MS } from './queryClient';

/** Android's AsyncStorage cannot read an entry over 2 MB. */
const MAX_PERSISTED_QUERY_COUNT = 60;

/** Keeps the most recent queries, without their errors and without any `recipient` property. */
function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } }, (key, value) =>
    key === 'recipient' ? null : value,
  );
}

export function createPersistOptions(
  storage: AccountStorage | null,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeClient }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which every query does while offline.
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
