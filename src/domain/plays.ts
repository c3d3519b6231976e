import { MAX_PITCHES_PER_GAME } from './limits';
import { addOutsWithoutPitch, getActiveLineKey } from './lineKeys';
import {
    applyOut,
    applyPitch,
    applyRun,
    applyScoreEdit,
    assignPitcher,
    startNextBatter,
    startNextHalf,
    type PitchEffect,
    type ScoreEdit,
} from './scoring';
import { getActivePitcherId, getFieldingSide } from './sides';
import type { GameRecord, GameState, IsoDateTime, Pitch, PitchingFor, PitchInput, PitchResult, SpeedMeasurement } from './types';
import { commitChange, createInsertEdit, createUpdateEdit, type PitchLogEdit } from './undo';

/** One undoable input of the scorer in a live game or bullpen. */
export type Play =
    | { type: 'pitch'; input: PitchInput }
    | { type: 'out' | 'run' | 'nextBatter' | 'endHalf' | 'removeSpeed' }
    | { type: 'changePitcher'; pitchingFor: PitchingFor; pitcherId: string | null }
    | { type: 'editScore'; edit: ScoreEdit }
    | { type: 'saveSpeed'; measurement: SpeedMeasurement };

/** The time of an input, and the id for the Pitch that it may create. */
export interface InputMetadata {
    newPitchId: string;
    at: IsoDateTime;
}

export const NO_SPEED = { speedKph: null, speedSource: null, elapsedMs: null, distanceM: null };

function getPitchResult(input: PitchInput): PitchResult {
    if (input === 'hitByPitch') return 'ball';
    if (input === 'droppedThirdStrike') return 'strike';
    return input;
}

export function isPitchLogFull(record: GameRecord): boolean {
    return record.pitches.length >= MAX_PITCHES_PER_GAME;
}

function getFieldingLineKey(state: GameState): string {
    return getActiveLineKey(state, getFieldingSide(state.half));
}

/** A pending speed was measured on the pitcher on the mound, so any play that puts another there drops it. */
function commitPlay(record: GameRecord, state: GameState, edit?: PitchLogEdit): GameRecord {
    const isSameLine = getFieldingLineKey(state) === getFieldingLineKey(record.state);
    return commitChange(record, isSameLine ? state : { ...state, pendingSpeed: null }, edit);
}

function commitPitch(record: GameRecord, input: PitchInput, { newPitchId, at }: InputMetadata): GameRecord {
    if (isPitchLogFull(record)) return record;

    const { game, state } = record;
    const effect: PitchEffect = game.kind === 'game' ? applyPitch(state, input) : { state, outcome: null, outCount: 0 };
    const pitch: Pitch = {
        id: newPitchId,
        gameId: game.id,
        pitcherId: getActivePitcherId(state),
        seq: record.pitches.length + 1,
        result: getPitchResult(input),
        outcome: effect.outcome,
        outCount: effect.outCount,
        inning: state.inning,
        half: state.half,
        batterIndex: state.batterIndex,
        ...(state.pendingSpeed ?? NO_SPEED),
        at,
    };
    const lastAction = input === 'droppedThirdStrike' ? input : (effect.outcome ?? input);
    return commitPlay(record, { ...effect.state, pendingSpeed: null, lastAction }, createInsertEdit(pitch));
}

function commitOut(record: GameRecord): GameRecord {
    const { state } = record;
    const nextState = applyOut({ ...state, lastAction: 'out' });
    const lastPitch = record.pitches.findLast((pitch) => pitch.half === state.half);
    if (lastPitch?.pitcherId === getActivePitcherId(state)) {
        return commitPlay(record, nextState, createUpdateEdit(lastPitch, { outCount: lastPitch.outCount + 1 }));
    }
    return commitPlay(record, addOutsWithoutPitch(nextState, getFieldingLineKey(state), 1));
}

/** Returns `record` itself when the game is final, or when `play` is a pitch and the log is full. */
export function applyPlay(record: GameRecord, play: Play, metadata: InputMetadata): GameRecord {
    if (record.game.status === 'final') return record;
    if (play.type === 'pitch') return commitPitch(record, play.input, metadata);

    const state = { ...record.state, lastAction: play.type };
    switch (play.type) {
        case 'out':
            return commitOut(record);
        case 'run':
            return commitPlay(record, applyRun(state));
        case 'nextBatter':
            return commitPlay(record, startNextBatter(state));
        case 'endHalf':
            return commitPlay(record, startNextHalf(state));
        case 'changePitcher':
            return commitPlay(record, assignPitcher(state, play.pitchingFor, play.pitcherId));
        case 'editScore':
            return commitPlay(record, applyScoreEdit(state, play.edit));
        case 'saveSpeed':
            return commitPlay(record, { ...state, pendingSpeed: play.measurement });
        case 'removeSpeed':
            return commitPlay(record, { ...state, pendingSpeed: null });
    }
}
