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
import type { GameRecord, IsoDateTime, Pitch, PitchingFor, PitchInput, PitchResult, SpeedMeasurement } from './types';
import { commitChange, createInsertEdit, createUpdateEdit } from './undo';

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
    return commitChange(record, { ...effect.state, pendingSpeed: null, lastAction }, createInsertEdit(pitch));
}

function commitOut(record: GameRecord): GameRecord {
    const { state } = record;
    const nextState = applyOut({ ...state, lastAction: 'out' });
    const lastPitch = record.pitches.findLast((pitch) => pitch.half === state.half);
    if (lastPitch?.pitcherId === getActivePitcherId(state)) {
        return commitChange(record, nextState, createUpdateEdit(lastPitch, { outCount: lastPitch.outCount + 1 }));
    }
    return commitChange(record, addOutsWithoutPitch(nextState, getActiveLineKey(state, getFieldingSide(state.half)), 1));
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
            return commitChange(record, applyRun(state));
        case 'nextBatter':
            return commitChange(record, startNextBatter(state));
        case 'endHalf':
            return commitChange(record, startNextHalf(state));
        case 'changePitcher': {
            const nextState = assignPitcher(state, play.pitchingFor, play.pitcherId);
            // A pending speed was measured on the pitcher who is leaving.
            const pendingSpeed = getActivePitcherId(nextState) === getActivePitcherId(state) ? state.pendingSpeed : null;
            return commitChange(record, { ...nextState, pendingSpeed });
        }
        case 'editScore':
            return commitChange(record, applyScoreEdit(state, play.edit));
        case 'saveSpeed':
            return commitChange(record, { ...state, pendingSpeed: play.measurement });
        case 'removeSpeed':
            return commitChange(record, { ...state, pendingSpeed: null });
    }
}
