import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
    const colors = useColors();
    return <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { gap: 8, paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADII.card, borderWidth: 1 },
});
