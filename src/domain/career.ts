import { computeSpeedStatistics, concatSpeedSeries, type SpeedStatistics } from './speedSeries';
import { findPitcherLine, type GameSummary, type PitchingLine } from './summary';
import { addTotals, EMPTY_TOTALS, type PitchTotals } from './totals';
import type { Game, GameKind, IsoDateTime } from './types';

/** One pitcher's line in one game or bullpen. */
export interface Appearance {
    game: Game;
    line: PitchingLine;
    /** The time of the pitcher's first pitch. A reliever's is later than that of a warm-up started during the game. */
    startedAt: IsoDateTime;
}

export interface CareerTotals extends PitchTotals {
    appearanceCount: number;
}

export interface Career {
    /** Newest first. */
    appearances: Appearance[];
    totals: Record<GameKind | 'all', CareerTotals>;
    speed: SpeedStatistics | null;
}

function sumAppearances(appearances: Appearance[]): CareerTotals {
    const totals = appearances.reduce((sum, { line }) => addTotals(sum, line.totals), EMPTY_TOTALS);
    return { ...totals, appearanceCount: appearances.length };
}

function findAppearance(summary: GameSummary, pitcherId: string): Appearance | null {
    const { game } = summary;
    const line = findPitcherLine(summary, pitcherId);
    return line ? { game, line, startedAt: line.outings[0]?.startedAt ?? game.startedAt } : null;
}

/** `appearances` must be sorted newest first. Returns null when they have no speed. */
export function summarizeSpeeds(appearances: Appearance[]): SpeedStatistics | null {
    return computeSpeedStatistics(concatSpeedSeries(appearances.map(({ line }) => line.speeds).reverse()));
}

export function buildCareer(pitcherId: string, summaries: GameSummary[]): Career {
    const appearances = summaries
        .map((summary) => findAppearance(summary, pitcherId))
        .filter((appearance) => appearance !== null)
        .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
    return {
        appearances,
        totals: {
            all: sumAppearances(appearances),
            game: sumAppearances(appearances.filter(({ game }) => game.kind === 'game')),
            bullpen: sumAppearances(appearances.filter(({ game }) => game.kind === 'bullpen')),
        },
        speed: summarizeSpeeds(appearances),
    };
}
