import { isInRange, type NumberRange } from './limits';
import { normalizeNumberText, parseDecimal } from './textInput';
import type { DistanceContext, Settings, SpeedUnit, Sport } from './types';

const DISTANCE_M_RANGE: NumberRange = { min: 5, max: 30 };
export const SPORT_DISTANCES_M: Record<Sport, number> = { baseball: 18.44, softball: 13.11 };

const METERS_PER_FOOT = 0.3048;
const INCHES_PER_FOOT = 12;
// Matches 46, 46 ft, 60 ft 6 in, 60' 6" and 60 6, also with the curly quotes that iOS types.
const FEET_AND_INCHES_PATTERN = /^([^\s'’f]+)\s*(?:ft|feet|['’]|\s|$)\s*(?:(\d|1[01])\s*(?:in|["”])?)?$/i;

function roundToCentimeter(distanceM: number): number {
    return Math.round(distanceM * 100) / 100;
}

function convertFeetToMeters(feet: number): number {
    return roundToCentimeter(feet * METERS_PER_FOOT);
}

export const DISTANCE_PRESETS_M: Record<Sport, number[]> = {
    baseball: [46, 50, 54, 60.5].map(convertFeetToMeters),
    softball: [35, 40, 43].map(convertFeetToMeters),
};

/** Formats as "60 ft 6 in" with mph, and as "18.44 m" with kph. */
export function formatDistance(distanceM: number, unit: SpeedUnit): string {
    if (unit === 'kph') return `${distanceM} m`;
    const totalInches = Math.round((distanceM / METERS_PER_FOOT) * INCHES_PER_FOOT);
    const feet = Math.floor(totalInches / INCHES_PER_FOOT);
    const inches = totalInches % INCHES_PER_FOOT;
    return inches === 0 ? `${feet} ft` : `${feet} ft ${inches} in`;
}

function parseFeet(text: string): number | null {
    const [, feetText = '', inchesText = '0'] = FEET_AND_INCHES_PATTERN.exec(normalizeNumberText(text)) ?? [];
    const feet = parseDecimal(feetText);
    return feet === null ? null : feet + Number(inchesText) / INCHES_PER_FOOT;
}

/** Reads `text` as feet with mph and as meters with kph. Returns meters, or null when invalid or out of range. */
export function parseDistance(text: string, unit: SpeedUnit): number | null {
    const value = unit === 'mph' ? parseFeet(text) : parseDecimal(text.replace(/m\s*$/i, ''));
    if (value === null) return null;
    const distanceM = unit === 'mph' ? convertFeetToMeters(value) : roundToCentimeter(value);
    return isInRange(distanceM, DISTANCE_M_RANGE) ? distanceM : null;
}

/** Formats as "16.4 to 98.4 ft" or "5 to 30 m". */
export function formatDistanceRange(unit: SpeedUnit): string {
    const { min, max } = DISTANCE_M_RANGE;
    if (unit === 'kph') return `${min} to ${max} m`;
    return `${(min / METERS_PER_FOOT).toFixed(1)} to ${(max / METERS_PER_FOOT).toFixed(1)} ft`;
}

/** Returns the distance last used in `context`, else the default in `settings`, else the sport's. */
export function getInitialDistanceM(
    settings: Pick<Settings, 'lastDistancesM' | 'defaultDistanceM'>,
    context: DistanceContext,
): number {
    const sport = context.endsWith('softball') ? 'softball' : 'baseball';
    return settings.lastDistancesM[context] ?? settings.defaultDistanceM ?? SPORT_DISTANCES_M[sport];
}
