import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMeasurementSource } from '@/domain/radar';
import { formatSpeedDigits } from '@/domain/speedUnits';
import type { Pitch } from '@/domain/types';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

import { AppText } from '../common/AppText';

export interface SpeedReadoutProps {
    reading: Pick<Pitch, 'speedKph' | 'elapsedMs'> | undefined;
    /** A saved reading is dimmed and labelled as the last speed. */
    isSaved: boolean;
    digitSize: number;
}

export function SpeedReadout({ reading, isSaved, digitSize }: SpeedReadoutProps): ReactElement {
    const unit = useAppSelector(selectUnit);
    return (
        <View accessible style={styles.readout}>
            <AppText variant="numeral" size={digitSize} tone={isSaved ? 'chartMark' : 'text'} testID="radar-speed">
                {reading?.speedKph ? formatSpeedDigits(reading.speedKph, unit) : '0.0'}
            </AppText>
            <AppText variant="label" size={14} tone="accent">
                {reading && isSaved ? `Last speed, ${unit}` : unit}
            </AppText>
            <AppText variant="caption" tone="muted">
                {reading ? describeMeasurementSource(reading) : 'No speed yet'}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    readout: { alignItems: 'center' },
});
