import type { GameSummary } from '@/domain/summary';
import type { Entitlement, GameRecord, GameState, Pitch, Pitcher, RadarEntry, Settings } from '@/domain/types';

// What the current release reads from the two JSON files. A format change updates this file, and never those.

const MANUAL_SPEED = { speedKph: 88.5, speedSource: 'manual', elapsedMs: null, distanceM: null } as const;
const TIMED_SPEED = { speedKph: 132.8, speedSource: 'timed', elapsedMs: 500, distanceM: 18.44 } as const;
const NO_SPEED = { speedKph: null, speedSource: null, elapsedMs: null, distanceM: null };

export const PITCHERS: Pitcher[] = [
    {
        id: 'eli',
        name: 'Eli Navarro',
        throws: 'R',
        armCare: { ruleSet: 'pitchSmart', ageGroup: '11-12' },
        externalOutings: [{ id: 'outing-1', date: '2026-05-02', sport: 'baseball', pitchCount: 41, inningCount: 3 }],
        createdAt: '2026-04-01T10:00:00.000Z',
        updatedAt: '2026-05-03T10:00:00.000Z',
    },
    {
        id: 'zoe',
        name: 'Zoë O’Neil',
        throws: 'L',
        armCare: null,
        externalOutings: [],
        createdAt: '2026-04-02T10:00:00.000Z',
        updatedAt: '2026-04-02T10:00:00.000Z',
    },
];

export const RADAR_ENTRIES: RadarEntry[] = [
    { ...TIMED_SPEED, id: 'radar-1', at: '2026-05-01T18:00:00.000Z' },
    { ...MANUAL_SPEED, id: 'radar-2', at: '2026-05-01T18:01:00.000Z' },
];

export const SETTINGS: Settings = {
    unit: 'kph',
    defaultDistanceM: 14.02,
    lastDistancesM: {
        radar: 15.24,
        'game:baseball': 18.44,
        'game:softball': 13.11,
        'bullpen:baseball': 16.46,
        'bullpen:softball': 12.19,
    },
    haptics: false,
    portraitLock: true,
    theme: 'dark',
    openGameId: 'live',
};

export const ENTITLEMENT: Entitlement = { premium: true, productId: 'premium', verifiedAt: '2026-04-05T09:00:00.000Z' };

const LIVE_STATE: GameState = {
    gameId: 'live',
    inning: 3,
    half: 'bottom',
    balls: 3,
    strikes: 2,
    outs: 1,
    homeRuns: 4,
    awayRuns: 1,
    runsByInning: [
        { inning: 1, home: 0, away: 1 },
        { inning: 3, home: 4, away: 0 },
    ],
    activePitcherIds: { home: 'eli', away: 'zoe' },
    outsWithoutPitch: { eli: 1, 'team:away': 2 },
    batterIndex: 17,
    isHalfStarted: true,
    isEndOfferDeclined: true,
    pendingSpeed: TIMED_SPEED,
    lastAction: 'saveSpeed',
};

const STRIKEOUT_PITCH: Pitch = {
    id: 'pitch-1',
    gameId: 'live',
    pitcherId: 'eli',
    seq: 1,
    result: 'strike',
    outcome: 'strikeout',
    outCount: 2,
    inning: 1,
    half: 'top',
    batterIndex: 4,
    ...TIMED_SPEED,
    at: '2026-05-09T15:01:00.000Z',
};

const WALK_PITCH: Pitch = {
    id: 'pitch-2',
    gameId: 'live',
    pitcherId: null,
    seq: 2,
    result: 'ball',
    outcome: 'walk',
    outCount: 0,
    inning: 3,
    half: 'bottom',
    batterIndex: 14,
    ...NO_SPEED,
    at: '2026-05-09T15:40:00.000Z',
};

export const LIVE_GAME: GameRecord = {
    game: {
        id: 'live',
        kind: 'game',
        sport: 'baseball',
        inningsPlanned: 6,
        homeName: 'Comets',
        awayName: 'Águilas',
        homeColor: '#60a5fa',
        awayColor: '#fb923c',
        pitchLimit: 85,
        isPitchLimitAutomatic: true,
        distanceM: 18.44,
        startingPitcherId: 'eli',
        pitchingFor: 'both',
        status: 'live',
        startedAt: '2026-05-09T15:00:00.000Z',
        endedAt: null,
        updatedAt: '2026-05-09T15:45:00.000Z',
    },
    state: LIVE_STATE,
    pitches: [
        STRIKEOUT_PITCH,
        WALK_PITCH,
        { ...WALK_PITCH, id: 'pitch-3', seq: 3, outcome: 'hitByPitch', batterIndex: 15 },
        { ...WALK_PITCH, id: 'pitch-4', seq: 4, result: 'inPlay', outcome: null, batterIndex: 16, pitcherId: 'deleted' },
        { ...WALK_PITCH, id: 'pitch-5', seq: 5, result: 'foul', outcome: null, batterIndex: 17, pitcherId: 'zoe' },
    ],
    undoSnapshots: [
        { state: LIVE_STATE, inversePatch: { type: 'remove', index: 5 } },
        { state: LIVE_STATE, inversePatch: { type: 'insert', index: 1, pitch: { ...WALK_PITCH, id: 'pitch-6' } } },
        { state: LIVE_STATE, inversePatch: { type: 'replace', index: 1, pitch: { ...WALK_PITCH, ...MANUAL_SPEED } } },
        { state: LIVE_STATE, inversePatch: { type: 'assign', firstIndex: 1, lastIndex: 2, half: 'bottom', pitcherId: 'eli' } },
        { state: { ...LIVE_STATE, pendingSpeed: null, lastAction: 'correctLog' }, inversePatch: null },
    ],
};

export const FINAL_BULLPEN: GameRecord = {
    game: {
        id: 'final',
        kind: 'bullpen',
        sport: 'softball',
        inningsPlanned: 7,
        homeName: 'Home',
        awayName: 'Away',
        homeColor: '#60a5fa',
        awayColor: '#fb923c',
        pitchLimit: null,
        isPitchLimitAutomatic: false,
        distanceM: 12.19,
        startingPitcherId: 'zoe',
        pitchingFor: 'home',
        status: 'final',
        startedAt: '2026-05-05T17:00:00.000Z',
        endedAt: '2026-05-05T17:20:00.000Z',
        updatedAt: '2026-05-05T17:25:00.000Z',
    },
    state: {
        gameId: 'final',
        inning: 1,
        half: 'top',
        balls: 0,
        strikes: 0,
        outs: 0,
        homeRuns: 0,
        awayRuns: 0,
        runsByInning: [],
        activePitcherIds: { home: 'zoe', away: null },
        outsWithoutPitch: {},
        batterIndex: 0,
        isHalfStarted: false,
        isEndOfferDeclined: false,
        pendingSpeed: null,
        lastAction: 'strike',
    },
    pitches: [
        {
            id: 'pitch-7',
            gameId: 'final',
            pitcherId: 'zoe',
            seq: 1,
            result: 'strike',
            outcome: null,
            outCount: 0,
            inning: 1,
            half: 'top',
            batterIndex: 0,
            ...MANUAL_SPEED,
            at: '2026-05-05T17:01:00.000Z',
        },
    ],
    undoSnapshots: [],
};

export const FINAL_SUMMARY: GameSummary = {
    game: FINAL_BULLPEN.game,
    homeRuns: 0,
    awayRuns: 0,
    inningsPlayed: 1,
    lines: [
        {
            key: 'zoe',
            pitcherId: 'zoe',
            pitchingFor: 'home',
            totals: {
                pitchCount: 1,
                ballCount: 0,
                strikeCount: 1,
                foulCount: 0,
                inPlayCount: 0,
                walkCount: 0,
                strikeoutCount: 0,
                outCount: 0,
            },
            speeds: { speedsKph: [88.5], manualIndexes: [0] },
            outings: [{ startedAt: '2026-05-05T17:01:00.000Z', pitchCount: 1, lastBatterPitchNumber: 1, inningCount: 1 }],
        },
    ],
};
