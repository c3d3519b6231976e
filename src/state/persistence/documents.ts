import type { z } from 'zod';

import { isNewer, mergeRadarSessions, mergeRosters } from '@/domain/storage/merge';
import {
    entitlementSchema,
    gameRecordSchema,
    gameSummarySchema,
    radarSessionSchema,
    rosterSchema,
    settingsSchema,
} from '@/domain/storage/schemas';
import type { GameSummary } from '@/domain/summary';
import type { Entitlement, Game, GameRecord, Pitcher, RadarEntry, Settings } from '@/domain/types';

export interface DocumentType<Data> {
    schema: z.ZodType<Data>;
    /** Combines a document that has become readable again with the recovery copy written in the meantime. */
    mergeCopies(primary: Data, recovery: Data): Data;
}

function pickRecoveryCopy<Data>(_primary: Data, recovery: Data): Data {
    return recovery;
}

function pickNewerGame<Data extends { game: Game }>(primary: Data, recovery: Data): Data {
    return isNewer(recovery.game, primary.game) ? recovery : primary;
}

export const SETTINGS_DOCUMENT: DocumentType<Settings> = { schema: settingsSchema, mergeCopies: pickRecoveryCopy };
export const ENTITLEMENT_DOCUMENT: DocumentType<Entitlement> = { schema: entitlementSchema, mergeCopies: pickRecoveryCopy };
export const PITCHERS_DOCUMENT: DocumentType<Pitcher[]> = { schema: rosterSchema, mergeCopies: mergeRosters };
export const RADAR_DOCUMENT: DocumentType<RadarEntry[]> = { schema: radarSessionSchema, mergeCopies: mergeRadarSessions };
export const GAME_DOCUMENT: DocumentType<GameRecord> = { schema: gameRecordSchema, mergeCopies: pickNewerGame };
export const SUMMARY_DOCUMENT: DocumentType<GameSummary> = { schema: gameSummarySchema, mergeCopies: pickNewerGame };

/** Each of these slices is one document, under the slice's name. */
export const SLICE_KEYS = ['pitchers', 'settings', 'entitlement', 'radar'] as const;

export const GAME_KEY_PREFIX = 'game:';

export function getGameKey(gameId: string): string {
    return GAME_KEY_PREFIX + gameId;
}

export function getSummaryKey(gameId: string): string {
    return `summary:${gameId}`;
}

export function extractGameIds(keys: string[]): string[] {
    return keys.filter((key) => key.startsWith(GAME_KEY_PREFIX)).map((key) => key.slice(GAME_KEY_PREFIX.length));
}
