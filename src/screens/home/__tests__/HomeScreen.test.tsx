import { getControl, launchApp, pressControls, pressKeys, relaunchApp, screen } from '@test/app';
import { buildFinalGame, buildLiveGame } from '@test/builders';

const games = [
    buildFinalGame('run run run', { startedAt: '2026-05-10T15:00:00.000Z' }),
    buildLiveGame('run run', { startedAt: '2026-05-09T15:00:00.000Z' }),
    buildLiveGame('run', { startedAt: '2026-05-08T15:00:00.000Z' }),
];

describe('Home', () => {
    it('lists games in progress before a newer final game', async () => {
        await launchApp({ games });

        const labels = screen
            .getAllByRole('button', { name: /Away \d/ })
            .map((card) => card.props.accessibilityLabel.split(',')[0]);

        expect(labels).toEqual(['Resume. Away 2', 'Resume. Away 1', 'Final / 1. Away 3']);
    });

    it('opens the Report of a final game', async () => {
        await launchApp({ games });
        await pressControls(/Away 3/);

        expect(screen.getByTestId('report-share')).toBeVisible();
    });

    it('shows the current score on return from a game', async () => {
        await launchApp({ games });
        await pressControls(/Away 2/);
        await pressKeys('run run');
        await pressControls('Back');

        expect(getControl(/^Resume\. Away 4/)).toBeVisible();
    });
});

describe('a relaunch', () => {
    it('opens the live game that was on screen', async () => {
        const services = await launchApp({ games });
        await pressControls(/Away 1/);
        await relaunchApp(services);

        expect(screen.getByTestId('scoreboard-away-runs')).toHaveTextContent('1');
    });

    it('opens Home when the user had left the game', async () => {
        const services = await launchApp({ games });
        await pressControls(/Away 1/, 'Back');
        await relaunchApp(services);

        expect(getControl('New game')).toBeVisible();
    });
});

describe('a link', () => {
    it.each([
        ['/game/missing', 'Game not found'],
        ['/report/constructor', 'Game not found'],
        ['/pitcher/missing', 'Pitcher not found'],
        ['/no/such/page', 'Page not found'],
    ])('to %s shows "%s"', async (url, expectedTitle) => {
        await launchApp({}, url);

        expect(screen.getByText(expectedTitle)).toBeVisible();
    });

    it.each(['/game/missing', '/no/such/page'])('to %s leads on to Home', async (url) => {
        await launchApp({}, url);
        await pressControls('Go to Home');

        expect(getControl('New game')).toBeVisible();
    });
});
