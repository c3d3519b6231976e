import { z } from 'zod';

import { AGE_GROUPS, RULE_SET_IDS } from '../armCare/rules';
import { INNINGS_PLANNED_RANGE, MAX_PITCHES_PER_GAME, MAX_UNDO_STEPS } from '../limits';
import { MAX_BALLS, MAX_OUTS, MAX_STRIKES } from '../scoring';
import type { GameSummary } from '../summary';
import type { Entitlement, Game, GameRecord, GameState, Pitch, Pitcher, PitchLogPatch, RadarEntry, Settings } from '../types';

/** The version of every stored document and of the backup file. See docs/data-format.md before changing a schema. */
export const FORMAT_VERSION = 1;

// Far above any real game, and low enough that a damaged value cannot exhaust memory in a line score.
const MAX_INNING = 9999;

const id = z.string().regex(/^[A-Za-z0-9-]+$/);
const count = z.int().nonnegative();
const positiveNumber = z.number().positive();
const inning = z.int().min(1).max(MAX_INNING);
const dateTime = z.iso.datetime({ precision: 3 });
const color = z.string().regex(/^#[0-9a-f]{6}$/i);
const sport = z.enum(['baseball', 'softball']);
const half = z.enum(['top', 'bottom']);
const pitchingFor = z.enum(['home', 'away', 'both']);
const speedSource = z.enum(['timed', 'manual']);
const pitchResult = z.enum(['ball', 'strike', 'foul', 'inPlay']);
const pitchOutcome = z.enum(['walk', 'strikeout', 'hitByPitch']);

const measurementSchema = z.object({
    speedKph: positiveNumber,
    speedSource,
    elapsedMs: count.nullable(),
    distanceM: positiveNumber.nullable(),
});

const gameSchema: z.ZodType<Game> = z.object({
    id,
    kind: z.enum(['game', 'bullpen']),
    sport,
    inningsPlanned: z.int().min(INNINGS_PLANNED_RANGE.min).max(INNINGS_PLANNED_RANGE.max),
    homeName: z.string(),
    awayName: z.string(),
    homeColor: color,
    awayColor: color,
    pitchLimit: count.nullable(),
    isPitchLimitAutomatic: z.boolean(),
    distanceM: positiveNumber,
    startingPitcherId: id.nullable(),
    pitchingFor,
    status: z.enum(['live', 'final']),
    startedAt: dateTime,
    endedAt: dateTime.nullable(),
    updatedAt: dateTime,
});

const gameStateSchema: z.ZodType<GameState> = z.object({
    gameId: id,
    inning,
    half,
    balls: count.max(MAX_BALLS),
    strikes: count.max(MAX_STRIKES),
    outs: count.max(MAX_OUTS),
    homeRuns: count,
    awayRuns: count,
    runsByInning: z.array(z.object({ inning, home: count, away: count })),
    activePitcherIds: z.object({ home: id.nullable(), away: id.nullable() }),
    outsWithoutPitch: z.record(z.string(), count),
    batterIndex: count,
    isHalfStarted: z.boolean(),
    isEndOfferDeclined: z.boolean(),
    pendingSpeed: measurementSchema.nullable(),
    lastAction: z
        .enum([
            ...pitchResult.options,
            ...pitchOutcome.options,
            'droppedThirdStrike',
            'out',
            'run',
            'nextBatter',
            'endHalf',
            'changePitcher',
            'editScore',
            'saveSpeed',
            'removeSpeed',
            'correctLog',
        ])
        .nullable(),
});

const pitchSchema: z.ZodType<Pitch> = z.object({
    id,
    gameId: id,
    pitcherId: id.nullable(),
    seq: count,
    result: pitchResult,
    outcome: pitchOutcome.nullable(),
    outCount: count,
    inning,
    half,
    batterIndex: count,
    speedKph: positiveNumber.nullable(),
    speedSource: speedSource.nullable(),
    elapsedMs: count.nullable(),
    distanceM: positiveNumber.nullable(),
    at: dateTime,
});

const pitchLogPatchSchema: z.ZodType<PitchLogPatch> = z.discriminatedUnion('type', [
    z.object({ type: z.enum(['insert', 'replace']), index: count, pitch: pitchSchema }),
    z.object({ type: z.literal('remove'), index: count }),
    z.object({ type: z.literal('assign'), firstIndex: count, lastIndex: count, half, pitcherId: id.nullable() }),
]);

export const gameRecordSchema: z.ZodType<GameRecord> = z
    .object({
        game: gameSchema,
        state: gameStateSchema,
        pitches: z.array(pitchSchema).max(MAX_PITCHES_PER_GAME),
        undoSnapshots: z
            .array(z.object({ state: gameStateSchema, inversePatch: pitchLogPatchSchema.nullable() }))
            .max(MAX_UNDO_STEPS),
    })
    .refine(({ pitches }) => pitches.every((pitch, index) => pitch.seq === index + 1), 'pitches[i].seq must equal i + 1');

export const gameSummarySchema: z.ZodType<GameSummary> = z.object({
    game: gameSchema,
    homeRuns: count,
    awayRuns: count,
    inningsPlayed: inning,
    lines: z.array(
        z.object({
            key: z.string(),
            pitcherId: id.nullable(),
            pitchingFor,
            totals: z.object({
                pitchCount: count,
                ballCount: count,
                strikeCount: count,
                foulCount: count,
                inPlayCount: count,
                walkCount: count,
                strikeoutCount: count,
                outCount: count,
            }),
            speeds: z.object({ speedsKph: z.array(z.number()), manualIndexes: z.array(z.number()) }),
            outings: z.array(
                z.object({ startedAt: dateTime, pitchCount: count, lastBatterPitchNumber: count, inningCount: count }),
            ),
        }),
    ),
});

export const rosterSchema: z.ZodType<Pitcher[]> = z.array(
    z.object({
        id,
        name: z.string().min(1),
        throws: z.enum(['L', 'R']),
        armCare: z.object({ ruleSet: z.enum(RULE_SET_IDS), ageGroup: z.enum(AGE_GROUPS) }).nullable(),
        externalOutings: z.array(z.object({ id, date: z.iso.date(), sport, pitchCount: count, inningCount: count })),
        createdAt: dateTime,
        updatedAt: dateTime,
    }),
);

export const radarSessionSchema: z.ZodType<RadarEntry[]> = z.array(measurementSchema.extend({ id, at: dateTime }));

export const settingsSchema: z.ZodType<Settings> = z.object({
    unit: z.enum(['mph', 'kph']),
    defaultDistanceM: positiveNumber.nullable(),
    lastDistancesM: z.partialRecord(
        z.enum(['radar', 'game:baseball', 'game:softball', 'bullpen:baseball', 'bullpen:softball']),
        positiveNumber,
    ),
    haptics: z.boolean(),
    portraitLock: z.boolean().nullable(),
    theme: z.enum(['system', 'light', 'dark']),
    openGameId: id.nullable(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
    premium: z.boolean(),
    productId: z.string(),
    verifiedAt: dateTime,
});
