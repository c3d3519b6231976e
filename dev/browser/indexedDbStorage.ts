import type { KeyValueStorage } from '@/services/types';

export const DATABASE_NAME = 'moundside';
export const STORE_NAME = 'documents';
/** The browser preview uses this storage while localStorage holds this key. */
export const STORAGE_CHOICE_KEY = 'dev:indexed-db';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

/** Stands in for AsyncStorage when a history is too large for localStorage. */
export function createIndexedDbStorage(): KeyValueStorage {
    const openRequest = indexedDB.open(DATABASE_NAME);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
    const database = waitForRequest(openRequest);

    async function openStore(mode: IDBTransactionMode): Promise<IDBObjectStore> {
        return (await database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
    }

    async function readItem(store: IDBObjectStore, key: string): Promise<string | null> {
        return (await waitForRequest<string | undefined>(store.get(key))) ?? null;
    }

    async function commitWrite(write: (store: IDBObjectStore) => void): Promise<void> {
        const store = await openStore('readwrite');
        write(store);
        await new Promise((resolve, reject) => Object.assign(store.transaction, { oncomplete: resolve, onabort: reject }));
    }

    return {
        getAllKeys: async () => (await waitForRequest((await openStore('readonly')).getAllKeys())).map(String),
        getItem: async (key) => readItem(await openStore('readonly'), key),
        async multiGet(keys) {
            const store = await openStore('readonly');
            return Promise.all(keys.map(async (key) => [key, await readItem(store, key)] as const));
        },
        setItem: (key, value) => commitWrite((store) => store.put(value, key)),
        removeItem: (key) => commitWrite((store) => store.delete(key)),
    };
}
