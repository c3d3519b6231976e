import { isInRange, type NumberRange } from './limits';

// Code point of the digit zero in each script that a phone's numeric keyboard can produce.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

/** Trims `text` and converts its Arabic-Indic, Devanagari and full-width digits to ASCII. */
export function normalizeNumberText(text: string): string {
    return text.trim().replace(/[^ -~]/g, (character) => {
        const codePoint = character.charCodeAt(0);
        const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
        return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
    });
}

/** Returns null unless `text` is a whole number within `range`. */
export function parseInteger(text: string, range: NumberRange): number | null {
    const digits = normalizeNumberText(text);
    return /^\d+$/.test(digits) && isInRange(Number(digits), range) ? Number(digits) : null;
}

/** Returns true or the message for the user, as react-hook-form's `validate` expects. */
export function validateInteger(text: string, range: NumberRange): true | string {
    return parseInteger(text, range) !== null || `Enter a whole number from ${range.min} to ${range.max}.`;
}

export function normalizeName(text: string): string {
    return text
        .normalize('NFC')
        .replace(/[\s\u200b]+/g, ' ')
        .trim();
}

/** Returns true or the message for the user. `maxLength` counts code points of the normalized name. */
export function validateName(text: string, maxLength: number): true | string {
    const length = Array.from(normalizeName(text)).length;
    if (length === 0) return 'Enter a name.';
    return length <= maxLength || `Use ${maxLength} characters or fewer.`;
}

/** Accepts a point or a comma as the decimal separator. Returns null unless `text` is an unsigned decimal number. */
export function parseDecimal(text: string): number | null {
    const digits = normalizeNumberText(text).replace(/[,٫．]/, '.');
    return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}
