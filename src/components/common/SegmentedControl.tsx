import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
    value: Value;
    label: string;
}

interface SegmentedControlProps<Value> {
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    /** Sizes each segment to its label instead of filling the width. */
    isCompact?: boolean;
}

/** Keeps the order of the keys of `labels`. */
export function createOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
    return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function SegmentedControl<Value extends string | number>({
    label,
    options,
    value,
    onChange,
    isCompact,
}: SegmentedControlProps<Value>): ReactElement {
    const colors = useColors();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.tonal }]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        accessibilityHint={label}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, !isCompact && styles.stretched]}
                    >
                        {isSelected && <View style={[styles.thumb, { backgroundColor: colors.selected }]} />}
                        <AppText variant="strong" size={15} tone={isSelected ? 'onSelected' : 'muted'} numberOfLines={2} isCentered>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: RADII.control },
    segment: { justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 4 },
    stretched: { flex: 1, paddingHorizontal: 4 },
    thumb: { position: 'absolute', top: 3, right: 3, bottom: 3, left: 3, borderRadius: RADII.control - 3 },
});
