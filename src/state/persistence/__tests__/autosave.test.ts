import * as fc from 'fast-check';

import { selectGameRecord } from '@/state/games/gameSelectors';
import { gameDeleted } from '@/state/games/gamesSlice';
import { correctPitchLog, endGame, loadGame, resumeGame, scorePlay, undoLastAction } from '@/state/games/gameThunks';
import { createPitcher } from '@/state/pitchers/pitcherThunks';
import { preferencesChanged } from '@/state/settings/settingsSlice';
import type { AppStore } from '@/state/store';
import { actionSequenceArbitrary, PROPERTY_OPTIONS, type ActionFactory } from '@test/actionSequences';
import { buildFinalGame, buildLiveGame } from '@test/builders';
import {
    createStorage,
    dispatchScript,
    listGameIds,
    openStore,
    readPitchResults,
    startTestGame,
    waitForWrites,
} from '@test/persistedStore';
import { failWrites, interceptWrites, recordWrites, type StorageWrite } from '@test/storageFaults';

import { selectIsSaveFailing } from '../storageStatusSlice';

jest.useFakeTimers();

async function openGames(historyCount = 0) {
    const history = Array.from({ length: historyCount }, () => buildFinalGame('ball'));
    const storage = createStorage({
        games: [buildLiveGame('', { id: 'live' }), buildFinalGame('foul', { id: 'final' }), ...history],
    });
    return { storage, store: await openStore(storage) };
}

function describeWrites(writes: StorageWrite[]) {
    return writes.map(({ key, value }) => `${value === null ? 'remove' : 'set'} ${key}`);
}

describe('a tap', () => {
    async function recordTap(historyCount: number) {
        const { storage, store } = await openGames(historyCount);
        const writes = recordWrites(storage);
        dispatchScript(store, 'live', 'ball');
        await waitForWrites();
        return writes;
    }

    it.each([0, 1000])('writes only its own game with %i other games saved', async (historyCount) => {
        expect(describeWrites(await recordTap(historyCount))).toEqual(['set game:live']);
    });

    it('writes as many bytes with 1,000 saved games as with none', async () => {
        const [writeWithoutHistory] = await recordTap(0);
        const [writeWithHistory] = await recordTap(1000);

        expect(writeWithHistory.value).toHaveLength(writeWithoutHistory.value!.length);
    });
});

describe('a launch', () => {
    it('reads the summary of a final game, and not its pitches', async () => {
        const { storage } = await openGames();
        const multiGet = jest.spyOn(storage, 'multiGet');
        await openStore(storage);

        expect(multiGet.mock.calls.flat(2)).toEqual(['summary:final', 'game:live']);
    });

    it('writes nothing, and neither does opening a final game', async () => {
        const { storage } = await openGames();
        const writes = recordWrites(storage);
        await (await openStore(storage)).dispatch(loadGame('final'));
        await waitForWrites();

        expect(writes).toEqual([]);
    });
});

describe('write order', () => {
    it.each<[string, (store: AppStore) => void, string[]]>([
        ['ending', (store) => store.dispatch(endGame('live')), ['set game:live', 'set summary:live']],
        ['resuming', (store) => store.dispatch(resumeGame('final')), ['remove summary:final', 'set game:final']],
        ['deleting', (store) => store.dispatch(gameDeleted('final')), ['remove summary:final', 'remove game:final']],
    ])('never leaves a summary without its matching game when %s', async (_name, runAction, expectedWrites) => {
        const { storage, store } = await openGames();
        await store.dispatch(loadGame('final'));
        const writes = recordWrites(storage);
        runAction(store);
        await waitForWrites();

        expect(describeWrites(writes)).toEqual(expectedWrites);
    });

    it('writes a new pitcher before the already dirty game that names them', async () => {
        const { storage, store } = await openGames();
        const writes = recordWrites(storage);
        dispatchScript(store, 'live', 'ball');
        const pitcher = store.dispatch(createPitcher({ name: 'June Okafor', throws: 'L', armCare: null }));
        dispatchScript(store, 'live', `pitcher:home:${pitcher.id}`);
        await waitForWrites();

        expect(describeWrites(writes)).toEqual(['set pitchers', 'set game:live']);
    });
});

describe('a failed write', () => {
    async function failOneBall() {
        const { storage, store } = await openGames();
        const restoreWrites = failWrites(storage, 'game:');
        dispatchScript(store, 'live', 'ball');
        await waitForWrites();
        return { storage, store, restoreWrites };
    }

    it('keeps the pitch in memory and reports the failure', async () => {
        const { store } = await failOneBall();

        expect(await readPitchResults(store, 'live')).toEqual(['ball']);
        expect(selectIsSaveFailing(store.getState())).toBe(true);
    });

    it('is retried by the next action, even one that changes another document', async () => {
        const { storage, store, restoreWrites } = await failOneBall();
        restoreWrites();
        store.dispatch(preferencesChanged({ unit: 'kph' }));
        await waitForWrites();

        expect(await readPitchResults(await openStore(storage), 'live')).toEqual(['ball']);
        expect(selectIsSaveFailing(store.getState())).toBe(false);
    });

    it('does not block other documents, and stays reported while they succeed', async () => {
        const { storage, store } = await failOneBall();
        store.dispatch(preferencesChanged({ unit: 'kph' }));
        await waitForWrites();

        expect((await openStore(storage)).getState().settings.unit).toBe('kph');
        expect(selectIsSaveFailing(store.getState())).toBe(true);
    });

    it('does not restore a game that was deleted before the retry', async () => {
        const { storage, store, restoreWrites } = await failOneBall();
        restoreWrites();
        store.dispatch(gameDeleted('live'));
        await waitForWrites();

        expect(listGameIds(await openStore(storage))).toEqual(['final']);
    });
});

describe('slow writes', () => {
    it('combines the taps made during a write into one further write', async () => {
        const { storage, store } = await openGames();
        interceptWrites(storage, (_write, commit) => new Promise((resolve) => setTimeout(resolve, 1000)).then(commit));
        const writes = recordWrites(storage);
        for (const token of ['ball', 'strike', 'foul', 'inPlay']) {
            dispatchScript(store, 'live', token);
            await jest.advanceTimersByTimeAsync(100);
        }
        await waitForWrites();

        expect(writes.map(({ value }) => JSON.parse(value!).data.pitches.length)).toEqual([1, 4]);
    });

    it('never stores an older state over a newer one, for any delays and failures', async () => {
        const tapArbitrary = fc.record({
            intervalMs: fc.nat(50),
            writeDelayMs: fc.nat(200),
            writeOutcome: fc.constantFrom('success', 'failure', 'failureAfterCommit'),
        });
        const property = fc.asyncProperty(fc.array(tapArbitrary, { minLength: 20, maxLength: 20 }), async (taps) => {
            const { storage, store } = await openGames();
            const faults = [...taps];
            const storedPitchCounts: number[] = [];
            interceptWrites(storage, async ({ value }, commit) => {
                const { writeDelayMs, writeOutcome } = faults.shift() ?? { writeDelayMs: 0, writeOutcome: 'success' };
                await new Promise((resolve) => setTimeout(resolve, writeDelayMs));
                if (writeOutcome !== 'failure') {
                    await commit();
                    storedPitchCounts.push(JSON.parse(value!).data.pitches.length);
                }
                if (writeOutcome !== 'success') throw new Error('Injected write failure');
            });

            for (const { intervalMs } of taps) {
                dispatchScript(store, 'live', 'foul');
                await jest.advanceTimersByTimeAsync(intervalMs);
            }
            faults.length = 0;
            dispatchScript(store, 'live', 'foul');
            await waitForWrites();

            expect(storedPitchCounts).toEqual([...storedPitchCounts].sort((a, b) => a - b));
            expect(storedPitchCounts.at(-1)).toBe(21);
        });
        await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 });
    });
});

describe('a reload', () => {
    function dispatchAction(store: AppStore, gameId: string, createAction: ActionFactory) {
        const action = createAction(selectGameRecord(store.getState(), gameId)!);
        if (action === 'undo') store.dispatch(undoLastAction(gameId));
        else store.dispatch('play' in action ? scorePlay(gameId, action.play) : correctPitchLog(gameId, action.correction));
    }

    it.each(['live', 'final'])('is identical for any sequence of actions in a %s game', async (status) => {
        const kindArbitrary = fc.constantFrom('game', 'game', 'bullpen');
        const property = fc.asyncProperty(kindArbitrary, actionSequenceArbitrary, async (kind, actionFactories) => {
            const storage = createStorage();
            const store = await openStore(storage);
            const gameId = startTestGame(store, { kind, startingPitcherId: 'eli' });
            await waitForWrites();
            for (const createAction of actionFactories) dispatchAction(store, gameId, createAction);
            if (status === 'final') store.dispatch(endGame(gameId));
            await waitForWrites();

            const reloadedStore = await openStore(storage);
            await reloadedStore.dispatch(loadGame(gameId));

            expect(reloadedStore.getState()).toEqual(store.getState());
        });
        await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
    });

    it('keeps 50 undo steps', async () => {
        const { storage, store } = await openGames();
        dispatchScript(store, 'live', `${'run endHalf '.repeat(50)} ${'foul '.repeat(60)}`);
        await waitForWrites();

        const reloadedStore = await openStore(storage);
        for (let undoCount = 0; undoCount < 60; undoCount += 1) reloadedStore.dispatch(undoLastAction('live'));

        expect(await readPitchResults(reloadedStore, 'live')).toHaveLength(10);
    });
});
