import type { KeyValueStorage } from '../services/types';

export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}
