import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

export interface TapSurfaceProps {
    label: string;
    onPress: () => void;
    isDisabled?: boolean;
    testID?: string;
    style: StyleProp<ViewStyle>;
    children: ReactNode;
}

const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.45;
// A thumb may rest on a key until the umpire's call, and roll a little as it lifts.
const MAX_PRESS_MS = 60_000;
const MAX_PRESS_MOVEMENT = 64;

/** A button on a single tap gesture. Unlike a Pressable, it shows a press without rendering, which keeps a tap fast. */
export function TapSurface({ label, onPress, isDisabled = false, testID, style, children }: TapSurfaceProps): ReactElement {
    const opacity = useSharedValue(1);
    const opacityStyle = useAnimatedStyle(() => ({ opacity: isDisabled ? DISABLED_OPACITY : opacity.get() }));
    const tapGesture = Gesture.Tap()
        .withTestId(label)
        .runOnJS(true)
        .enabled(!isDisabled)
        .maxDuration(MAX_PRESS_MS)
        .maxDistance(MAX_PRESS_MOVEMENT)
        .shouldCancelWhenOutside(false)
        .onBegin(() => opacity.set(PRESSED_OPACITY))
        .onStart(() => onPress())
        .onFinalize(() => opacity.set(1));

    return (
        <GestureDetector gesture={tapGesture}>
            <Animated.View
                accessible
                role="button"
                aria-label={label}
                aria-disabled={isDisabled}
                accessibilityActions={[{ name: 'activate', label }]}
                onAccessibilityAction={() => onPress()}
                onAccessibilityTap={() => onPress()}
                testID={testID}
                style={[style, opacityStyle]}
            >
                {children}
            </Animated.View>
        </GestureDetector>
    );
}
