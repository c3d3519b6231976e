import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { CardPlaceholder } from '@/components/common/CardPlaceholder';
import { Fill } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { CountBars } from '@/components/stats/CountBars';
import { formatOrdinal } from '@/domain/labels';
import { countPitchesByInning } from '@/domain/totals';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { useLiveGame } from './LiveGameProvider';

const MAX_BAR_COUNT = 9;
const BAR_TEXT_HEIGHT = 52;
/** A bar of this many pitches, a long inning, fills the card. */
const FULL_BAR_COUNT = 18;

export function InningPitchesCard(): ReactElement {
    const { record, fieldingStatus } = useLiveGame();
    const currentInning = record.state.inning;
    const [size, handleLayout] = useMeasuredSize({ width: 0, height: 0 });
    const counts = countPitchesByInning(fieldingStatus.pitches);
    if (!counts.some(({ inning }) => inning >= currentInning)) counts.push({ inning: currentInning, pitchCount: 0 });
    const bars = counts
        .slice(-MAX_BAR_COUNT)
        .map(({ inning, pitchCount }) => ({ label: formatOrdinal(inning), count: pitchCount }));
    return (
        <Card style={styles.card}>
            <Section title="Pitches by inning" />
            <Fill onLayout={handleLayout} style={styles.chart}>
                {fieldingStatus.pitches.length === 0 ? (
                    <CardPlaceholder icon="chart-bar" message="Each inning gets a bar as you count." />
                ) : (
                    <CountBars bars={bars} maxHeight={size.height - BAR_TEXT_HEIGHT} minAxisCount={FULL_BAR_COUNT} />
                )}
            </Fill>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, marginTop: 12, marginBottom: 4, overflow: 'hidden' },
    chart: { justifyContent: 'flex-end' },
});
