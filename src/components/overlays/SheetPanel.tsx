import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { COLUMN_WIDTH, RADII, SCREEN_PADDING } from '@/styles/metrics';
import { palette } from '@/styles/palette';
import { useColors } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { Row } from '../common/Row';

export interface SheetPanelProps {
    title: string;
    onClose: () => void;
    /** Stays above the keyboard while the children scroll. */
    footer?: ReactNode;
    /** False when the children are a list that scrolls by itself, or shrink to fit. */
    isScrollable?: boolean;
    children: ReactNode;
}

const ENTRY_OFFSET = 80;
const ANIMATION = { duration: 160 };
// A sheet opens under the thumb, where the second half of a double tap would press one of its buttons.
const TOUCH_GUARD_MS = 250;
const CLOSE_DISTANCE = 64;
const CLOSE_VELOCITY = 600;

/** The scrim and the draggable panel of a `BottomSheet`. */
export function SheetPanel({ title, onClose, footer, isScrollable = true, children }: SheetPanelProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { width } = useLayout();
    const offset = useSharedValue(ENTRY_OFFSET);
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
    useEffect(() => offset.set(withTiming(0, ANIMATION)), [offset]);

    const [isGuarded, setIsGuarded] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsGuarded(false), TOUCH_GUARD_MS);
        return () => clearTimeout(timer);
    }, []);

    const swipeGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
            offset.set(withTiming(0, ANIMATION));
            if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
        });

    const panelStyle = {
        marginTop: insets.top + 8,
        paddingBottom: Math.max(insets.bottom, 12),
        backgroundColor: colors.background,
        borderColor: colors.outline,
    };
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={[StyleSheet.absoluteFill, styles.scrim]} />
            <Animated.View
                role="dialog"
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[styles.panel, width > COLUMN_WIDTH && styles.sideBorders, panelStyle, offsetStyle]}
            >
                <GestureDetector gesture={swipeGesture}>
                    <View collapsable={false}>
                        <View style={styles.handle} />
                        <Row style={styles.titleRow}>
                            <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
                                {title}
                            </AppText>
                            <IconAction icon="close" label="Close" onPress={onClose} />
                        </Row>
                    </View>
                </GestureDetector>
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.content, styles.shrinkable]}>{children}</View>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
            {isGuarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
    scrim: { backgroundColor: palette.scrim },
    panel: {
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        flexShrink: 1,
        alignSelf: 'center',
        borderTopWidth: 1,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
    },
    sideBorders: { borderLeftWidth: 1, borderRightWidth: 1 },
    handle: { width: 36, height: 4, alignSelf: 'center', marginTop: 8, borderRadius: 2, backgroundColor: palette.slate400 },
    titleRow: { paddingLeft: SCREEN_PADDING, paddingRight: 8 },
    title: { flex: 1 },
    content: { gap: 16, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
    shrinkable: { flexShrink: 1 },
    footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 12 },
});
