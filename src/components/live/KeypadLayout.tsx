import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { PRIMARY_BUTTON_HEIGHT } from '@/styles/metrics';

import { getKeypadHeight, KEY_GAP } from './keypadMetrics';
import { PitchKey } from './Keys';

interface KeypadLayoutProps {
    gameId: string;
    /** What a portrait phone needs above the keys. */
    displayHeight: number;
    utilityKeys: ReactNode;
    middleKeys: ReactNode;
    /** The middle row's share of the spare height, where the bottom row's is 1. */
    middleGrowth: number;
}

/** Three rows of keys, with Ball and Strike at the bottom. A landscape phone's thumb zone holds only two, so the lower rows join there. */
export function KeypadLayout({ gameId, displayHeight, utilityKeys, middleKeys, middleGrowth }: KeypadLayoutProps): ReactElement {
    const layout = useLayout();
    const { isLandscapePhone } = layout;
    const height = getKeypadHeight(layout, useSafeAreaInsets(), displayHeight);
    return (
        <View style={[styles.keypad, { height }]}>
            <View style={[styles.row, styles.utilityRow]}>{utilityKeys}</View>
            {!isLandscapePhone && <View style={[styles.row, { flexGrow: middleGrowth }]}>{middleKeys}</View>}
            <View style={styles.row}>
                {isLandscapePhone && middleKeys}
                <PitchKey gameId={gameId} result="ball" />
                <PitchKey gameId={gameId} result="strike" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    keypad: { gap: KEY_GAP },
    row: { flexBasis: PRIMARY_BUTTON_HEIGHT, flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
    utilityRow: { flexGrow: 0.08 },
});
