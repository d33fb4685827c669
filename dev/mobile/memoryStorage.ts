import type { Storage } from '@/device/types';

export const memoryStorage = (values = new Map<string, string>()): Storage => ({
  get: async (key) => values.get(key) ?? null,
  set: async (key, value) => void values.set(key, value),
  remove: async (key) => void values.delete(key),
  keys: async () => [...values.keys()],
});
