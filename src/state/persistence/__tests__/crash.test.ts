import * as fc from 'fast-check';

import { summarizeGame } from '@/domain/summary';
import type { GameRecord } from '@/domain/types';
import { selectFinalSummary } from '@/state/games/gameSelectors';
import { gameDeleted } from '@/state/games/gamesSlice';
import { correctPitchLog, endGame, loadGame, readGameRecord, resumeGame, undoLastAction } from '@/state/games/gameThunks';
import type { AppStore } from '@/state/store';
import { PROPERTY_OPTIONS } from '@test/actionSequences';
import { buildFinalGame, buildLiveGame, buildPitcher } from '@test/builders';
import { createMemoryStorage } from '@test/memoryStorage';
import {
    buildBackupText,
    createStorage,
    dispatchScript,
    listGameIds,
    loadBackup,
    openStore,
    startTestGame,
    waitForWrites,
} from '@test/persistedStore';
import { interceptWrites } from '@test/storageFaults';

import { selectReadErrors } from '../storageStatusSlice';

// Between the stored games and the backup, so that an import replaces a game whatever was done to it.
jest.useFakeTimers({ now: new Date('2026-06-01T12:00:00.000Z') });
const BACKUP_TIME = '2026-07-01T12:00:00.000Z';

const STORED_GAMES = [
    buildLiveGame('ball', { id: 'a' }),
    buildFinalGame('strike', { id: 'b' }),
    buildFinalGame('foul', { id: 'c' }),
];
const BACKUP_DATA = {
    pitchers: [buildPitcher()],
    games: [
        buildFinalGame('ball ball', { id: 'a', startedAt: BACKUP_TIME }),
        buildLiveGame('strike run', { id: 'b', startedAt: BACKUP_TIME }),
        buildFinalGame('foul foul', { id: 'c', startedAt: BACKUP_TIME }),
        buildFinalGame('inPlay', { id: 'd', startedAt: BACKUP_TIME, startingPitcherId: 'eli' }),
    ],
};

const OPERATIONS = {
    start: (store) => startTestGame(store),
    play: (store, gameId) => dispatchScript(store, gameId, 'strike'),
    undo: (store, gameId) => store.dispatch(undoLastAction(gameId)),
    end: (store, gameId) => store.dispatch(endGame(gameId)),
    resume: (store, gameId) => store.dispatch(resumeGame(gameId)),
    correct: (store, gameId) =>
        store.dispatch(
            correctPitchLog(gameId, { type: 'insertPitch', result: 'ball', pitcherId: null, position: { side: 'home' } }),
        ),
    delete: (store, gameId) => store.dispatch(gameDeleted(gameId)),
    import: async (store) => loadBackup(store, await buildBackupText(BACKUP_DATA)),
} satisfies Record<string, (store: AppStore, gameId: string) => unknown>;

type OperationName = keyof typeof OPERATIONS;
type MemoryStorage = ReturnType<typeof createMemoryStorage>;
type RecordsById = Record<string, GameRecord | null>;

async function readAllRecords(store: AppStore) {
    const recordsById: RecordsById = {};
    for (const gameId of listGameIds(store)) recordsById[gameId] = await store.dispatch(readGameRecord(gameId));
    return recordsById;
}

/** Returns what a crash would leave at each write boundary of the operation, from before its first write to after its last. */
async function captureCrashStates(storage: MemoryStorage, runOperation: () => unknown) {
    const crashStates = [createMemoryStorage(storage.entries)];
    const restoreWrites = interceptWrites(storage, async (_write, commit) => {
        await commit();
        crashStates.push(createMemoryStorage(storage.entries));
    });
    await runOperation();
    await waitForWrites();
    restoreWrites();
    return crashStates;
}

/** Asserts that a launch on `storage` lists each game once, in its state from one of `allowedStates`. */
async function expectConsistentLaunch(storage: MemoryStorage, allowedStates: RecordsById[]) {
    const store = await openStore(storage);
    const recordsById = await readAllRecords(store);
    const state = store.getState();

    expect(selectReadErrors(state)).toEqual({});
    expect(listGameIds(store)).toEqual(Object.keys(recordsById));
    for (const gameId of Object.keys(Object.assign({}, recordsById, ...allowedStates))) {
        const record = recordsById[gameId];
        expect(allowedStates.map((allowed) => allowed[gameId])).toContainEqual(record);
        expect(selectFinalSummary(state, gameId)).toEqual(record?.game.status === 'final' ? summarizeGame(record) : undefined);
        expect([null, ...state.pitchers.map((pitcher) => pitcher.id)]).toContain(record?.game.startingPitcherId ?? null);
    }
}

async function expectCrashSafety(steps: [operationName: OperationName, gameIndex: number][]) {
    const storage = createStorage({ games: STORED_GAMES });
    const store = await openStore(storage);
    for (const [operationName, gameIndex] of steps) {
        const gameIds = listGameIds(store);
        if (gameIds.length === 0) return;
        const gameId = gameIds[gameIndex % gameIds.length];
        await store.dispatch(loadGame(gameId));

        const recordsBefore = await readAllRecords(store);
        const crashStates = await captureCrashStates(storage, () => OPERATIONS[operationName](store, gameId));
        const recordsAfter = await readAllRecords(store);

        await expectConsistentLaunch(crashStates.pop()!, [recordsAfter]);
        for (const crashState of crashStates) await expectConsistentLaunch(crashState, [recordsBefore, recordsAfter]);
    }
}

describe('a crash at each write boundary', () => {
    it.each<[string, OperationName, number]>([
        ['starting a game', 'start', 0],
        ['playing', 'play', 0],
        ['undoing', 'undo', 0],
        ['ending', 'end', 0],
        ['resuming', 'resume', 1],
        ['correcting a live game', 'correct', 0],
        ['correcting a final game', 'correct', 1],
        ['deleting a live game', 'delete', 0],
        ['deleting a final game', 'delete', 1],
        ['importing', 'import', 0],
    ])('of %s loses no saved action and duplicates no game', async (_description, operationName, gameIndex) => {
        await expectCrashSafety([[operationName, gameIndex]]);
    });

    it('of any sequence of operations loses no saved action and duplicates no game', async () => {
        const stepArbitrary = fc.tuple(fc.constantFrom(...(Object.keys(OPERATIONS) as OperationName[])), fc.nat(9));
        const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }), expectCrashSafety);

        await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
    });

    it('of an import is completed by loading the backup again', async () => {
        const storage = createStorage({ games: STORED_GAMES });
        const crashStates = await captureCrashStates(storage, async () => OPERATIONS.import(await openStore(storage)));

        for (const crashState of crashStates) {
            await OPERATIONS.import(await openStore(crashState));

            expect(Object.values(await readAllRecords(await openStore(crashState)))).toEqual(BACKUP_DATA.games);
        }
    });
});

it('stores the missing summary of a final game at the next launch', async () => {
    const storage = createStorage({ games: STORED_GAMES });
    storage.entries.delete('summary:b');

    await openStore(storage);
    await waitForWrites();

    expect(JSON.parse(storage.entries.get('summary:b')!).data.lines).toMatchObject([{ totals: { strikeCount: 1 } }]);
});
