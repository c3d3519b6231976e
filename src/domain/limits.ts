/** Both bounds are inclusive. */
export interface NumberRange {
    min: number;
    max: number;
}

export const INNINGS_PLANNED_RANGE: NumberRange = { min: 1, max: 12 };
export const PITCH_LIMIT_RANGE: NumberRange = { min: 1, max: 200 };
export const MAX_TEAM_NAME_LENGTH = 20;
export const MAX_PITCHER_NAME_LENGTH = 40;
export const MAX_UNDO_STEPS = 50;
/** Keeps a stored game below the 2 MB that Android can read back from one row. */
export const MAX_PITCHES_PER_GAME = 5000;
export const MAX_RADAR_ENTRIES = 5000;

export function isInRange(value: number, { min, max }: NumberRange): boolean {
    return value >= min && value <= max;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
    return Math.min(max, Math.max(min, value));
}
