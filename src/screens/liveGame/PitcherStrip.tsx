import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Fill, Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { LimitBar } from '@/components/live/LimitBar';
import { LimitCard, LimitText, useLimitColors } from '@/components/live/LimitCard';
import { StatTiles } from '@/components/stats/StatTiles';
import { listResultCounts } from '@/domain/labels';
import { describeMoundStatus } from '@/domain/moundStatus';
import { findLatestSpeed } from '@/domain/speedSeries';
import { formatSpeed } from '@/domain/speedUnits';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

import { useLiveGame } from './LiveGameProvider';

interface PitcherStripProps {
    onPress: () => void;
}

export function PitcherStrip({ onPress }: PitcherStripProps): ReactElement {
    const status = useLiveGame().fieldingStatus;
    const { name, pitcher, totals, pitchLimit, limitLevel } = status;
    const unit = useAppSelector(selectUnit);
    const { isShort, isTablet } = useLayout();
    const colors = useLimitColors(limitLevel);
    const { foreground } = colors;
    const stats = [
        { label: 'Strikes', value: totals.strikeCount },
        { label: 'Balls', value: totals.ballCount },
        { label: 'Fouls', value: totals.foulCount },
        { label: 'In play', value: totals.inPlayCount },
        { label: unit, value: formatSpeed(findLatestSpeed(status.pitches), unit) },
    ];
    const resultLabels = listResultCounts(totals, 'game').map(({ label }) => label);

    return (
        <Touchable
            aria-label={`${describeMoundStatus(status)} ${resultLabels.join(', ')}.`}
            accessibilityHint="Changes the pitcher"
            onPress={onPress}
        >
            <LimitCard
                limitLevel={limitLevel}
                testID="pitcher-strip"
                style={[!isShort && styles.regularSpacing, isTablet && styles.tabletSpacing]}
            >
                <Row>
                    <Fill>
                        <View style={styles.baselineRow}>
                            <AppText variant="heading" color={foreground} numberOfLines={1} style={styles.name}>
                                {name}
                            </AppText>
                            {pitcher && (
                                <AppText variant="label" color={foreground}>
                                    {`${pitcher.throws}HP`}
                                </AppText>
                            )}
                        </View>
                        {!isShort && <LimitText status={status} />}
                    </Fill>
                    <View style={styles.baselineRow}>
                        <AppText variant="numeral" size={isShort ? 30 : 46} color={foreground} testID="pitcher-strip-total">
                            {totals.pitchCount}
                        </AppText>
                        {pitchLimit !== null && (
                            <AppText variant="numeral" size={18} color={foreground}>
                                {`/ ${pitchLimit}`}
                            </AppText>
                        )}
                    </View>
                </Row>
                {isShort && <LimitText status={status} />}
                <LimitBar status={status} colors={colors} />
                <StatTiles stats={stats} valueSize={isShort ? 20 : 24} color={limitLevel === 'normal' ? undefined : foreground} />
            </LimitCard>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    regularSpacing: { gap: 5, paddingVertical: 8 },
    tabletSpacing: { gap: 10, paddingVertical: 14 },
    baselineRow: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
    name: { flexShrink: 1 },
});
