import type { Game, GameState, Half, Side } from './types';

/** In scoreboard order. */
export const SIDES: readonly Side[] = ['away', 'home'];

export function getBattingSide(half: Half): Side {
    return half === 'top' ? 'away' : 'home';
}

export function getFieldingSide(half: Half): Side {
    return half === 'top' ? 'home' : 'away';
}

export function getFieldingHalf(side: Side): Half {
    return side === 'home' ? 'top' : 'bottom';
}

export function getOppositeSide(side: Side): Side {
    return side === 'home' ? 'away' : 'home';
}

export function getTeamName(game: Pick<Game, 'homeName' | 'awayName'>, side: Side): string {
    return side === 'home' ? game.homeName : game.awayName;
}

export function getTeamColor(game: Pick<Game, 'homeColor' | 'awayColor'>, side: Side): string {
    return side === 'home' ? game.homeColor : game.awayColor;
}

export type Score = Pick<GameState, 'homeRuns' | 'awayRuns'>;

export function getTeamRuns(score: Score, side: Side): number {
    return side === 'home' ? score.homeRuns : score.awayRuns;
}

/** Returns null for a tie. */
export function getLeadingSide({ homeRuns, awayRuns }: Score): Side | null {
    if (homeRuns === awayRuns) return null;
    return homeRuns > awayRuns ? 'home' : 'away';
}

export function getActivePitcherId(state: GameState): string | null {
    return state.activePitcherIds[getFieldingSide(state.half)];
}
