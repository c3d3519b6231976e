import type { SpeedValue } from './speedSeries';
import type { SpeedUnit } from './types';

const MPH_PER_KPH = 0.621371;

export function convertFromKph(speedKph: number, unit: SpeedUnit): number {
    return unit === 'mph' ? speedKph * MPH_PER_KPH : speedKph;
}

export function convertToKph(speed: number, unit: SpeedUnit): number {
    return unit === 'mph' ? speed / MPH_PER_KPH : speed;
}

/** Formats as "54.2". The caller must label a tap-timed speed as an estimate. */
export function formatSpeedDigits(speedKph: number, unit: SpeedUnit): string {
    return convertFromKph(speedKph, unit).toFixed(1);
}

/** Formats for a tile or a table cell: "~54.2" for an estimate, "54.2" for a typed speed, a dash for none. */
export function formatSpeed(speed: SpeedValue | null | undefined, unit: SpeedUnit): string {
    if (!speed) return '–';
    return `${speed.isEstimate ? '~' : ''}${formatSpeedDigits(speed.speedKph, unit)}`;
}

/** Formats for a sentence: "about 54.2 mph" for an estimate, "54.2 mph" for a typed speed. */
export function describeSpeed({ speedKph, isEstimate }: SpeedValue, unit: SpeedUnit): string {
    return `${isEstimate ? 'about ' : ''}${formatSpeedDigits(speedKph, unit)} ${unit}`;
}
