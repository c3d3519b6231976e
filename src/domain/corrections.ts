import { addOutsWithoutPitch, getPitchLineKey } from './lineKeys';
import { isPitchLogFull, NO_SPEED, type InputMetadata } from './plays';
import { assignPitcher } from './scoring';
import { getBattingSide, getFieldingHalf, getFieldingSide } from './sides';
import type { GameRecord, GameState, Pitch, PitchResult, Side } from './types';
import { commitChange, createInsertEdit, createRemoveEdit, createUpdateEdit, type PitchLogEdit } from './undo';

export interface InsertionTarget {
    pitcherId: string | null;
    /** After an existing pitch, whose inning, batter and time it takes, or at the end of the log for a fielding side. */
    position: { afterPitchId: string } | { side: Side };
}

interface PitchInsertion extends InsertionTarget {
    type: 'insertPitch';
    result: PitchResult;
}

interface PitchReassignment {
    type: 'reassignPitches';
    firstPitchId: string;
    /** Must be among the pitches that `getReassignablePitches` returns for `firstPitchId`. */
    lastPitchId: string;
    pitcherId: string | null;
}

/** A change to the pitch log of a live or final game. It leaves the score, the outs and the count as they are. */
export type Correction = PitchInsertion | PitchReassignment | { type: 'deletePitch' | 'clearSpeed'; pitchId: string };

function findPitch(record: GameRecord, pitchId: string): Pitch | undefined {
    return record.pitches.find((pitch) => pitch.id === pitchId);
}

function commitCorrection(record: GameRecord, state: GameState, edit: PitchLogEdit): GameRecord {
    return commitChange(record, { ...state, lastAction: 'correctLog' }, edit);
}

/** Returns `firstPitch` and the later pitches of its side, up to that side's next change of pitcher. */
export function getReassignablePitches(pitches: Pitch[], firstPitch: Pitch): Pitch[] {
    const sidePitches = pitches.slice(firstPitch.seq - 1).filter((pitch) => pitch.half === firstPitch.half);
    const changeIndex = sidePitches.findIndex((pitch) => pitch.pitcherId !== firstPitch.pitcherId);
    return changeIndex === -1 ? sidePitches : sidePitches.slice(0, changeIndex);
}

type LogPosition = Pick<Pitch, 'seq' | 'inning' | 'half' | 'batterIndex' | 'at'>;

function getEndPosition({ game, state, pitches }: GameRecord, side: Side, now: string): LogPosition {
    const half = getFieldingHalf(side);
    const isCurrentHalfUnplayed = game.status === 'final' && !state.isHalfStarted;
    const isHalfUnplayed = half === state.half ? isCurrentHalfUnplayed : half === 'bottom';
    return {
        seq: pitches.length,
        inning: isHalfUnplayed ? Math.max(1, state.inning - 1) : state.inning,
        half,
        batterIndex: state.batterIndex,
        // Rest days are counted from the time of the pitch, which is not the time of the correction.
        at: pitches.at(-1)?.at ?? (game.status === 'live' ? now : game.startedAt),
    };
}

function insertPitch(record: GameRecord, { result, pitcherId, position }: PitchInsertion, metadata: InputMetadata): GameRecord {
    const previous =
        'side' in position ? getEndPosition(record, position.side, metadata.at) : findPitch(record, position.afterPitchId);
    if (!previous || isPitchLogFull(record)) return record;

    const pitch: Pitch = {
        id: metadata.newPitchId,
        gameId: record.game.id,
        pitcherId,
        seq: previous.seq + 1,
        result,
        outcome: null,
        outCount: 0,
        inning: previous.inning,
        half: previous.half,
        batterIndex: previous.batterIndex,
        ...NO_SPEED,
        at: previous.at,
    };
    return commitCorrection(record, record.state, createInsertEdit(pitch));
}

/**
 * True when moving `pitch` to `pitcherId` also enters a substitution: it is the active pitcher's latest pitch, and
 * `pitcherId` is not the other side's pitcher, who only gets back pitches that were entered in the wrong half.
 */
export function isLateSubstitution({ state, pitches }: GameRecord, pitch: Pitch, pitcherId: string | null): boolean {
    const isLatest = pitches.findLast(({ half }) => half === pitch.half)?.id === pitch.id;
    const isOpposingPitcher =
        pitcherId !== null && pitcherId !== pitch.pitcherId && pitcherId === state.activePitcherIds[getBattingSide(pitch.half)];
    return isLatest && state.activePitcherIds[getFieldingSide(pitch.half)] === pitch.pitcherId && !isOpposingPitcher;
}

/** A pitcher who throws for both teams is replaced on both, so that no later pitch is charged to them. */
function replaceActivePitcher(state: GameState, side: Side, pitcherId: string | null): GameState {
    const { home, away } = state.activePitcherIds;
    return assignPitcher(state, home !== null && home === away ? 'both' : side, pitcherId);
}

function reassignPitches(record: GameRecord, { firstPitchId, lastPitchId, pitcherId }: PitchReassignment): GameRecord {
    const firstPitch = findPitch(record, firstPitchId);
    if (!firstPitch || firstPitch.pitcherId === pitcherId) return record;
    const lastPitch = getReassignablePitches(record.pitches, firstPitch).find((pitch) => pitch.id === lastPitchId);
    if (!lastPitch) return record;

    const { half } = firstPitch;
    const state = isLateSubstitution(record, lastPitch, pitcherId)
        ? replaceActivePitcher(record.state, getFieldingSide(half), pitcherId)
        : record.state;
    const range = { firstIndex: firstPitch.seq - 1, lastIndex: lastPitch.seq - 1, half };
    return commitCorrection(record, state, {
        patch: { type: 'assign', ...range, pitcherId },
        inversePatch: { type: 'assign', ...range, pitcherId: firstPitch.pitcherId },
    });
}

/** Returns `record` itself when `correction` names no pitch of the game or changes nothing. */
export function applyCorrection(record: GameRecord, correction: Correction, metadata: InputMetadata): GameRecord {
    if (correction.type === 'insertPitch') return insertPitch(record, correction, metadata);
    if (correction.type === 'reassignPitches') return reassignPitches(record, correction);

    const pitch = findPitch(record, correction.pitchId);
    if (!pitch) return record;
    if (correction.type === 'clearSpeed') {
        return pitch.speedKph === null ? record : commitCorrection(record, record.state, createUpdateEdit(pitch, NO_SPEED));
    }

    const state = addOutsWithoutPitch(record.state, getPitchLineKey(pitch), pitch.outCount);
    return commitCorrection(record, state, createRemoveEdit(pitch));
}
