import { summarizeGame } from '@/domain/summary';
import type { Entitlement, GameRecord, Pitcher, RadarEntry, Settings } from '@/domain/types';
import { getGameKey, getSummaryKey } from '@/state/persistence/documents';
import { serializeDocument } from '@/state/persistence/DocumentStore';
import { DEFAULT_SETTINGS } from '@/state/settings/settingsSlice';

export interface StoredData {
    games?: GameRecord[];
    pitchers?: Pitcher[];
    radar?: RadarEntry[];
    settings?: Partial<Settings>;
    entitlement?: Entitlement;
}

/** Returns the storage entries that the app would have written for `data`. */
export function buildStoredDocuments({ games = [], settings, ...slices }: StoredData): [key: string, value: string][] {
    const documents: [string, unknown][] = Object.entries(slices);
    if (settings) documents.push(['settings', { ...DEFAULT_SETTINGS, ...settings }]);
    for (const record of games) {
        documents.push([getGameKey(record.game.id), record]);
        if (record.game.status === 'final') documents.push([getSummaryKey(record.game.id), summarizeGame(record)]);
    }
    return documents.map(([key, data]) => [key, serializeDocument(data)]);
}
