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
import { isNewer, mergeRadarSessions } from '@/domain/storage/merge';
import type { Game, GameRecord } from '@/domain/types';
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

/** A game that cannot be read counts as missing, so that a backup restores it. */
function selectReadableGame(state: RootState, gameId: string): Game | undefined {
    return selectGameReadError(state, gameId) ? undefined : selectGame(state, gameId);
}

function selectNewerRecords(state: RootState, records: GameRecord[]): GameRecord[] {
    return records.filter(({ game }) => isNewer(game, selectReadableGame(state, game.id)));
}

export function previewImport(backup: Backup): AppThunk<ImportPreview> {
    return (_dispatch, getState) => {
        const state = getState();
        const pitchersById = selectPitchersById(state);
        const radarEntries = selectRadarEntries(state);
        const records = selectNewerRecords(state, backup.records);
        const pitchers = backup.pitchers.filter((pitcher) => isNewer(pitcher, pitchersById[pitcher.id]));
        const updatedGameCount = records.filter(({ game }) => selectReadableGame(state, game.id)).length;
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
            const records = selectNewerRecords(getState(), batch);
            dispatch(gamesImported(records));
            await saveChanges();
            dispatch(finalRecordsEvicted(records));
        });
    };
}
