import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LimitBar } from '@/components/live/LimitBar';
import { LimitCard, LimitText, useLimitColors } from '@/components/live/LimitCard';
import { StatCard } from '@/components/stats/StatTiles';
import { getPitchNoun } from '@/domain/labels';
import { clampToRange } from '@/domain/limits';
import { describeMoundStatus, type MoundStatus } from '@/domain/moundStatus';
import { buildSpeedSeries, computeSpeedStatistics } from '@/domain/speedSeries';
import { formatSpeed } from '@/domain/speedUnits';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

interface BullpenDisplayProps {
    status: MoundStatus;
}

export function BullpenDisplay({ status }: BullpenDisplayProps): ReactElement {
    const { totals, pitchLimit, limitLevel } = status;
    const unit = useAppSelector(selectUnit);
    const colors = useLimitColors(limitLevel);
    const [size, handleLayout] = useMeasuredSize({ width: 0, height: 0 });
    const countSize = clampToRange(size.height / 1.1, { min: 36, max: Math.max(36, size.width * 0.42) });
    const speed = computeSpeedStatistics(buildSpeedSeries(status.pitches));
    const stats = [
        { label: 'Strikes', value: totals.strikeCount },
        { label: 'Balls', value: totals.ballCount },
        { label: `Avg ${unit}`, value: formatSpeed(speed?.average, unit) },
        { label: `Max ${unit}`, value: formatSpeed(speed?.max, unit) },
    ];

    return (
        <View style={styles.content}>
            <LimitCard
                accessible
                aria-label={describeMoundStatus(status)}
                limitLevel={limitLevel}
                testID="pitcher-strip"
                style={styles.counter}
            >
                <View onLayout={handleLayout} style={styles.countArea}>
                    <View style={styles.count}>
                        <AppText variant="numeral" size={countSize} color={colors.foreground} testID="pitcher-strip-total">
                            {totals.pitchCount}
                        </AppText>
                        <AppText variant="team" size={Math.max(18, countSize / 5)} color={colors.foreground}>
                            {pitchLimit === null ? getPitchNoun(totals.pitchCount) : `/ ${pitchLimit}`}
                        </AppText>
                    </View>
                </View>
                {pitchLimit !== null && (
                    <>
                        <LimitBar status={status} colors={colors} />
                        <LimitText status={status} />
                    </>
                )}
            </LimitCard>
            <StatCard stats={stats} />
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, justifyContent: 'center', gap: 8, paddingTop: 4, paddingBottom: 12 },
    counter: { flex: 1, maxHeight: 340, gap: 4 },
    countArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    count: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
});
