import { getInningRuns } from './scoring';
import { getBattingSide, getLeadingSide, type Score } from './sides';
import type { Game, GameState, Half, Side } from './types';

/** Runs in a half-inning; `'X'` for a last bottom half that the home team did not need; null for any other unplayed half. */
export type LineScoreCell = number | 'X' | null;

export type LineScoreInning = { inning: number } & Record<Side, LineScoreCell>;

export interface LineScore extends Score {
    innings: LineScoreInning[];
}

type LineScoreSource = Pick<GameState, 'inning' | 'half' | 'isHalfStarted' | 'runsByInning' | 'homeRuns' | 'awayRuns'>;

export function getHalfIndex(inning: number, half: Half): number {
    return inning * 2 + (half === 'top' ? 0 : 1);
}

/** A live game lists all planned innings. A final game lists only the innings in which something happened. */
export function buildLineScore(game: Pick<Game, 'status' | 'inningsPlanned'>, state: LineScoreSource): LineScore {
    const isLive = game.status === 'live';
    const lastPlayedHalfIndex = getHalfIndex(state.inning, state.half) - (isLive || state.isHalfStarted ? 0 : 1);
    const lastPlayedInning = Math.floor(lastPlayedHalfIndex / 2);
    const lastScoringInning = state.runsByInning.at(-1)?.inning ?? 0;
    const inningCount = Math.max(lastPlayedInning, lastScoringInning, isLive ? game.inningsPlanned : 1);

    function getCell(inning: number, half: Half): LineScoreCell {
        const runCount = getInningRuns(state.runsByInning, inning)[getBattingSide(half)];
        if (runCount > 0 || getHalfIndex(inning, half) <= lastPlayedHalfIndex) return runCount;
        const isHalfUnneeded = !isLive && half === 'bottom' && inning === inningCount && getLeadingSide(state) === 'home';
        return isHalfUnneeded ? 'X' : null;
    }

    const innings = Array.from({ length: inningCount }, (_value, index) => {
        const inning = index + 1;
        return { inning, away: getCell(inning, 'top'), home: getCell(inning, 'bottom') };
    });
    return { innings, homeRuns: state.homeRuns, awayRuns: state.awayRuns };
}
