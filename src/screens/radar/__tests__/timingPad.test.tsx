import { act } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControls, screen, sendPadEvent, timePitch, typeText } from '@test/app';

const IDLE_LABEL = 'Tap at release, then again at the catch';
const TIMING_LABEL = 'Tap at the catch, Timing…';
const RESULT_LABEL = 'about 82.5 mph, 0.500 s · tap-timed estimate';
const OUT_OF_RANGE_LABEL = 'Tap at release, Timing out of range — try again.';
const OVER_MAX_LABEL = 'Tap at release, Discarded: over 111.8 mph. Check the distance.';

function getPad() {
    return screen.getByTestId('timing-pad');
}

function tapPad(timestamp: number) {
    sendPadEvent('responderGrant', timestamp);
    sendPadEvent('responderRelease', timestamp);
}

function dragOnPad(timestamp: number, distance: number) {
    sendPadEvent('responderGrant', timestamp);
    sendPadEvent('responderMove', timestamp, distance);
    sendPadEvent('responderRelease', timestamp, distance);
}

describe('the states of the pad', () => {
    it('goes from idle to timing to the result', async () => {
        await launchApp({}, '/radar');
        expect(getPad()).toHaveAccessibleName(IDLE_LABEL);

        tapPad(1000);
        expect(getPad()).toHaveAccessibleName(TIMING_LABEL);

        tapPad(1500);
        expect(getPad()).toHaveAccessibleName(RESULT_LABEL);
    });

    it.each([
        [5, 149, OUT_OF_RANGE_LABEL],
        [5, 150, 'about 74.6 mph, 0.150 s · tap-timed estimate'],
        [30, 3000, 'about 22.4 mph, 3.000 s · tap-timed estimate'],
        [30, 3001, OUT_OF_RANGE_LABEL],
        [10, 200, 'about 111.8 mph, 0.200 s · tap-timed estimate'],
        [10, 199, OVER_MAX_LABEL],
    ])('at %d m and %i ms says "%s"', async (defaultDistanceM, intervalMs, expectedLabel) => {
        await launchApp({ settings: { defaultDistanceM } }, '/radar');
        await timePitch(intervalMs);

        expect(getPad()).toHaveAccessibleName(expectedLabel);
    });

    it('plays a different haptic for the release, a result and a rejection', async () => {
        const { haptics } = await launchApp({}, '/radar');
        await timePitch(500);
        await timePitch(100);

        expect(haptics.playPattern.mock.calls.flat()).toEqual(['tap', 'success', 'tap', 'warning']);
    });
});

describe('the 3 s timeout', () => {
    it('rejects at 3000 ms, and not before', async () => {
        await launchApp({}, '/radar');
        tapPad(1000);

        await advanceTime(2999);
        expect(getPad()).toHaveAccessibleName(TIMING_LABEL);

        await advanceTime(1);
        expect(getPad()).toHaveAccessibleName(OUT_OF_RANGE_LABEL);
    });

    it('resets, so that the next tap is a release', async () => {
        await launchApp({}, '/radar');
        tapPad(1000);
        await advanceTime(3001);

        tapPad(4001);
        tapPad(4501);

        expect(getPad()).toHaveAccessibleName(RESULT_LABEL);
    });

    it('does not lose a catch that was stamped in time but delivered after it', async () => {
        await launchApp({}, '/radar');
        tapPad(1000);
        await advanceTime(3500);

        tapPad(1500);

        expect(getPad()).toHaveAccessibleName(RESULT_LABEL);
    });

    it('does not fire after a valid reading', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);
        await advanceTime(5000);

        expect(getPad()).toHaveAccessibleName(RESULT_LABEL);
    });
});

describe('what counts as a tap', () => {
    it('times from touch-down to touch-down, however long each finger stays', async () => {
        await launchApp({}, '/radar');
        sendPadEvent('responderGrant', 1000);
        sendPadEvent('responderRelease', 1040);
        sendPadEvent('responderGrant', 1500);
        sendPadEvent('responderRelease', 1900);

        expect(getPad()).toHaveAccessibleName(RESULT_LABEL);
    });

    it('does not start on a drag', async () => {
        await launchApp({}, '/radar');
        dragOnPad(1000, 80);
        await advanceTime(3000);

        expect(getPad()).toHaveAccessibleName(IDLE_LABEL);
    });

    it('does not start on a drag while another finger is on the screen', async () => {
        await launchApp({}, '/radar');
        const touch = { identifier: 2, timestamp: 1000, pageX: 0, pageY: 0, touches: [{ identifier: 1 }, { identifier: 2 }] };

        act(() => getPad().props.onResponderGrant({ nativeEvent: touch }));
        act(() => getPad().props.onResponderMove({ nativeEvent: { ...touch, pageX: 80 } }));
        sendPadEvent('responderRelease', 1100);

        expect(getPad()).toHaveAccessibleName(IDLE_LABEL);
    });

    it('does not stop on a drag', async () => {
        await launchApp({}, '/radar');
        tapPad(1000);
        dragOnPad(1500, 80);

        expect(getPad()).toHaveAccessibleName(TIMING_LABEL);
    });

    it('accepts taps that move by 10 points', async () => {
        await launchApp({}, '/radar');
        dragOnPad(1000, 10);
        dragOnPad(1500, 10);

        expect(getPad()).toHaveAccessibleName(RESULT_LABEL);
    });
});

describe('a rejection message', () => {
    it('stays until the next valid reading', async () => {
        await launchApp({}, '/radar');
        await timePitch(100);
        await advanceTime(10_000);

        tapPad(1000);
        expect(screen.getByText('Timing out of range — try again.')).toBeVisible();

        tapPad(1500);
        await pressControls('Save');
        expect(getPad()).toHaveAccessibleName(IDLE_LABEL);
    });

    it('says why a change of distance discarded the reading', async () => {
        await launchApp({}, '/radar');
        await timePitch(500);

        await pressControls(/^Pitching distance/);
        await typeText('Other distance, in feet', '90');
        await pressControls('Done');

        expect(getPad()).toHaveAccessibleName(OVER_MAX_LABEL);
    });
});
