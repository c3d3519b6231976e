import { summarizeGame } from '@/domain/summary';

import type { GamesState } from '../games/gamesSlice';
import { DEFAULT_SETTINGS } from '../settings/settingsSlice';
import type { RootState } from '../store';
import type { Persistence } from './autosave';
import {
    ENTITLEMENT_DOCUMENT,
    extractGameIds,
    GAME_DOCUMENT,
    getGameKey,
    getSummaryKey,
    PITCHERS_DOCUMENT,
    RADAR_DOCUMENT,
    SETTINGS_DOCUMENT,
    SUMMARY_DOCUMENT,
    type DocumentType,
} from './documents';
import type { ReadErrorsByKey } from './storageStatusSlice';

/** Reads every summary, plus each game that has none: it is live, or its summary has to be rebuilt. */
async function loadGames({ documentStore, writeQueue }: Persistence, readErrors: ReadErrorsByKey): Promise<GamesState> {
    const gameIds = extractGameIds(documentStore.listKeys());
    const storedSummaries = await documentStore.readDocuments(gameIds.map(getSummaryKey), SUMMARY_DOCUMENT);

    const games: GamesState = { records: {}, summaries: {} };
    for (const [index, gameId] of gameIds.entries()) {
        const storedSummary = storedSummaries[index]?.data;
        // A summary describes only one of a game's two copies, and the other may have become readable since.
        if (storedSummary && !documentStore.hasRecoveryCopy(getGameKey(gameId))) {
            games.summaries[gameId] = storedSummary;
            continue;
        }
        const { data: record, error } = await documentStore.readDocument(getGameKey(gameId), GAME_DOCUMENT);
        if (!record) {
            readErrors[getGameKey(gameId)] = error ?? 'readFailed';
        } else if (record.game.status === 'live') {
            games.records[gameId] = record;
        } else {
            const summary = summarizeGame(record);
            games.summaries[gameId] = summary;
            writeQueue.enqueue(getGameKey(gameId), () => documentStore.writeDocument(getSummaryKey(gameId), summary));
        }
    }
    // Immer skips frozen objects. Otherwise the first tap would deep-freeze the whole history.
    Object.freeze(games.summaries);
    return games;
}

/** A document that cannot be read starts from its default, and is listed in `storageStatus.readErrors`. */
export async function loadStoredState(persistence: Persistence): Promise<Partial<RootState>> {
    const readErrors: ReadErrorsByKey = {};

    async function loadSlice<Data>(key: string, type: DocumentType<Data>): Promise<Data | null> {
        const { data, error } = await persistence.documentStore.readDocument(key, type);
        // A corrupt copy stays corrupt, so it is reported only until a readable copy has replaced it.
        const isReplaced = error === 'corrupt' && data !== null;
        if (error && !isReplaced) readErrors[key] = error;
        return data;
    }

    const [settings, pitchers, entitlement, radar, games] = await Promise.all([
        loadSlice('settings', SETTINGS_DOCUMENT),
        loadSlice('pitchers', PITCHERS_DOCUMENT),
        loadSlice('entitlement', ENTITLEMENT_DOCUMENT),
        loadSlice('radar', RADAR_DOCUMENT),
        loadGames(persistence, readErrors),
    ]);
    return {
        settings: settings ?? DEFAULT_SETTINGS,
        pitchers: pitchers ?? [],
        entitlement,
        radar: radar ?? [],
        games,
        storageStatus: { isSaveFailing: false, readErrors },
    };
}
