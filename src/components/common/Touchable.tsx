import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '@/styles/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    'aria-label': string;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
});
