import { isInRange, type NumberRange } from './limits';
import { convertToKph, formatSpeedDigits } from './speedUnits';
import { parseDecimal } from './textInput';
import type { SpeedMeasurement, SpeedUnit } from './types';

export const ELAPSED_MS_RANGE: NumberRange = { min: 150, max: 3000 };
export const MAX_TIMED_SPEED_KPH = 180;
/** In the unit that the user has chosen. */
const MANUAL_SPEED_RANGE: NumberRange = { min: 10, max: 180 };
const TIMING_OUT_OF_RANGE_MESSAGE = 'Timing out of range — try again.';

export type MeasurementResult = { measurement: SpeedMeasurement; error: null } | { measurement: null; error: string };

function roundToTenth(value: number): number {
    return Math.round(value * 10) / 10;
}

function computeSpeedKph(distanceM: number, elapsedMs: number): number {
    return roundToTenth((distanceM / (elapsedMs / 1000)) * 3.6);
}

/** `unit` affects only the error message. */
export function measureTimedSpeed(distanceM: number, intervalMs: number, unit: SpeedUnit): MeasurementResult {
    const elapsedMs = Math.round(intervalMs);
    if (!isInRange(elapsedMs, ELAPSED_MS_RANGE)) return { measurement: null, error: TIMING_OUT_OF_RANGE_MESSAGE };

    const speedKph = computeSpeedKph(distanceM, elapsedMs);
    if (speedKph > MAX_TIMED_SPEED_KPH) {
        const maxSpeed = `${Number(formatSpeedDigits(MAX_TIMED_SPEED_KPH, unit))} ${unit}`;
        return { measurement: null, error: `Discarded: over ${maxSpeed}. Check the distance.` };
    }
    return { measurement: { speedKph, speedSource: 'timed', elapsedMs, distanceM }, error: null };
}

export function parseManualSpeed(text: string, unit: SpeedUnit): MeasurementResult {
    const speed = parseDecimal(text.trim().replace(new RegExp(`${unit}$`, 'i'), ''));
    if (speed === null || !isInRange(speed, MANUAL_SPEED_RANGE)) {
        return { measurement: null, error: `Enter a speed from ${MANUAL_SPEED_RANGE.min} to ${MANUAL_SPEED_RANGE.max} ${unit}.` };
    }
    const speedKph = roundToTenth(convertToKph(speed, unit));
    return { measurement: { speedKph, speedSource: 'manual', elapsedMs: null, distanceM: null }, error: null };
}

/** Formats as "0.579 s · tap-timed estimate" or "Typed in". */
export function describeMeasurementSource({ elapsedMs }: Pick<SpeedMeasurement, 'elapsedMs'>): string {
    return elapsedMs === null ? 'Typed in' : `${(elapsedMs / 1000).toFixed(3)} s · tap-timed estimate`;
}

/** Recomputes a tap-timed `measurement` for `distanceM`. Returns null when the speed is then over the maximum. */
export function applyDistance(measurement: SpeedMeasurement, distanceM: number): SpeedMeasurement | null {
    if (measurement.elapsedMs === null || measurement.distanceM === distanceM) return measurement;
    return measureTimedSpeed(distanceM, measurement.elapsedMs, 'kph').measurement;
}
