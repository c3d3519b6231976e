import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { MoundStatus } from '@/domain/moundStatus';
import type { LimitLevel } from '@/domain/pitchLimit';
import { RADII } from '@/styles/metrics';
import { ALERT_COLORS, AMBER_COLORS, type ColorPair } from '@/styles/palette';
import { useColors } from '@/styles/theme';

import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

export function useLimitColors(limitLevel: LimitLevel): ColorPair {
    const { surface, text } = useColors();
    return { normal: { background: surface, foreground: text }, warning: AMBER_COLORS, reached: ALERT_COLORS }[limitLevel];
}

/** Separate from the card, whose content changes with every pitch, because an animated view is slow to render. */
const ColorTransition = memo(function ColorTransition({ color }: { color: string }): ReactElement {
    const colorStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(color, { duration: 160 }) }));
    return <Animated.View style={[StyleSheet.absoluteFill, styles.transition, colorStyle]} />;
});

/** A card that fades to amber near the pitch limit, and to red at it. */
export function LimitCard({ limitLevel, style, children, ...viewProps }: ViewProps & { limitLevel: LimitLevel }): ReactElement {
    const { outline } = useColors();
    const { background } = useLimitColors(limitLevel);
    const borderColor = limitLevel === 'normal' ? outline : background;
    return (
        <View style={[styles.card, { borderColor, backgroundColor: background }, style]} {...viewProps}>
            <ColorTransition color={background} />
            {children}
        </View>
    );
}

export function LimitText({ status: { limitLevel, limitText } }: { status: MoundStatus }): ReactElement {
    const { foreground } = useLimitColors(limitLevel);
    return (
        <View style={styles.limitText}>
            {limitLevel !== 'normal' && (
                <AppIcon name={limitLevel === 'warning' ? 'alert' : 'alert-octagon'} size={16} color={foreground} />
            )}
            <AppText variant="caption" color={foreground} style={styles.text}>
                {limitText || 'No pitch limit'}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: 2, paddingHorizontal: 14, paddingVertical: 6, borderRadius: RADII.card, borderWidth: 1 },
    transition: { borderRadius: RADII.card - 1 },
    limitText: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    text: { flexShrink: 1 },
});
