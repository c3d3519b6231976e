import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CardPlaceholder } from '@/components/common/CardPlaceholder';
import { ListDivider } from '@/components/common/RowGroup';
import { PITCH_ROW_HEIGHT, PitchRow } from '@/components/games/PitchRow';
import type { Pitch } from '@/domain/types';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

interface RecentPitchesProps {
    pitches: Pitch[];
}

const ROW_STRIDE = PITCH_ROW_HEIGHT + 1;

export function getRecentPitchesHeight(rowCount: number): number {
    return rowCount * ROW_STRIDE + 1;
}

/** Lists as many of the latest pitches as fit, newest first. */
export function RecentPitches({ pitches }: RecentPitchesProps): ReactElement {
    const [size, handleLayout] = useMeasuredSize({ width: 0, height: getRecentPitchesHeight(3) });
    const rowCount = Math.max(1, Math.floor(size.height / ROW_STRIDE));
    return (
        <Card onLayout={handleLayout} style={styles.card}>
            {pitches.length === 0 && (
                <CardPlaceholder icon={rowCount > 1 ? 'baseball' : undefined} message="Tap Ball or Strike. Timing is optional." />
            )}
            {pitches
                .slice(-rowCount)
                .reverse()
                .map((pitch, index) => (
                    <View key={pitch.id}>
                        {index > 0 && <ListDivider />}
                        <PitchRow pitch={pitch} pitchNumber={pitches.length - index} />
                    </View>
                ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, gap: 0, paddingVertical: 0, overflow: 'hidden' },
});
