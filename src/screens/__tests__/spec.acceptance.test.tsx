import { fireEvent } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { advanceTime, getControl, launchApp, pressControls, pressKeys, relaunchApp, renderApp, screen, timePitch } from '@test/app';
import { applyPlays, buildFinalGame, buildLiveGame, buildPitcher, TIMED_SPEED } from '@test/builders';
import { openLiveGame } from '@test/liveGame';
import { createTestServices } from '@test/testServices';

describe('1. Empty start', () => {
    it('shows the empty state on Home', async () => {
        await launchApp();

        expect(screen.getByText('No games yet — start one.')).toBeVisible();
    });

    it('shows an empty Pitchers list', async () => {
        await launchApp();
        await pressControls('Pitchers');

        expect(screen.getByText('No pitchers yet')).toBeVisible();
    });
});

describe('2. Timed reading', () => {
    it('shows 82.5 mph for taps 500 ms apart at 18.44 m', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);

        expect(screen.getByTestId('radar-speed')).toHaveTextContent('82.5');
    });

    it('saves that reading as 132.8 kph', async () => {
        const { storage } = await launchApp({}, '/radar');
        await timePitch(500);
        await pressControls('Save');

        expect(JSON.parse(storage.entries.get('radar')!).data).toMatchObject([{ speedKph: 132.8, distanceM: 18.44 }]);
    });
});

describe('3. Rejected timing', () => {
    it('shows the out-of-range message for taps 100 ms apart', async () => {
        await launchApp({}, '/radar');
        await timePitch(100);

        expect(screen.getByText('Timing out of range — try again.')).toBeVisible();
    });

    it('saves nothing', async () => {
        const { storage } = await launchApp({}, '/radar');
        await timePitch(100);
        await pressControls('Save');

        expect(storage.entries.has('radar')).toBe(false);
    });
});

describe('4. Foul with two strikes', () => {
    it('keeps the count at 1-2', async () => {
        await openLiveGame('ball strike strike');
        await pressKeys('foul');

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('1-2');
    });

    it('adds a pitch and a foul to the totals', async () => {
        await openLiveGame('ball strike strike');
        await pressKeys('foul');

        expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent('4');
        expect(screen.getByLabelText('Fouls: 1')).toBeVisible();
    });
});

describe('5. Strikeout and half-inning', () => {
    it('moves to the bottom of the 3rd with no outs and a 0-0 count', async () => {
        await openLiveGame(`${'endHalf '.repeat(4)} out out strike strike`);
        await pressKeys('strike');

        expect(screen.getByLabelText('Away 0, Home 0. Bottom of the 3rd, 0 balls, 0 strikes, 0 outs.')).toBeVisible();
    });
});

describe('6. Pitch limit warning', () => {
    it.each([
        [16, '#ffffff'],
        [17, '#F5A623'],
        [19, '#F5A623'],
        [20, '#b91c1c'],
    ])('colors the strip at pitch %i of 20 with %s', async (pitchNumber, backgroundColor) => {
        await openLiveGame('foul '.repeat(pitchNumber - 1), { pitchLimit: 20 });
        await pressKeys('foul');

        expect(screen.getByTestId('pitcher-strip')).toHaveStyle({ backgroundColor });
    });

    it('plays the alert haptic at pitch 20, and not at 19', async () => {
        const { haptics } = await openLiveGame('foul '.repeat(18), { pitchLimit: 20 });
        await pressKeys('foul foul');

        expect(haptics.playPattern.mock.calls.flat()).toEqual(['tap', 'tap', 'alert']);
    });
});

describe('7. Undo', () => {
    it('reverts the count and the pitch total', async () => {
        await openLiveGame('strike');
        await pressKeys('ball undo');

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('0-1');
        expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent('1');
    });
});

describe('8. Free-tier cap', () => {
    it('opens the Paywall on Start with 3 saved games', async () => {
        await launchApp({ games: [buildFinalGame(), buildFinalGame(), buildFinalGame()] });
        await pressControls('New game', 'Start');

        expect(getControl('Buy for $4.99')).toBeVisible();
    });
});

describe('9. Premium unlock', () => {
    it('graphs one point per speed-recorded pitch after a purchase', async () => {
        const timedStrike = [
            { type: 'saveSpeed', measurement: TIMED_SPEED },
            { type: 'pitch', input: 'strike' },
        ] as const;
        const game = applyPlays(buildLiveGame('ball', { startingPitcherId: 'eli' }), [...timedStrike, ...timedStrike]);
        await launchApp({ pitchers: [buildPitcher()], games: [game] }, '/pitcher/eli');

        await pressControls('Unlock', 'Buy for $4.99', 'Continue');
        fireEvent(screen.getByLabelText(/^Velocity graph/), 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });
        await advanceTime();

        expect(screen.UNSAFE_getByType(LineChart).props.data).toHaveLength(2);
    });
});

describe('10. Restore', () => {
    it('activates Premium on a fresh install whose store account has the purchase', async () => {
        const services = createTestServices();
        await services.billing.grantPurchase();
        // Offline at launch, so that the automatic refresh does not find the purchase first.
        services.billing.setMode('unreachable');
        await renderApp(services, '/settings');
        services.billing.setMode('succeed');
        expect(getControl('Get Premium')).toBeVisible();

        await pressControls('Restore purchases');

        expect(screen.getByText('Active')).toBeVisible();
    });
});

describe('11. Share', () => {
    it.each(['Away: 1 0 = 1\nHome: 2 X = 2', 'Home pitching: 3 pitches'])('shares text that contains %j', async (expectedText) => {
        const game = buildFinalGame('ball strike inPlay run endHalf run run endHalf endHalf', { id: 'final', inningsPlanned: 2 });
        const { sharing } = await launchApp({ games: [game] }, '/report/final');

        await pressControls('Share');

        expect(sharing.shareTextFile.mock.calls[0][0].content).toContain(expectedText);
    });
});

describe('12. Crash recovery', () => {
    it('resumes Live Game in the same state after a force-close', async () => {
        const services = await launchApp();
        await pressControls('New game', 'Start');
        await pressKeys('in-play run out ball ball strike');

        await relaunchApp(services);

        expect(screen.getByLabelText('Away 1, Home 0. Top of the 1st, 2 balls, 1 strike, 1 out.')).toBeVisible();
        expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent('4');
    });
});
