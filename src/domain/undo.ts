import { MAX_UNDO_STEPS } from './limits';
import type { GameRecord, GameState, Pitch, PitchLogPatch } from './types';

/** A change to the pitch log, with the patch that reverses it. */
export interface PitchLogEdit {
    patch: PitchLogPatch;
    inversePatch: PitchLogPatch;
}

export function createInsertEdit(pitch: Pitch): PitchLogEdit {
    const index = pitch.seq - 1;
    return { patch: { type: 'insert', index, pitch }, inversePatch: { type: 'remove', index } };
}

export function createRemoveEdit(pitch: Pitch): PitchLogEdit {
    const { patch, inversePatch } = createInsertEdit(pitch);
    return { patch: inversePatch, inversePatch: patch };
}

export function createUpdateEdit(pitch: Pitch, changes: Partial<Pitch>): PitchLogEdit {
    const index = pitch.seq - 1;
    return { patch: { type: 'replace', index, pitch: { ...pitch, ...changes } }, inversePatch: { type: 'replace', index, pitch } };
}

/** Replaces the pitches from `index` on with `tail`, which is renumbered to continue the sequence. */
function replaceTail(pitches: Pitch[], index: number, tail: Pitch[]): Pitch[] {
    return pitches.slice(0, index).concat(tail.map((pitch, offset) => ({ ...pitch, seq: index + offset + 1 })));
}

function applyPatch(pitches: Pitch[], patch: PitchLogPatch): Pitch[] {
    switch (patch.type) {
        case 'insert':
            return replaceTail(pitches, patch.index, [patch.pitch, ...pitches.slice(patch.index)]);
        case 'remove':
            return replaceTail(pitches, patch.index, pitches.slice(patch.index + 1));
        case 'replace':
            return pitches.map((pitch, index) => (index === patch.index ? patch.pitch : pitch));
        case 'assign':
            return pitches.map((pitch, index) =>
                index >= patch.firstIndex && index <= patch.lastIndex && pitch.half === patch.half
                    ? { ...pitch, pitcherId: patch.pitcherId }
                    : pitch,
            );
    }
}

/** Applies `state` and `edit` to `record`. In a live game, that is one undo step. */
export function commitChange(record: GameRecord, state: GameState, edit?: PitchLogEdit): GameRecord {
    const snapshot = { state: record.state, inversePatch: edit?.inversePatch ?? null };
    return {
        game: record.game,
        state,
        pitches: edit ? applyPatch(record.pitches, edit.patch) : record.pitches,
        undoSnapshots: record.game.status === 'live' ? [...record.undoSnapshots, snapshot].slice(-MAX_UNDO_STEPS) : [],
    };
}

export function revertLastChange(record: GameRecord): GameRecord {
    const snapshot = record.undoSnapshots.at(-1);
    if (!snapshot) return record;
    return {
        game: record.game,
        state: snapshot.state,
        pitches: snapshot.inversePatch ? applyPatch(record.pitches, snapshot.inversePatch) : record.pitches,
        undoSnapshots: record.undoSnapshots.slice(0, -1),
    };
}
