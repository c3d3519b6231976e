import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { formatPitchCount, formatQuantity } from '@/domain/labels';
import { clampToRange, type NumberRange } from '@/domain/limits';
import { formatLocalDate, getLocalDate } from '@/domain/localDates';
import { convertFromKph } from '@/domain/speedUnits';
import type { SpeedUnit } from '@/domain/types';
import { listPageSpeeds, type VelocityPage } from '@/domain/velocity';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { palette } from '@/styles/palette';
import { useColors } from '@/styles/theme';
import { FONT_FAMILIES, MIN_FONT_SIZE } from '@/styles/typography';

import { computeAxis, interpolateMedians } from './chartGeometry';

interface VelocityChartProps {
    page: VelocityPage;
    /** Of all pages, so that they share one axis and can be compared. */
    speedRangeKph: NumberRange;
    unit: SpeedUnit;
}

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 32;
const EDGE_SPACING = 8;
const POINT_RADIUS_RANGE = { min: 1.5, max: 4 };

export const VelocityChart = memo(function VelocityChart({ page, speedRangeKph, unit }: VelocityChartProps): ReactElement {
    const colors = useColors();
    const [size, handleLayout] = useMeasuredSize({ width: 0, height: 0 });
    const outings = listPageSpeeds(page);
    const speeds = outings.flatMap((outing) => outing.speeds.map((speed) => ({ ...speed, startedAt: outing.startedAt })));
    const radius = clampToRange(24 / Math.sqrt(speeds.length), POINT_RADIUS_RANGE);
    const points = speeds.map(({ speedKph, isEstimate }) => ({
        value: convertFromKph(speedKph, unit),
        dataPointColor: isEstimate ? palette.slate500 : colors.text,
        dataPointShape: isEstimate ? 'circular' : 'rectangular',
    })) satisfies lineDataItem[];
    const medians = interpolateMedians(outings).map((speedKph) => ({ value: convertFromKph(speedKph, unit) }));
    const axis = computeAxis(convertFromKph(speedRangeKph.min, unit), convertFromKph(speedRangeKph.max, unit));
    const plotWidth = size.width - AXIS_WIDTH;
    const spacing = (plotWidth - 2 * EDGE_SPACING) / speeds.length;
    const labelledSpeeds = [speeds[0], speeds[Math.floor(speeds.length / 2)], speeds.at(-1)].filter((speed) => speed !== undefined);
    const dateLabels = new Set(labelledSpeeds.map(({ startedAt }) => formatLocalDate(getLocalDate(startedAt), 'MMM d ’yy')));

    const legend = [
        speeds.some(({ isEstimate }) => isEstimate) && {
            label: 'Tap-timed estimate',
            mark: [styles.dot, { backgroundColor: palette.slate500 }],
        },
        speeds.some(({ isEstimate }) => !isEstimate) && { label: 'Typed', mark: [styles.square, { backgroundColor: colors.text }] },
        speeds.length > 1 && { label: 'Outing median', mark: [styles.line, { backgroundColor: colors.chartLine }] },
    ].filter((entry) => entry !== false);
    return (
        <View
            accessible
            role="img"
            aria-label={`Velocity graph: ${formatPitchCount(speeds.length)} in ${formatQuantity(outings.length, 'outing')}`}
            onLayout={handleLayout}
        >
            <View style={styles.plot}>
                {size.width > 0 && (
                    <LineChart
                        data={points}
                        data2={medians}
                        width={plotWidth}
                        height={PLOT_HEIGHT}
                        spacing={spacing}
                        initialSpacing={EDGE_SPACING + spacing / 2}
                        endSpacing={0}
                        disableScroll
                        color1="transparent"
                        thickness1={0}
                        dataPointsRadius1={radius}
                        dataPointsWidth1={radius * 2}
                        dataPointsHeight1={radius * 2}
                        color2={colors.chartLine}
                        thickness2={3}
                        hideDataPoints2
                        yAxisOffset={axis.min}
                        maxValue={axis.step * axis.sectionCount}
                        noOfSections={axis.sectionCount}
                        formatYLabel={(label) => String(Math.round(Number(label)))}
                        yAxisLabelWidth={AXIS_WIDTH}
                        yAxisTextStyle={[styles.axisText, { color: colors.muted }]}
                        yAxisThickness={0}
                        xAxisColor={colors.outline}
                        rulesType="solid"
                        rulesColor={colors.outline}
                    />
                )}
            </View>
            <Row style={[styles.dates, dateLabels.size === 1 && styles.centered]}>
                {[...dateLabels].map((label) => (
                    <AppText key={label} variant="caption" size={12} tone="muted">
                        {label}
                    </AppText>
                ))}
            </Row>
            <Row style={[styles.legend, styles.centered]}>
                {legend.map(({ label, mark }) => (
                    <Row key={label} style={styles.legendItem}>
                        <View style={mark} />
                        <AppText variant="caption" size={12} tone="muted">
                            {label}
                        </AppText>
                    </Row>
                ))}
            </Row>
        </View>
    );
});

const styles = StyleSheet.create({
    plot: { height: PLOT_HEIGHT + 22, overflow: 'hidden', pointerEvents: 'none' },
    axisText: { fontFamily: FONT_FAMILIES.medium, fontSize: MIN_FONT_SIZE },
    dates: { justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
    centered: { justifyContent: 'center' },
    legend: { flexWrap: 'wrap', columnGap: 12, rowGap: 0, paddingTop: 8 },
    legendItem: { gap: 4 },
    dot: { width: 8, height: 8, borderRadius: 4 },
    square: { width: 8, height: 8 },
    line: { width: 14, height: 3 },
});
