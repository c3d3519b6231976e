import type { GameRecord } from '@/domain/types';
import { chooseOption, getControl, launchApp, pressControls, pressKeys, relaunchApp, screen, typeText } from '@test/app';
import { buildLiveGame } from '@test/builders';
import { listLabels } from '@test/queries';
import { addSpeedPitches, finishGame, OTTERS_AT_COMETS, ROSTER } from '@test/reports';
import { PREMIUM } from '@test/testServices';

/** Eli has thrown 4 pitches, the last at 100 kph. */
const LIVE_GAME = addSpeedPitches(buildLiveGame('inPlay run out ball ball', OTTERS_AT_COMETS), [100]);
const FINAL_GAME = finishGame(LIVE_GAME);
const SCOREBOARD_LABEL = 'Otters 1, Comets 0. Top of the 1st, 2 balls, 1 strike, 1 out.';

async function openPitchLog(record: GameRecord, data = PREMIUM) {
    const isLive = record.game.status === 'live';
    const services = await launchApp({ pitchers: ROSTER, games: [record], ...data }, isLive ? '/game/game' : '/report/game');
    if (isLive) await pressKeys('menu');
    await pressControls(/^Pitch log/);
    return services;
}

describe('the list', () => {
    it('shows every pitch, newest first, with its speed', async () => {
        await openPitchLog(FINAL_GAME);

        expect(listLabels(/^Pitch \d/)).toEqual([
            'Pitch 4, Top 1st · Eli Navarro, Strike, about 62.1 mph',
            'Pitch 3, Top 1st · Eli Navarro, Ball',
            'Pitch 2, Top 1st · Eli Navarro, Ball',
            'Pitch 1, Top 1st · Eli Navarro, In play',
        ]);
    });

    it('filters by pitcher', async () => {
        await openPitchLog(buildLiveGame('ball pitcher:home:theo foul', OTTERS_AT_COMETS));
        await pressControls('Theo Park · 1');

        expect(listLabels(/^Pitch \d/)).toEqual(['Pitch 1, Top 1st · Theo Park, Foul']);
    });

    it('accepts a missed pitch while it is empty', async () => {
        await openPitchLog(buildLiveGame('', OTTERS_AT_COMETS));
        expect(screen.getByText('No pitches yet')).toBeVisible();

        await pressControls('Add a missed pitch', 'Add pitch');
        expect(listLabels(/^Pitch \d/)).toEqual(['Pitch 1, Top 1st · Eli Navarro, Ball']);
    });
});

describe('in a live game', () => {
    it.each([
        ['a missed pitch', ['Add a missed pitch', 'Add pitch'], '5'],
        ['a deleted pitch', [/^Pitch 3,/, 'Delete pitch'], '3'],
        ['a late substitution', [/^Pitch 3,/, 'Move to another pitcher', 'Theo Park', 'Move 2 pitches'], '2'],
    ])('%s changes the pitch total and keeps the score and the count', async (_name, controlNames, expectedTotal) => {
        await openPitchLog(LIVE_GAME);
        await pressControls(...controlNames, 'Back');

        expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent(expectedTotal);
        expect(screen.getByLabelText(SCOREBOARD_LABEL)).toBeVisible();
    });

    it('adds a missed pitch at a chosen position', async () => {
        await openPitchLog(LIVE_GAME);
        await pressControls(/^Pitch 2,/, 'Add a missed pitch after it');
        await chooseOption('Result', 'Foul');
        await pressControls('Add pitch');

        expect(getControl('Pitch 3, Top 1st · Eli Navarro, Foul')).toBeVisible();
    });

    it('removes a speed and keeps its pitch', async () => {
        await openPitchLog(LIVE_GAME);
        await pressControls(/^Pitch 4,/, 'Remove speed');

        expect(getControl('Pitch 4, Top 1st · Eli Navarro, Strike')).toBeVisible();
    });

    it('undoes a correction from the log', async () => {
        await openPitchLog(LIVE_GAME);
        await pressControls(/^Pitch 1,/, 'Delete pitch', 'Undo');

        expect(getControl('Pitch 1, Top 1st · Eli Navarro, In play')).toBeVisible();
    });

    it('does not undo a run from the log, where the score is out of sight', async () => {
        await openPitchLog(buildLiveGame('inPlay run', OTTERS_AT_COMETS));

        expect(getControl('Undo')).toBeDisabled();
    });

    it('undoes a correction and then the pitch before it from the keypad', async () => {
        await openPitchLog(LIVE_GAME);
        await pressControls(/^Pitch 1,/, 'Delete pitch', 'Back');
        await pressKeys('undo undo');

        expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent('3');
        expect(screen.getByLabelText('Otters 1, Comets 0. Top of the 1st, 2 balls, 0 strikes, 1 out.')).toBeVisible();
    });
});

describe('in a final game', () => {
    it('keeps a pitch when its deletion is cancelled', async () => {
        await openPitchLog(FINAL_GAME);
        await pressControls(/^Pitch 2,/, 'Delete pitch', 'Cancel');

        expect(getControl('Eli Navarro · 4')).toBeVisible();
    });

    it.each([
        ['a missed pitch', ['Add a missed pitch', 'Add pitch'], ['5 pitches']],
        ['a deleted pitch', [/^Pitch 1,/, 'Delete pitch', 'Delete'], ['3 pitches']],
        ['a late substitution', [/^Pitch 2,/, 'Move to another pitcher', 'Theo Park', 'Move 3 pitches'], ['1 pitch', '3 pitches']],
    ])('%s changes the Report’s totals and keeps its score', async (_name, controlNames, expectedTotals) => {
        await openPitchLog(FINAL_GAME);
        await pressControls(...controlNames, 'Back');

        expect(listLabels(/^\d+ pitch/)).toEqual(expectedTotals);
        expect(screen.getByLabelText('Final / 1: Otters 1, Comets 0')).toBeVisible();
    });

    it('carries a removed speed to Pitcher Detail after a relaunch', async () => {
        const services = await openPitchLog(FINAL_GAME);
        await pressControls(/^Pitch 4,/, 'Remove speed', 'Remove');

        await relaunchApp(services);
        await pressControls('Pitchers', /^Eli Navarro/);

        expect(screen.getByText(/^No speeds yet/)).toBeVisible();
    });
});

describe('moving pitches', () => {
    it('moves only the chosen number', async () => {
        await openPitchLog(FINAL_GAME);
        await pressControls(/^Pitch 2,/, 'Move to another pitcher', 'Theo Park');
        await typeText('Pitches to move', '1');
        await pressControls('Move 1 pitch');

        expect(listLabels(/ · \d+$/)).toEqual(['All · 4', 'Eli Navarro · 3', 'Theo Park · 1']);
    });

    it('refuses more pitches than the run has', async () => {
        await openPitchLog(FINAL_GAME);
        await pressControls(/^Pitch 2,/, 'Move to another pitcher', 'Theo Park');
        await typeText('Pitches to move', '4');
        await pressControls(/^Move \d/);

        expect(screen.getByText('Enter a whole number from 1 to 3.')).toBeOnTheScreen();
    });

    it('says when the move also changes the active pitcher', async () => {
        await openPitchLog(LIVE_GAME);
        await pressControls(/^Pitch 2,/, 'Move to another pitcher');

        expect(screen.getByText('The next pitches also count for the pitcher you choose.')).toBeOnTheScreen();
    });

    it('says that a scrimmage pitcher’s pitches for the other team stay', async () => {
        await openPitchLog(buildLiveGame('ball endHalf ball', { ...OTTERS_AT_COMETS, pitchingFor: 'both' }));
        await pressControls(/^Pitch 1,/, 'Move to another pitcher');

        expect(
            screen.getByText('Eli Navarro also pitched for Otters after this. Move those pitches separately.'),
        ).toBeOnTheScreen();
    });

    it('asks a free user to buy Premium for a second pitcher, and then completes the move', async () => {
        await openPitchLog(FINAL_GAME, {});
        await pressControls(/^Pitch 2,/, 'Move to another pitcher', 'Theo Park, Premium', 'Move 3 pitches');
        await pressControls('Buy for $4.99', 'Continue');

        expect(getControl('Theo Park · 3')).toBeVisible();
    });
});
