import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import { applyCorrection, type Correction } from '@/domain/corrections';
import { createGameRecord, finalizeGame, reopenGame } from '@/domain/gameLifecycle';
import { applyPlay, type InputMetadata, type Play } from '@/domain/plays';
import { getNextUpdatedAt, isNewer } from '@/domain/storage/merge';
import { summarizeGame, type GameSummary } from '@/domain/summary';
import type { GameRecord, GameSetup, IsoDateTime } from '@/domain/types';
import { revertLastChange } from '@/domain/undo';

export interface GamesState {
    /** Every live game, and the final games that were opened since launch. */
    records: Record<string, GameRecord>;
    /** Every final game. */
    summaries: Record<string, GameSummary>;
}

interface GameEvent {
    gameId: string;
    at: IsoDateTime;
}

const initialState: GamesState = { records: {}, summaries: {} };

function setRecord(state: Draft<GamesState>, record: GameRecord): void {
    const { id: gameId, status } = record.game;
    // Immer skips a frozen object. Otherwise it would visit every pitch on every tap.
    state.records[gameId] = Object.freeze(record);
    if (status === 'final') state.summaries[gameId] = summarizeGame(record);
    // Checked on the plain state, so that a play creates no draft of the summaries.
    else if (original(state)?.summaries[gameId]) delete state.summaries[gameId];
}

/** Replaces a record with the result of `update`, and keeps its `updatedAt` and its summary current. */
function updateRecord(state: Draft<GamesState>, { gameId, at }: GameEvent, update: (record: GameRecord) => GameRecord): void {
    // The domain functions get the plain record: reading it through the draft would create a proxy for each pitch.
    const record = original(state)?.records[gameId];
    if (!record) return;
    const result = update(record);
    if (result === record) return;
    setRecord(state, { ...result, game: { ...result.game, updatedAt: getNextUpdatedAt(record.game.updatedAt, at) } });
}

const gamesSlice = createSlice({
    name: 'games',
    initialState,
    reducers: {
        gameStarted(state, { payload }: PayloadAction<GameEvent & { setup: GameSetup }>) {
            state.records[payload.gameId] = createGameRecord(payload.gameId, payload.setup, payload.at);
        },
        playScored(state, { payload }: PayloadAction<GameEvent & InputMetadata & { play: Play }>) {
            updateRecord(state, payload, (record) => applyPlay(record, payload.play, payload));
        },
        pitchLogCorrected(state, { payload }: PayloadAction<GameEvent & InputMetadata & { correction: Correction }>) {
            updateRecord(state, payload, (record) => applyCorrection(record, payload.correction, payload));
        },
        lastActionUndone(state, { payload }: PayloadAction<GameEvent>) {
            updateRecord(state, payload, revertLastChange);
        },
        endOfferDeclined(state, { payload }: PayloadAction<GameEvent>) {
            updateRecord(state, payload, (record) => ({ ...record, state: { ...record.state, isEndOfferDeclined: true } }));
        },
        gameOptionsChanged(state, { payload }: PayloadAction<GameEvent & { options: GameOptions }>) {
            updateRecord(state, payload, (record) => ({ ...record, game: { ...record.game, ...payload.options } }));
        },
        gameEnded(state, { payload }: PayloadAction<GameEvent>) {
            updateRecord(state, payload, (record) => finalizeGame(record, payload.at));
        },
        gameResumed(state, { payload }: PayloadAction<GameEvent>) {
            updateRecord(state, payload, reopenGame);
        },
        gameDeleted(state, { payload: gameId }: PayloadAction<string>) {
            delete state.records[gameId];
            delete state.summaries[gameId];
        },
        gameLoaded(state, { payload: record }: PayloadAction<GameRecord>) {
            // While it was read, the game may have been deleted, or loaded by another screen and changed.
            const summary = original(state)?.summaries[record.game.id];
            if (!summary || state.records[record.game.id]) return;
            // A record is newer than its summary when its copy was unreadable at launch.
            if (isNewer(record.game, summary.game)) setRecord(state, record);
            else state.records[record.game.id] = record;
        },
        gamesImported(state, { payload: records }: PayloadAction<GameRecord[]>) {
            for (const record of records) setRecord(state, record);
        },
        /** Frees the memory of saved records. One that has changed since it was saved stays. */
        finalRecordsEvicted(state, { payload: records }: PayloadAction<GameRecord[]>) {
            for (const record of records) {
                const isUnchanged = original(state)?.records[record.game.id] === record;
                if (isUnchanged && record.game.status === 'final') delete state.records[record.game.id];
            }
        },
    },
});

/** The parts of the setup that can change after the start. */
export type GameOptions = Partial<Pick<GameSetup, 'distanceM' | 'pitchLimit' | 'isPitchLimitAutomatic' | 'inningsPlanned'>>;

export const {
    gameStarted,
    playScored,
    pitchLogCorrected,
    lastActionUndone,
    endOfferDeclined,
    gameOptionsChanged,
    gameEnded,
    gameResumed,
    gameDeleted,
    gameLoaded,
    gamesImported,
    finalRecordsEvicted,
} = gamesSlice.actions;
export const gamesReducer = gamesSlice.reducer;
