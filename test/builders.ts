import { randomUUID } from 'node:crypto';

import { createGameRecord, finalizeGame } from '@/domain/gameLifecycle';
import { applyPlay, type Play } from '@/domain/plays';
import type { GameRecord, GameSetup, Pitcher, SpeedMeasurement } from '@/domain/types';

import { parsePlayToken, splitPlayTokens } from '../dev/playTokens';

export const START_TIME = '2026-05-09T15:00:00.000Z';

export const TIMED_SPEED: SpeedMeasurement = { speedKph: 132.8, speedSource: 'timed', elapsedMs: 500, distanceM: 18.44 };

export function buildPitcher(overrides: Partial<Pitcher> = {}): Pitcher {
    return {
        id: 'eli',
        name: 'Eli Navarro',
        throws: 'R',
        armCare: null,
        externalOutings: [],
        createdAt: START_TIME,
        updatedAt: START_TIME,
        ...overrides,
    };
}

export function buildSetup(overrides: Partial<GameSetup> = {}): GameSetup {
    return {
        kind: 'game',
        sport: 'baseball',
        inningsPlanned: 9,
        homeName: 'Home',
        awayName: 'Away',
        homeColor: '#60a5fa',
        awayColor: '#fb923c',
        pitchLimit: null,
        isPitchLimitAutomatic: false,
        distanceM: 18.44,
        startingPitcherId: null,
        pitchingFor: 'home',
        ...overrides,
    };
}

export function applyPlays(record: GameRecord, plays: Play[], at = record.game.startedAt) {
    return plays.reduce((current, play) => applyPlay(current, play, { newPitchId: randomUUID(), at }), record);
}

/** Applies space-separated tokens of the replay format, such as `'ball strike pitcher:home:eli inPlay out'`. */
export function applyScript(record: GameRecord, script: string, at = record.game.startedAt) {
    return splitPlayTokens(script).reduce(
        (current, token) => applyPlays(current, [parsePlayToken(token, current.state)], at),
        record,
    );
}

type GameOverrides = Partial<GameSetup> & { id?: string; startedAt?: string };

export function buildLiveGame(script = '', { id = randomUUID(), startedAt = START_TIME, ...setup }: GameOverrides = {}) {
    return applyScript(createGameRecord(id, buildSetup(setup), startedAt), script);
}

export function buildFinalGame(script = '', overrides: GameOverrides = {}) {
    const record = buildLiveGame(script, overrides);
    return finalizeGame(record, record.game.startedAt);
}
