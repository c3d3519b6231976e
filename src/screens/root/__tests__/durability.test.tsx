import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
    advanceTime,
    changeAppState,
    getControl,
    launchApp,
    pressControls,
    pressKeys,
    relaunchApp,
    renderApp,
    screen,
} from '@test/app';
import { buildFinalGame, buildLiveGame } from '@test/builders';
import { openLiveGame } from '@test/liveGame';
import { CORRUPT_DOCUMENT, failReads, failWrites, NEWER_DOCUMENT } from '@test/storageFaults';
import { createTestServices, type TestServices } from '@test/testServices';

const SAVE_NOTICE = 'Couldn’t save. Will try again.';

afterEach(() => jest.restoreAllMocks());

/** Leaves a live game at 1-1, whose ball is only in memory. */
async function failOneBall() {
    const services = await openLiveGame('strike');
    const restoreWrites = failWrites(services.storage);
    await pressKeys('ball');
    await advanceTime(1000);
    return { services, restoreWrites };
}

describe('a failed write', () => {
    it('keeps the pitch on screen and shows the notice', async () => {
        await failOneBall();

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('1-1');
        expect(screen.getByText(SAVE_NOTICE)).toBeVisible();
    });

    it.each([
        ['the next tap', () => pressKeys('foul'), '1-2'],
        ['going to the background', () => changeAppState('background'), '1-1'],
    ])('is retried on %s, which clears the notice', async (_description, triggerRetry, expectedCount) => {
        const { services, restoreWrites } = await failOneBall();
        restoreWrites();
        await triggerRetry();
        expect(screen.queryByText(SAVE_NOTICE)).toBeNull();

        await relaunchApp(services);

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent(expectedCount);
    });
});

describe('a storage that cannot list its keys', () => {
    it('shows a recovery screen instead of an empty Home, and opens the games on "Try again"', async () => {
        const services = createTestServices({ games: [buildLiveGame('run')] });
        jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Injected failure'));
        await renderApp(services);
        expect(screen.getByText('Couldn’t read your games')).toBeVisible();

        await pressControls('Try again');

        expect(getControl(/^Resume\. Away 1, Home 0/)).toBeVisible();
    });
});

describe('an unreadable document', () => {
    it.each([
        ['game:other', CORRUPT_DOCUMENT, /^Couldn’t open 1 saved game\. The saved data is damaged\..*backup can restore it\.$/],
        ['pitchers', NEWER_DOCUMENT, /^Couldn’t open your pitchers\. A newer version .* Update the app to open it\.$/],
        [
            'settings',
            CORRUPT_DOCUMENT,
            /^Couldn’t open your settings\. The saved data is damaged\. Choose them again in Settings\.$/,
        ],
    ])('is named on Home with its cause, beside the other games: %s', async (key, text, expectedMessage) => {
        const services = createTestServices({ games: [buildLiveGame()] });
        services.storage.entries.set(key, text);
        await renderApp(services);

        expect(screen.getByText(expectedMessage)).toBeVisible();
        expect(getControl(/^Resume/)).toBeVisible();
    });

    it('is not shown as an empty Home when it is the only game', async () => {
        const services = createTestServices({ games: [buildLiveGame('', { id: 'live' })] });
        failReads(services.storage, 'game:live');
        await renderApp(services);

        expect(screen.getByText(/^Couldn’t open 1 saved game\. The device’s storage did not answer\./)).toBeVisible();
        expect(screen.queryByText('No games yet — start one.')).toBeNull();
    });

    it('can be deleted from Home when it is a corrupt game, but not when it is a newer one', async () => {
        const services = createTestServices();
        services.storage.entries.set('game:corrupt', CORRUPT_DOCUMENT).set('game:newer', NEWER_DOCUMENT);
        await renderApp(services);
        await pressControls('Delete 1 damaged game', 'Delete');

        expect([...services.storage.entries.keys()].filter((key) => key.startsWith('game:'))).toEqual(['game:newer']);
        expect(screen.queryByText(/damaged/)).toBeNull();
    });

    async function openUnreadableReport() {
        const services = createTestServices({ games: [buildFinalGame('ball', { id: 'final' })] });
        const restoreReads = failReads(services.storage, 'game:final');
        await renderApp(services, '/report/final');
        return restoreReads;
    }

    it('opens its Report on "Try again" once the storage answers', async () => {
        const restoreReads = await openUnreadableReport();
        expect(screen.getByText('This game can’t be opened')).toBeVisible();

        restoreReads();
        await pressControls('Try again');

        expect(screen.getByTestId('report-share')).toBeVisible();
    });

    it('can be deleted from its Report', async () => {
        await openUnreadableReport();
        await pressControls('Delete', 'Delete');

        expect(screen.getByText('No games yet — start one.')).toBeVisible();
    });
});

describe('a render error', () => {
    /** Makes each component that reads `serviceName` throw while it renders. */
    function injectRenderError(services: TestServices, serviceName: keyof TestServices) {
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        const service = services[serviceName];
        Object.defineProperty(services, serviceName, {
            get() {
                throw new Error('Injected render error');
            },
        });
        return () => void Object.defineProperty(services, serviceName, { value: service });
    }

    async function navigateTo(path: string) {
        act(() => router.navigate(path));
        await advanceTime();
    }

    async function crashLiveGame() {
        const services = await launchApp({ games: [buildLiveGame('run ball strike')] });
        const removeError = injectRenderError(services, 'backButton');
        await pressControls(/^Resume/);
        return removeError;
    }

    it('in a game shows the recovery screen, and "Try again" returns to the same count', async () => {
        const removeError = await crashLiveGame();
        expect(screen.getByText('Something went wrong')).toBeVisible();

        removeError();
        await pressControls('Try again');

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('1-1');
    });

    it('that persists in a game leaves the game on Home', async () => {
        await crashLiveGame();
        await pressControls('Go to Home');

        expect(getControl(/^Resume\. Away 1, Home 0/)).toBeVisible();
    });

    it('that persists in a tab still leads to Home', async () => {
        injectRenderError(await launchApp(), 'filePicker');
        await pressControls('Settings', 'Go to Home');

        expect(getControl('New game')).toBeVisible();
    });

    it('outside any screen keeps a pitch that is not saved yet', async () => {
        const { services } = await failOneBall();
        const removeError = injectRenderError(services, 'billing');
        await navigateTo('/radar');
        removeError();
        await pressControls('Try again');
        await navigateTo('/game/live');

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('1-1');
    });
});

it('tells the scorer why pitch 5,001 is not counted', async () => {
    const game = buildLiveGame('inPlay', { id: 'live' });
    const pitches = Array.from({ length: 5000 }, (_item, index) => ({ ...game.pitches[0], id: `pitch-${index}`, seq: index + 1 }));
    await launchApp({ games: [{ ...game, pitches }] }, '/game/live');
    await pressKeys('ball');

    expect(screen.getByText('Pitch not counted: a game holds 5,000 pitches. End this one and start another.')).toBeOnTheScreen();
    expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('0-0');
});
