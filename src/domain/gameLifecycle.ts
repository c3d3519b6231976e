import { assignPitcher } from './scoring';
import { getOppositeSide } from './sides';
import type { GameRecord, GameSetup, GameState, IsoDateTime, Side, Sport } from './types';

export const DEFAULT_INNINGS: Record<Sport, number> = { baseball: 9, softball: 7 };
export const DEFAULT_TEAM_NAMES: Record<Side, string> = { home: 'Home', away: 'Away' };

/** Returns the changes that exchange home and away. The pitcher stays with their team, and a default name with its side. */
export function swapTeams({ homeName, awayName, homeColor, awayColor, pitchingFor }: GameSetup): Partial<GameSetup> {
    return {
        homeName: awayName === DEFAULT_TEAM_NAMES.away ? DEFAULT_TEAM_NAMES.home : awayName,
        awayName: homeName === DEFAULT_TEAM_NAMES.home ? DEFAULT_TEAM_NAMES.away : homeName,
        homeColor: awayColor,
        awayColor: homeColor,
        pitchingFor: pitchingFor === 'both' ? 'both' : getOppositeSide(pitchingFor),
    };
}

export function createGameRecord(gameId: string, setup: GameSetup, startedAt: IsoDateTime): GameRecord {
    const state: GameState = {
        gameId,
        inning: 1,
        half: 'top',
        balls: 0,
        strikes: 0,
        outs: 0,
        homeRuns: 0,
        awayRuns: 0,
        runsByInning: [],
        activePitcherIds: { home: null, away: null },
        outsWithoutPitch: {},
        batterIndex: 0,
        isHalfStarted: false,
        isEndOfferDeclined: false,
        pendingSpeed: null,
        lastAction: null,
    };
    return {
        game: { ...setup, id: gameId, status: 'live', startedAt, endedAt: null, updatedAt: startedAt },
        state: assignPitcher(state, setup.pitchingFor, setup.startingPitcherId),
        pitches: [],
        undoSnapshots: [],
    };
}

export function finalizeGame(record: GameRecord, endedAt: IsoDateTime): GameRecord {
    if (record.game.status === 'final') return record;
    return { ...record, game: { ...record.game, status: 'final', endedAt }, undoSnapshots: [] };
}

export function reopenGame(record: GameRecord): GameRecord {
    if (record.game.status === 'live') return record;
    return {
        ...record,
        game: { ...record.game, status: 'live', endedAt: null },
        state: { ...record.state, isEndOfferDeclined: true },
    };
}
