import { loadGame } from '@/state/games/gameThunks';
import { createMemoryStorage } from '@test/memoryStorage';
import { createStorage, loadBackup, openStore, saveBackup, waitForWrites } from '@test/persistedStore';
import { recordWrites } from '@test/storageFaults';

import backupFile from './formatV1/backup.json';
import { ENTITLEMENT, FINAL_BULLPEN, FINAL_SUMMARY, LIVE_GAME, PITCHERS, RADAR_ENTRIES, SETTINGS } from './formatV1/expectedData';
import storedDocuments from './formatV1/storage.json';

jest.useFakeTimers({ now: new Date('2026-05-10T08:00:00.000Z') });

const EXPECTED_GAMES = { records: { live: LIVE_GAME, final: FINAL_BULLPEN }, summaries: { final: FINAL_SUMMARY } };

function createFixtureStorage() {
    return createMemoryStorage(Object.entries(storedDocuments).map(([key, document]) => [key, JSON.stringify(document)]));
}

describe('every release', () => {
    it('opens the stored documents of format version 1', async () => {
        const store = await openStore(createFixtureStorage());
        await store.dispatch(loadGame('final'));
        const state = store.getState();

        expect(state.storageStatus.readErrors).toEqual({});
        expect(state.games).toEqual(EXPECTED_GAMES);
        expect(state.pitchers).toEqual(PITCHERS);
        expect(state.radar).toEqual(RADAR_ENTRIES);
        expect(state.settings).toEqual(SETTINGS);
        expect(state.entitlement).toEqual(ENTITLEMENT);
    });

    it('loads a backup of format version 1', async () => {
        const store = await openStore(createStorage());
        await loadBackup(store, JSON.stringify(backupFile));
        await store.dispatch(loadGame('final'));
        const state = store.getState();

        expect(state.games).toEqual(EXPECTED_GAMES);
        expect(state.pitchers).toEqual(PITCHERS);
        expect(state.radar).toEqual(RADAR_ENTRIES);
    });
});

// These fail when the format changes without a new version. They move to the fixture of the next version.
describe('while version 1 is current', () => {
    it('accepts the stored summary without rebuilding it', async () => {
        const storage = createFixtureStorage();
        const writes = recordWrites(storage);
        await openStore(storage);
        await waitForWrites();

        expect(writes).toEqual([]);
    });

    it('writes the backup of the fixture from its stored documents', async () => {
        const { file } = await saveBackup(await openStore(createFixtureStorage()));

        expect(JSON.parse(file.content)).toEqual({ ...backupFile, createdAt: expect.stringMatching(/^2026-05-10T08:00/) });
    });
});
