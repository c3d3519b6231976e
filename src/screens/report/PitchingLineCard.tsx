import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Fill, Row } from '@/components/common/Row';
import { ListDivider } from '@/components/common/RowGroup';
import { PitchQuantity } from '@/components/stats/Quantity';
import { ResultBar } from '@/components/stats/ResultBar';
import { StatTiles, type Stat } from '@/components/stats/StatTiles';
import { formatEligibility } from '@/domain/armCare/restLabels';
import { formatInningsPitched, formatOrdinal, formatPitchCount, formatStrikePercent } from '@/domain/labels';
import type { ReportLine } from '@/domain/report/reportModel';
import { formatSpeed } from '@/domain/speedUnits';
import type { GameKind, SpeedUnit } from '@/domain/types';

interface PitchingLineCardProps {
    line: ReportLine;
    kind: GameKind;
    unit: SpeedUnit;
}

function listSpeedStats({ speed }: ReportLine, unit: SpeedUnit): Stat[] {
    return [
        { label: `Typical ${unit}`, value: formatSpeed(speed?.median, unit) },
        { label: 'Max', value: formatSpeed(speed?.max, unit) },
        { label: 'Avg', value: formatSpeed(speed?.average, unit) },
    ];
}

function InningCounts({ pitchesByInning }: Pick<ReportLine, 'pitchesByInning'>): ReactElement {
    return (
        <>
            <ListDivider />
            <AppText variant="label" tone="muted">
                Pitches by inning
            </AppText>
            <View style={styles.innings}>
                {pitchesByInning.map(({ inning, pitchCount }) => (
                    <View
                        key={inning}
                        accessible
                        aria-label={`${formatOrdinal(inning)} inning: ${formatPitchCount(pitchCount)}`}
                        style={styles.inning}
                    >
                        <AppText variant="numeral" size={20}>
                            {pitchCount}
                        </AppText>
                        <AppText variant="caption" size={12} tone="muted">
                            {formatOrdinal(inning)}
                        </AppText>
                    </View>
                ))}
            </View>
        </>
    );
}

function GameStats({ line, unit }: Omit<PitchingLineCardProps, 'kind'>): ReactElement {
    const { totals } = line;
    const stats = [
        { label: 'IP', value: formatInningsPitched(totals.outCount) },
        { label: 'K', value: totals.strikeoutCount },
        { label: 'BB', value: totals.walkCount },
        { label: 'Strike %', value: formatStrikePercent(totals) },
        { label: '1st-pitch', value: line.firstPitchStrikePercent },
    ];
    return (
        <>
            <StatTiles stats={stats} />
            {line.speed && <StatTiles stats={listSpeedStats(line, unit)} />}
            {totals.pitchCount > 0 && <InningCounts pitchesByInning={line.pitchesByInning} />}
        </>
    );
}

export function PitchingLineCard({ line, kind, unit }: PitchingLineCardProps): ReactElement {
    const { totals, rest } = line;
    return (
        <Card>
            <Row>
                <Fill style={styles.identity}>
                    <AppText role="heading" variant="heading" style={styles.name}>
                        {line.name}
                    </AppText>
                    {kind === 'bullpen' && totals.pitchCount > 0 && (
                        <AppText variant="caption" tone="muted">
                            {formatStrikePercent(totals)} strikes
                        </AppText>
                    )}
                    {rest && <Badge label={formatEligibility(rest)} tone={rest.eligibleDate ? 'warning' : 'success'} />}
                </Fill>
                <View style={styles.count}>
                    <PitchQuantity pitchCount={totals.pitchCount} size={36} />
                    {rest && rest.chargedPitchCount !== null && (
                        <AppText variant="caption" tone="muted">
                            {rest.chargedPitchCount} charged
                        </AppText>
                    )}
                </View>
            </Row>
            <ResultBar totals={totals} kind={kind} />
            {kind === 'game' ? (
                <GameStats line={line} unit={unit} />
            ) : (
                line.speed && <StatTiles stats={listSpeedStats(line, unit)} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'flex-start', gap: 2 },
    name: { alignSelf: 'stretch' },
    count: { alignItems: 'flex-end' },
    innings: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    inning: { minWidth: 32, alignItems: 'center' },
});
