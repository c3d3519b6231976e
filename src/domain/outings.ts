import { getHalfIndex } from './lineScore';
import type { IsoDateTime, Pitch } from './types';

/** One pitcher's work in one game, without the pitches after a suspension. */
export interface Outing {
    /** The time of the first pitch, which dates the outing. */
    startedAt: IsoDateTime;
    pitchCount: number;
    /** One-based number, within the outing, of the first pitch to the last batter faced. */
    lastBatterPitchNumber: number;
    /** Half-innings with at least one pitch. */
    inningCount: number;
}

export const MAX_OUTING_GAP_MS = 6 * 60 * 60 * 1000;

const DATE_AND_HOUR_LENGTH = 'yyyy-MM-ddTHH'.length;

function isSuspendedBetween(previous: Pitch, pitch: Pitch): boolean {
    // This runs for every pitch on every tap, and most pitches are in the hour of the one before, which needs no parsing.
    if (pitch.at.startsWith(previous.at.slice(0, DATE_AND_HOUR_LENGTH))) return false;
    return Date.parse(pitch.at) - Date.parse(previous.at) > MAX_OUTING_GAP_MS;
}

/** Splits one pitcher's `pitches` of a game wherever more than `MAX_OUTING_GAP_MS` passes between two of them. */
export function splitIntoOutings(pitches: Pitch[]): Outing[] {
    const outings: Outing[] = [];
    let halfInnings = new Set<number>();
    pitches.forEach((pitch, index) => {
        const halfInning = getHalfIndex(pitch.inning, pitch.half);
        const outing = outings.at(-1);
        const previous = pitches[index - 1];
        if (!outing || !previous || isSuspendedBetween(previous, pitch)) {
            outings.push({ startedAt: pitch.at, pitchCount: 1, lastBatterPitchNumber: 1, inningCount: 1 });
            halfInnings = new Set([halfInning]);
            return;
        }
        outing.pitchCount += 1;
        // A ball in play that was added as a correction ends its at-bat without a new `batterIndex`.
        if (pitch.batterIndex !== previous.batterIndex || previous.result === 'inPlay')
            outing.lastBatterPitchNumber = outing.pitchCount;
        // A score edit can return the game to a half-inning that is already counted.
        outing.inningCount = halfInnings.add(halfInning).size;
    });
    return outings;
}
