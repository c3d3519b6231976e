import { randomUUID } from 'node:crypto';

import { selectNoticeMessage } from '@/state/notice/noticeSlice';
import { buildLiveGame } from '@test/builders';
import {
    createStorage,
    dispatchScript,
    loadBackup,
    openStore,
    readPitchResults,
    saveBackup,
    waitForWrites,
} from '@test/persistedStore';

import { selectGameRecord } from '../gameSelectors';
import { correctPitchLog, undoLastAction } from '../gameThunks';

jest.useFakeTimers();

const GAME_ID = randomUUID();
const REFUSAL_MESSAGE = 'Pitch not counted: a game holds 5,000 pitches. End this one and start another.';

/** Every field has its longest value. At three pitches a half-inning, 5,000 pitches reach the 834th inning. */
function buildLargestGame(pitchCount: number) {
    const record = buildLiveGame('ball', {
        id: GAME_ID,
        startingPitcherId: randomUUID(),
        pitchingFor: 'both',
        homeName: '🥎'.repeat(20),
        awayName: '🥎'.repeat(20),
    });
    const position = { inning: 834, half: 'bottom', batterIndex: 4999 } as const;
    const speed = { speedKph: 107.9, speedSource: 'timed', elapsedMs: 1000, distanceM: 29.97 } as const;
    return {
        ...record,
        state: {
            ...record.state,
            ...position,
            runsByInning: Array.from({ length: 834 }, (_item, index) => ({ inning: index + 1, home: 99, away: 99 })),
            outsWithoutPitch: Object.fromEntries(Array.from({ length: 100 }, () => [randomUUID(), 10])),
        },
        pitches: Array.from({ length: pitchCount }, (_item, index) => ({
            ...record.pitches[0],
            ...position,
            ...speed,
            id: randomUUID(),
            seq: index + 1,
            result: 'strike' as const,
            outcome: 'strikeout' as const,
        })),
    };
}

async function openLargestGame(pitchCount: number) {
    const storage = createStorage({ games: [buildLargestGame(pitchCount)] });
    return { storage, store: await openStore(storage) };
}

describe('the limit of 5,000 pitches', () => {
    it('counts pitch 5,000', async () => {
        const { store } = await openLargestGame(4999);
        dispatchScript(store, GAME_ID, 'ball');

        expect(await readPitchResults(store, GAME_ID)).toHaveLength(5000);
        expect(selectNoticeMessage(store.getState())).toBeNull();
    });

    it('refuses the next pitch with a message, and leaves the count', async () => {
        const { store } = await openLargestGame(5000);
        dispatchScript(store, GAME_ID, 'strike');

        expect(selectNoticeMessage(store.getState())).toBe(REFUSAL_MESSAGE);
        expect(await readPitchResults(store, GAME_ID)).toHaveLength(5000);
        expect(selectGameRecord(store.getState(), GAME_ID)?.state.strikes).toBe(0);
    });

    it('refuses a missed pitch with the same message', async () => {
        const { store } = await openLargestGame(5000);
        store.dispatch(
            correctPitchLog(GAME_ID, { type: 'insertPitch', result: 'ball', pitcherId: null, position: { side: 'home' } }),
        );

        expect(selectNoticeMessage(store.getState())).toBe(REFUSAL_MESSAGE);
        expect(await readPitchResults(store, GAME_ID)).toHaveLength(5000);
    });
});

describe('the largest game, with a full undo history', () => {
    async function saveLargestGame() {
        const { storage, store } = await openLargestGame(5000);
        dispatchScript(store, GAME_ID, 'nextBatter '.repeat(50));
        await waitForWrites();
        return { storage, store };
    }

    it('is stored in under 2 MB', async () => {
        const { storage } = await saveLargestGame();

        expect(Buffer.byteLength(storage.entries.get(`game:${GAME_ID}`)!)).toBeLessThan(2_000_000);
    });

    it('reloads with every pitch and its latest undo step', async () => {
        const store = await openStore((await saveLargestGame()).storage);
        store.dispatch(undoLastAction(GAME_ID));

        expect(await readPitchResults(store, GAME_ID)).toHaveLength(5000);
        expect(selectGameRecord(store.getState(), GAME_ID)?.state.batterIndex).toBe(5048);
    });

    it('loads from its own backup', async () => {
        const { file } = await saveBackup((await saveLargestGame()).store);
        const store = await openStore(createStorage());
        await loadBackup(store, file.content);

        expect(await readPitchResults(store, GAME_ID)).toHaveLength(5000);
    });
});
