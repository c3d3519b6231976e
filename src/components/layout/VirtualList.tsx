import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

interface VirtualListProps<Item> extends FlashListProps<Item> {
    data: Item[];
}

const INITIAL_ROW_LIMIT = 24;

/**
 * A FlashList that receives its rows as the user scrolls toward them. On a hidden screen every row can measure
 * zero, and FlashList then mounts all the rows that it has.
 */
export function VirtualList<Item>({ data, ...listProps }: VirtualListProps<Item>): ReactElement {
    const isFocused = useIsFocused();
    const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);

    function raiseRowLimit(): void {
        if (isFocused && rowLimit < data.length) setRowLimit(rowLimit * 2);
    }

    return (
        <FlashList
            data={data.slice(0, rowLimit)}
            onEndReached={raiseRowLimit}
            onEndReachedThreshold={1}
            // New rows come first, and must be in view instead of above it.
            maintainVisibleContentPosition={{ disabled: true }}
            {...listProps}
        />
    );
}
