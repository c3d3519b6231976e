import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { MoundStatus } from '@/domain/moundStatus';
import { blendColors } from '@/styles/contrast';
import type { ColorPair } from '@/styles/palette';

interface LimitBarProps {
    status: MoundStatus;
    colors: ColorPair;
}

const ThresholdGap = memo(function ThresholdGap({ left, color }: { left: DimensionValue; color: string }): ReactElement {
    return <View style={[styles.gap, { left, backgroundColor: color }]} />;
});

/** Has a gap at each rest threshold. With no limit it is a rule of the same height, so that nothing moves between halves. */
export function LimitBar({ status, colors: { background, foreground } }: LimitBarProps): ReactElement {
    const { totals, pitchLimit, thresholdPitchNumbers } = status;
    const trackStyle = { backgroundColor: blendColors(background, foreground, 0.18) };
    if (pitchLimit === null) return <View style={[styles.rule, trackStyle]} />;

    const getOffset = (count: number): DimensionValue => `${count >= pitchLimit ? 100 : (count * 100) / pitchLimit}%`;
    return (
        <View style={[styles.track, trackStyle]}>
            <View style={{ width: getOffset(totals.pitchCount), backgroundColor: foreground }} />
            {thresholdPitchNumbers
                .filter((threshold) => threshold < pitchLimit)
                .map((threshold) => (
                    <ThresholdGap key={threshold} left={getOffset(threshold)} color={background} />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 10, flexDirection: 'row', borderRadius: 5, overflow: 'hidden' },
    rule: { height: 1, marginTop: 4, marginBottom: 5 },
    gap: { position: 'absolute', top: 0, bottom: 0, width: 3 },
});
