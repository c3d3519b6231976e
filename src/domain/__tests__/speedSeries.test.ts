import { buildSpeedSeries, computeSpeedStatistics, concatSpeedSeries, getSpeedValue } from '../speedSeries';
import { describeSpeed, formatSpeed } from '../speedUnits';

const buildTimedRow = (speedKph: number) => ({ speedKph, speedSource: 'timed' as const });
const buildTypedRow = (speedKph: number) => ({ speedKph, speedSource: 'manual' as const });
const UNTIMED_ROW = { speedKph: null, speedSource: null };

describe('computeSpeedStatistics', () => {
    it('returns null when no pitch has a speed', () => {
        expect(computeSpeedStatistics(buildSpeedSeries([UNTIMED_ROW]))).toBeNull();
    });

    it('leaves untimed pitches out of every figure', () => {
        expect(computeSpeedStatistics(buildSpeedSeries([...[90, 120, 80, 94].map(buildTypedRow), UNTIMED_ROW]))).toEqual({
            speedCount: 4,
            median: { speedKph: 92, isEstimate: false },
            average: { speedKph: 96, isEstimate: false },
            max: { speedKph: 120, isEstimate: false },
            latest: { speedKph: 94, isEstimate: false },
        });
    });

    it('marks only the figures that depend on a timed speed as estimates', () => {
        expect(computeSpeedStatistics(buildSpeedSeries([buildTypedRow(100), buildTimedRow(90)]))).toMatchObject({
            median: { isEstimate: true },
            average: { isEstimate: true },
            max: { isEstimate: false },
            latest: { isEstimate: true },
        });
    });
});

describe('concatSpeedSeries', () => {
    it('keeps track of the typed speeds', () => {
        const series = buildSpeedSeries([buildTimedRow(90), buildTypedRow(100)]);

        expect(concatSpeedSeries([series, series])).toEqual({ speedsKph: [90, 100, 90, 100], manualIndexes: [1, 3] });
    });
});

describe('speed labels', () => {
    it('label a timed speed as an estimate', () => {
        const speed = getSpeedValue(buildTimedRow(132.8))!;

        expect([formatSpeed(speed, 'mph'), describeSpeed(speed, 'kph')]).toEqual(['~82.5', 'about 132.8 kph']);
    });

    it('do not label a typed speed', () => {
        const speed = getSpeedValue(buildTypedRow(132.8))!;

        expect([formatSpeed(speed, 'mph'), describeSpeed(speed, 'kph')]).toEqual(['82.5', '132.8 kph']);
    });
});
