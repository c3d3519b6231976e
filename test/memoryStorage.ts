import type { KeyValueStorage } from '@/services/types';

export function createMemoryStorage(initialEntries: Iterable<[string, string]> = []) {
    const entries = new Map(initialEntries);
    const storage: KeyValueStorage = {
        getAllKeys: async () => [...entries.keys()],
        getItem: async (key) => entries.get(key) ?? null,
        multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null] as const),
        setItem: async (key, value) => void entries.set(key, value),
        removeItem: async (key) => void entries.delete(key),
    };
    return { ...storage, entries };
}
