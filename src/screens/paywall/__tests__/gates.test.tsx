import {
    advanceTime,
    changeAppState,
    getControl,
    launchApp,
    pressControls,
    pressKeys,
    relaunchApp,
    screen,
    typeText,
} from '@test/app';
import { buildFinalGame, buildLiveGame } from '@test/builders';
import { openLiveGame, TWO_PITCHERS } from '@test/liveGame';
import { PREMIUM, type TestServices } from '@test/testServices';

const ELI_STARTS = { startingPitcherId: 'eli' };
const THREE_GAMES = [buildFinalGame(), buildFinalGame('', { kind: 'bullpen' }), buildLiveGame()];

async function buyPremium() {
    await pressControls('Buy for $4.99');
    await advanceTime(2000);
}

async function refundPremium({ billing }: TestServices) {
    billing.refundPurchase();
    await advanceTime();
}

describe('the limit of three games', () => {
    it.each(['/game/new', '/bullpen/new'])('counts live games and bullpens, and leads the Paywall from %s', async (url) => {
        await launchApp({ games: THREE_GAMES }, url);
        await pressControls('Start');

        expect(screen.getByText(/^You’ve used your 3 free games/)).toBeVisible();
    });

    it('keeps the form when the Paywall is closed', async () => {
        await launchApp({ games: THREE_GAMES }, '/game/new');
        await typeText('Innings', '5');
        await pressControls('Start', 'Close');

        expect(screen.getByLabelText('Innings')).toHaveDisplayValue('5');
    });

    it('starts the game after a purchase', async () => {
        await launchApp({ games: THREE_GAMES }, '/game/new');
        await typeText('Innings', '5');
        await pressControls('Start');
        await buyPremium();

        expect(screen.getByText('Baseball · 5 innings')).toBeVisible();
    });
});

describe('a second pitcher', () => {
    it('leads the Paywall', async () => {
        await openLiveGame('ball', ELI_STARTS);
        await pressControls('Menu', 'Change pitcher', 'Theo Park, Premium', 'Confirm change');

        expect(screen.getByText(/^Naming a second pitcher is Premium/)).toBeVisible();
    });

    it('opens the Paywall when added inline', async () => {
        await openLiveGame('ball', ELI_STARTS);
        await pressControls('Menu', 'Change pitcher', 'Add pitcher');
        await typeText('Name', 'Sam');
        await pressControls('Save', 'Confirm change');

        expect(screen.getByTestId('paywall-buy')).toBeVisible();
    });

    it('opens the Paywall from the pitch log', async () => {
        await openLiveGame('ball ball', ELI_STARTS);
        await pressControls('Menu', 'Pitch log', /^Pitch 2,/, 'Move to another pitcher', 'Theo Park, Premium', 'Move 1 pitch');

        expect(screen.getByTestId('paywall-buy')).toBeVisible();
    });

    it('enters the game after a purchase', async () => {
        await openLiveGame('ball', ELI_STARTS);
        await pressControls('Menu', 'Change pitcher', 'Theo Park, Premium', 'Confirm change');
        await buyPremium();

        expect(getControl(/^Theo Park, 0 pitches/)).toBeVisible();
    });

    it('enters a bullpen after a purchase', async () => {
        const bullpen = buildLiveGame('ball', { id: 'live', kind: 'bullpen', ...ELI_STARTS });
        await launchApp({ pitchers: TWO_PITCHERS, games: [bullpen] }, '/bullpen/live');
        await pressControls('Pitcher', 'Theo Park, Premium');
        await buyPremium();

        expect(screen.getByLabelText('Theo Park, 0 pitches.')).toBeVisible();
    });
});

describe('team names and colors', () => {
    it('can be edited after a purchase', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Home team, Home, Premium');
        await buyPremium();
        await typeText('Team name', 'Comets');
        await pressControls('Save', 'Start');

        expect(screen.getByLabelText(/^Away 0, Comets 0\./)).toBeVisible();
    });

    it('return to the defaults for a new game without Premium', async () => {
        await launchApp({ games: [buildFinalGame('', { homeName: 'Comets' })] }, '/game/new');

        expect(getControl('Home team, Home, Premium')).toBeVisible();
    });
});

describe('a refund in mid-game', () => {
    it('lets the game finish with the pitchers already in it', async () => {
        await refundPremium(await openLiveGame('ball pitcher:home:theo ball', ELI_STARTS, PREMIUM));
        await pressControls('Menu', 'Change pitcher', 'Eli Navarro', 'Confirm change');
        await pressKeys('strike');
        await pressControls('Menu', 'End game', 'End game');

        expect(getControl('Pitch log, 3 pitches')).toBeVisible();
    });

    it('locks a pitcher who is not in the game yet', async () => {
        await refundPremium(await openLiveGame('ball', ELI_STARTS, PREMIUM));
        await pressControls('Menu', 'Change pitcher');

        expect(getControl('Theo Park, Premium')).toBeVisible();
    });
});

describe('the entitlement', () => {
    it('keeps a fourth game viewable after a refund', async () => {
        await refundPremium(await launchApp({ games: [...THREE_GAMES, buildFinalGame('run')], ...PREMIUM }));
        await pressControls(/Away 1/);

        expect(screen.getByTestId('report-share')).toBeVisible();
    });

    it('lasts through a relaunch with no connection', async () => {
        const services = await launchApp({}, '/paywall');
        await buyPremium();
        services.billing.setMode('unreachable');
        await relaunchApp(services);
        await pressControls('Settings');

        expect(screen.getByText('Active')).toBeVisible();
    });

    it('is refreshed on return to the foreground', async () => {
        const refreshEntitlement = jest.spyOn((await launchApp()).billing, 'refreshEntitlement');
        await changeAppState('active');

        expect(refreshEntitlement).toHaveBeenCalledTimes(1);
    });
});
