import { DISTANCE_PRESETS_M, formatDistance, getInitialDistanceM, parseDistance } from '../distance';

describe('the distance presets', () => {
    it.each([
        ['baseball', 'mph', ['46 ft', '50 ft', '54 ft', '60 ft 6 in']],
        ['softball', 'mph', ['35 ft', '40 ft', '43 ft']],
        ['baseball', 'kph', ['14.02 m', '15.24 m', '16.46 m', '18.44 m']],
        ['softball', 'kph', ['10.67 m', '12.19 m', '13.11 m']],
    ] as const)('of %s with %s are %j', (sport, unit, expectedLabels) => {
        expect(DISTANCE_PRESETS_M[sport].map((distanceM) => formatDistance(distanceM, unit))).toEqual(expectedLabels);
    });
});

describe('parseDistance', () => {
    it.each([
        ['4.99', null],
        ['5', 5],
        ['30', 30],
        ['30.01', null],
        [' 18,44 m', 18.44],
        ['', null],
        ['-18', null],
    ])('reads %j in meters as %s', (text, expectedM) => {
        expect(parseDistance(text, 'kph')).toBe(expectedM);
    });

    it.each([
        ['16.3', null],
        ['16.4', 5],
        ['98.4', 29.99],
        ['98.5', null],
        ['46', 14.02],
        ['60,5', 18.44],
        ['60 ft 6 in', 18.44],
        ['60’6”', 18.44],
        ['60 ft 12 in', null],
        ['far', null],
    ])('reads %j in feet as %s m', (text, expectedM) => {
        expect(parseDistance(text, 'mph')).toBe(expectedM);
    });

    it('reads back every whole inch from 17 ft to 97 ft 11 in as typed', () => {
        const entries = Array.from({ length: 81 * 12 }, (_value, index) =>
            `${17 + Math.floor(index / 12)} ft ${index % 12} in`.replace(' 0 in', ''),
        );

        expect(entries.map((text) => formatDistance(parseDistance(text, 'mph')!, 'mph'))).toEqual(entries);
    });
});

describe('getInitialDistanceM', () => {
    const settings = { defaultDistanceM: 15.24, lastDistancesM: { 'game:baseball': 14.02 } };

    it('prefers the distance last used in the same context', () => {
        expect(getInitialDistanceM(settings, 'game:baseball')).toBe(14.02);
    });

    it.each(['radar', 'game:softball', 'bullpen:baseball'] as const)('falls back to the default in %s', (context) => {
        expect(getInitialDistanceM(settings, context)).toBe(15.24);
    });

    it.each([
        ['radar', 18.44],
        ['game:baseball', 18.44],
        ['game:softball', 13.11],
        ['bullpen:softball', 13.11],
    ] as const)('with no default starts %s at %d m', (context, expectedM) => {
        expect(getInitialDistanceM({ defaultDistanceM: null, lastDistancesM: {} }, context)).toBe(expectedM);
    });
});
