import { TIMED_SPEED } from '@test/builders';

import { applyDistance, measureTimedSpeed, parseManualSpeed } from '../radar';
import { formatSpeedDigits } from '../speedUnits';

describe('measureTimedSpeed', () => {
    it('stores 132.8 kph for 18.44 m in 500 ms', () => {
        expect(measureTimedSpeed(18.44, 500, 'mph').measurement).toEqual({
            speedKph: 132.8,
            speedSource: 'timed',
            elapsedMs: 500,
            distanceM: 18.44,
        });
    });

    it('stores a fractional interval as whole milliseconds', () => {
        expect(measureTimedSpeed(18.44, 499.9, 'mph').measurement).toMatchObject({ elapsedMs: 500, speedKph: 132.8 });
    });

    it.each([
        [5, 150, 120],
        [18.44, 3000, 22.1],
        [10, 200, 180],
        [18.44, 369, 179.9],
    ])('accepts %d m in %i ms as %d kph', (distanceM, intervalMs, expectedKph) => {
        expect(measureTimedSpeed(distanceM, intervalMs, 'kph').measurement?.speedKph).toBe(expectedKph);
    });

    it.each([149, 3001, 100, 0, -500, Infinity, NaN])('rejects %d ms as out of range', (intervalMs) => {
        expect(measureTimedSpeed(5, intervalMs, 'mph')).toEqual({ measurement: null, error: 'Timing out of range — try again.' });
    });

    it.each([
        [10.01, 200],
        [18.44, 368],
        [29.96, 599],
    ])('discards %d m in %i ms as over 180 kph', (distanceM, intervalMs) => {
        expect(measureTimedSpeed(distanceM, intervalMs, 'kph')).toEqual({
            measurement: null,
            error: 'Discarded: over 180 kph. Check the distance.',
        });
    });

    it('names the maximum in the chosen unit', () => {
        expect(measureTimedSpeed(18.44, 200, 'mph').error).toBe('Discarded: over 111.8 mph. Check the distance.');
    });
});

describe('parseManualSpeed', () => {
    it.each([
        ['62.5', 100.6],
        ['62,5', 100.6],
        [' 62 ', 99.8],
        ['62 MPH ', 99.8],
    ])('stores %j in mph as %d kph', (text, speedKph) => {
        expect(parseManualSpeed(text, 'mph').measurement).toEqual({
            speedKph,
            speedSource: 'manual',
            elapsedMs: null,
            distanceM: null,
        });
    });

    it.each(['', ' ', 'fast', '-62', '6 2', '62.5.1', '1e2', '0x40', 'Infinity', '6mph2', '62 kph'])('rejects %j', (text) => {
        expect(parseManualSpeed(text, 'mph')).toEqual({ measurement: null, error: 'Enter a speed from 10 to 180 mph.' });
    });

    describe.each(['mph', 'kph'] as const)('in %s', (unit) => {
        it.each(['9.9', '180.1'])('rejects %s with the range and the unit', (text) => {
            expect(parseManualSpeed(text, unit).error).toBe(`Enter a speed from 10 to 180 ${unit}.`);
        });

        it('reads back every one-decimal entry from 10.0 to 180.0 as typed', () => {
            const entries = Array.from({ length: 1701 }, (_value, index) => ((100 + index) / 10).toFixed(1));

            const displayedSpeeds = entries.map((text) =>
                formatSpeedDigits(parseManualSpeed(text, unit).measurement!.speedKph, unit),
            );

            expect(displayedSpeeds).toEqual(entries);
        });
    });
});

describe('applyDistance', () => {
    it('recomputes a timed speed', () => {
        expect(applyDistance(TIMED_SPEED, 14.02)).toEqual({
            speedKph: 100.9,
            speedSource: 'timed',
            elapsedMs: 500,
            distanceM: 14.02,
        });
    });

    it('drops a timed speed that goes over 180 kph', () => {
        expect(applyDistance(TIMED_SPEED, 30)).toBeNull();
    });

    it('keeps a typed speed', () => {
        expect(applyDistance(parseManualSpeed('100', 'kph').measurement!, 14.02)?.speedKph).toBe(100);
    });
});
