import type { Correction } from '@/domain/corrections';
import { MAX_PITCHES_PER_GAME } from '@/domain/limits';
import { isPitchLogFull, type Play } from '@/domain/plays';
import { applyDistance } from '@/domain/radar';
import type { GameRecord, GameSetup, SpeedMeasurement } from '@/domain/types';

import { noticeShown } from '../notice/noticeSlice';
import { GAME_DOCUMENT, getGameKey } from '../persistence/documents';
import { gameReadFailed, gameReadRecovered, selectGameReadError } from '../persistence/storageStatusSlice';
import { distanceUsed } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../store';
import { getTimestamp } from '../timestamp';
import { selectGame, selectGameRecord } from './gameSelectors';
import {
    endOfferDeclined,
    gameDeleted,
    gameEnded,
    gameLoaded,
    gameOptionsChanged,
    gameResumed,
    gameStarted,
    lastActionUndone,
    pitchLogCorrected,
    playScored,
    type GameOptions,
} from './gamesSlice';

const PITCH_LOG_FULL_MESSAGE = `Pitch not counted: a game holds ${MAX_PITCHES_PER_GAME.toLocaleString('en-US')} pitches. End this one and start another.`;

function selectIsPitchLogFull(state: RootState, gameId: string): boolean {
    const record = selectGameRecord(state, gameId);
    return record !== undefined && isPitchLogFull(record);
}

/** Starts a game or a bullpen and returns its id. */
export function startGame(setup: GameSetup): AppThunk<string> {
    return (dispatch, _getState, services) => {
        const gameId = services.createId();
        dispatch(gameStarted({ gameId, setup, at: getTimestamp() }));
        return gameId;
    };
}

export function scorePlay(gameId: string, play: Play): AppThunk {
    return (dispatch, getState, services) => {
        if (play.type === 'pitch' && selectIsPitchLogFull(getState(), gameId)) dispatch(noticeShown(PITCH_LOG_FULL_MESSAGE));
        else dispatch(playScored({ gameId, play, newPitchId: services.createId(), at: getTimestamp() }));
    };
}

/** Sets or, with null, removes the speed that the next pitch takes. */
export function setPendingSpeed(gameId: string, measurement: SpeedMeasurement | null): AppThunk {
    return (dispatch, getState) => {
        if (measurement === selectGameRecord(getState(), gameId)?.state.pendingSpeed) return;
        dispatch(scorePlay(gameId, measurement ? { type: 'saveSpeed', measurement } : { type: 'removeSpeed' }));
    };
}

export function correctPitchLog(gameId: string, correction: Correction): AppThunk {
    return (dispatch, getState, services) => {
        const isRefused = correction.type === 'insertPitch' && selectIsPitchLogFull(getState(), gameId);
        if (isRefused) dispatch(noticeShown(PITCH_LOG_FULL_MESSAGE));
        else dispatch(pitchLogCorrected({ gameId, correction, newPitchId: services.createId(), at: getTimestamp() }));
    };
}

export function undoLastAction(gameId: string): AppThunk {
    return (dispatch) => dispatch(lastActionUndone({ gameId, at: getTimestamp() }));
}

export function declineEndOffer(gameId: string): AppThunk {
    return (dispatch) => dispatch(endOfferDeclined({ gameId, at: getTimestamp() }));
}

export function changeGameOptions(gameId: string, options: GameOptions): AppThunk {
    return (dispatch, getState) => {
        dispatch(gameOptionsChanged({ gameId, options, at: getTimestamp() }));
        const record = selectGameRecord(getState(), gameId);
        const { distanceM } = options;
        if (!record || distanceM === undefined) return;
        const { game, state } = record;
        dispatch(distanceUsed({ context: `${game.kind}:${game.sport}`, distanceM }));
        if (state.pendingSpeed) dispatch(setPendingSpeed(gameId, applyDistance(state.pendingSpeed, distanceM)));
    };
}

export function endGame(gameId: string): AppThunk {
    return (dispatch) => dispatch(gameEnded({ gameId, at: getTimestamp() }));
}

export function resumeGame(gameId: string): AppThunk {
    return (dispatch) => dispatch(gameResumed({ gameId, at: getTimestamp() }));
}

/** Resolves to the record in memory, else the stored one, else null after recording the read error. */
export function readGameRecord(gameId: string): AppThunk<Promise<GameRecord | null>> {
    return async (dispatch, getState, { documentStore }) => {
        const loadedRecord = selectGameRecord(getState(), gameId);
        if (loadedRecord) return loadedRecord;
        const { data: record, error } = await documentStore.readDocument(getGameKey(gameId), GAME_DOCUMENT);
        // The game may have been deleted during the read.
        if (!selectGame(getState(), gameId)) return null;
        if (!record) dispatch(gameReadFailed({ gameId, error: error ?? 'readFailed' }));
        else if (selectGameReadError(getState(), gameId)) dispatch(gameReadRecovered(gameId));
        return record;
    };
}

export function loadGame(gameId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const record = await dispatch(readGameRecord(gameId));
        if (record) dispatch(gameLoaded(record));
    };
}

export function deleteUnreadableGame(gameId: string): AppThunk {
    return (dispatch, _getState, { documentStore, writeQueue }) => {
        // The autosave detects a deletion from the state, which holds nothing of an unreadable live game.
        writeQueue.enqueue(getGameKey(gameId), () => documentStore.removeDocument(getGameKey(gameId)));
        dispatch(gameDeleted(gameId));
    };
}
