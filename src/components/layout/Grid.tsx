import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

const GAP = 12;

export function useColumnCount(): number {
    return useLayout().isWide ? 2 : 1;
}

/** Splits `items` into the rows of a grid, for a virtualized list that renders one `Grid` per row. */
export function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
    const rowCount = Math.ceil(items.length / columnCount);
    return Array.from({ length: rowCount }, (_value, index) => items.slice(index * columnCount, (index + 1) * columnCount));
}

/** Without `columnCount`, one column on a portrait phone and two elsewhere. */
export function Grid({ columnCount, children }: PropsWithChildren<{ columnCount?: number }>): ReactElement {
    const defaultColumnCount = useColumnCount();
    const width = `${100 / (columnCount ?? defaultColumnCount)}%` as const;
    return (
        <View style={styles.grid}>
            {Children.map(children, (child) => child && <View style={[styles.cell, { width }]}>{child}</View>)}
        </View>
    );
}

/** A cell of a `Grid` that stacks several cards. */
export function GridColumn({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP, marginHorizontal: -GAP / 2 },
    column: { gap: GAP },
    cell: { paddingHorizontal: GAP / 2 },
});
