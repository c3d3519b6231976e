import { selectIsPremium } from '@/state/entitlement/entitlementSlice';
import { selectFinalSummary } from '@/state/games/gameSelectors';
import { loadGame } from '@/state/games/gameThunks';
import { selectReadErrors } from '@/state/persistence/storageStatusSlice';
import { buildFinalGame, buildLiveGame, buildPitcher, START_TIME, TIMED_SPEED } from '@test/builders';
import {
    buildBackupText,
    createStorage,
    dispatchScript,
    listGameIds,
    loadBackup,
    openStore,
    readPitchResults,
    saveBackup,
} from '@test/persistedStore';
import { CORRUPT_DOCUMENT, failReads, failWrites, NEWER_DOCUMENT, recordWrites } from '@test/storageFaults';
import { PREMIUM } from '@test/testServices';

import type { StoredData } from '../../../../dev/sample/storedDocuments';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-01T12:00:00.000Z') }));

const LATER_TIME = '2026-05-10T15:00:00.000Z';
const OLDER_GAME = buildFinalGame('ball', { id: 'a' });
const NEWER_GAME = buildFinalGame('ball strike', { id: 'a', startedAt: LATER_TIME });
const NO_CHANGES = { newGameCount: 0, updatedGameCount: 0, newPitcherCount: 0, updatedPitcherCount: 0, newRadarEntryCount: 0 };

function buildRadarEntry(id: string, at = START_TIME) {
    return { ...TIMED_SPEED, id, at };
}

const FULL_DATA = {
    pitchers: [buildPitcher()],
    radar: [buildRadarEntry('first')],
    games: [OLDER_GAME, buildLiveGame('foul', { id: 'b' })],
};

/** Loads the backup of `backupData` in a new launch on `storage`, and relaunches. */
async function importData(storage: ReturnType<typeof createStorage>, backupData: StoredData) {
    const store = await openStore(storage);
    const preview = await loadBackup(store, await buildBackupText(backupData));
    return { preview, store, relaunchedStore: await openStore(storage) };
}

describe('merging', () => {
    it('adds what the device lacks, and keeps what the backup lacks', async () => {
        const storage = createStorage({
            pitchers: [buildPitcher({ id: 'theo' })],
            radar: [buildRadarEntry('second', LATER_TIME)],
            games: [buildFinalGame('', { id: 'c' })],
        });
        const { preview, relaunchedStore } = await importData(storage, FULL_DATA);

        expect(preview).toEqual({ ...NO_CHANGES, newGameCount: 2, newPitcherCount: 1, newRadarEntryCount: 1 });
        expect(listGameIds(relaunchedStore)).toEqual(['a', 'b', 'c']);
        expect(relaunchedStore.getState()).toMatchObject({
            pitchers: [{ id: 'theo' }, { id: 'eli' }],
            radar: [{ id: 'first' }, { id: 'second' }],
        });
    });

    it.each([
        ['backup', OLDER_GAME, NEWER_GAME, 1],
        ['device', NEWER_GAME, OLDER_GAME, 0],
    ])('keeps the newer copy of a game when the %s has it', async (_source, storedGame, backupGame, updatedGameCount) => {
        const { preview, relaunchedStore } = await importData(createStorage({ games: [storedGame] }), { games: [backupGame] });

        expect(preview).toEqual({ ...NO_CHANGES, updatedGameCount });
        expect(await readPitchResults(relaunchedStore, 'a')).toEqual(['ball', 'strike']);
    });

    const RENAMED_PITCHER = buildPitcher({ name: 'Elias Navarro', updatedAt: LATER_TIME });

    it.each([
        ['backup', buildPitcher(), RENAMED_PITCHER, 1],
        ['device', RENAMED_PITCHER, buildPitcher(), 0],
    ])(
        'keeps the newer copy of a pitcher when the %s has it',
        async (_source, storedPitcher, backupPitcher, updatedPitcherCount) => {
            const { preview, relaunchedStore } = await importData(createStorage({ pitchers: [storedPitcher] }), {
                pitchers: [backupPitcher],
            });

            expect(preview).toEqual({ ...NO_CHANGES, updatedPitcherCount });
            expect(relaunchedStore.getState().pitchers).toMatchObject([{ id: 'eli', name: 'Elias Navarro' }]);
        },
    );

    it('keeps pitches that were scored after the clock was set back', async () => {
        const store = await openStore(createStorage(FULL_DATA));
        const { file } = await saveBackup(store);
        jest.setSystemTime(new Date('2020-01-01T00:00:00.000Z'));
        dispatchScript(store, 'b', 'strike');
        await loadBackup(store, file.content);

        expect(await readPitchResults(store, 'b')).toEqual(['foul', 'strike']);
    });

    it('writes nothing when the same backup is loaded twice', async () => {
        const storage = createStorage();
        await importData(storage, FULL_DATA);
        const writes = recordWrites(storage);

        expect((await importData(storage, FULL_DATA)).preview).toEqual(NO_CHANGES);
        expect(writes).toEqual([]);
    });

    it('adds radar speeds only up to 5,000', async () => {
        const storage = createStorage({
            radar: Array.from({ length: 4999 }, (_item, index) => buildRadarEntry(`stored-${index}`)),
        });
        const { preview, relaunchedStore } = await importData(storage, { radar: [buildRadarEntry('x'), buildRadarEntry('y')] });

        expect(preview.newRadarEntryCount).toBe(1);
        expect(relaunchedStore.getState().radar).toHaveLength(5000);
    });

    it('does not grant Premium, even when the file claims it', async () => {
        const storage = createStorage();
        const store = await openStore(storage);
        await loadBackup(store, JSON.stringify({ ...JSON.parse(await buildBackupText(FULL_DATA)), ...PREMIUM }));

        expect(selectIsPremium(store.getState())).toBe(false);
        expect(storage.entries.has('entitlement')).toBe(false);
    });

    it('does not keep the pitches of imported final games in memory', async () => {
        const { store } = await importData(createStorage(), FULL_DATA);

        expect(Object.keys(store.getState().games.records)).toEqual(['b']);
    });
});

describe('a full storage', () => {
    it('stops the import with a message, and a second load completes it', async () => {
        const text = await buildBackupText({ games: Array.from({ length: 60 }, () => buildFinalGame('ball')) });
        const storage = createStorage();
        const store = await openStore(storage);
        const restoreWrites = failWrites(storage, 'game:');
        await expect(loadBackup(store, text)).rejects.toThrow('Only part of the backup could be saved.');

        restoreWrites();
        await loadBackup(store, text);

        expect(listGameIds(await openStore(storage))).toHaveLength(60);
    });
});

describe('restoring unreadable data', () => {
    it.each([
        ['the same', OLDER_GAME],
        ['an older', NEWER_GAME],
    ])('restores a corrupt game that was not opened since launch, from %s copy', async (_description, storedGame) => {
        const storage = createStorage({ games: [storedGame] });
        storage.entries.set('game:a', CORRUPT_DOCUMENT);
        const { preview, relaunchedStore } = await importData(storage, { games: [OLDER_GAME] });

        expect(preview).toEqual({ ...NO_CHANGES, newGameCount: 1 });
        expect(await readPitchResults(relaunchedStore, 'a')).toEqual(['ball']);
    });

    it.each(['game:a', 'game:b', 'pitchers', 'radar'])('stops reporting a corrupt %s once it is restored', async (key) => {
        const storage = createStorage(FULL_DATA);
        storage.entries.set(key, CORRUPT_DOCUMENT);
        const { store, relaunchedStore } = await importData(storage, FULL_DATA);

        expect(selectReadErrors(store.getState())).toEqual({});
        expect((await saveBackup(relaunchedStore)).isComplete).toBe(true);
    });

    it.each([CORRUPT_DOCUMENT, NEWER_DOCUMENT])('does not overwrite the unopened document %s with a newer copy', async (text) => {
        const storage = createStorage({ games: [OLDER_GAME] });
        storage.entries.set('game:a', text);
        await importData(storage, { games: [NEWER_GAME] });

        expect(storage.entries.get('game:a')).toBe(text);
    });

    it('does not replace a newer game whose read fails', async () => {
        const storage = createStorage({ games: [NEWER_GAME] });
        failReads(storage, 'game:a');

        expect((await importData(storage, { games: [OLDER_GAME] })).preview).toEqual(NO_CHANGES);
    });

    it('does not replace a newer game whose read failed earlier', async () => {
        const storage = createStorage({ games: [NEWER_GAME] });
        const store = await openStore(storage);
        const restoreReads = failReads(storage, 'game:a');
        await store.dispatch(loadGame('a'));
        restoreReads();
        await saveBackup(store);
        await loadBackup(store, await buildBackupText({ games: [OLDER_GAME] }));

        expect(await readPitchResults(await openStore(storage), 'a')).toEqual(['ball', 'strike']);
    });

    describe('when a resumed game becomes readable after its older final copy was loaded', () => {
        async function importOverUnreadableGame() {
            const storage = createStorage({ games: [buildLiveGame('ball strike', { id: 'a', startedAt: LATER_TIME })] });
            const restoreReads = failReads(storage, 'game:a');
            const { store } = await importData(storage, { games: [OLDER_GAME] });
            restoreReads();
            return { storage, store };
        }

        it('lists only the resumed game at the next launch', async () => {
            const store = await openStore((await importOverUnreadableGame()).storage);

            expect(selectFinalSummary(store.getState(), 'a')).toBeUndefined();
            expect(await readPitchResults(store, 'a')).toEqual(['ball', 'strike']);
        });

        it('lists only the resumed game once it is opened', async () => {
            const { store } = await importOverUnreadableGame();
            await store.dispatch(loadGame('a'));

            expect(listGameIds(store)).toEqual(['a']);
            expect(await readPitchResults(store, 'a')).toEqual(['ball', 'strike']);
        });
    });
});
