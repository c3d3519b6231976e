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

function renumberPitches(pitches: Pitch[]): Pitch[] {
    return pitches.map((pitch, index) => (pitch.seq === index + 1 ? pitch : { ...pitch, seq: index + 1 }));
}

function applyPatch(pitches: Pitch[], patch: PitchLogPatch): Pitch[] {
    switch (patch.type) {
        case 'insert':
            return renumberPitches([...pitches.slice(0, patch.index), patch.pitch, ...pitches.slice(patch.index)]);
        case 'remove':
            return renumberPitches(pitches.filter((_pitch, index) => index !== patch.index));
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
