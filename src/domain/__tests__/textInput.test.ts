import { normalizeName, parseInteger, validateName } from '../textInput';

const RANGE = { min: 1, max: 200 };

describe('parseInteger', () => {
    it.each(['85', ' 85 ', '085', '８５', '٨٥'])('reads %j as 85', (text) => {
        expect(parseInteger(text, RANGE)).toBe(85);
    });

    it.each(['', '0', '201', '-5', '8.5', '1e2', '8 5', 'abc'])('rejects %j', (text) => {
        expect(parseInteger(text, RANGE)).toBeNull();
    });
});

describe('normalizeName', () => {
    it.each([
        ['  Eli   Navarro ', 'Eli Navarro'],
        ['\u3000大谷\u3000翔平\u3000', '大谷 翔平'],
        ['Jose\u0301', 'José'],
    ])('normalizes %j to %j', (text, expectedName) => {
        expect(normalizeName(text)).toBe(expectedName);
    });
});

describe('validateName', () => {
    it('counts a character outside the Basic Multilingual Plane once', () => {
        expect(validateName('𠮷'.repeat(20), 20)).toBe(true);
    });

    it('rejects a name of only invisible characters', () => {
        expect(validateName(' \u200b ', 20)).toBe('Enter a name.');
    });
});
