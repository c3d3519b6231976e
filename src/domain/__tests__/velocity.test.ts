import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/actionSequences';
import { buildBullpen, parseLocalTime } from '@test/reports';

import type { Appearance } from '../career';
import { summarizeGame } from '../summary';
import { filterByRange, getSpeedRangeKph, listPageSpeeds, paginateSpeeds } from '../velocity';

const { game, lines } = summarizeGame(buildBullpen([80]));

function buildAppearance(speedsKph: number[], startedAt = game.startedAt, manualIndexes: number[] = []): Appearance {
    return { game, startedAt, line: { ...lines[0], speeds: { speedsKph, manualIndexes } } };
}

/** Newest page first. */
function listSpeedsByPage(appearances: Appearance[]) {
    return paginateSpeeds(appearances).map((page) =>
        listPageSpeeds(page).flatMap(({ speeds }) => speeds.map(({ speedKph }) => speedKph)),
    );
}

describe('filterByRange', () => {
    it.each([
        ['month', '2026-03-02T00:00', 1],
        ['month', '2026-03-01T23:59', 0],
        ['year', '2025-04-01T00:00', 1],
        ['year', '2025-03-31T23:59', 0],
        ['all', '2001-01-01T12:00', 1],
    ] as const)('on March 31, 2026, range %s with an outing at %s keeps %i', (range, localTime, expectedCount) => {
        expect(filterByRange([buildAppearance([80], parseLocalTime(localTime))], range, '2026-03-31')).toHaveLength(expectedCount);
    });
});

describe('paginateSpeeds', () => {
    it.each([
        [[0], []],
        [[1], [1]],
        [[250, 0, 250], [500]],
        [
            [250, 251],
            [250, 251],
        ],
        [[1200], [500, 500, 200]],
    ])('puts outings of %j speeds on pages of %j points', (speedCounts, expectedPointCounts) => {
        const appearances = speedCounts.map((speedCount) => buildAppearance(Array(speedCount).fill(80)));

        expect(listSpeedsByPage(appearances).map((speeds) => speeds.length)).toEqual(expectedPointCounts);
    });

    it('shows every speed once, in the order thrown, for outings of any size', () => {
        const property = fc.property(fc.array(fc.nat(700), { maxLength: 8 }), (speedCounts) => {
            const speedsByOuting = speedCounts.map((length, outingIndex) =>
                Array.from({ length }, (_speed, index) => outingIndex * 1000 + index),
            );
            const newestFirst = speedsByOuting.map((speedsKph) => buildAppearance(speedsKph)).reverse();

            expect(listSpeedsByPage(newestFirst).reverse().flat()).toEqual(speedsByOuting.flat());
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('listPageSpeeds', () => {
    it('tells typed speeds from tap-timed ones within an outing', () => {
        const [page] = paginateSpeeds([buildAppearance([80, 90], game.startedAt, [1])]);

        expect(listPageSpeeds(page)[0].speeds).toEqual([
            { speedKph: 80, isEstimate: true },
            { speedKph: 90, isEstimate: false },
        ]);
    });

    it('uses the median of the whole outing on each of its pages', () => {
        const pages = paginateSpeeds([buildAppearance([60, ...Array(500).fill(80)])]);

        expect(pages.map((page) => listPageSpeeds(page)[0].medianKph)).toEqual([80, 80]);
    });
});

describe('getSpeedRangeKph', () => {
    it('spans all outings', () => {
        expect(getSpeedRangeKph([buildAppearance([80, 95]), buildAppearance([]), buildAppearance([70])])).toEqual({
            min: 70,
            max: 95,
        });
    });
});
