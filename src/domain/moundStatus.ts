import type { OutingGuidance } from './armCare/guidance';
import { formatPitchCount, getLineName, type PitchersById } from './labels';
import { getActiveLineKey, getPitchLineKey } from './lineKeys';
import { describeRemainingPitches, getGamePitchLimit, getLimitLevel, LIMIT_LEVELS, type LimitLevel } from './pitchLimit';
import { getActivePitcherId, getBattingSide, getFieldingSide } from './sides';
import { computeTotals, type PitchTotals } from './totals';
import type { GameRecord, Pitch, Pitcher, Side } from './types';

/** The active pitcher of one side, or its team line, measured against the limit that applies. */
export interface MoundStatus {
    lineKey: string;
    name: string;
    pitcher: Pitcher | undefined;
    pitches: Pitch[];
    totals: PitchTotals;
    /** The lower of the game's limit and what the daily max leaves. */
    pitchLimit: number | null;
    limitLevel: LimitLevel;
    thresholdPitchNumbers: number[];
    /** Such as "23 left · stop at 65 for 3 days’ rest". Empty when there is no limit and no rest rule. */
    limitText: string;
}

export function getMoundStatus(
    record: GameRecord,
    side: Side,
    pitchersById: PitchersById,
    guidance: OutingGuidance | null,
): MoundStatus {
    const lineKey = getActiveLineKey(record.state, side);
    const pitches = record.pitches.filter((pitch) => getPitchLineKey(pitch) === lineKey);
    const limits = [getGamePitchLimit(record, side), guidance?.dailyPitchLimit ?? null].filter((limit) => limit !== null);
    const pitchLimit = limits.length > 0 ? Math.min(...limits) : null;
    const levels = [getLimitLevel(pitches.length, pitchLimit), guidance?.inningLimitLevel];
    const remainingText = pitchLimit === null ? null : describeRemainingPitches(pitches.length, pitchLimit);
    return {
        lineKey,
        name: getLineName(lineKey, record.game, pitchersById),
        pitcher: pitchersById[lineKey],
        pitches,
        totals: computeTotals(pitches),
        pitchLimit,
        limitLevel: LIMIT_LEVELS.findLast((level) => levels.includes(level)) ?? 'normal',
        thresholdPitchNumbers: guidance?.thresholdPitchNumbers ?? [],
        limitText: [remainingText, guidance?.advice].filter(Boolean).join(' · '),
    };
}

/** Formats as "62 of 85 pitches", or "62 pitches" with no limit. */
export function describePitchProgress({ totals: { pitchCount }, pitchLimit }: MoundStatus): string {
    return pitchLimit === null ? formatPitchCount(pitchCount) : `${pitchCount} of ${formatPitchCount(pitchLimit)}`;
}

/** The status as a screen reader speaks it. */
export function describeMoundStatus(status: MoundStatus): string {
    const warning = status.limitLevel === 'warning' && 'close to the limit';
    return `${[status.name, describePitchProgress(status), warning, status.limitText].filter(Boolean).join(', ')}.`;
}

/** Returns the side whose pitcher the user follows: the fielding side, unless only the other one has a named pitcher. */
export function getFollowedSide({ state }: GameRecord): Side {
    const battingSide = getBattingSide(state.half);
    const isOnlyBattingSideNamed = getActivePitcherId(state) === null && state.activePitcherIds[battingSide] !== null;
    return isOnlyBattingSideNamed ? battingSide : getFieldingSide(state.half);
}
