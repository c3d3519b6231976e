import { z } from 'zod';

import type { GameRecord, IsoDateTime, Pitch, Pitcher, RadarEntry } from '../types';
import { FORMAT_VERSION, gameRecordSchema, radarSessionSchema, rosterSchema } from './schemas';

const BACKUP_TYPE = 'moundside-backup';
const BACKUP_PREFIX = `{"type":"${BACKUP_TYPE}"`;
const MAX_BACKUP_MB = 200;

/** A backup that cannot be written or read. Its message is for the user. */
export class BackupError extends Error {}

export interface BackupHeader {
    createdAt: IsoDateTime;
    pitchers: Pitcher[];
    radar: RadarEntry[];
}

/** A backup whose `games` are not validated yet, so that the caller can pass them to `unpackGame` in batches. */
export interface PackedBackup extends BackupHeader {
    games: unknown[];
}

// A pitch is a row of its pitcher's index and these fields, which takes a third of the space of an object.
const PITCH_ROW_FIELDS = [
    'id',
    'result',
    'outcome',
    'outCount',
    'inning',
    'half',
    'batterIndex',
    'speedKph',
    'speedSource',
    'elapsedMs',
    'distanceM',
    'at',
] as const satisfies (keyof Pitch)[];

const NOT_A_BACKUP_MESSAGE = 'This file is not a Moundside backup.';

const envelopeSchema = z.object({ type: z.literal(BACKUP_TYPE), formatVersion: z.int().positive() });
const packedBackupSchema = z.object({
    createdAt: z.iso.datetime(),
    pitchers: rosterSchema,
    radar: radarSessionSchema,
    games: z.array(z.unknown()),
});
const packedGameSchema = z.looseObject({
    game: z.looseObject({ id: z.string() }),
    pitcherIds: z.array(z.unknown()),
    pitchRows: z.array(z.custom<[number, ...unknown[]]>((row) => Array.isArray(row) && typeof row[0] === 'number')),
});

/** Applies to writing and to reading, so that the app can load any backup that it writes. */
export function assertBackupSize(sizeBytes: number): void {
    const sizeMb = Math.ceil(sizeBytes / 1_000_000);
    if (sizeMb > MAX_BACKUP_MB)
        throw new BackupError(`This file is too large: ${sizeMb} MB, and a backup holds up to ${MAX_BACKUP_MB} MB.`);
}

export function serializePackedGame({ pitches, ...record }: GameRecord): string {
    const pitcherIds = [...new Set(pitches.map((pitch) => pitch.pitcherId))];
    const pitchRows = pitches.map((pitch) => [
        pitcherIds.indexOf(pitch.pitcherId),
        ...PITCH_ROW_FIELDS.map((field) => pitch[field]),
    ]);
    return JSON.stringify({ ...record, pitcherIds, pitchRows });
}

/** `serializedGames` come from `serializePackedGame`, so that the caller never holds every game's objects at once. */
export function serializeBackup(header: BackupHeader, serializedGames: string[]): string {
    const headerJson = JSON.stringify({ type: BACKUP_TYPE, formatVersion: FORMAT_VERSION, ...header });
    const text = `${headerJson.slice(0, -1)},"games":[\n${serializedGames.join(',\n')}\n]}\n`;
    assertBackupSize(new TextEncoder().encode(text).length);
    return text;
}

function parseBackupJson(text: string): unknown {
    // `trim` also removes a byte-order mark.
    const json = text.trim();
    if (json === '') throw new BackupError('This file is empty.');
    try {
        return JSON.parse(json);
    } catch {
        const isBackup = BACKUP_PREFIX.startsWith(json) || (json.startsWith('{') && json.includes(BACKUP_TYPE));
        throw new BackupError(
            isBackup ? 'This backup is cut short or damaged. Copy it again from where you saved it.' : NOT_A_BACKUP_MESSAGE,
        );
    }
}

/** Throws a `BackupError` that names the cause. */
export function parseBackup(text: string): PackedBackup {
    const json = parseBackupJson(text);
    const envelope = envelopeSchema.safeParse(json);
    if (!envelope.success) throw new BackupError(NOT_A_BACKUP_MESSAGE);
    if (envelope.data.formatVersion > FORMAT_VERSION) {
        throw new BackupError('This backup is from a newer version of Moundside. Update the app, then load it again.');
    }
    const backup = packedBackupSchema.safeParse(json);
    if (!backup.success)
        throw new BackupError(`This backup is damaged: its “${String(backup.error.issues[0]?.path[0])}” part cannot be read.`);
    return backup.data;
}

function expandPitchRows({ pitcherIds, pitchRows, ...record }: z.infer<typeof packedGameSchema>): unknown {
    const pitches = pitchRows.map((row, rowIndex) => {
        const pitch: Record<string, unknown> = { gameId: record.game.id, pitcherId: pitcherIds[row[0]], seq: rowIndex + 1 };
        PITCH_ROW_FIELDS.forEach((field, fieldIndex) => (pitch[field] = row[fieldIndex + 1]));
        return pitch;
    });
    return { ...record, pitches };
}

/** Throws a `BackupError` that names the game by its zero-based `gameIndex`. */
export function unpackGame(packedGame: unknown, gameIndex: number): GameRecord {
    const packed = packedGameSchema.safeParse(packedGame);
    const record = packed.success ? gameRecordSchema.safeParse(expandPitchRows(packed.data)) : packed;
    if (!record.success) throw new BackupError(`This backup is damaged: game ${gameIndex + 1} cannot be read.`);
    return record.data;
}
