import { advanceTime, getControl, pressControls, pressKeys, screen } from '@test/app';
import { openLiveGame } from '@test/liveGame';

const ONE_INNING = { inningsPlanned: 1 };

describe('the offer to end', () => {
    it('opens the Report on End game', async () => {
        await openLiveGame('run endHalf out out', ONE_INNING);
        await pressKeys('out');
        await pressControls('End game');

        expect(screen.getByLabelText('Final: Away 1, Home 0')).toBeVisible();
    });

    it('continues a tied game in extra innings', async () => {
        await openLiveGame('endHalf endHalf', ONE_INNING);
        await pressControls('Extra innings');
        await pressKeys('ball');

        expect(screen.getByLabelText(/Top of the 2nd, 1 ball/)).toBeVisible();
    });

    it('reverts the last out on Undo', async () => {
        await openLiveGame('run endHalf out out out', ONE_INNING);
        await pressControls('Undo');

        expect(screen.getByLabelText(/Bottom of the 1st, 0 balls, 0 strikes, 2 outs/)).toBeVisible();
    });

    it('ends with an X when the home team leads after the top half', async () => {
        await openLiveGame('endHalf run endHalf endHalf', { inningsPlanned: 2 });
        await pressControls('End game');

        expect(screen.getByText('X')).toBeVisible();
    });
});

describe('a walk-off', () => {
    it('counts quick taps on Run +1 before the offer opens', async () => {
        await openLiveGame('endHalf', ONE_INNING);
        await pressKeys('run run run');
        await advanceTime(1000);

        expect(screen.getByLabelText('Away 0, Home 3')).toBeVisible();
    });

    it('takes more runs in the offer', async () => {
        await openLiveGame('endHalf run', ONE_INNING);
        await advanceTime(1000);
        await pressControls('Run +1', 'End game');

        expect(screen.getByLabelText('Final: Away 0, Home 2')).toBeVisible();
    });
});

describe('End game in the Menu', () => {
    it('opens the Report of a game ended in the 4th with every pitch', async () => {
        await openLiveGame('ball inPlay endHalf '.repeat(6));
        await pressKeys('strike');
        await pressControls('Menu', 'End game', 'End game');

        expect(getControl('Pitch log, 13 pitches')).toBeVisible();
    });

    it('returns from the Report to Home', async () => {
        await openLiveGame('run');
        await pressControls('Menu', 'End game', 'End game', 'Back');

        expect(getControl(/^Final \/ 1\. Away 1, Home 0/)).toBeVisible();
    });
});
