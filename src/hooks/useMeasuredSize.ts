import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
    width: number;
    height: number;
}

/** Returns the size of a view, which is `estimate` until its first layout, and the `onLayout` handler for that view. */
export function useMeasuredSize(estimate: Size): [Size, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState(estimate);
    const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A view on a covered screen can report no width.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    }, []);
    return [size, handleLayout];
}
