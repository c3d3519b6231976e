import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/styles/palette';
import { useColors } from '@/styles/theme';

import { AppText } from '../common/AppText';

interface Bar {
    label: string;
    count: number;
}

interface CountBarsProps {
    /** Oldest first. The last bar is highlighted. */
    bars: Bar[];
    maxHeight?: number;
    /** A bar reaches `maxHeight` at this count, or at the highest count if that is more. */
    minAxisCount?: number;
}

const CountBar = memo(function CountBar({ label, count, height, color }: Bar & { height: number; color: string }): ReactElement {
    return (
        <View accessible aria-label={`${label}: ${count}`} style={styles.column}>
            <AppText variant="numeral" size={18} tone={count === 0 ? 'muted' : 'text'}>
                {count}
            </AppText>
            <View style={[styles.bar, { height, backgroundColor: color }]} />
            <AppText variant="caption" size={12} tone="muted" isCentered>
                {label}
            </AppText>
        </View>
    );
});

export function CountBars({ bars, maxHeight = 72, minAxisCount = 1 }: CountBarsProps): ReactElement {
    const colors = useColors();
    const maxCount = Math.max(minAxisCount, ...bars.map((bar) => bar.count));
    return (
        <View style={styles.chart}>
            {bars.map((bar, index) => (
                <CountBar
                    key={index}
                    {...bar}
                    height={Math.max(2, (bar.count / maxCount) * maxHeight)}
                    color={index === bars.length - 1 ? palette.amber : colors.chartMark}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, maxWidth: 88, alignItems: 'center', gap: 2 },
    bar: { width: '76%', borderTopLeftRadius: 6, borderTopRightRadius: 6 },
});
