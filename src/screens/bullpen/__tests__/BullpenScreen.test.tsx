import { getControl, launchApp, pressControls, pressKeys, relaunchApp, screen, timePitch, typeText } from '@test/app';
import { buildLiveGame } from '@test/builders';
import { TWO_PITCHERS } from '@test/liveGame';
import { PREMIUM } from '@test/testServices';

function openBullpen(script = '', pitchLimit: number | null = null, data = {}) {
    const bullpen = buildLiveGame(script, { id: 'live', kind: 'bullpen', startingPitcherId: 'eli', pitchLimit });
    return launchApp({ pitchers: TWO_PITCHERS, games: [bullpen], ...data }, '/bullpen/live');
}

async function saveTypedSpeed(text: string) {
    await pressControls('Type speed');
    await typeText('Speed, in mph', text);
    await pressControls('Save');
}

describe('starting a bullpen', () => {
    it('takes a new pitcher, a sport, a distance and a limit', async () => {
        await launchApp();
        await pressControls('Bullpen session', 'Add pitcher');
        await typeText('Name', 'Ava Kim');
        await pressControls('Save', 'Softball', 'Pitching distance, 43 ft', '35 ft');
        await typeText('Pitch limit', '25');
        await pressControls('Start');

        expect(screen.getByLabelText('Ava Kim, 0 of 25 pitches, 25 left.')).toBeVisible();
        expect(getControl('Pitching distance, 35 ft')).toBeVisible();
    });
});

describe('counting in a bullpen', () => {
    it('counts each untimed pitch with one tap, with no walks or innings', async () => {
        await openBullpen('strike '.repeat(9));
        await pressKeys('strike ball ball ball ball ball');

        expect(screen.getByLabelText('Eli Navarro, 15 pitches.')).toBeVisible();
        expect(screen.getByLabelText('Strikes: 10')).toBeVisible();
        expect(screen.getByLabelText('Balls: 5')).toBeVisible();
    });

    it('averages the pitches timed with three taps each', async () => {
        await openBullpen();
        await timePitch(500);
        await pressKeys('strike ball');
        await timePitch(600);
        await pressKeys('ball');

        expect(screen.getByLabelText('Avg mph: about 75.6')).toBeVisible();
        expect(screen.getByLabelText('Max mph: about 82.5')).toBeVisible();
    });

    it('lists recent pitches newest first, with only the timed speed marked', async () => {
        await openBullpen();
        await timePitch(500);
        await pressKeys('strike');
        await saveTypedSpeed('62.5');
        await pressKeys('ball');

        expect(screen.getAllByLabelText(/\d mph$/).map((row) => row.props['aria-label'])).toEqual(['62.5 mph', 'about 82.5 mph']);
    });

    it('puts the reading back on Undo', async () => {
        await openBullpen();
        await timePitch(500);
        await pressKeys('ball undo');

        expect(screen.getByLabelText('Eli Navarro, 0 pitches.')).toBeVisible();
        expect(screen.getByTestId('timing-pad')).toHaveAccessibleName(/^about 82\.5 mph/);
    });

    it('attaches no earlier reading after a rejected timing', async () => {
        await openBullpen();
        await timePitch(500);
        await timePitch(100);
        await pressKeys('strike');

        expect(screen.getByLabelText('Max mph: –')).toBeVisible();
        expect(screen.getByText('Timing out of range — try again.')).toBeVisible();
    });

    it('clears a rejection message with a typed speed', async () => {
        await openBullpen();
        await timePitch(100);
        await saveTypedSpeed('62.5');
        await pressKeys('strike');

        expect(screen.getByTestId('timing-pad')).toHaveAccessibleName('Tap at release, then again at the catch');
    });

    it('says why a change of distance discarded the reading', async () => {
        await openBullpen();
        await timePitch(500);
        await pressControls(/^Pitching distance/);
        await typeText('Other distance, in feet', '90');
        await pressControls('Done');

        expect(screen.getByText('Discarded: over 111.8 mph. Check the distance.')).toBeVisible();
    });

    it('drops a reading on Discard', async () => {
        await openBullpen();
        await timePitch(500);
        await pressControls('Discard');
        await pressKeys('strike');

        expect(screen.getByLabelText('Max mph: –')).toBeVisible();
    });
});

describe('the limit of a bullpen', () => {
    it.each([
        [17, '#F5A623', 'warning'],
        [20, '#b91c1c', 'alert'],
    ])('at pitch %i of 20 turns %s with the %s haptic', async (pitchNumber, backgroundColor, expectedPattern) => {
        const { haptics } = await openBullpen('strike '.repeat(pitchNumber - 1), 20);
        expect(screen.getByTestId('pitcher-strip')).not.toHaveStyle({ backgroundColor });

        await pressKeys('ball');

        expect(screen.getByTestId('pitcher-strip')).toHaveStyle({ backgroundColor });
        expect(haptics.playPattern).toHaveBeenLastCalledWith(expectedPattern);
    });

    it('keeps counting over the limit', async () => {
        await openBullpen('strike '.repeat(20), 20);
        await pressKeys('ball');

        expect(screen.getByLabelText('Eli Navarro, 21 of 20 pitches, 1 over the limit.')).toBeVisible();
    });
});

describe('saving a bullpen', () => {
    it('resumes with its count and its reading after a force-close', async () => {
        const services = await openBullpen();
        await pressKeys('strike ball');
        await timePitch(500);

        await relaunchApp(services);

        expect(screen.getByLabelText('Eli Navarro, 2 pitches.')).toBeVisible();
        expect(screen.getByTestId('timing-pad')).toHaveAccessibleName(/^about 82\.5 mph/);
    });

    it('stores it as final and opens its Report on End session', async () => {
        const { storage } = await openBullpen('strike ball');
        await pressControls('Menu', 'End session');

        expect(screen.getByTestId('report-share')).toBeVisible();
        expect(JSON.parse(storage.entries.get('game:live')!).data.game.status).toBe('final');
    });
});

describe('the Report of an untimed bullpen', () => {
    it('gives the strike percentage and no speed tiles', async () => {
        await openBullpen('strike ball');
        await pressControls('Menu', 'End session');

        expect(screen.getByText('50% strikes')).toBeVisible();
        expect(screen.queryByLabelText(/^Max/)).toBeNull();
    });
});

describe('a tryout', () => {
    it('gives each pitcher their own count, limit and speeds', async () => {
        await openBullpen('', 20, PREMIUM);
        await timePitch(500);
        await pressKeys('strike ball');

        await pressControls('Pitcher', 'Theo Park');

        expect(screen.getByLabelText('Theo Park, 0 of 20 pitches, 20 left.')).toBeVisible();
        expect(screen.getByLabelText('Max mph: –')).toBeVisible();
    });

    it('puts a new pitcher in as soon as they are saved', async () => {
        await openBullpen('strike', null, PREMIUM);
        await pressControls('Pitcher', 'Add pitcher');
        await typeText('Name', 'Ava Kim');
        await pressControls('Save');

        expect(screen.getByLabelText('Ava Kim, 0 pitches.')).toBeVisible();
    });

    it('shows the count of each pitcher who has thrown', async () => {
        await openBullpen('strike ball pitcher:home:theo', null, PREMIUM);
        await pressControls('Pitcher');

        expect(getControl('Eli Navarro · 2')).toBeVisible();
        expect(getControl('Theo Park')).toBeChecked();
    });

    it('adds nothing to undo when the active pitcher is chosen again', async () => {
        await openBullpen();
        await pressControls('Pitcher', 'Eli Navarro');

        expect(getControl('Undo')).toBeDisabled();
    });

    it('compares the pitchers in one table of the Report', async () => {
        await openBullpen('strike ball pitcher:home:theo', null, PREMIUM);
        await saveTypedSpeed('62.5');
        await pressKeys('strike');
        await pressControls('Menu', 'End session');

        expect(screen.getByLabelText('Theo Park: Strike % 100%, Typical mph 62.5, Max mph 62.5')).toBeVisible();
        expect(screen.getByLabelText('Eli Navarro: Strike % 50%, Typical mph –, Max mph –')).toBeVisible();
    });
});
