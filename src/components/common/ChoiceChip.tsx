import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/styles/metrics';
import type { ColorName } from '@/styles/palette';
import { useColors } from '@/styles/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChipVariant = 'tonal' | 'warning' | 'outlined';

interface ChoiceChipProps {
    label: string;
    onPress: () => void;
    /** Undefined for a chip that is a button, not one option of a choice. */
    isSelected?: boolean;
    variant?: ChipVariant;
    icon?: IconName;
    hasDropdown?: boolean;
    accessibilityLabel?: string;
}

const CHIP_TONES: Record<ChipVariant | 'selected', { background: ColorName; border: ColorName; foreground: ColorName }> = {
    tonal: { background: 'tonal', border: 'tonal', foreground: 'text' },
    warning: { background: 'warning', border: 'warning', foreground: 'onWarning' },
    outlined: { background: 'surface', border: 'outline', foreground: 'text' },
    selected: { background: 'selected', border: 'selected', foreground: 'onSelected' },
};

export function ChoiceChip({
    label,
    onPress,
    isSelected,
    variant = 'tonal',
    icon,
    hasDropdown,
    accessibilityLabel,
}: ChoiceChipProps): ReactElement {
    const colors = useColors();
    const { background, border, foreground } = CHIP_TONES[isSelected ? 'selected' : variant];
    const visibleIcon = isSelected ? 'check' : icon;
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={accessibilityLabel ?? label}
            aria-checked={isSelected}
            onPress={() => onPress()}
            style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
        >
            {visibleIcon && <AppIcon name={visibleIcon} size={18} tone={foreground} />}
            <AppText variant="strong" size={15} tone={foreground} numberOfLines={2} style={styles.label}>
                {label}
            </AppText>
            {hasDropdown && <AppIcon name="chevron-down" size={18} tone={foreground} />}
        </Touchable>
    );
}

export function ChipGroup({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    chip: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 14,
        borderRadius: RADII.pill,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
});
