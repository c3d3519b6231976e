import { trimUndoSnapshots } from '@/domain/storage/undoBudget';

import type { GamesState } from '../games/gamesSlice';
import type { AppStore, AppThunk, RootState } from '../store';
import { getGameKey, getSummaryKey, SLICE_KEYS } from './documents';
import type { DocumentStore } from './DocumentStore';
import { saveStatusChanged, selectIsSaveFailing } from './storageStatusSlice';
import type { WriteQueue } from './WriteQueue';

export interface Persistence {
    documentStore: DocumentStore;
    writeQueue: WriteQueue;
}

/** Writes every unsaved change now. Resolves to false when a write failed. */
export function flushWrites(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { writeQueue }) => {
        const isSaveFailing = !(await writeQueue.flush());
        if (isSaveFailing !== selectIsSaveFailing(getState())) dispatch(saveStatusChanged({ isSaveFailing }));
        return !isSaveFailing;
    };
}

/**
 * A summary is removed before its game changes and written after it, so a stored summary always matches its game.
 * A crash in between leaves a game with no summary, which the next launch rebuilds.
 */
async function saveGame(documentStore: DocumentStore, gameId: string, { records, summaries }: GamesState): Promise<void> {
    await documentStore.removeDocument(getSummaryKey(gameId));
    if (records[gameId]) await documentStore.writeDocument(getGameKey(gameId), trimUndoSnapshots(records[gameId]));
    else await documentStore.removeDocument(getGameKey(gameId));
    if (summaries[gameId]) await documentStore.writeDocument(getSummaryKey(gameId), summaries[gameId]);
}

function listChangedKeys(previous: Record<string, unknown>, next: Record<string, unknown>): string[] {
    if (previous === next) return [];
    return Object.keys({ ...previous, ...next }).filter((key) => previous[key] !== next[key]);
}

function listChangedGameIds(previous: GamesState, next: GamesState): string[] {
    // A final game's record also comes and goes when it is loaded or evicted. It has changed only if its summary has.
    const liveGameIds = listChangedKeys(previous.records, next.records).filter((gameId) => !next.summaries[gameId]);
    return [...liveGameIds, ...listChangedKeys(previous.summaries, next.summaries)];
}

function enqueueChanges({ documentStore, writeQueue }: Persistence, previous: RootState, next: RootState): void {
    for (const key of SLICE_KEYS) {
        if (previous[key] !== next[key]) writeQueue.enqueue(key, () => documentStore.writeDocument(key, next[key]));
    }
    for (const gameId of listChangedGameIds(previous.games, next.games)) {
        writeQueue.enqueue(getGameKey(gameId), () => saveGame(documentStore, gameId, next.games));
    }
}

/** Saves the documents that each action changes, and retries the failed ones with it. */
export function startAutosave(store: AppStore, persistence: Persistence): void {
    let previousState = store.getState();

    function scheduleFlush(): void {
        // Serializing a game takes time in proportion to its pitches, so it waits until the tap has rendered.
        if (!persistence.writeQueue.isEmpty) setTimeout(() => store.dispatch(flushWrites()), 0);
    }

    store.subscribe(() => {
        const state = store.getState();
        enqueueChanges(persistence, previousState, state);
        previousState = state;
        scheduleFlush();
    });
    scheduleFlush();
}
