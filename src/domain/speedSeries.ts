import type { Pitch } from './types';

/** Recorded speeds in pitch order, as flat arrays because every game's summary is parsed at launch. */
export interface SpeedSeries {
    speedsKph: number[];
    /** Ascending indexes into `speedsKph` of the typed speeds. The others are tap-timed. */
    manualIndexes: number[];
}

export interface SpeedValue {
    speedKph: number;
    /** True when the value is, or is computed from, a tap-timed speed. */
    isEstimate: boolean;
}

export interface SpeedStatistics {
    speedCount: number;
    median: SpeedValue;
    average: SpeedValue;
    max: SpeedValue;
    latest: SpeedValue;
}

export function buildSpeedSeries(rows: Pick<Pitch, 'speedKph' | 'speedSource'>[]): SpeedSeries {
    const series: SpeedSeries = { speedsKph: [], manualIndexes: [] };
    for (const { speedKph, speedSource } of rows) {
        if (speedKph === null) continue;
        if (speedSource === 'manual') series.manualIndexes.push(series.speedsKph.length);
        series.speedsKph.push(speedKph);
    }
    return series;
}

/** Returns null when `row` has no speed. */
export function getSpeedValue({ speedKph, speedSource }: Pick<Pitch, 'speedKph' | 'speedSource'>): SpeedValue | null {
    return speedKph === null ? null : { speedKph, isEstimate: speedSource === 'timed' };
}

function computeMean(values: Float64Array): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns null for an empty series. */
export function computeSpeedStatistics({ speedsKph, manualIndexes }: SpeedSeries): SpeedStatistics | null {
    const latestKph = speedsKph.at(-1);
    if (latestKph === undefined) return null;

    const speedCount = speedsKph.length;
    const sortedKph = new Float64Array(speedsKph).sort();
    const middleKph = sortedKph.subarray(Math.floor((speedCount - 1) / 2), Math.floor(speedCount / 2) + 1);
    const maxKph = sortedKph[speedCount - 1] ?? latestKph;
    const hasTimedSpeed = manualIndexes.length < speedCount;
    return {
        speedCount,
        median: { speedKph: computeMean(middleKph), isEstimate: hasTimedSpeed },
        average: { speedKph: computeMean(sortedKph), isEstimate: hasTimedSpeed },
        max: { speedKph: maxKph, isEstimate: !manualIndexes.some((index) => speedsKph[index] === maxKph) },
        latest: { speedKph: latestKph, isEstimate: manualIndexes.at(-1) !== speedCount - 1 },
    };
}

export function concatSpeedSeries(seriesList: SpeedSeries[]): SpeedSeries {
    const result: SpeedSeries = { speedsKph: [], manualIndexes: [] };
    for (const { speedsKph, manualIndexes } of seriesList) {
        for (const index of manualIndexes) result.manualIndexes.push(result.speedsKph.length + index);
        for (const speedKph of speedsKph) result.speedsKph.push(speedKph);
    }
    return result;
}

export function findLatestSpeed(pitches: Pitch[]): SpeedValue | null {
    const pitch = pitches.findLast((candidate) => candidate.speedKph !== null);
    return pitch ? getSpeedValue(pitch) : null;
}
