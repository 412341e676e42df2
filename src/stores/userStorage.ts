import type { KeyValueStorage, PhoneStorage } from '../types/storage';

const USER_PREFIX = 'user/';

interface UserStorage extends KeyValueStorage {
  /** Ignores later writes, so that a slow answer cannot put data back after signing out. */
  seal(): void;
}

/** One user's corner of the phone's storage. */
export function userStorage(storage: KeyValueStorage, uid: string): UserStorage {
  const prefix = `${USER_PREFIX}${uid}/`;
  const full = (key: string): string => prefix + key;
  let sealed = false;

  return {
    getItem: key => storage.getItem(full(key)),
    setItem: async (key, value) => (sealed ? undefined : storage.setItem(full(key), value)),
    removeItem: key => storage.removeItem(full(key)),
    removeMany: keys => storage.removeMany(keys.map(full)),
    async getMany(keys) {
      const values = await storage.getMany(keys.map(full));
      return Object.fromEntries(keys.map(key => [key, values[full(key)]]));
    },
    seal() {
      sealed = true;
    },
  };
}

export async function eraseAllUsers(storage: PhoneStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(USER_PREFIX)));
}
