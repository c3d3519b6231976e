import type { InsertionTarget } from './corrections';
import { getActiveLineKey } from './lineKeys';
import { SIDES } from './sides';
import { groupPitchesByLine } from './summary';
import type { GameRecord, Pitch } from './types';

export function getTargetAfterPitch(pitch: Pitch): InsertionTarget {
    return { pitcherId: pitch.pitcherId, position: { afterPitchId: pitch.id } };
}

/**
 * Returns, by line key, where a missed pitch goes when the user gives no position: in the line's latest half-inning,
 * and before its last batter where possible, because Little League does not charge rest for pitches to that batter.
 */
export function getMissedPitchTargets({ game, state, pitches }: GameRecord): Map<string, InsertionTarget> {
    const targets = new Map<string, InsertionTarget>();
    for (const [lineKey, linePitches] of groupPitchesByLine(pitches)) {
        const last = linePitches.at(-1);
        if (!last) continue;
        const previousBatterPitch = linePitches.findLast(
            (pitch) => pitch.inning === last.inning && pitch.half === last.half && pitch.batterIndex !== last.batterIndex,
        );
        targets.set(lineKey, getTargetAfterPitch(previousBatterPitch ?? last));
    }
    for (const side of game.kind === 'game' ? SIDES : (['home'] as const)) {
        const lineKey = getActiveLineKey(state, side);
        if (!targets.has(lineKey)) targets.set(lineKey, { pitcherId: state.activePitcherIds[side], position: { side } });
    }
    return targets;
}
