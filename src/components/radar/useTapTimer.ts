import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { ELAPSED_MS_RANGE } from '@/domain/radar';

interface TapTimerListeners {
    onStart: () => void;
    /** `intervalMs` is the time between the two touch-downs, or Infinity when no second tap came. */
    onFinish: (intervalMs: number) => void;
}

interface TapTimer {
    isTiming: boolean;
    responderProps: ViewProps;
}

interface ActiveTouch {
    identifier: string;
    pageX: number;
    pageY: number;
    /** Null for the first tap of a pair. */
    intervalMs: number | null;
}

const MAX_TAP_MOVEMENT = 24;

/**
 * Times two taps by the timestamps that the OS puts on their touch-down events, so that a busy JavaScript
 * thread adds no error. The second tap is reported when the finger lifts, once it is known not to be a drag.
 */
export function useTapTimer({ onStart, onFinish }: TapTimerListeners): TapTimer {
    const [isTiming, setIsTiming] = useState(false);
    const startRef = useRef<{ timestamp: number; isTimedOut: boolean } | null>(null);
    const touchRef = useRef<ActiveTouch | null>(null);
    const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(timeoutRef.current), []);

    function startTiming(timestamp: number): void {
        startRef.current = { timestamp, isTimedOut: false };
        timeoutRef.current = setTimeout(() => {
            // The start is kept, because a second tap that came in time may still be queued behind this timer.
            startRef.current = { timestamp, isTimedOut: true };
            setIsTiming(false);
            onFinish(Infinity);
        }, ELAPSED_MS_RANGE.max);
        setIsTiming(true);
        onStart();
    }

    function stopTiming(): void {
        clearTimeout(timeoutRef.current);
        startRef.current = null;
        setIsTiming(false);
    }

    function handleGrant({ nativeEvent: { identifier, timestamp, pageX, pageY } }: GestureResponderEvent): void {
        const start = startRef.current;
        const isSecondTap = start !== null && (!start.isTimedOut || timestamp - start.timestamp <= ELAPSED_MS_RANGE.max);
        touchRef.current = { identifier, pageX, pageY, intervalMs: isSecondTap ? timestamp - start.timestamp : null };
        if (!isSecondTap) startTiming(timestamp);
    }

    function cancelTouch(): void {
        if (touchRef.current?.intervalMs === null) stopTiming();
        touchRef.current = null;
    }

    function handleMove({ nativeEvent: { identifier, pageX, pageY } }: GestureResponderEvent): void {
        const touch = touchRef.current;
        if (!touch || touch.identifier !== identifier) return;
        if (Math.hypot(pageX - touch.pageX, pageY - touch.pageY) > MAX_TAP_MOVEMENT) cancelTouch();
    }

    function handleRelease(): void {
        const intervalMs = touchRef.current?.intervalMs ?? null;
        touchRef.current = null;
        if (intervalMs === null) return;
        stopTiming();
        onFinish(intervalMs);
    }

    return {
        isTiming,
        // A second finger joins the gesture of the first and causes no grant, so it is no tap.
        responderProps: {
            onStartShouldSetResponder: () => true,
            onResponderGrant: handleGrant,
            onResponderMove: handleMove,
            onResponderRelease: handleRelease,
            onResponderTerminate: cancelTouch,
        },
    };
}
