import { addLocalDays, getLocalDate } from '../localDates';
import { findPitcherLine, type GameSummary } from '../summary';
import type { GameRecord, IsoDateTime, LocalDate, Pitcher, Sport } from '../types';
import { getOutingProgress } from './outingProgress';
import { getRestDays, getRestRule, getRestRuleForSport, type RestRule } from './rules';
import { computeDailyLoads, hasLoadOnPreviousDay, listRecentOutings, type DailyLoad, type DatedOuting } from './workload';

/** The rest that one day's load requires. */
export interface RestPeriod extends DailyLoad {
    restDays: number;
    /** True when the count needs no rest, but the next day would be the third in a row. */
    isConsecutiveDayRest: boolean;
    eligibleDate: LocalDate;
}

export interface RestStatus {
    rule: RestRule;
    isReady: boolean;
    /** The period that ends last, or null when there is no recent outing. */
    period: RestPeriod | null;
}

/** What a Report says about one pitcher's rest. */
export interface GameRest {
    /** Null when the pitcher needs no rest and may also pitch again that day. */
    eligibleDate: LocalDate | null;
    /** The pitches of this game that rest is charged by, or null when that is all of them. */
    chargedPitchCount: number | null;
}

/** The game that a pitcher is being chosen for. It has no record before it starts. */
export interface RestContext {
    sport: Sport;
    record?: GameRecord;
}

function getRestPeriod(rule: RestRule, loads: DailyLoad[], load: DailyLoad): RestPeriod {
    const countRestDays = getRestDays(rule, load.chargedCount);
    const isConsecutiveDayRest = countRestDays === 0 && !rule.allowsRepeatOutings && hasLoadOnPreviousDay(loads, load.date);
    const restDays = isConsecutiveDayRest ? 1 : countRestDays;
    return { ...load, restDays, isConsecutiveDayRest, eligibleDate: addLocalDays(load.date, restDays + 1) };
}

function findLastEndingPeriod(rule: RestRule, outings: DatedOuting[]): RestPeriod | null {
    const loads = computeDailyLoads(rule, outings);
    const periods = loads.map((load) => getRestPeriod(rule, loads, load));
    return periods.reduce<RestPeriod | null>(
        (last, period) => (last && last.eligibleDate > period.eligibleDate ? last : period),
        null,
    );
}

/** Returns the rest period, from an outing before `date`, that has not ended by `date`. */
export function findUnfinishedRest(rule: RestRule, outings: DatedOuting[], date: LocalDate): RestPeriod | null {
    const earlierOutings = outings.filter((outing) => outing.date < date);
    const period = findLastEndingPeriod(rule, earlierOutings);
    return period && period.eligibleDate > date ? period : null;
}

function computeRestStatus(rule: RestRule, outings: DatedOuting[], today: LocalDate): RestStatus {
    const period = findLastEndingPeriod(rule, outings);
    if (!period || period.eligibleDate <= today) return { rule, isReady: true, period };
    // Where a second game is allowed, the rest for today's load starts tomorrow.
    const canPitchAgainToday =
        rule.allowsRepeatOutings && period.thrownCount < rule.dailyMax && !findUnfinishedRest(rule, outings, today);
    return { rule, isReady: canPitchAgainToday, period };
}

/** Returns null when `pitcher` has no age group. */
export function getRestStatus(pitcher: Pitcher, summaries: GameSummary[], today: LocalDate): RestStatus | null {
    const rule = getRestRule(pitcher.armCare);
    return rule && computeRestStatus(rule, listRecentOutings(pitcher, summaries, today), today);
}

/** Ignores the outing that `pitcher` would continue in that game. Returns null when no rule applies to its sport. */
export function getRestStatusForGame(
    pitcher: Pitcher,
    { sport, record }: RestContext,
    otherSummaries: GameSummary[],
    now: IsoDateTime,
): RestStatus | null {
    const rule = getRestRuleForSport(pitcher, sport);
    if (!rule) return null;
    const today = getLocalDate(now);
    const suspendedOutings = record ? getOutingProgress(record, pitcher.id, now).earlierOutings : [];
    return computeRestStatus(rule, [...listRecentOutings(pitcher, otherSummaries, today), ...suspendedOutings], today);
}

/** Returns the rest of `pitcher` after their last day in `summary`, or null when no rule applies. */
export function getGameRest(pitcher: Pitcher, summary: GameSummary, otherSummaries: GameSummary[]): GameRest | null {
    const rule = getRestRuleForSport(pitcher, summary.game.sport);
    const line = findPitcherLine(summary, pitcher.id);
    const outing = line?.outings.at(-1);
    if (!rule || !line || !outing || summary.game.kind === 'bullpen') return null;

    const date = getLocalDate(outing.startedAt);
    const period = findLastEndingPeriod(rule, listRecentOutings(pitcher, [summary, ...otherSummaries], date));
    const isUnrestricted = rule.allowsRepeatOutings && period?.eligibleDate === addLocalDays(date, 1);
    const unchargedCount = rule.canFinishBatter ? outing.pitchCount - outing.lastBatterPitchNumber : 0;
    return {
        eligibleDate: period && !isUnrestricted ? period.eligibleDate : null,
        chargedPitchCount: unchargedCount > 0 ? line.totals.pitchCount - unchargedCount : null,
    };
}

/** Returns true when deleting `summary` could let `pitcher` throw sooner, or more, than their rule allows. */
export function isRestDependentOnGame(
    pitcher: Pitcher,
    summary: GameSummary,
    otherSummaries: GameSummary[],
    today: LocalDate,
): boolean {
    const rule = getRestRuleForSport(pitcher, summary.game.sport);
    if (!rule || summary.game.kind === 'bullpen') return false;

    // An outing that needs no rest still counts toward today's max and toward three consecutive days.
    const firstCountedDate = rule.allowsRepeatOutings ? today : addLocalDays(today, -1);
    const gameOutings = listRecentOutings({ ...pitcher, externalOutings: [] }, [summary], today);
    if (gameOutings.some((outing) => outing.date >= firstCountedDate)) return true;

    const otherOutings = listRecentOutings(pitcher, otherSummaries, today);
    const restWithGame = findUnfinishedRest(rule, [...gameOutings, ...otherOutings], today);
    return restWithGame?.eligibleDate !== findUnfinishedRest(rule, otherOutings, today)?.eligibleDate;
}
