import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SpeedReadout, type SpeedReadoutProps } from '@/components/radar/SpeedReadout';
import { clampToRange } from '@/domain/limits';
import { MAX_TIMED_SPEED_KPH } from '@/domain/radar';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { palette } from '@/styles/palette';

// An arc of 240 degrees and radius 47 in a view box of 100 by 77.
const ARC_PATH = 'M9.3 73.5 A47 47 0 1 1 90.7 73.5';
const ARC_LENGTH = (2 * Math.PI * 47 * 240) / 360;
const ASPECT_RATIO = 0.77;
const MIN_ARC_WIDTH = 270;
const CAPTIONS_HEIGHT = 64;

/** Draws the arc where there is room for it, and only the digits elsewhere. */
export function SpeedGauge({ reading, isSaved }: Omit<SpeedReadoutProps, 'digitSize'>): ReactElement {
    const [size, handleLayout] = useMeasuredSize({ width: 0, height: 0 });
    const width = Math.min(size.width * 0.9, (size.height - 20) / ASPECT_RATIO);
    const filledLength = ARC_LENGTH * Math.min(1, (reading?.speedKph ?? 0) / MAX_TIMED_SPEED_KPH);
    return (
        <View onLayout={handleLayout} style={styles.area}>
            {width >= MIN_ARC_WIDTH ? (
                <View style={[styles.gauge, { width, height: width * ASPECT_RATIO }]}>
                    <Svg
                        aria-hidden
                        viewBox="0 0 100 77"
                        fill="none"
                        strokeWidth={4.5}
                        strokeLinecap="round"
                        style={StyleSheet.absoluteFill}
                    >
                        <Path d={ARC_PATH} stroke={palette.slate800} />
                        {filledLength > 0 && (
                            <Path
                                d={ARC_PATH}
                                stroke={isSaved ? palette.slate500 : palette.amber}
                                strokeDasharray={[filledLength, ARC_LENGTH]}
                            />
                        )}
                    </Svg>
                    <SpeedReadout reading={reading} isSaved={isSaved} digitSize={width * 0.35} />
                </View>
            ) : (
                <SpeedReadout
                    reading={reading}
                    isSaved={isSaved}
                    digitSize={clampToRange(size.height - CAPTIONS_HEIGHT, { min: 32, max: 112 })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    gauge: { justifyContent: 'flex-end', paddingBottom: '5%' },
});
