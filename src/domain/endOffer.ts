import { getInningRuns, sumRuns } from './scoring';
import { getLeadingSide } from './sides';
import type { Game, GameState } from './types';

export type EndOfferReason = 'inningsComplete' | 'tied' | 'homeLeads' | 'walkOff';

/** Returns why the game could end now, or null when it cannot or the offer was declined in this half. */
export function getEndOfferReason(game: Game, state: GameState): EndOfferReason | null {
    if (game.kind === 'bullpen' || state.isEndOfferDeclined) return null;

    if (state.half === 'top') {
        if (state.inning <= game.inningsPlanned) return null;
        const completedInnings = state.runsByInning.filter((entry) => entry.inning < state.inning);
        return getLeadingSide(sumRuns(completedInnings)) === null ? 'tied' : 'inningsComplete';
    }

    if (state.inning < game.inningsPlanned || getLeadingSide(state) !== 'home') return null;
    const homeRunsBeforeHalf = state.homeRuns - getInningRuns(state.runsByInning, state.inning).home;
    return homeRunsBeforeHalf > state.awayRuns ? 'homeLeads' : 'walkOff';
}
