import type { GameSetup } from '@/domain/types';
import type { KeyValueStorage, PickedFile } from '@/services/types';
import { createBackupFile, importBackup, previewImport, readBackupFile } from '@/state/backup/backupThunks';
import { selectFinalSummaries, selectGameRecord, selectLiveRecords } from '@/state/games/gameSelectors';
import { readGameRecord, scorePlay, startGame } from '@/state/games/gameThunks';
import { openAppStore } from '@/state/persistence/openAppStore';
import type { AppStore } from '@/state/store';

import { parsePlayToken, splitPlayTokens } from '../dev/playTokens';
import { buildStoredDocuments, type StoredData } from '../dev/sample/storedDocuments';
import { buildSetup } from './builders';
import { createMemoryStorage } from './memoryStorage';
import { createTestServices } from './testServices';

// These helpers require Jest's fake timers.

export function createStorage(data: StoredData = {}) {
    return createMemoryStorage(buildStoredDocuments(data));
}

/** Launches the real store on `storage`. A second call with the same storage is a relaunch. */
export function openStore(storage: KeyValueStorage) {
    return openAppStore({ ...createTestServices(), storage });
}

/** Lets the autosave run to its end, without flushing it explicitly. */
export async function waitForWrites() {
    await jest.runAllTimersAsync();
}

/** Runs the timers that `promise` waits for between batches. */
export async function resolveWithTimers<Result>(promise: Promise<Result>) {
    const [result] = await Promise.all([promise, waitForWrites()]);
    return result;
}

export function startTestGame(store: AppStore, setup: Partial<GameSetup> = {}) {
    return store.dispatch(startGame(buildSetup(setup)));
}

/** Dispatches space-separated tokens of the replay format. */
export function dispatchScript(store: AppStore, gameId: string, script: string) {
    for (const token of splitPlayTokens(script)) {
        store.dispatch(scorePlay(gameId, parsePlayToken(token, selectGameRecord(store.getState(), gameId)!.state)));
    }
}

export async function readPitchResults(store: AppStore, gameId: string) {
    const record = await store.dispatch(readGameRecord(gameId));
    return record?.pitches.map((pitch) => pitch.result);
}

/** Returns what Home and History list. A duplicated game appears twice. */
export function listGameIds(store: AppStore) {
    const state = store.getState();
    return [...selectLiveRecords(state), ...selectFinalSummaries(state)].map(({ game }) => game.id).sort();
}

export function createPickedFile(text: string): PickedFile {
    return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

export function saveBackup(store: AppStore) {
    return resolveWithTimers(store.dispatch(createBackupFile(jest.fn())));
}

/** Returns the backup that a device holding `data` saves. */
export async function buildBackupText(data: StoredData) {
    return (await saveBackup(await openStore(createStorage(data)))).file.content;
}

/** Runs the steps of "Load a backup", and returns the preview. */
export function loadBackup(store: AppStore, text: string) {
    async function runSteps() {
        const backup = await readBackupFile(createPickedFile(text), jest.fn());
        const preview = await store.dispatch(previewImport(backup, jest.fn()));
        await store.dispatch(importBackup(backup, jest.fn()));
        return preview;
    }
    return resolveWithTimers(runSteps());
}
