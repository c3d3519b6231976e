import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { RADII, SCREEN_PADDING } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { FieldIllustration } from './FieldIllustration';

export interface StatusMessageProps {
    title: string;
    message: string;
    /** Without one, the ball field is drawn. */
    icon?: IconName;
}

/** Fills a screen that is empty, or that cannot show its content. */
export function StatusMessage({ title, message, icon }: StatusMessageProps): ReactElement {
    const colors = useColors();
    const { height, isLandscapePhone } = useLayout();
    return (
        <ScrollView contentContainerStyle={[styles.container, isLandscapePhone && styles.landscape]}>
            {icon ? (
                <View style={[styles.iconCircle, { backgroundColor: colors.tonal }]}>
                    <AppIcon name={icon} size={48} tone="chartMark" />
                </View>
            ) : (
                <FieldIllustration width={Math.max(160, height / 4)} />
            )}
            <View style={styles.text}>
                <AppText role="heading" variant="title" size={28} isCentered>
                    {title}
                </AppText>
                <AppText tone="muted" isCentered>
                    {message}
                </AppText>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: SCREEN_PADDING },
    landscape: { flexDirection: 'row' },
    iconCircle: { padding: 24, borderRadius: RADII.pill },
    text: { maxWidth: 344, flexShrink: 1, gap: 8 },
});
