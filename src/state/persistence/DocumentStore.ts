import { z } from 'zod';

import { FORMAT_VERSION } from '@/domain/storage/schemas';
import type { KeyValueStorage } from '@/services/types';

import type { DocumentType } from './documents';

export type ReadError = 'readFailed' | 'corrupt' | 'newerVersion';

/** Both fields are null when the document does not exist. Both are set when only one of its two copies is readable. */
export interface ReadResult<Data> {
    data: Data | null;
    error: ReadError | null;
}

const RECOVERY_KEY_PREFIX = 'recovery:';
const envelopeSchema = z.object({ formatVersion: z.int().positive(), data: z.unknown().optional() });

export function serializeDocument(data: unknown): string {
    return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

function parseDocument<Data>(text: string | null, type: DocumentType<Data>): ReadResult<Data> {
    if (text === null) return { data: null, error: 'readFailed' };
    try {
        const envelope = envelopeSchema.parse(JSON.parse(text));
        if (envelope.formatVersion > FORMAT_VERSION) return { data: null, error: 'newerVersion' };
        return { data: type.schema.parse(envelope.data), error: null };
    } catch {
        return { data: null, error: 'corrupt' };
    }
}

/**
 * Versioned JSON documents on top of a key-value storage.
 *
 * A copy that was unreadable is never overwritten. Changes to its document go to a recovery key instead, and
 * the two copies are merged once both are readable.
 */
export class DocumentStore {
    private readonly unreadableKeys = new Set<string>();

    private constructor(
        private readonly storage: KeyValueStorage,
        private readonly storedKeys: Set<string>,
    ) {}

    static async open(storage: KeyValueStorage): Promise<DocumentStore> {
        return new DocumentStore(storage, new Set(await storage.getAllKeys()));
    }

    listKeys(): string[] {
        return [...new Set([...this.storedKeys].map((key) => key.replace(RECOVERY_KEY_PREFIX, '')))];
    }

    hasRecoveryCopy(key: string): boolean {
        return this.storedKeys.has(RECOVERY_KEY_PREFIX + key);
    }

    /** Returns one result for each of `keys`, in order. Never rejects. */
    async readDocuments<Data>(keys: string[], type: DocumentType<Data>): Promise<ReadResult<Data>[]> {
        const textsByKey = await this.readTexts(keys.flatMap((key) => this.listStoredCopies(key)));
        return keys.map((key) => {
            const result: ReadResult<Data> = { data: null, error: null };
            for (const copyKey of this.listStoredCopies(key)) {
                const { data, error } = parseDocument(textsByKey.get(copyKey) ?? null, type);
                if (data === null) {
                    this.unreadableKeys.add(copyKey);
                    result.error = error;
                } else {
                    this.unreadableKeys.delete(copyKey);
                    result.data = result.data === null ? data : type.mergeCopies(result.data, data);
                }
            }
            return result;
        });
    }

    async readDocument<Data>(key: string, type: DocumentType<Data>): Promise<ReadResult<Data>> {
        const [result = { data: null, error: null }] = await this.readDocuments([key], type);
        return result;
    }

    async writeDocument(key: string, data: unknown): Promise<void> {
        const [targetKey, mergedKey] = [key, RECOVERY_KEY_PREFIX + key].filter((copyKey) => !this.unreadableKeys.has(copyKey));
        if (targetKey === undefined) throw new Error(`Cannot write "${key}": both of its stored copies are unreadable`);

        // Recorded first, because a write that rejects may still have reached the disk.
        this.storedKeys.add(targetKey);
        await this.storage.setItem(targetKey, serializeDocument(data));
        if (mergedKey !== undefined && this.storedKeys.has(mergedKey)) await this.removeCopy(mergedKey);
    }

    /** Does not touch the storage when the document does not exist. */
    async removeDocument(key: string): Promise<void> {
        for (const copyKey of this.listStoredCopies(key)) await this.removeCopy(copyKey);
    }

    private listStoredCopies(key: string): string[] {
        return [key, RECOVERY_KEY_PREFIX + key].filter((copyKey) => this.storedKeys.has(copyKey));
    }

    private async removeCopy(copyKey: string): Promise<void> {
        await this.storage.removeItem(copyKey);
        this.storedKeys.delete(copyKey);
        this.unreadableKeys.delete(copyKey);
    }

    /** Maps a key that cannot be read to null. */
    private async readTexts(keys: string[]): Promise<Map<string, string | null>> {
        if (keys.length === 0) return new Map();
        try {
            return new Map(await this.storage.multiGet(keys));
        } catch {
            // On Android, one unreadable row fails the whole batch.
            const entries = keys.map(async (key) => [key, await this.storage.getItem(key).catch(() => null)] as const);
            return new Map(await Promise.all(entries));
        }
    }
}
