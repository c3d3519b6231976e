import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PRIMARY_BUTTON_HEIGHT, RADII } from '@/styles/metrics';
import { AMBER_COLORS, type ColorPair, type ColorScheme } from '@/styles/palette';
import { useColors } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ActionButtonProps {
    label: string;
    onPress: () => void;
    /** A screen has one primary button. */
    variant?: ButtonVariant;
    icon?: IconName;
    /** The button's share of the width of a `ButtonRow`. */
    flex?: number;
    isDisabled?: boolean;
    isBusy?: boolean;
    testID?: string;
}

function getVariantColors(variant: ButtonVariant, colors: ColorScheme): ColorPair & { border: string } {
    switch (variant) {
        case 'primary':
            return { ...AMBER_COLORS, border: AMBER_COLORS.background };
        case 'secondary':
            return { background: colors.surface, foreground: colors.text, border: colors.outline };
        case 'danger':
            return { background: colors.surface, foreground: colors.danger, border: colors.outline };
        case 'plain':
            return { background: 'transparent', foreground: colors.text, border: 'transparent' };
    }
}

export function ActionButton({
    label,
    onPress,
    variant = 'primary',
    icon,
    flex,
    isDisabled,
    isBusy,
    testID,
}: ActionButtonProps): ReactElement {
    const colors = useColors();
    const { background, foreground, border } = getVariantColors(
        isDisabled && variant === 'primary' ? 'secondary' : variant,
        colors,
    );
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={() => onPress()}
            testID={testID}
            style={[styles.button, { flex, backgroundColor: background, borderColor: border }]}
        >
            {isBusy ? <ActivityIndicator color={foreground} /> : icon && <AppIcon name={icon} color={foreground} />}
            <AppText variant="heading" size={17} color={foreground} numberOfLines={2} isCentered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: PRIMARY_BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 6,
        borderRadius: RADII.key,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
});
