import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipGroup, ChoiceChip } from '@/components/common/ChoiceChip';
import { Fill, Row } from '@/components/common/Row';
import { createOptions } from '@/components/common/SegmentedControl';
import { StatTiles } from '@/components/stats/StatTiles';
import { summarizeSpeeds, type Career } from '@/domain/career';
import type { FeatureRequest } from '@/domain/freeTier';
import { ESTIMATE_FOOTNOTE } from '@/domain/report/reportModel';
import { formatSpeed } from '@/domain/speedUnits';
import type { LocalDate } from '@/domain/types';
import { filterByRange, type VelocityRange } from '@/domain/velocity';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';
import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { VelocityHistory } from './VelocityHistory';

interface VelocityCardProps {
    career: Career;
    today: LocalDate;
}

const REQUEST: FeatureRequest = { feature: 'velocityHistory' };
const RANGE_OPTIONS = createOptions<VelocityRange>({ month: '30 days', year: 'Year', all: 'All' });

export function VelocityCard({ career, today }: VelocityCardProps): ReactElement {
    const colors = useColors();
    const unit = useAppSelector(selectUnit);
    const { isLocked, requestFeature } = usePremiumGate();
    const [chosenRange, setChosenRange] = useState<VelocityRange>('all');
    const range = isLocked(REQUEST) ? 'all' : chosenRange;
    const appearances = useMemo(() => filterByRange(career.appearances, range, today), [career, range, today]);
    const speed = useMemo(() => summarizeSpeeds(appearances), [appearances]);
    const stats = [
        { label: 'Typical', value: formatSpeed(speed?.median, unit) },
        { label: speed?.max.isEstimate ? 'Max, tap-timed' : 'Max', value: formatSpeed(speed?.max, unit) },
        { label: 'Latest', value: formatSpeed(speed?.latest, unit) },
    ];
    return (
        <Card>
            <AppText role="heading" variant="heading">
                Velocity, {unit}
            </AppText>
            {career.speed && !isLocked(REQUEST) && (
                <ChipGroup>
                    {RANGE_OPTIONS.map(({ value, label }) => (
                        <ChoiceChip key={value} label={label} isSelected={value === range} onPress={() => setChosenRange(value)} />
                    ))}
                </ChipGroup>
            )}
            {speed ? (
                <StatTiles stats={stats} valueSize={28} />
            ) : (
                <AppText tone="muted">
                    {career.speed ? 'No speeds in this range.' : 'No speeds yet. Time a pitch in a game or a bullpen.'}
                </AppText>
            )}
            {speed && !isLocked(REQUEST) && <VelocityHistory key={range} appearances={appearances} unit={unit} />}
            {isLocked(REQUEST) && (
                <View style={[styles.locked, { backgroundColor: colors.background }]}>
                    <Row>
                        <AppIcon name="chart-scatter-plot" size={44} tone="chartMark" />
                        <Fill>
                            <AppText variant="strong">Velocity history is Premium</AppText>
                            <AppText variant="caption" tone="muted">
                                See every timed pitch on a graph.
                            </AppText>
                        </Fill>
                    </Row>
                    <ActionButton label="Unlock" icon="lock" onPress={() => requestFeature(REQUEST)} />
                </View>
            )}
            {speed?.median.isEstimate && (
                <AppText variant="caption" size={12} tone="muted">
                    {ESTIMATE_FOOTNOTE} Trust the typical speed over the max.
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    locked: { gap: 12, padding: 12, borderRadius: RADII.control },
});
