import { fireEvent } from '@testing-library/react-native';

import { advanceTime, chooseOption, getControl, launchApp, pressControls, screen, typeText } from '@test/app';
import { buildFinalGame, buildPitcher } from '@test/builders';
import { PREMIUM } from '@test/testServices';

const lastGame = buildFinalGame('', {
    inningsPlanned: 6,
    pitchLimit: 70,
    startingPitcherId: 'eli',
    homeName: 'Comets',
    awayName: 'Otters',
});
const RETURNING_USER = { games: [lastGame], pitchers: [buildPitcher()], ...PREMIUM };

describe('New Game', () => {
    it('reaches a first pitch in three taps', async () => {
        await launchApp();
        await pressControls('New game', 'Start', 'Ball');

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('1-0');
    });

    it('starts one game on a double tap', async () => {
        const { storage } = await launchApp({}, '/game/new');
        const startButton = getControl('Start');
        fireEvent.press(startButton);
        fireEvent.press(startButton);
        await advanceTime();

        expect([...storage.entries.keys()].filter((key) => key.startsWith('game:'))).toHaveLength(1);
    });

    it.each([
        ['Baseball', '9'],
        ['Softball', '7'],
    ])('defaults %s to %s innings', async (sport, expectedInnings) => {
        await launchApp({}, '/game/new');
        await pressControls(sport);

        expect(screen.getByLabelText('Innings')).toHaveDisplayValue(expectedInnings);
    });

    it('starts from the last game of the sport', async () => {
        await launchApp(RETURNING_USER, '/game/new');
        await pressControls('Start');

        expect(screen.getByText('Baseball · 6 innings')).toBeVisible();
        expect(getControl(/^Eli Navarro, 0 of 70 pitches/)).toBeVisible();
    });

    it('does not carry a baseball game’s limit into softball', async () => {
        await launchApp(RETURNING_USER, '/game/new');
        await pressControls('Softball');

        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue('');
    });

    it('keeps a typed limit when the sport changes', async () => {
        await launchApp({}, '/game/new');
        await typeText('Pitch limit', '60');
        await pressControls('Softball');

        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue('60');
    });

    it('steps the innings', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Decrease Innings', 'Decrease Innings', 'Start');

        expect(screen.getByText('Baseball · 7 innings')).toBeVisible();
    });

    it('starts with a pitcher who was added inline', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Add pitcher');
        await typeText('Name', ' Sam ');
        await pressControls('Save');
        await chooseOption('Pitching for', 'Away');
        await pressControls('Start');

        expect(screen.getByLabelText('In the dugout: Sam, 0 pitches.')).toBeVisible();
    });

    it('keeps the pitcher with their team when home and away are swapped', async () => {
        await launchApp(RETURNING_USER, '/game/new');
        await pressControls('Swap home and away', 'Start');

        expect(getControl(/^Otters pitching/)).toBeVisible();
    });
});

describe('bad input', () => {
    it.each([
        ['Innings', '0', 'Enter a whole number from 1 to 12.'],
        ['Innings', '13', 'Enter a whole number from 1 to 12.'],
        ['Innings', '', 'Enter a whole number from 1 to 12.'],
        ['Pitch limit', '201', 'Enter a whole number from 1 to 200.'],
    ])('keeps %s %j and says "%s"', async (label, text, expectedMessage) => {
        await launchApp({}, '/game/new');
        await typeText(label, text);
        await pressControls('Start');

        expect(screen.getByText(expectedMessage)).toBeVisible();
        expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    });

    it.each([
        ['  ', 'Enter a name.'],
        ['x'.repeat(21), 'Use 20 characters or fewer.'],
    ])('keeps the team name %j and says "%s"', async (text, expectedMessage) => {
        await launchApp(PREMIUM, '/game/new');
        await pressControls(/^Home team/);
        await typeText('Team name', text);
        await pressControls('Save');

        expect(screen.getByText(expectedMessage)).toBeVisible();
        expect(screen.getByLabelText('Team name')).toHaveDisplayValue(text);
    });
});
