import { act, fireEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { chooseOption, getControl, pressBackButton, pressControls, pressKeys, relaunchApp, screen, typeText } from '@test/app';
import { openLiveGame } from '@test/liveGame';
import { PREMIUM } from '@test/testServices';

const ELI_STARTS = { startingPitcherId: 'eli' };

describe('the keys', () => {
    it('keeps the count on a first out', async () => {
        await openLiveGame('ball strike');
        await pressKeys('out');

        expect(screen.getByLabelText(/Top of the 1st, 1 ball, 1 strike, 1 out/)).toBeVisible();
    });

    it.each([
        ['ball ball', 'Last: Ball 2'],
        ['ball ball ball ball', 'Last: Walk'],
        ['run', 'Last: Run, Away'],
    ])('after "%s" shows "%s"', async (keys, expectedText) => {
        await openLiveGame();
        await pressKeys(keys);

        expect(screen.getByText(expectedText)).toBeVisible();
    });

    it('counts one pitch for a tap gesture', async () => {
        await openLiveGame();
        act(() => fireGestureHandler(getByGestureTestId('Ball')));

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('1-0');
    });

    it.each(['accessibilityAction', 'accessibilityTap'])('counts one pitch for a screen reader’s %s', async (eventName) => {
        await openLiveGame();
        fireEvent(screen.getByTestId('key-ball'), eventName);

        expect(screen.getByTestId('scoreboard-count')).toHaveTextContent('1-0');
    });

    it('announces each action with the score and the pitch count', async () => {
        const { announceMessage } = await openLiveGame('', { ...ELI_STARTS, pitchLimit: 85 });
        await pressKeys('ball');

        expect(announceMessage).toHaveBeenLastCalledWith(
            'Ball 1. Away 0, Home 0. Top of the 1st, 1 ball, 0 strikes, 0 outs. Eli Navarro, 1 of 85 pitches, 84 left.',
        );
    });
});

describe('Undo', () => {
    it('restores the half, the outs and the count after a mistaken third out', async () => {
        await openLiveGame('out out ball ball strike');
        await pressKeys('out undo');

        expect(screen.getByLabelText(/Top of the 1st, 2 balls, 1 strike, 2 outs/)).toBeVisible();
    });

    it('works after a relaunch', async () => {
        const services = await openLiveGame();
        await pressKeys('ball run');
        await relaunchApp(services);
        await pressKeys('undo');

        expect(screen.getByTestId('scoreboard-away-runs')).toHaveTextContent('0');
    });
});

describe('the pitcher strip', () => {
    it('follows the team in the field', async () => {
        await openLiveGame('ball ball endHalf ball', { ...ELI_STARTS, pitchLimit: 85 });

        expect(getControl(/^Away pitching, 1 pitch\./)).toBeVisible();
    });

    it('keeps a pitcher’s count visible while their team bats', async () => {
        await openLiveGame('ball ball endHalf ball', { ...ELI_STARTS, pitchLimit: 85 });

        expect(screen.getByText('2 of 85 pitches')).toBeVisible();
    });

    it('keeps counting over the limit', async () => {
        await openLiveGame('foul foul', { pitchLimit: 2 });
        await pressKeys('foul');

        expect(screen.getByText('1 over the limit')).toBeVisible();
    });

    it('alerts when the pitch that reaches the limit also ends the half', async () => {
        const { haptics } = await openLiveGame('out out strike strike', { ...ELI_STARTS, pitchLimit: 3 });
        await pressKeys('strike');

        expect(haptics.playPattern).toHaveBeenLastCalledWith('alert');
    });
});

describe('the Menu', () => {
    it.each([
        ['Hit by pitch', '4'],
        ['Dropped third strike', '4'],
        ['Next batter', '3'],
    ])('resets the count on %s, at a total of %s', async (play, expectedTotal) => {
        await openLiveGame('ball strike strike');
        await pressControls('Menu', play);

        expect(screen.getByLabelText(/0 balls, 0 strikes, 0 outs/)).toBeVisible();
        expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent(expectedTotal);
    });

    it('ends the half-inning', async () => {
        await openLiveGame('run');
        await pressControls('Menu', 'End half-inning');

        expect(screen.getByTestId('scoreboard-inning')).toHaveAccessibleName('Bottom of the 1st');
    });

    it('sets a pitch limit after the start', async () => {
        await openLiveGame('ball');
        await pressControls('Menu', 'Limit and innings');
        await typeText('Pitch limit', '50');
        await pressControls('Save');

        expect(screen.getByText('49 left')).toBeVisible();
    });
});

describe('Change pitcher', () => {
    it('starts a reliever from zero in mid-count', async () => {
        await openLiveGame('ball', ELI_STARTS, PREMIUM);
        await pressControls('Menu', 'Change pitcher', 'Theo Park', 'Confirm change');
        await pressKeys('ball ball ball');

        expect(getControl(/^Theo Park, 3 pitches/)).toBeVisible();
    });

    it('adds a pitcher inline for the other side', async () => {
        await openLiveGame('', ELI_STARTS, PREMIUM);
        await pressControls('Menu', 'Change pitcher', 'Away', 'Add pitcher');
        await typeText('Name', 'Sam');
        await pressControls('Save', 'Confirm change');

        expect(screen.getByLabelText('In the dugout: Sam, 0 pitches.')).toBeVisible();
    });

    it('charges the team line after "No named pitcher"', async () => {
        await openLiveGame('ball ball', ELI_STARTS);
        await pressControls('Menu', 'Change pitcher', 'No named pitcher', 'Confirm change');
        await pressKeys('strike');

        expect(getControl(/^Home pitching, 1 pitch\./)).toBeVisible();
    });
});

describe('Edit score', () => {
    it('sets the inning, the half, the outs and the count', async () => {
        await openLiveGame();
        await pressControls('Menu', 'Edit score', 'Bottom');
        await typeText('Inning', '4');
        await chooseOption('Outs', '2');
        await chooseOption('Balls', '3');
        await chooseOption('Strikes', '1');
        await pressControls('Save');

        expect(screen.getByLabelText('Away 0, Home 0. Bottom of the 4th, 3 balls, 1 strike, 2 outs.')).toBeVisible();
    });

    it('totals the runs of each inning', async () => {
        await openLiveGame('run endHalf endHalf');
        await pressControls('Menu', 'Edit score', 'Increase Away runs in the 1st');
        await typeText('Away runs in the 2nd', '10');
        await pressControls('Save');

        expect(screen.getByTestId('scoreboard-away-runs')).toHaveTextContent('12');
    });

    it('asks before discarding an edit', async () => {
        await openLiveGame();
        await pressControls('Menu', 'Edit score', 'Bottom', 'Close');

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });
});

describe('the device', () => {
    it('keeps the screen awake until the user leaves', async () => {
        const { display } = await openLiveGame();
        const allowSleep = display.keepAwake.mock.results[0].value;
        expect(allowSleep).not.toHaveBeenCalled();

        await pressControls('Back');

        expect(allowSleep).toHaveBeenCalled();
    });

    it('asks before Android’s back gesture leaves the game', async () => {
        await pressBackButton(await openLiveGame());

        expect(screen.getByText('Leave this game?')).toBeOnTheScreen();
    });

    it('closes only the top sheet on Android’s back button', async () => {
        const services = await openLiveGame();
        await pressControls('Menu', 'Change pitcher', 'Add pitcher');
        await pressBackButton(services);

        expect(getControl('Confirm change')).toBeVisible();
    });
});
