import { buildFileName } from '@/domain/report/fileName';
import {
    assertBackupSize,
    BackupError,
    parseBackup,
    serializeBackup,
    serializePackedGame,
    unpackGame,
    type BackupHeader,
} from '@/domain/storage/backupFormat';
import { isNewer, mergeRadarSessions, mergeRosters } from '@/domain/storage/merge';
import type { GameRecord } from '@/domain/types';
import type { PickedFile, TextFile } from '@/services/types';

import { selectGame, selectGameIds } from '../games/gameSelectors';
import { finalRecordsEvicted, gamesImported } from '../games/gamesSlice';
import { readGameRecord } from '../games/gameThunks';
import { flushWrites } from '../persistence/autosave';
import { selectGameReadError, selectReadErrors } from '../persistence/storageStatusSlice';
import { rosterImported, selectPitchers, selectPitchersById } from '../pitchers/pitchersSlice';
import { radarSessionImported, selectRadarEntries } from '../radar/radarSlice';
import type { AppThunk, RootState } from '../store';
import { getTimestamp } from '../timestamp';
import { processInBatches, type ProgressListener } from './batches';

export interface Backup extends BackupHeader {
    records: GameRecord[];
}

/** What importing a backup would change. */
export interface ImportPreview {
    newGameCount: number;
    updatedGameCount: number;
    newPitcherCount: number;
    updatedPitcherCount: number;
    newRadarEntryCount: number;
}

/** `isComplete` is false when stored data could not be read, and is therefore missing from `file`. */
export function createBackupFile(onProgress: ProgressListener): AppThunk<Promise<{ file: TextFile; isComplete: boolean }>> {
    return async (dispatch, getState) => {
        const serializedGames: string[] = [];
        await processInBatches(selectGameIds(getState()), onProgress, async (gameIds) => {
            const records = await Promise.all(gameIds.map((gameId) => dispatch(readGameRecord(gameId))));
            serializedGames.push(...records.filter((record) => record !== null).map(serializePackedGame));
        });

        const state = getState();
        const header = { createdAt: getTimestamp(), pitchers: selectPitchers(state), radar: selectRadarEntries(state) };
        const fileName = buildFileName('backup', header.createdAt, 'json');
        return {
            file: { fileName, mimeType: 'application/json', content: serializeBackup(header, serializedGames) },
            isComplete: Object.keys(selectReadErrors(state)).every((key) => key === 'settings' || key === 'entitlement'),
        };
    };
}

/** Validates the whole of `file`, and rejects with a `BackupError` when any part of it is invalid. */
export async function readBackupFile(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
    assertBackupSize(file.sizeBytes);
    const { games, ...header } = parseBackup(await file.readText());
    const recordsById = new Map<string, GameRecord>();
    await processInBatches([...games.entries()], onProgress, async (entries) => {
        for (const [gameIndex, packedGame] of entries) {
            const record = unpackGame(packedGame, gameIndex);
            if (isNewer(record.game, recordsById.get(record.game.id)?.game)) recordsById.set(record.game.id, record);
        }
    });
    return { ...header, records: [...recordsById.values()] };
}

function selectIsGameReadable(state: RootState, gameId: string): boolean {
    return selectGame(state, gameId) !== undefined && !selectGameReadError(state, gameId);
}

function selectRecordsToImport(state: RootState, records: GameRecord[]): GameRecord[] {
    return records.filter(({ game }) => {
        const storedGame = selectGame(state, game.id);
        const readError = selectGameReadError(state, game.id);
        if (!storedGame || readError === 'corrupt') return true;
        // After any other error the stored copy may be readable later, so an older copy must not replace it.
        return readError ? !isNewer(storedGame, game) : isNewer(game, storedGame);
    });
}

export function previewImport(backup: Backup, onProgress: ProgressListener): AppThunk<Promise<ImportPreview>> {
    return async (dispatch, getState) => {
        // A launch reads only the summaries, so only this read finds the damaged games that the backup can restore.
        const storedRecords = backup.records.filter(({ game }) => selectGame(getState(), game.id));
        await processInBatches(storedRecords, onProgress, async (batch) => {
            await Promise.all(batch.map(({ game }) => dispatch(readGameRecord(game.id))));
        });

        const state = getState();
        const pitchersById = selectPitchersById(state);
        const radarEntries = selectRadarEntries(state);
        const records = selectRecordsToImport(state, backup.records);
        const pitchers = mergeRosters(selectPitchers(state), backup.pitchers).filter(
            (pitcher) => pitcher !== pitchersById[pitcher.id],
        );
        const updatedGameCount = records.filter(({ game }) => selectIsGameReadable(state, game.id)).length;
        const updatedPitcherCount = pitchers.filter((pitcher) => pitchersById[pitcher.id]).length;
        return {
            newGameCount: records.length - updatedGameCount,
            updatedGameCount,
            newPitcherCount: pitchers.length - updatedPitcherCount,
            updatedPitcherCount,
            newRadarEntryCount: mergeRadarSessions(radarEntries, backup.radar).length - radarEntries.length,
        };
    };
}

/** Call `previewImport` first, which detects the unreadable games. */
export function importBackup(backup: Backup, onProgress: ProgressListener): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        async function saveChanges(): Promise<void> {
            if (await dispatch(flushWrites())) return;
            throw new BackupError('Only part of the backup could be saved. Free some space on this device, then load it again.');
        }

        // The roster is saved first, so that a crash leaves no game whose pitchers are missing.
        dispatch(rosterImported(backup.pitchers));
        dispatch(radarSessionImported(backup.radar));
        await saveChanges();
        await processInBatches(backup.records, onProgress, async (batch) => {
            const records = selectRecordsToImport(getState(), batch);
            dispatch(gamesImported(records));
            await saveChanges();
            dispatch(finalRecordsEvicted(records));
        });
    };
}
