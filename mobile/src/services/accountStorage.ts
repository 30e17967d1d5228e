import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'account.';

/** Unencrypted storage for one account's cache and preferences. */
export type AccountStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

let activeUserId: string | null = null;

export function getAccountStorage(userId: string): AccountStorage {
  const prefix = `${KEY_PREFIX}${userId}.`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      // A throttled write can run after logout.
      if (userId === activeUserId) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  };
}

/** Allows writes for `userId` only and erases every other account's data; null erases all. */
export async function activateAccountStorage(userId: string | null): Promise<void> {
  activeUserId = userId;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${userId}.`)),
  );
}
