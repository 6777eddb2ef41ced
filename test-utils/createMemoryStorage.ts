import type { KeyValueStorage } from '../services/types';

export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
