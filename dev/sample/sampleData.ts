import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { swapTeams } from '@/domain/gameLifecycle';
import type { GameRecord, GameSetup, Pitcher } from '@/domain/types';
import { getDefaultSetup } from '@/state/games/setupDefaults';
import { TEAM_COLORS } from '@/styles/teamColors';

import { simulateGame, type Simulation } from './simulateGame';

const PITCHER_NAMES = ['Eli Navarro', 'Mateo Ruiz', 'Theo Park', 'June Okafor', 'Sam Whitaker', 'Noor Haddad'];
const OPPONENT_NAMES = ['Otters', 'Hornets', 'Pilots', 'Red Hawks', 'Mariners'];
export const YOUTH_DISTANCE_M = 14.02;

function getPitcherId(index: number): string {
    return `sample-pitcher-${index % PITCHER_NAMES.length}`;
}

export function createSampleRoster(now: Date): Pitcher[] {
    const createdAt = now.toISOString();
    return PITCHER_NAMES.map((name, index) => ({
        id: getPitcherId(index),
        name,
        throws: index % 3 === 2 ? 'L' : 'R',
        armCare: index === 4 ? null : { ruleSet: index === 2 ? 'littleLeagueBaseball' : 'pitchSmart', ageGroup: '11-12' },
        externalOutings: [],
        createdAt,
        updatedAt: createdAt,
    }));
}

export function createSampleSetup(gameIndex: number): GameSetup {
    const kind = gameIndex % 4 === 1 ? 'bullpen' : 'game';
    const startingPitcherId = getPitcherId(gameIndex + Math.floor(gameIndex / 4));
    const setup = { ...getDefaultSetup(kind, 'baseball'), distanceM: YOUTH_DISTANCE_M, startingPitcherId };
    if (kind === 'bullpen') return setup;

    const opponentIndex = gameIndex % OPPONENT_NAMES.length;
    const homeSetup = {
        ...setup,
        inningsPlanned: 6,
        pitchLimit: 85,
        isPitchLimitAutomatic: true,
        homeName: 'Comets',
        awayName: OPPONENT_NAMES[opponentIndex] ?? setup.awayName,
        awayColor: TEAM_COLORS[(opponentIndex * 3 + 2) % 11]?.value ?? setup.awayColor,
    };
    return gameIndex % 3 === 2 ? { ...homeSetup, ...swapTeams(homeSetup) } : homeSetup;
}

/** Game 0 was yesterday, and each further index is three days earlier. The same index always gives the same plays. */
export function createSampleGame(
    gameIndex: number,
    now: Date,
    createId: () => string,
    overrides: Partial<Simulation> = {},
): GameRecord {
    const setup = createSampleSetup(gameIndex);
    const isGame = setup.kind === 'game';
    const starterIndex = gameIndex + Math.floor(gameIndex / 4);
    return simulateGame({
        gameId: `sample-game-${gameIndex}`,
        setup,
        startedAt: set(subDays(now, 1 + gameIndex * 3), {
            hours: isGame ? 10 : 17,
            minutes: isGame ? 0 : 30,
            seconds: 0,
            milliseconds: 0,
        }),
        seed: gameIndex,
        createId,
        relieverIds: isGame ? [getPitcherId(starterIndex + 1), getPitcherId(starterIndex + 2)] : [],
        pitchesPerPitcher: isGame ? 74 - ((gameIndex * 7) % 30) : 30,
        typicalSpeedKph: 76 + 11 * 0.96 ** gameIndex,
        ...overrides,
    });
}
