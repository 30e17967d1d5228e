import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { activateAccountStorage, getAccountStorage } from './accountStorage';
import { createPersistOptions } from './queryPersistence';

const QUERY_KEY = ['deliveries'];

let queryClient: QueryClient;

function createClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function loadQuery(data: object, meta = { persist: true }): Promise<void> {
  await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn: () => data, meta });
}

function saveCache(userId: string): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    ...createPersistOptions(getAccountStorage(userId)),
  });
}

async function restoreData(userId: string): Promise<unknown> {
  const restoredClient = createClient();
  const options = createPersistOptions(getAccountStorage(userId));
  await persistQueryClientRestore({ queryClient: restoredClient, ...options });
  return restoredClient.getQueryData(QUERY_KEY);
}

beforeEach(async () => {
  queryClient = createClient();
  await activateAccountStorage('first-user');
});

test('omits a query that does not opt in', async () => {
  await loadQuery({ id: '1' }, { persist: false });

  await saveCache('first-user');

  expect(await restoreData('first-user')).toBeUndefined();
});

test('omits the recipient', async () => {
  await loadQuery({ id: '1', recipient: { address: '8 rue des Tilleuls' } });

  await saveCache('first-user');

  expect(await restoreData('first-user')).toEqual({ id: '1', recipient: null });
});

test('keeps the data of a query whose last refetch failed', async () => {
  await loadQuery({ id: '1' });
  await queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Promise.reject(new Error('Unreachable.')),
    meta: { persist: true },
  });

  await saveCache('first-user');

  expect(await restoreData('first-user')).toEqual({ id: '1' });
});

test("erases an account's cache when another account becomes active", async () => {
  await loadQuery({ id: '1' });
  await saveCache('first-user');

  await activateAccountStorage('second-user');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('drops a write that runs after logout', async () => {
  await loadQuery({ id: '1' });
  await activateAccountStorage(null);

  await saveCache('first-user');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
