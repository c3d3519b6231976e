import type { Pitch } from './types';

/** `ballCount + strikeCount + foulCount + inPlayCount` equals `pitchCount`. */
export interface PitchTotals {
    pitchCount: number;
    ballCount: number;
    strikeCount: number;
    foulCount: number;
    inPlayCount: number;
    walkCount: number;
    strikeoutCount: number;
    outCount: number;
}

export const EMPTY_TOTALS: Readonly<PitchTotals> = {
    pitchCount: 0,
    ballCount: 0,
    strikeCount: 0,
    foulCount: 0,
    inPlayCount: 0,
    walkCount: 0,
    strikeoutCount: 0,
    outCount: 0,
};

const RESULT_FIELDS = { ball: 'ballCount', strike: 'strikeCount', foul: 'foulCount', inPlay: 'inPlayCount' } as const;

export function computeTotals(pitches: Pitch[], outsWithoutPitch = 0): PitchTotals {
    const totals = { ...EMPTY_TOTALS, pitchCount: pitches.length, outCount: outsWithoutPitch };
    for (const pitch of pitches) {
        totals[RESULT_FIELDS[pitch.result]] += 1;
        totals.outCount += pitch.outCount;
        if (pitch.outcome === 'walk') totals.walkCount += 1;
        if (pitch.outcome === 'strikeout') totals.strikeoutCount += 1;
    }
    return totals;
}

export function addTotals(a: PitchTotals, b: PitchTotals): PitchTotals {
    return {
        pitchCount: a.pitchCount + b.pitchCount,
        ballCount: a.ballCount + b.ballCount,
        strikeCount: a.strikeCount + b.strikeCount,
        foulCount: a.foulCount + b.foulCount,
        inPlayCount: a.inPlayCount + b.inPlayCount,
        walkCount: a.walkCount + b.walkCount,
        strikeoutCount: a.strikeoutCount + b.strikeoutCount,
        outCount: a.outCount + b.outCount,
    };
}

export interface InningPitchCount {
    inning: number;
    pitchCount: number;
}

export function countPitchesByInning(pitches: Pitch[]): InningPitchCount[] {
    const countsByInning = new Map<number, number>();
    for (const { inning } of pitches) countsByInning.set(inning, (countsByInning.get(inning) ?? 0) + 1);
    return [...countsByInning].map(([inning, pitchCount]) => ({ inning, pitchCount })).sort((a, b) => a.inning - b.inning);
}
