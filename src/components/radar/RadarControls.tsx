import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SpeedMeasurement, SpeedSource } from '@/domain/types';

import { createOptions, SegmentedControl } from '../common/SegmentedControl';
import { ManualSpeedForm } from './ManualSpeedForm';
import { SaveButtons } from './SaveButtons';
import { TimingPad } from './TimingPad';

interface RadarControlsProps {
    distanceM: number;
    /** The mode to start in: that of the last reading. */
    initialMode: SpeedSource;
    measurement: SpeedMeasurement | null;
    onMeasure: (measurement: SpeedMeasurement | null) => void;
    onSave: (measurement: SpeedMeasurement) => void;
    /** The pad shrinks from this height when the screen is short. */
    padHeight: number;
}

const MODE_OPTIONS = createOptions<SpeedSource>({ timed: 'Tap timing', manual: 'Manual' });

export function RadarControls({
    distanceM,
    initialMode,
    measurement,
    onMeasure,
    onSave,
    padHeight,
}: RadarControlsProps): ReactElement {
    const [mode, setMode] = useState(initialMode);

    function saveMeasurement(savedMeasurement: SpeedMeasurement): void {
        onMeasure(null);
        onSave(savedMeasurement);
    }

    return (
        <View style={styles.controls}>
            <SegmentedControl label="Radar mode" options={MODE_OPTIONS} value={mode} onChange={setMode} />
            {mode === 'manual' ? (
                <ManualSpeedForm onSave={saveMeasurement} onDiscard={() => onMeasure(null)} />
            ) : (
                <>
                    <TimingPad
                        distanceM={distanceM}
                        result={measurement}
                        onMeasure={onMeasure}
                        style={[styles.pad, { height: padHeight }]}
                    />
                    <SaveButtons
                        isDisabled={!measurement}
                        onDiscard={() => onMeasure(null)}
                        onSave={() => measurement && saveMeasurement(measurement)}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { flexShrink: 1, gap: 12 },
    pad: { flexShrink: 1 },
});
