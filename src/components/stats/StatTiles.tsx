import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { FONT_FAMILIES } from '@/styles/typography';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { formatSpokenText } from './spokenText';

export interface Stat {
    label: string;
    value: string | number;
}

interface TileStyle {
    valueSize?: number;
    /** Overrides the theme's colors for the values and the labels. */
    color?: string;
}

interface StatTilesProps extends TileStyle {
    stats: Stat[];
}

/** Above this text scale, a row of labels fits a small phone only in the condensed font. Yoga would break them mid-word. */
const MAX_REGULAR_FONT_SCALE = 1.1;

const StatLabel = memo(function StatLabel({ label, color }: { label: string; color?: string }): ReactElement {
    const isCondensed = useLayout().fontScale > MAX_REGULAR_FONT_SCALE;
    return (
        <AppText variant="label" tone="muted" color={color} isCentered style={isCondensed && styles.condensed}>
            {label}
        </AppText>
    );
});

const StatTile = memo(function StatTile({ label, value, valueSize, color }: Stat & TileStyle): ReactElement {
    return (
        <View accessible aria-label={formatSpokenText(`${label}: ${value}`)} style={styles.tile}>
            <AppText variant="numeral" size={valueSize} color={color} numberOfLines={1}>
                {value}
            </AppText>
            <StatLabel label={label} color={color} />
        </View>
    );
});

export function StatTiles({ stats, ...tileStyle }: StatTilesProps): ReactElement {
    return (
        <View style={styles.row}>
            {stats.map((stat) => (
                <StatTile key={stat.label} {...stat} {...tileStyle} />
            ))}
        </View>
    );
}

export function StatCard({ stats }: Pick<StatTilesProps, 'stats'>): ReactElement {
    return (
        <Card style={styles.card}>
            <StatTiles stats={stats} valueSize={28} />
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    tile: { minWidth: 32, flexGrow: 1, flexShrink: 1, alignItems: 'center' },
    condensed: { fontFamily: FONT_FAMILIES.condensedSemiBold },
    card: { paddingHorizontal: 8, paddingVertical: 8 },
});
