import { within } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';

import { getControl, launchApp, pressControls, relaunchApp, screen, timePitch, typeText } from '@test/app';
import { buildFinalGame, START_TIME, TIMED_SPEED } from '@test/builders';

import type { RadarEntry } from '@/domain/types';

import { RadarScreen } from '../RadarScreen';

const ENTRIES: RadarEntry[] = [
    { ...TIMED_SPEED, id: 'timed', at: START_TIME },
    { speedKph: 100.6, speedSource: 'manual', elapsedMs: null, distanceM: null, id: 'typed', at: START_TIME },
];

async function saveTypedSpeed(text: string) {
    await pressControls('Manual');
    await typeText('Speed, in mph', text);
    await pressControls('Save');
}

describe('manual mode', () => {
    it.each([
        ['62.5', '62.5'],
        ['62,5', '62.5'],
        [' 62 ', '62.0'],
    ])('saves %j as %s mph', async (text, expectedSpeed) => {
        await launchApp({}, '/radar');
        await saveTypedSpeed(text);

        expect(screen.getByLabelText(`Max: ${expectedSpeed}`)).toBeVisible();
    });

    it('does not label a typed speed as an estimate', async () => {
        await launchApp({}, '/radar');
        await saveTypedSpeed('62.5');

        expect(screen.getByTestId('radar-speed')).toHaveTextContent('62.5');
        expect(screen.queryByText(/estimate|~/i)).toBeNull();
    });

    it.each(['9.9', '180.1', 'fast'])('keeps %j in the field, with the range and the unit', async (text) => {
        await launchApp({}, '/radar');
        await saveTypedSpeed(text);

        expect(screen.getByText('Enter a speed from 10 to 180 mph.')).toBeVisible();
        expect(screen.getByLabelText('Speed, in mph')).toHaveDisplayValue(text);
        expect(screen.getByLabelText('Saved: 0')).toBeVisible();
    });

    it('names the new unit in the message after a switch', async () => {
        await launchApp({}, '/radar');
        await saveTypedSpeed('200');
        await pressControls('kph');

        expect(screen.getByText('Enter a speed from 10 to 180 kph.')).toBeVisible();
    });

    it('discards a timed reading that is still on display', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);
        await pressControls('Manual', 'Discard');

        expect(screen.getByText('No speed yet')).toBeVisible();
    });

    it('lays out Save in the view that avoids the keyboard', async () => {
        await launchApp({}, '/radar');
        await pressControls('Manual');

        const avoidingView = screen.UNSAFE_getByType(RadarScreen).findByType(KeyboardAvoidingView);

        expect(within(avoidingView).getByRole('button', { name: 'Save' })).toBeVisible();
    });
});

describe('the radar session', () => {
    it('shows the count, the average and the max of the saved speeds', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);
        await pressControls('Save');
        await saveTypedSpeed('62.5');

        expect(screen.getByLabelText('Saved: 2')).toBeVisible();
        expect(screen.getByLabelText('Average: about 72.5')).toBeVisible();
        expect(screen.getByLabelText('Max: about 82.5')).toBeVisible();
    });

    it('saves a reading once on a double tap', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);
        await pressControls('Save', 'Save');

        expect(screen.getByLabelText('Saved: 1')).toBeVisible();
    });

    it('cannot save a discarded reading', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);
        await pressControls('Discard');

        expect(getControl('Save')).toBeDisabled();
    });

    it('survives a relaunch', async () => {
        const services = await launchApp({}, '/radar');
        await timePitch(500);
        await pressControls('Save');

        await relaunchApp(services);
        await pressControls('Radar');

        expect(screen.getByTestId('radar-speed')).toHaveTextContent('82.5');
        expect(screen.getByText('0.500 s · tap-timed estimate')).toBeVisible();
    });

    it('deletes one speed from the list', async () => {
        await launchApp({ radar: ENTRIES }, '/radar');
        await pressControls('Saved speeds', 'Delete speed 1', 'Close');

        expect(screen.getByLabelText('Max: 62.5')).toBeVisible();
    });

    it('shares every speed, with only the timed one marked as an estimate', async () => {
        const { sharing } = await launchApp({ radar: ENTRIES }, '/radar');
        await pressControls('Saved speeds', 'Share');

        expect(sharing.shareTextFile.mock.calls[0][0].content).toMatch(
            /1\. ~82\.5 mph, tap-timed at 60 ft 6 in.*\n2\. 62\.5 mph, typed in/,
        );
    });

    it('clears after a confirmation', async () => {
        await launchApp({ radar: ENTRIES }, '/radar');
        await pressControls('Saved speeds', 'Clear');
        expect(screen.getByText('This deletes 2 saved speeds.')).toBeOnTheScreen();

        await pressControls('Clear');

        expect(screen.getByLabelText('Saved: 0')).toBeVisible();
    });

    it('says so when it is too full to save', async () => {
        const radar = Array.from({ length: 5000 }, (_value, index) => ({ ...ENTRIES[0], id: `entry-${index}` }));
        await launchApp({ radar }, '/radar');
        await saveTypedSpeed('62.5');

        expect(screen.getByText(/^Not saved: this radar session is full/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Saved: 5000')).toBeVisible();
    });

    it('uses none of the three free saved games', async () => {
        await launchApp({ radar: ENTRIES, games: [buildFinalGame(), buildFinalGame()] });
        await pressControls('New game', 'Start');

        expect(screen.getByTestId('key-ball')).toBeVisible();
    });

    it('saves when the three free games are used', async () => {
        await launchApp({ games: [buildFinalGame(), buildFinalGame(), buildFinalGame()] }, '/radar');
        await saveTypedSpeed('62.5');

        expect(screen.getByLabelText('Saved: 1')).toBeVisible();
    });
});
