import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { RADII } from '@/styles/metrics';
import { getTeamTint } from '@/styles/teamColors';

import { AppText } from '../common/AppText';
import { TeamMarker } from './TeamMarker';

interface TeamScoreProps {
    name: string;
    color: string;
    runs: number;
    /** Such as "At bat". Its line stays reserved when it is null. */
    caption: string | null;
    scale: number;
    testID?: string;
}

const LONG_NAME_LENGTH = 9;

export const TeamScore = memo(function TeamScore({ name, color, runs, caption, scale, testID }: TeamScoreProps): ReactElement {
    const pulse = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: pulse.get() }] }));
    const previousRunsRef = useRef(runs);
    useEffect(() => {
        if (runs !== previousRunsRef.current)
            pulse.set(withSequence(withTiming(1.18, { duration: 90 }), withTiming(1, { duration: 160 })));
        previousRunsRef.current = runs;
    }, [pulse, runs]);

    const isLongName = name.length > LONG_NAME_LENGTH;
    return (
        <View style={[styles.panel, { backgroundColor: getTeamTint(color), paddingVertical: 6 * scale }]}>
            <View style={styles.nameRow}>
                <TeamMarker color={color} height={16 * scale} />
                <AppText
                    variant="team"
                    size={(isLongName ? 13 : 20) * scale}
                    numberOfLines={isLongName ? 2 : 1}
                    style={styles.name}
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
    panel: { flex: 1, alignItems: 'center', paddingHorizontal: 6, borderRadius: RADII.card },
    nameRow: { maxWidth: '100%', flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flexShrink: 1 },
});
