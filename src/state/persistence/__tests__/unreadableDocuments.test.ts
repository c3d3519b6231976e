import { entitlementVerified } from '@/state/entitlement/entitlementSlice';
import { selectFinalSummary } from '@/state/games/gameSelectors';
import { gameDeleted } from '@/state/games/gamesSlice';
import { loadGame } from '@/state/games/gameThunks';
import { pitcherDeleted, selectPitchers } from '@/state/pitchers/pitchersSlice';
import { createPitcher } from '@/state/pitchers/pitcherThunks';
import { saveRadarEntry } from '@/state/radar/radarThunks';
import { preferencesChanged } from '@/state/settings/settingsSlice';
import type { AppStore } from '@/state/store';
import { buildFinalGame, buildLiveGame, buildPitcher, START_TIME, TIMED_SPEED } from '@test/builders';
import { createStorage, listGameIds, openStore, readPitchResults, startTestGame, waitForWrites } from '@test/persistedStore';
import { CORRUPT_DOCUMENT, failReads, NEWER_DOCUMENT } from '@test/storageFaults';
import { PREMIUM } from '@test/testServices';

import { selectIsSaveFailing, selectReadErrors } from '../storageStatusSlice';

jest.useFakeTimers({ now: new Date('2026-06-01T12:00:00.000Z') });

function createFullStorage() {
    return createStorage({
        ...PREMIUM,
        settings: { theme: 'dark' },
        pitchers: [buildPitcher()],
        radar: [{ ...TIMED_SPEED, id: 'reading', at: START_TIME }],
        games: [
            buildLiveGame('ball', { id: 'live' }),
            buildFinalGame('strike', { id: 'final' }),
            buildFinalGame('foul', { id: 'intact' }),
        ],
    });
}

function addPitcher(store: AppStore) {
    return store.dispatch(createPitcher({ name: 'June Okafor', throws: 'L', armCare: null }));
}

function listPitcherNames(store: AppStore) {
    return selectPitchers(store.getState()).map((pitcher) => pitcher.name);
}

async function changeEveryDocument(store: AppStore) {
    addPitcher(store);
    startTestGame(store);
    store.dispatch(preferencesChanged({ unit: 'kph' }));
    store.dispatch(saveRadarEntry({ ...TIMED_SPEED, speedKph: 90 }));
    store.dispatch(entitlementVerified({ premium: false, productId: 'premium', verifiedAt: START_TIME }));
    await waitForWrites();
}

describe.each<[string, (storage: ReturnType<typeof createStorage>, key: string) => unknown]>([
    ['corrupt', (storage, key) => storage.entries.set(key, CORRUPT_DOCUMENT)],
    ['newerVersion', (storage, key) => storage.entries.set(key, NEWER_DOCUMENT)],
    ['readFailed', failReads],
])('a document with the error %s', (expectedError, injectFault) => {
    const KEYS = ['pitchers', 'settings', 'radar', 'entitlement', 'game:live', 'game:final'];

    async function openWithFault(key: string) {
        const storage = createFullStorage();
        injectFault(storage, key);
        const originalText = storage.entries.get(key);
        const store = await openStore(storage);
        await store.dispatch(loadGame('final'));
        return { storage, store, originalText };
    }

    it.each(KEYS)('is reported for %s, and other games still open', async (key) => {
        const { store } = await openWithFault(key);

        expect(selectReadErrors(store.getState())).toEqual({ [key]: expectedError });
        expect(await readPitchResults(store, 'intact')).toEqual(['foul']);
    });

    it.each(KEYS)('is not overwritten for %s, and new changes are still saved', async (key) => {
        const { storage, store, originalText } = await openWithFault(key);
        await changeEveryDocument(store);
        const { pitchers, settings, radar, entitlement } = store.getState();

        expect(storage.entries.get(key)).toBe(originalText);
        expect((await openStore(storage)).getState()).toMatchObject({ pitchers, settings, radar, entitlement });
    });

    it('is rebuilt without a report when it is only a summary', async () => {
        const { store } = await openWithFault('summary:final');

        expect(selectFinalSummary(store.getState(), 'final')?.lines[0].totals.strikeCount).toBe(1);
        expect(selectReadErrors(store.getState())).toEqual({});
    });
});

describe('a corrupt document', () => {
    it.each(['', 'null', '[]', '{"formatVersion":1}', '{"formatVersion":1,"data":[{"id":"eli"}]}'])(
        'is detected in %j',
        async (text) => {
            const storage = createStorage();
            storage.entries.set('pitchers', text);

            expect(selectReadErrors((await openStore(storage)).getState())).toEqual({ pitchers: 'corrupt' });
        },
    );

    it.each(['pitchers', 'settings', 'radar', 'entitlement'])('is no longer reported once %s has a readable copy', async (key) => {
        const storage = createFullStorage();
        storage.entries.set(key, CORRUPT_DOCUMENT);
        await changeEveryDocument(await openStore(storage));

        expect(selectReadErrors((await openStore(storage)).getState())).toEqual({});
    });

    it('is removed when the user deletes its game', async () => {
        const storage = createStorage({ games: [buildFinalGame('', { id: 'final' })] });
        storage.entries.set('game:final', CORRUPT_DOCUMENT);
        const store = await openStore(storage);
        await store.dispatch(loadGame('final'));
        store.dispatch(gameDeleted('final'));
        await waitForWrites();

        expect([...storage.entries.keys()]).toEqual([]);
        expect(selectReadErrors(store.getState())).toEqual({});
    });
});

describe('a failed read', () => {
    it('fails the launch when the keys cannot be listed', async () => {
        const storage = { ...createFullStorage(), getAllKeys: () => Promise.reject(new Error('Injected failure')) };

        await expect(openStore(storage)).rejects.toThrow('Injected failure');
    });

    it('is reported when a listed key returns no value', async () => {
        const storage = { ...createStorage(), getAllKeys: async () => ['pitchers'] };

        expect(selectReadErrors((await openStore(storage)).getState())).toEqual({ pitchers: 'readFailed' });
    });

    it('is no longer reported after any later read of the game succeeds', async () => {
        const storage = createFullStorage();
        const store = await openStore(storage);
        const restoreReads = failReads(storage, 'game:final');
        await store.dispatch(loadGame('final'));
        restoreReads();

        expect(await readPitchResults(store, 'final')).toEqual(['strike']);
        expect(selectReadErrors(store.getState())).toEqual({});
    });

    it('is not reported for a game that was deleted during the read', async () => {
        const storage = createFullStorage();
        const store = await openStore(storage);
        failReads(storage, 'game:final');
        const loading = store.dispatch(loadGame('final'));
        store.dispatch(gameDeleted('final'));
        await loading;

        expect(selectReadErrors(store.getState())).toEqual({});
        expect(listGameIds(store)).toEqual(['intact', 'live']);
    });
});

describe('a recovery copy', () => {
    async function changeWhileUnreadable(key: string) {
        const storage = createFullStorage();
        const restoreReads = failReads(storage, key);
        await changeEveryDocument(await openStore(storage));
        restoreReads();
        return storage;
    }

    it('is merged with the roster once that is readable', async () => {
        const store = await openStore(await changeWhileUnreadable('pitchers'));

        expect(listPitcherNames(store)).toEqual(['Eli Navarro', 'June Okafor']);
    });

    it('is merged with the radar session once that is readable', async () => {
        const store = await openStore(await changeWhileUnreadable('radar'));

        expect(store.getState().radar.map((entry) => entry.speedKph)).toEqual([132.8, 90]);
    });

    it('takes precedence over the older settings', async () => {
        const store = await openStore(await changeWhileUnreadable('settings'));

        expect(store.getState().settings.unit).toBe('kph');
    });

    it('does not hide that the original is still unreadable', async () => {
        const storage = await changeWhileUnreadable('pitchers');
        failReads(storage, 'pitchers');

        expect(selectReadErrors((await openStore(storage)).getState())).toEqual({ pitchers: 'readFailed' });
    });

    it('is removed by the next write, so that a pitcher deleted after the merge stays deleted', async () => {
        const storage = await changeWhileUnreadable('pitchers');
        const store = await openStore(storage);
        store.dispatch(pitcherDeleted(selectPitchers(store.getState())[1].id));
        await waitForWrites();

        expect(storage.entries.has('recovery:pitchers')).toBe(false);
        expect(listPitcherNames(await openStore(storage))).toEqual(['Eli Navarro']);
    });

    it('is not overwritten when it is unreadable too, and the save is reported as failed', async () => {
        const storage = await changeWhileUnreadable('pitchers');
        const expectedEntries = new Map(storage.entries);
        failReads(storage, 'pitchers');
        failReads(storage, 'recovery:pitchers');
        const store = await openStore(storage);
        addPitcher(store);
        await waitForWrites();

        expect(storage.entries).toEqual(expectedEntries);
        expect(selectIsSaveFailing(store.getState())).toBe(true);
    });
});
