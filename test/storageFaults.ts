import type { KeyValueStorage } from '@/services/types';

/** `value` is null for a removal. */
export interface StorageWrite {
    key: string;
    value: string | null;
}

/** Routes each write and removal through `interceptor`, which applies it by calling `commit`. Returns the undo function. */
export function interceptWrites(
    storage: KeyValueStorage,
    interceptor: (write: StorageWrite, commit: () => Promise<void>) => Promise<void>,
) {
    const { setItem, removeItem } = storage;
    storage.setItem = (key, value) => interceptor({ key, value }, () => setItem(key, value));
    storage.removeItem = (key) => interceptor({ key, value: null }, () => removeItem(key));
    return () => void Object.assign(storage, { setItem, removeItem });
}

/** Returns an array that receives every later write. */
export function recordWrites(storage: KeyValueStorage) {
    const writes: StorageWrite[] = [];
    interceptWrites(storage, (write, commit) => {
        writes.push(write);
        return commit();
    });
    return writes;
}

/** Rejects writes to keys that start with `keyPrefix`, until the returned function is called. */
export function failWrites(storage: KeyValueStorage, keyPrefix = '') {
    return interceptWrites(storage, ({ key }, commit) =>
        key.startsWith(keyPrefix) ? Promise.reject(new Error(`Injected write failure for "${key}"`)) : commit(),
    );
}

/** Rejects reads of `failingKey`, and like Android each batch that contains it, until the returned function is called. */
export function failReads(storage: KeyValueStorage, failingKey: string) {
    const { getItem, multiGet } = storage;
    const error = new Error(`Injected read failure for "${failingKey}"`);
    storage.getItem = (key) => (key === failingKey ? Promise.reject(error) : getItem(key));
    storage.multiGet = (keys) => (keys.includes(failingKey) ? Promise.reject(error) : multiGet(keys));
    return () => void Object.assign(storage, { getItem, multiGet });
}

export const CORRUPT_DOCUMENT = '{"formatVersion":1,"data":{"ga';
export const NEWER_DOCUMENT = '{"formatVersion":999,"data":{"unknownField":true}}';
