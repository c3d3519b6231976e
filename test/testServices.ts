import { randomUUID } from 'node:crypto';

import type { PickedFile, Services, TextFile } from '@/services/types';

import { createFakeBilling, createFakeEntitlement } from '../dev/fakeBilling';
import { buildStoredDocuments, type StoredData } from '../dev/sample/storedDocuments';
import { createMemoryStorage } from './memoryStorage';

/** Spread into the stored data of a Premium user. */
export const PREMIUM: StoredData = { entitlement: createFakeEntitlement(true) };

function createBackButton() {
    const handlers: (() => void)[] = [];
    return {
        handlers,
        interceptPress(handler: () => void) {
            handlers.push(handler);
            return () => void handlers.splice(handlers.indexOf(handler), 1);
        },
    };
}

export function createTestServices(data: StoredData = {}) {
    return {
        storage: createMemoryStorage(buildStoredDocuments(data)),
        billing: createFakeBilling(createMemoryStorage()),
        sharing: {
            shareTextFile: jest.fn(async (_file: TextFile) => undefined),
            sharePdf: jest.fn(async (_document: { fileName: string; html: string }) => undefined),
            shareMessage: jest.fn(async (_message: string) => undefined),
        },
        filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
        haptics: { playPattern: jest.fn() },
        display: { setPortraitLock: jest.fn(), keepAwake: jest.fn(() => jest.fn()) },
        backButton: createBackButton(),
        announceMessage: jest.fn(),
        createId: randomUUID,
    } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
