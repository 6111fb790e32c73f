import type { KeyValueStorage, SecureStore } from '@domain/services';

const SECRET_KEY = 'dev.secureStore';

/** Keeps the secret unencrypted in `storage`. */
export function createFakeSecureStore(storage: KeyValueStorage): SecureStore {
  return {
    readSecret: () => storage.getItem(SECRET_KEY),
    writeSecret: secret => storage.setItem(SECRET_KEY, secret),
    deleteSecret: () => storage.removeItem(SECRET_KEY),
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}
