import { Dimensions } from 'react-native';

import { getControl, launchApp, pressControls, relaunchApp, screen } from '@test/app';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET = { ...PHONE, width: 820, height: 1180 };

beforeEach(() => Dimensions.set({ window: PHONE }));

describe('a setting', () => {
    it.each([
        ['kph', true],
        ['Dark', true],
        ['Haptics', false],
        ['Portrait lock', false],
    ])('"%s" survives a relaunch', async (name, isChecked) => {
        const services = await launchApp({}, '/settings');
        await pressControls(name);
        await relaunchApp(services);
        await pressControls('Settings');

        expect(getControl(name).props.accessibilityState.checked).toBe(isChecked);
    });

    it('"Default distance" survives a relaunch', async () => {
        const services = await launchApp({}, '/settings');
        await pressControls('Default distance, By sport', '46 ft');
        await relaunchApp(services);
        await pressControls('Settings');

        expect(getControl('Default distance, 46 ft')).toBeVisible();
    });
});

describe('Settings', () => {
    it('applies the dark theme at once', async () => {
        await launchApp({}, '/settings');
        await pressControls('Dark');

        expect(screen.getByText('Haptics')).toHaveStyle({ color: '#F0EDE6' });
    });

    it('silences the keys when haptics are off', async () => {
        const { haptics } = await launchApp({}, '/settings');
        await pressControls('Haptics', 'Home', 'New game', 'Start', 'Ball');

        expect(haptics.playPattern).not.toHaveBeenCalled();
    });

    it('locks a phone to portrait until the lock is turned off', async () => {
        const { display } = await launchApp({}, '/settings');
        await pressControls('Portrait lock');

        expect(display.setPortraitLock.mock.calls).toEqual([[true], [false]]);
    });

    it('leaves a tablet unlocked', async () => {
        Dimensions.set({ window: TABLET });
        const { display } = await launchApp();

        expect(display.setPortraitLock.mock.calls).toEqual([[false]]);
    });

    it('says when Restore cannot reach the store', async () => {
        (await launchApp({}, '/settings')).billing.setMode('unreachable');
        await pressControls('Restore purchases');

        expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
    });
});
