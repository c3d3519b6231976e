import type { Appearance } from './career';
import type { NumberRange } from './limits';
import { addLocalDays, getDayStart } from './localDates';
import { computeSpeedStatistics, type SpeedValue } from './speedSeries';
import type { IsoDateTime, LocalDate } from './types';

export type VelocityRange = 'month' | 'year' | 'all';

/** The speeds of `appearance` from `startIndex` up to, and without, `endIndex`. */
interface SpeedSlice {
    appearance: Appearance;
    startIndex: number;
    endIndex: number;
}

/** Oldest first. */
export type VelocityPage = SpeedSlice[];

export interface OutingSpeeds {
    startedAt: IsoDateTime;
    speeds: SpeedValue[];
    /** Of the whole outing, also when it spans pages. */
    medianKph: number;
}

const MAX_POINTS_PER_PAGE = 500;
const RANGE_DAYS = { month: 30, year: 365 };

export function filterByRange(appearances: Appearance[], range: VelocityRange, today: LocalDate): Appearance[] {
    if (range === 'all') return appearances;
    const rangeStart = getDayStart(addLocalDays(today, 1 - RANGE_DAYS[range]));
    return appearances.filter(({ startedAt }) => startedAt >= rangeStart);
}

/**
 * Distributes every recorded speed over pages, newest page first. `appearances` must be sorted newest first.
 * An outing is split only when it alone exceeds `MAX_POINTS_PER_PAGE`.
 */
export function paginateSpeeds(appearances: Appearance[]): VelocityPage[] {
    const pages: VelocityPage[] = [];
    let pagePointCount = 0;
    for (const appearance of appearances) {
        for (let endIndex = appearance.line.speeds.speedsKph.length; endIndex > 0; endIndex -= MAX_POINTS_PER_PAGE) {
            const slice = { appearance, startIndex: Math.max(0, endIndex - MAX_POINTS_PER_PAGE), endIndex };
            const pointCount = endIndex - slice.startIndex;
            const page = pages.at(-1);
            if (page && pagePointCount + pointCount <= MAX_POINTS_PER_PAGE) {
                page.unshift(slice);
                pagePointCount += pointCount;
            } else {
                pages.push([slice]);
                pagePointCount = pointCount;
            }
        }
    }
    return pages;
}

/** Returns the lowest and highest speed of `appearances`, which must have at least one. */
export function getSpeedRangeKph(appearances: Appearance[]): NumberRange {
    const speedsKph = appearances.flatMap(({ line }) => line.speeds.speedsKph);
    // A career can have more speeds than a call accepts as spread arguments.
    return { min: speedsKph.reduce((a, b) => Math.min(a, b)), max: speedsKph.reduce((a, b) => Math.max(a, b)) };
}

export function listPageSpeeds(page: VelocityPage): OutingSpeeds[] {
    return page.map(({ appearance: { line, startedAt }, startIndex, endIndex }) => {
        const manualIndexes = new Set(line.speeds.manualIndexes);
        const speeds = line.speeds.speedsKph.map((speedKph, index) => ({ speedKph, isEstimate: !manualIndexes.has(index) }));
        return {
            startedAt,
            speeds: speeds.slice(startIndex, endIndex),
            medianKph: computeSpeedStatistics(line.speeds)?.median.speedKph ?? 0,
        };
    });
}
