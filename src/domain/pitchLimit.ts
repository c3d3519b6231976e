import { getNamedPitcherIds } from './lineKeys';
import type { GameRecord, Side } from './types';

/** In order of severity. */
export const LIMIT_LEVELS = ['normal', 'warning', 'reached'] as const;
export type LimitLevel = (typeof LIMIT_LEVELS)[number];

const WARNING_PERCENT = 85;

export function getLimitLevel(pitchCount: number, pitchLimit: number | null): LimitLevel {
    if (pitchLimit === null) return 'normal';
    if (pitchCount >= pitchLimit) return 'reached';
    return pitchCount * 100 >= pitchLimit * WARNING_PERCENT ? 'warning' : 'normal';
}

/** The game's limit applies to each named pitcher, or to each team line in a game that names none. */
export function getGamePitchLimit(record: GameRecord, side: Side): number | null {
    const isLimited = record.state.activePitcherIds[side] !== null || getNamedPitcherIds(record).size === 0;
    return isLimited ? record.game.pitchLimit : null;
}

export function describeRemainingPitches(pitchCount: number, pitchLimit: number): string {
    if (pitchCount < pitchLimit) return `${pitchLimit - pitchCount} left`;
    return pitchCount === pitchLimit ? 'Pitch limit reached' : `${pitchCount - pitchLimit} over the limit`;
}
