import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatOrdinal } from '@/domain/labels';
import type { LineScore, LineScoreCell } from '@/domain/lineScore';
import { useLayout } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { ColorName } from '@/styles/palette';

import { AppText } from '../common/AppText';

interface LineScoreTableProps {
    lineScore: LineScore;
    awayName: string;
    homeName: string;
    /** Highlighted, and kept in view when the innings do not fit. */
    currentInning?: number;
    /** False for a table that another one continues. */
    hasTotals?: boolean;
    scale?: number;
}

interface RunsColumnProps {
    heading: string | number;
    away: LineScoreCell;
    home: LineScoreCell;
    accessibilityLabel: string;
    highlight: 'heading' | 'runs' | null;
    scale: number;
    minWidth: number;
}

const HEADING_HEIGHT = 20;
const ROW_HEIGHT = 26;
const TOTALS_WIDTH = 32;
export const LINE_SCORE_HEIGHT = HEADING_HEIGHT + 2 * ROW_HEIGHT;

const RunsColumn = memo(function RunsColumn({
    heading,
    away,
    home,
    accessibilityLabel,
    highlight,
    scale,
    minWidth,
}: RunsColumnProps): ReactElement {
    function getTone(cell: LineScoreCell): ColorName {
        if (highlight === 'runs') return 'accent';
        return cell === 0 ? 'muted' : 'text';
    }

    return (
        <View accessible aria-label={accessibilityLabel} style={[styles.column, { minWidth }]}>
            <View style={[styles.cell, { height: HEADING_HEIGHT * scale }]}>
                <AppText variant="strong" size={12 * scale} tone={highlight === 'heading' ? 'accent' : 'muted'}>
                    {heading}
                </AppText>
            </View>
            {[away, home].map((cell, index) => (
                <View key={index} style={[styles.cell, { height: ROW_HEIGHT * scale }]}>
                    <AppText variant="numeral" size={18 * scale} tone={getTone(cell)}>
                        {cell}
                    </AppText>
                </View>
            ))}
        </View>
    );
});

export const LineScoreTable = memo(function LineScoreTable({
    lineScore,
    awayName,
    homeName,
    currentInning,
    hasTotals = true,
    scale = 1,
}: LineScoreTableProps): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const [viewport, handleLayout] = useMeasuredSize({ width: Infinity, height: 0 });
    const minColumnWidth = 21 * scale * useLayout().fontScale;
    const visibleCount = Math.max(1, Math.floor(viewport.width / minColumnWidth));
    // Scrolling columns fill the viewport exactly, so that none is cut at its edge.
    const columnWidth = lineScore.innings.length > visibleCount ? viewport.width / visibleCount : minColumnWidth;
    const scrollToCurrentInning = useCallback(() => {
        const x = Math.max(0, ((currentInning ?? 0) + 1) * columnWidth - viewport.width);
        scrollRef.current?.scrollTo({ x, animated: false });
    }, [currentInning, columnWidth, viewport.width]);
    useEffect(scrollToCurrentInning, [scrollToCurrentInning]);

    function describeRuns(away: LineScoreCell, home: LineScoreCell): string {
        const describeCell = (cell: LineScoreCell): string | number => (typeof cell === 'number' ? cell : 'did not bat');
        return `${awayName} ${describeCell(away)}, ${homeName} ${describeCell(home)}`;
    }

    return (
        <View style={styles.table}>
            <View aria-hidden style={styles.names}>
                {[awayName, homeName].map((name, index) => (
                    <View key={index} style={[styles.cell, { height: ROW_HEIGHT * scale }]}>
                        <AppText variant="strong" size={14 * scale} numberOfLines={1}>
                            {name}
                        </AppText>
                    </View>
                ))}
            </View>
            <ScrollView
                ref={scrollRef}
                horizontal
                onLayout={handleLayout}
                onContentSizeChange={scrollToCurrentInning}
                contentContainerStyle={styles.innings}
            >
                {lineScore.innings.map(({ inning, away, home }) => (
                    <RunsColumn
                        key={inning}
                        heading={inning}
                        away={away}
                        home={home}
                        accessibilityLabel={`${formatOrdinal(inning)} inning: ${describeRuns(away, home)}`}
                        highlight={inning === currentInning ? 'heading' : null}
                        scale={scale}
                        minWidth={columnWidth}
                    />
                ))}
            </ScrollView>
            <View style={{ width: TOTALS_WIDTH * scale }}>
                {hasTotals && (
                    <RunsColumn
                        heading="R"
                        away={lineScore.awayRuns}
                        home={lineScore.homeRuns}
                        accessibilityLabel={`Runs: ${describeRuns(lineScore.awayRuns, lineScore.homeRuns)}`}
                        highlight="runs"
                        scale={scale}
                        minWidth={columnWidth}
                    />
                )}
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    table: { flexDirection: 'row' },
    names: { width: '22%', paddingRight: 4, justifyContent: 'flex-end' },
    innings: { flexGrow: 1 },
    column: { flexGrow: 1, alignItems: 'center' },
    cell: { justifyContent: 'center' },
});
