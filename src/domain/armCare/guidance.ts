import { formatQuantity } from '../labels';
import { addLocalDays, formatLocalDate } from '../localDates';
import { getLimitLevel, type LimitLevel } from '../pitchLimit';
import type { GameRecord } from '../types';
import { findUnfinishedRest } from './eligibility';
import type { OutingProgress } from './outingProgress';
import { formatLoad, formatRestDays } from './restLabels';
import { getRestDays, type RestRule } from './rules';
import { computeDailyLoads, hasLoadOnPreviousDay, sumPitchCounts, type DatedOuting } from './workload';

/** What a rest rule means for the pitcher on the mound. Pitch numbers count that pitcher's pitches in this game. */
export interface OutingGuidance {
    /** The pitch number at which the daily max is reached, or null when the rule counts innings. */
    dailyPitchLimit: number | null;
    /** The last pitch number of each rest tier. */
    thresholdPitchNumbers: number[];
    /** Always normal when the rule counts pitches. */
    inningLimitLevel: LimitLevel;
    /** The rest that the day's load needs if the pitcher stops now. */
    restDays: number;
    advice: string;
}

function formatRestOwed(restDays: number): string {
    return restDays === 0 ? 'no rest needed' : `${formatQuantity(restDays, 'day')} of rest`;
}

function getInningGuidance(rule: RestRule, { state }: GameRecord, progress: OutingProgress, earlierCount: number): OutingGuidance {
    const { currentOuting, lastPitch } = progress;
    const inningCount = earlierCount + (currentOuting?.inningCount ?? 0);
    const isInningOpen = currentOuting !== null && lastPitch?.inning === state.inning && lastPitch.half === state.half;
    const isLastAllowedInning = isInningOpen && inningCount === rule.dailyMax;
    const restDays = getRestDays(rule, inningCount);
    const threshold = rule.restThresholds[restDays];
    const restAdvice =
        threshold === undefined ? formatRestOwed(restDays) : `stop after ${threshold} for ${formatRestDays(restDays)}`;
    return {
        dailyPitchLimit: null,
        thresholdPitchNumbers: [],
        inningLimitLevel: isLastAllowedInning ? 'warning' : getLimitLevel(inningCount, rule.dailyMax),
        restDays,
        advice: `${inningCount} of ${formatLoad(rule.dailyMax, 'innings')} today · ${restAdvice}`,
    };
}

function getPitchGuidance(
    rule: RestRule,
    record: GameRecord,
    progress: OutingProgress,
    earlierCount: number,
    isConsecutiveDay: boolean,
): OutingGuidance {
    const { currentOuting, earlierOutings, lastPitch } = progress;
    const earlierGameCount = sumPitchCounts(earlierOutings);
    const convertToPitchNumber = (dailyCount: number): number => earlierGameCount + dailyCount - earlierCount;
    const thrownCount = earlierCount + (currentOuting?.pitchCount ?? 0);
    const chargedCount = rule.canFinishBatter && currentOuting ? earlierCount + currentOuting.lastBatterPitchNumber : thrownCount;
    const isFinishingBatter = rule.canFinishBatter && currentOuting !== null && lastPitch?.batterIndex === record.state.batterIndex;
    // After two consecutive days, even the lowest tier needs a day off.
    const restDays = Math.max(getRestDays(rule, chargedCount), isConsecutiveDay ? 1 : 0);
    const thresholds = rule.restThresholds.filter((threshold) => threshold < rule.dailyMax);

    function getAdvice(): string {
        const threshold = thresholds[restDays];
        if (threshold === undefined || convertToPitchNumber(threshold) > (record.game.pitchLimit ?? Infinity)) {
            const isMaxReachedOnBatter = isFinishingBatter && chargedCount <= rule.dailyMax && thrownCount >= rule.dailyMax;
            return isMaxReachedOnBatter ? 'may finish this batter' : formatRestOwed(restDays);
        }
        const rest = formatRestDays(restDays);
        if (thrownCount < threshold) return `stop at ${convertToPitchNumber(threshold)} for ${rest}`;
        return isFinishingBatter ? `may finish this batter for ${rest}` : `stop now for ${rest}`;
    }

    return {
        dailyPitchLimit: Math.max(0, convertToPitchNumber(rule.dailyMax)),
        thresholdPitchNumbers: thresholds.map(convertToPitchNumber).filter((pitchNumber) => pitchNumber > 0),
        inningLimitLevel: 'normal',
        restDays,
        advice: getAdvice(),
    };
}

/** `otherOutings` are the pitcher's recent outings outside `record`. */
export function getOutingGuidance(
    rule: RestRule,
    record: GameRecord,
    progress: OutingProgress,
    otherOutings: DatedOuting[],
): OutingGuidance {
    const { date, earlierOutings } = progress;
    const outings = [...otherOutings, ...earlierOutings];
    const loads = computeDailyLoads(rule, outings);
    const earlierCount = loads.find((load) => load.date === date)?.thrownCount ?? 0;
    const guidance =
        rule.unit === 'innings'
            ? getInningGuidance(rule, record, progress, earlierCount)
            : getPitchGuidance(rule, record, progress, earlierCount, hasLoadOnPreviousDay(loads, date));

    const unfinishedRest = findUnfinishedRest(rule, outings, date);
    if (!unfinishedRest) return guidance;
    // Once today's load needs a longer rest, the earlier outing's date would promise too short a one.
    const isDateOutdated = unfinishedRest.eligibleDate < addLocalDays(date, guidance.restDays + 1);
    const advice = isDateOutdated
        ? 'should be resting today'
        : `should rest until ${formatLocalDate(unfinishedRest.eligibleDate, 'EEE')}`;
    return { ...guidance, advice };
}
