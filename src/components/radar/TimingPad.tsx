import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { describeMeasurementSource, measureTimedSpeed } from '@/domain/radar';
import { getSpeedValue } from '@/domain/speedSeries';
import { formatSpeed } from '@/domain/speedUnits';
import type { SpeedMeasurement } from '@/domain/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { playHaptic } from '@/state/settings/playHaptic';
import { selectUnit } from '@/state/settings/settingsSlice';
import { RADII } from '@/styles/metrics';
import { LAMP_COLORS, palette } from '@/styles/palette';

import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { formatSpokenText } from '../stats/spokenText';
import { useTapTimer } from './useTapTimer';

interface TimingPadProps {
    distanceM: number;
    /** The reading that waits to be saved or attached. */
    result: SpeedMeasurement | null;
    /** Receives null when a timing is rejected. */
    onMeasure: (measurement: SpeedMeasurement | null) => void;
    style: StyleProp<ViewStyle>;
}

interface PadAppearance {
    icon: IconName;
    title: string;
    hint: string;
    accent: string;
}

const MIN_HEIGHT_FOR_ICON = 112;

export function TimingPad({ distanceM, result, onMeasure, style }: TimingPadProps): ReactElement {
    const dispatch = useAppDispatch();
    const unit = useAppSelector(selectUnit);
    const [error, setError] = useState<string | null>(null);
    const [size, handleLayout] = useMeasuredSize({ width: 0, height: 0 });
    const flash = useSharedValue(0);
    const flashStyle = useAnimatedStyle(() => ({ opacity: flash.get() }));

    // `result` also changes without a tap: a speed is typed, or a new distance takes it over the maximum.
    const [previousResult, setPreviousResult] = useState(result);
    if (result !== previousResult) {
        setPreviousResult(result);
        if (result) setError(null);
        else if (previousResult?.elapsedMs) setError(error ?? measureTimedSpeed(distanceM, previousResult.elapsedMs, unit).error);
    }

    function confirmTap(pattern: 'tap' | 'success' | 'warning'): void {
        flash.set(withSequence(withTiming(0.35, { duration: 30 }), withTiming(0, { duration: 200 })));
        dispatch(playHaptic(pattern));
    }

    const { isTiming, responderProps } = useTapTimer({
        onStart: () => confirmTap('tap'),
        onFinish(intervalMs) {
            const reading = measureTimedSpeed(distanceM, intervalMs, unit);
            confirmTap(reading.measurement ? 'success' : 'warning');
            setError(reading.error);
            onMeasure(reading.measurement);
        },
    });

    function getAppearance(): PadAppearance {
        if (isTiming) return { icon: 'gesture-tap', title: 'Tap at the catch', hint: error ?? 'Timing…', accent: palette.amber };
        if (result) {
            const title = `${formatSpeed(getSpeedValue(result), unit)} ${unit}`;
            return { icon: 'check-circle', title, hint: describeMeasurementSource(result), accent: LAMP_COLORS.balls };
        }
        if (error !== null) return { icon: 'alert-circle', title: 'Tap at release', hint: error, accent: LAMP_COLORS.strikes };
        return { icon: 'gesture-tap', title: 'Tap at release', hint: 'then again at the catch', accent: palette.amber };
    }

    const { icon, title, hint, accent } = getAppearance();
    const foreground = isTiming ? palette.navy : palette.chalk;
    const hasIconSpace = size.height >= MIN_HEIGHT_FOR_ICON;
    const accessibilityLabel = `${formatSpokenText(title)}, ${hint}`;
    useAnnouncement(isTiming ? null : accessibilityLabel, result ?? error);

    return (
        <View
            accessible
            role="button"
            aria-label={accessibilityLabel}
            testID="timing-pad"
            onLayout={handleLayout}
            style={[styles.pad, { borderColor: accent, backgroundColor: isTiming ? palette.amber : palette.navyPanel }, style]}
            {...responderProps}
        >
            <Animated.View testID="timing-pad-flash" style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />
            {hasIconSpace && <AppIcon name={icon} size={32} color={isTiming ? foreground : accent} />}
            <AppText variant="title" size={hasIconSpace ? 30 : 24} color={foreground} isCentered>
                {title}
            </AppText>
            <AppText variant="caption" size={hasIconSpace ? 15 : 12} color={foreground} isCentered>
                {hint}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pad: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: RADII.key,
        borderWidth: 2,
        overflow: 'hidden',
        // The children change during a touch, so they must not be its target.
        pointerEvents: 'box-only',
        userSelect: 'none',
    },
    flash: { backgroundColor: palette.white },
});
