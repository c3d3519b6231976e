import { getPitchLineKey, getTeamLineSide } from './lineKeys';
import { buildLineScore } from './lineScore';
import { splitIntoOutings, type Outing } from './outings';
import { getFieldingHalf, SIDES, type Score } from './sides';
import { buildSpeedSeries, type SpeedSeries } from './speedSeries';
import { computeTotals, type PitchTotals } from './totals';
import type { Game, GameRecord, Pitch, PitchingFor } from './types';

/** What one named pitcher, or one team's unnamed pitching, did in a game. */
export interface PitchingLine {
    /** The value of `getLineKey`. */
    key: string;
    pitcherId: string | null;
    pitchingFor: PitchingFor;
    totals: PitchTotals;
    speeds: SpeedSeries;
    outings: Outing[];
}

/** What lists, career totals and rest days need from a game, without its pitch log. */
export interface GameSummary extends Score {
    game: Game;
    inningsPlayed: number;
    /** In order of first pitch. */
    lines: PitchingLine[];
}

export function groupPitchesByLine(pitches: Pitch[]): Map<string, Pitch[]> {
    const pitchesByLine = new Map<string, Pitch[]>();
    for (const pitch of pitches) {
        const key = getPitchLineKey(pitch);
        const linePitches = pitchesByLine.get(key);
        if (linePitches) linePitches.push(pitch);
        else pitchesByLine.set(key, [pitch]);
    }
    return pitchesByLine;
}

function getPitcherSides({ game, state }: GameRecord, pitcherId: string, linePitches: Pitch[]): PitchingFor {
    const sides = SIDES.filter((side) => linePitches.some((pitch) => pitch.half === getFieldingHalf(side)));
    if (sides.length > 1) return 'both';
    return sides[0] ?? SIDES.find((side) => state.activePitcherIds[side] === pitcherId) ?? game.pitchingFor;
}

/** Returns a line for each pitcher or team with a pitch or an out. */
export function buildPitchingLines(record: GameRecord): PitchingLine[] {
    const { outsWithoutPitch } = record.state;
    const pitchesByLine = groupPitchesByLine(record.pitches);
    const keys = new Set([...pitchesByLine.keys(), ...Object.keys(outsWithoutPitch)]);
    return [...keys].map((key) => {
        const linePitches = pitchesByLine.get(key) ?? [];
        const teamSide = getTeamLineSide(key);
        return {
            key,
            pitcherId: teamSide ? null : key,
            pitchingFor: teamSide ?? getPitcherSides(record, key, linePitches),
            totals: computeTotals(linePitches, outsWithoutPitch[key]),
            speeds: buildSpeedSeries(linePitches),
            outings: teamSide ? [] : splitIntoOutings(linePitches),
        };
    });
}

export function summarizeGame(record: GameRecord): GameSummary {
    const { innings, homeRuns, awayRuns } = buildLineScore({ ...record.game, status: 'final' }, record.state);
    return { game: record.game, homeRuns, awayRuns, inningsPlayed: innings.length, lines: buildPitchingLines(record) };
}

export function findPitcherLine({ lines }: GameSummary, pitcherId: string): PitchingLine | undefined {
    return lines.find((line) => line.pitcherId === pitcherId);
}

/** Comparator for `Array.prototype.sort`. */
export function compareNewestFirst(a: { game: Game }, b: { game: Game }): number {
    if (a.game.startedAt === b.game.startedAt) return 0;
    return a.game.startedAt < b.game.startedAt ? 1 : -1;
}
