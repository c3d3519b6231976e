import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays its children out side by side, vertically centered. */
export function Row({ style, ...viewProps }: ViewProps): ReactElement {
    return <View style={[styles.row, style]} {...viewProps} />;
}

/** Takes the free space of its parent. */
export function Fill({ style, ...viewProps }: ViewProps): ReactElement {
    return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    fill: { flex: 1 },
});
