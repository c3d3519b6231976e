import { useMemo, useState } from 'react';

import { applyDistance } from '@/domain/radar';
import type { SpeedMeasurement } from '@/domain/types';

/** Holds a reading until it is saved. It follows `distanceM`, so that correcting a wrong distance corrects the speed. */
export function useUnsavedMeasurement(
    distanceM: number,
): [SpeedMeasurement | null, (measurement: SpeedMeasurement | null) => void] {
    const [measurement, setMeasurement] = useState<SpeedMeasurement | null>(null);
    return [useMemo(() => measurement && applyDistance(measurement, distanceM), [measurement, distanceM]), setMeasurement];
}
