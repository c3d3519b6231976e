import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { RADII } from '@/styles/metrics';
import { palette } from '@/styles/palette';
import { getTeamPanelColors } from '@/styles/teamColors';

import { AppText } from '../common/AppText';

interface TeamScoreProps {
    name: string;
    color: string;
    runs: number;
    /** Such as "At bat". Its line stays reserved when it is null. */
    caption: string | null;
    scale: number;
    /** False in a column of automatic height, where Yoga gives a flexible child no height. */
    isFlexible: boolean;
    testID?: string;
}

const LONG_NAME_LENGTH = 9;

export const TeamScore = memo(function TeamScore({
    name,
    color,
    runs,
    caption,
    scale,
    isFlexible,
    testID,
}: TeamScoreProps): ReactElement {
    const pulse = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: pulse.get() }] }));
    const previousRunsRef = useRef(runs);
    useEffect(() => {
        if (runs !== previousRunsRef.current)
            pulse.set(withSequence(withTiming(1.18, { duration: 90 }), withTiming(1, { duration: 160 })));
        previousRunsRef.current = runs;
    }, [pulse, runs]);

    const isLongName = name.length > LONG_NAME_LENGTH;
    const { background, foreground, outline } = getTeamPanelColors(color);
    return (
        <View style={[styles.panel, isFlexible && styles.flexible, { borderColor: outline, paddingBottom: 4 * scale }]}>
            <View style={[styles.nameBand, { backgroundColor: background, paddingBottom: 3 * scale }]}>
                <AppText
                    variant="team"
                    size={isLongName ? 12 * scale : Math.max(16, 20 * scale)}
                    color={foreground}
                    numberOfLines={isLongName ? 2 : 1}
                    allowFontScaling={false}
                    isCentered
                >
                    {name}
                </AppText>
            </View>
            <Animated.View style={pulseStyle}>
                <AppText variant="numeral" size={70 * scale} numberOfLines={1} testID={testID}>
                    {runs}
                </AppText>
            </Animated.View>
            <AppText variant="label" size={10 * scale} tone="accent">
                {caption ?? ' '}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    flexible: { flex: 1 },
    panel: {
        alignItems: 'center',
        borderRadius: RADII.control,
        borderWidth: 2,
        backgroundColor: palette.navyPanel,
        overflow: 'hidden',
    },
    nameBand: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 4 },
});
