import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPitchNoun } from '@/domain/labels';
import type { SpeedValue } from '@/domain/speedSeries';
import { describeSpeed, formatSpeed } from '@/domain/speedUnits';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

import { AppText } from '../common/AppText';

interface QuantityProps {
    value: string | number;
    unit: string;
    size?: number;
    accessibilityLabel?: string;
}

/** A large number followed by its small unit. */
export function Quantity({ value, unit, size, accessibilityLabel = `${value} ${unit}` }: QuantityProps): ReactElement {
    return (
        <View accessible aria-label={accessibilityLabel} style={styles.quantity}>
            <AppText variant="numeral" size={size}>
                {value}
            </AppText>
            <AppText variant="caption" tone="muted">
                {unit}
            </AppText>
        </View>
    );
}

export function PitchQuantity({ pitchCount, size }: { pitchCount: number; size?: number }): ReactElement {
    return <Quantity value={pitchCount} unit={getPitchNoun(pitchCount)} size={size} />;
}

export function SpeedQuantity({ speed }: { speed: SpeedValue | null }): ReactElement | null {
    const unit = useAppSelector(selectUnit);
    return speed && <Quantity value={formatSpeed(speed, unit)} unit={unit} accessibilityLabel={describeSpeed(speed, unit)} />;
}

const styles = StyleSheet.create({
    quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
