import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listResultCounts } from '@/domain/labels';
import type { PitchTotals } from '@/domain/totals';
import type { GameKind } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import { PITCH_RESULT_COLORS } from '@/styles/palette';

import { AppText } from '../common/AppText';

interface ResultBarProps {
    totals: PitchTotals;
    kind: GameKind;
}

/** The screen width from which the four labels of a game fit one row. */
const SINGLE_ROW_WIDTH = 360;

/** Shows how the pitches divide into strikes, fouls, balls in play and balls. */
export function ResultBar({ totals, kind }: ResultBarProps): ReactElement {
    const resultCounts = listResultCounts(totals, kind);
    const { width, fontScale } = useLayout();
    const hasTwoRows = kind === 'game' && width / fontScale < SINGLE_ROW_WIDTH;
    return (
        <>
            <View aria-hidden style={styles.bar}>
                {resultCounts
                    .filter(({ count }) => count > 0)
                    .map(({ result, count }) => (
                        <View
                            key={result}
                            style={[styles.segment, { flex: count, backgroundColor: PITCH_RESULT_COLORS[result].background }]}
                        />
                    ))}
            </View>
            <View style={styles.legend}>
                {resultCounts.map(({ result, label }) => (
                    <View key={result} style={[styles.legendItem, hasTwoRows && styles.halfRow]}>
                        <View style={[styles.segment, { backgroundColor: PITCH_RESULT_COLORS[result].background }]} />
                        <AppText variant="caption" tone="muted">
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2 },
    segment: { minWidth: 8, height: 8, borderRadius: 4 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 4 },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    halfRow: { width: '48%' },
});
