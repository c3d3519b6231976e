import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { finalizeGame } from '@/domain/gameLifecycle';
import type { Play } from '@/domain/plays';
import { measureTimedSpeed, parseManualSpeed } from '@/domain/radar';
import type { GameRecord, GameSetup, RadarEntry } from '@/domain/types';
import { getDefaultSetup } from '@/state/games/setupDefaults';
import { applyPlays, applyScript, buildLiveGame, buildPitcher } from '@test/builders';

import { createFakeEntitlement } from '../../dev/fakeBilling';
import { createSampleGame, createSampleRoster, createSampleSetup, YOUTH_DISTANCE_M } from '../../dev/sample/sampleData';
import type { StoredData } from '../../dev/sample/storedDocuments';

/** A Sunday morning in the time zone of the Playwright config. */
export const NOW = new Date('2027-05-09T16:30:00.000Z');
const STARTED_AT = new Date('2027-05-09T15:00:00.000Z');

const pitchers = createSampleRoster(NOW);
const history = Array.from({ length: 16 }, (_value, index) => createSampleGame(index, NOW, randomUUID));

export const SEASON: StoredData = {
    pitchers,
    games: history,
    settings: { defaultDistanceM: YOUTH_DISTANCE_M },
    entitlement: createFakeEntitlement(true),
};
export const FREE_SEASON: StoredData = { pitchers, games: history.slice(0, 3) };

export function addGame(data: StoredData, record: GameRecord): StoredData {
    return { ...data, games: [...(data.games ?? []), record] };
}

const liveSetup: GameSetup = { ...createSampleSetup(0), startingPitcherId: 'sample-pitcher-5' };
/** Thirteen pitches and two outs. */
const HALF = 'ball strike foul inPlay out strike ball ball strike strike ball foul ball inPlay';

/** The top of the 5th, with a 2-1 count and the starter at `pitchCount`, which is at least 56. */
export function createLiveGame(pitchCount: number) {
    const extraPitches = Array.from(
        { length: pitchCount - 56 },
        (_value, index) => ['strike', 'ball', 'strike', 'inPlay'][index % 4],
    );
    const script = `${HALF} out run run ${HALF} out run ${HALF} out ${HALF} out ${HALF} out ${HALF} out
        run ${HALF} out run run ${HALF} out ${extraPitches.join(' ')} inPlay out ball strike`;
    const speed = measureTimedSpeed(YOUTH_DISTANCE_M, 579, 'mph').measurement!;
    return applyPlays(buildLiveGame(script, { ...liveSetup, id: 'live', startedAt: STARTED_AT.toISOString() }), [
        { type: 'saveSpeed', measurement: speed },
        { type: 'pitch', input: 'ball' },
    ]);
}

export function createBullpen(livePitchCount: number, pitchLimit: number | null = null) {
    const setup = { ...createSampleSetup(1), pitchLimit };
    return createSampleGame(1, NOW, randomUUID, { gameId: 'live', setup, startedAt: STARTED_AT, livePitchCount });
}

export const TRYOUT = createSampleGame(1, NOW, randomUUID, {
    gameId: 'tryout',
    relieverIds: pitchers.slice(2).map(({ id }) => id),
    pitchesPerPitcher: 15,
});

/** The first game of a softball doubleheader, with seven innings by one pitcher. */
export const SOFTBALL_DAY: StoredData = {
    pitchers: [buildPitcher({ id: 'softball', name: 'Ava Kim', armCare: { ruleSet: 'littleLeagueSoftball', ageGroup: '11-12' } })],
    games: [
        finalizeGame(
            buildLiveGame(`${HALF} out run endHalf `.repeat(7), {
                ...getDefaultSetup('game', 'softball'),
                startingPitcherId: 'softball',
                startedAt: STARTED_AT.toISOString(),
            }),
            NOW.toISOString(),
        ),
    ],
};

/** Bullpens of the sample pitcher without arm care, with a speed on every pitch. Every third bullpen has typed speeds. */
export function createVelocityHistory(outingCount: number, pitchesPerOuting: number): StoredData {
    const games = Array.from({ length: outingCount }, (_outing, outingIndex) => {
        const startedAt = subDays(STARTED_AT, 1 + outingIndex * 4).toISOString();
        const isManual = outingIndex % 3 === 1;
        const plays = Array.from({ length: pitchesPerOuting }, (_pitch, pitchIndex): Play[] => {
            const noise = Math.sin(pitchIndex ** 2 + outingIndex) + Math.sin(pitchIndex * 7.3);
            const speedKph = 76 + 11 * 0.93 ** outingIndex + noise * (isManual ? 1.5 : 4);
            const { measurement } = isManual
                ? parseManualSpeed(speedKph.toFixed(1), 'kph')
                : measureTimedSpeed(YOUTH_DISTANCE_M, (YOUTH_DISTANCE_M * 3600) / speedKph, 'kph');
            return [
                { type: 'saveSpeed', measurement: measurement! },
                { type: 'pitch', input: pitchIndex % 3 === 2 ? 'ball' : 'strike' },
            ];
        });
        const record = buildLiveGame('', { kind: 'bullpen', startingPitcherId: 'sample-pitcher-4', startedAt });
        return finalizeGame(applyPlays(record, plays.flat()), startedAt);
    });
    return { ...SEASON, games };
}

export const RADAR_SESSION: RadarEntry[] = [601, 588, 579, 612, 569, 595, 604, 590].map((elapsedMs, index) => ({
    ...measureTimedSpeed(YOUTH_DISTANCE_M, elapsedMs, 'mph').measurement!,
    id: `entry-${index}`,
    at: NOW.toISOString(),
}));

const longNamePitcher = buildPitcher({
    id: 'long',
    name: 'Maximiliano Wolfeschlegelstein-Rodríguez',
    armCare: { ruleSet: 'littleLeagueBaseball', ageGroup: '11-12' },
});

/** The bottom of the 15th at 23-19, with the longest names and the darkest colors. */
const longGame = buildLiveGame(
    `${'run run run ball strike inPlay out foul inPlay endHalf run run run inPlay endHalf '.repeat(6)}
    ${'endHalf '.repeat(16)} run run run run run ball ball ball inPlay ball strike endHalf run`,
    {
        id: 'long',
        startedAt: STARTED_AT.toISOString(),
        awayName: 'Westmoreland Wombats',
        homeName: 'Mammoth Mountaineers',
        awayColor: '#14306b',
        homeColor: '#000000',
        startingPitcherId: 'long',
        pitchLimit: 200,
    },
);

const LONG_NAME_BASE: StoredData = { pitchers: [longNamePitcher, ...pitchers], entitlement: createFakeEntitlement(true) };
export const LONG_LIVE = addGame(LONG_NAME_BASE, applyScript(longGame, 'pitcher:both:long ball'));
export const LONG_FINAL = addGame(LONG_NAME_BASE, finalizeGame(longGame, NOW.toISOString()));
