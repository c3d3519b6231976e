import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout, type Layout } from '@/hooks/useLayout';
import { palette } from '@/styles/palette';
import { useColors } from '@/styles/theme';

import { NavyPanel } from './NavyPanel';

interface SplitPanesProps {
    header: ReactNode;
    /** Fills the navy pane below `header`. */
    display: ReactNode;
    controls: ReactNode;
}

interface PaneMetrics {
    displayWidth: number;
    panePadding: number;
    bottomPadding: number;
}

export function getPaneMetrics({ width, height, isWide, isTablet }: Layout, bottomInset: number): PaneMetrics {
    const panePadding = isTablet ? 20 : 12;
    const displayShare = isTablet && width > height ? 0.58 : 0.48;
    return {
        displayWidth: isWide ? width * displayShare : width,
        panePadding,
        bottomPadding: Math.max(bottomInset, panePadding),
    };
}

/** Puts the display above the controls on a portrait phone, and beside them on tablets and landscape phones. */
export function SplitPanes({ header, display, controls }: SplitPanesProps): ReactElement {
    const colors = useColors();
    const layout = useLayout();
    const insets = useSafeAreaInsets();
    const { isWide } = layout;
    const { displayWidth, panePadding, bottomPadding } = getPaneMetrics(layout, insets.bottom);
    const displayInsets = useMemo(() => (isWide ? { ...insets, right: 0 } : insets), [insets, isWide]);
    const controlsInsets = {
        // The status bar's icons are light, so it stays navy above this pane too.
        borderTopWidth: isWide ? insets.top : 0,
        paddingTop: isWide ? panePadding : 8,
        paddingRight: insets.right + panePadding,
        paddingBottom: bottomPadding,
        paddingLeft: panePadding,
    };
    return (
        <View style={[styles.fill, isWide && styles.row, { backgroundColor: colors.background }]}>
            <NavyPanel style={[styles.display, isWide ? { width: displayWidth, paddingBottom: bottomPadding } : styles.fill]}>
                <SafeAreaInsetsContext value={displayInsets}>{header}</SafeAreaInsetsContext>
                <View style={[styles.fill, { paddingLeft: insets.left + panePadding, paddingRight: panePadding }]}>{display}</View>
            </NavyPanel>
            <View style={[styles.controls, isWide && styles.fill, controlsInsets]}>{controls}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    display: { overflow: 'hidden' },
    controls: { justifyContent: 'flex-end', borderColor: palette.navy },
});
