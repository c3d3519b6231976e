import { getControl, launchApp, pressControls, pressKeys, relaunchApp, screen, timePitch, typeText } from '@test/app';
import { openLiveGame } from '@test/liveGame';

const DISTANCE_CONTROL = /^Pitching distance/;

describe('the distance on Radar', () => {
    it('times a pitch over the chosen preset', async () => {
        await launchApp({}, '/radar');
        await pressControls('Pitching distance, 60 ft 6 in', '46 ft');
        await timePitch(500);

        expect(screen.getByTestId('radar-speed')).toHaveTextContent('62.7');
    });

    it('corrects the unsaved reading, and not the saved one', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);
        await pressControls('Save');
        await timePitch(500);

        await pressControls(DISTANCE_CONTROL, '46 ft');

        expect(screen.getByTestId('radar-speed')).toHaveTextContent('62.7');
        expect(screen.getByLabelText('Max: about 82.5')).toBeVisible();
    });

    it.each([
        ['4.99', 'Enter a distance from 5 to 30 m.'],
        ['5', '5 m'],
        ['30', '30 m'],
        ['30.01', 'Enter a distance from 5 to 30 m.'],
    ])('answers %s meters with "%s"', async (text, expectedText) => {
        await launchApp({ settings: { unit: 'kph' } }, '/radar');
        await pressControls(DISTANCE_CONTROL);
        await typeText('Other distance, in meters', text);
        await pressControls('Done');

        expect(screen.getByText(expectedText)).toBeVisible();
    });

    it('keeps the stored value through a switch of units', async () => {
        await launchApp({ settings: { unit: 'kph', lastDistancesM: { radar: 15 } } }, '/radar');
        await pressControls('mph', 'Pitching distance, 49 ft 3 in', 'Done', 'kph');

        expect(getControl('Pitching distance, 15 m')).toBeVisible();
    });
});

describe('the remembered distance', () => {
    it('survives a relaunch on Radar', async () => {
        const services = await launchApp({}, '/radar');
        await pressControls(DISTANCE_CONTROL, '46 ft');

        await relaunchApp(services);
        await pressControls('Radar');

        expect(getControl('Pitching distance, 46 ft')).toBeVisible();
    });

    it('is kept per sport in a setup', async () => {
        await launchApp();
        await pressControls('New game', DISTANCE_CONTROL, '46 ft', 'Start');

        await pressControls('Back', 'New game');
        expect(getControl('Pitching distance, 46 ft')).toBeVisible();

        await pressControls('Softball');
        expect(getControl('Pitching distance, 43 ft')).toBeVisible();
    });

    it.each(['Radar', 'New game', 'Bullpen session'])('is cleared in %s by a new default', async (buttonName) => {
        await launchApp({ settings: { lastDistancesM: { radar: 14.02, 'game:baseball': 14.02, 'bullpen:baseball': 14.02 } } });
        await pressControls('Settings', /^Default distance/, '50 ft', 'Home', buttonName);

        expect(getControl('Pitching distance, 50 ft')).toBeVisible();
    });

    it('does not replace the distance of a game in progress', async () => {
        await openLiveGame(
            '',
            { distanceM: 14.02 },
            { settings: { defaultDistanceM: 20, lastDistancesM: { 'game:baseball': 25 } } },
        );
        await pressKeys('radar');

        expect(getControl('Pitching distance, 46 ft')).toBeVisible();
    });
});
