import { formatPitchCount, formatQuantity } from '../labels';
import { describePastDate, formatLocalDate } from '../localDates';
import type { AgeGroup, ArmCareProfile, LocalDate, RuleSetId } from '../types';
import type { GameRest, RestPeriod, RestStatus } from './eligibility';
import type { RestRule } from './rules';

export const RULE_SET_LABELS: Record<RuleSetId, string> = {
    pitchSmart: 'Pitch Smart',
    littleLeagueBaseball: 'Little League baseball',
    littleLeagueSoftball: 'Little League softball',
};

export function formatAgeGroup(ageGroup: AgeGroup, ruleSet?: RuleSetId): string {
    return ruleSet === 'littleLeagueBaseball' && ageGroup === '7-8' ? '6–8' : ageGroup.replace('-', '–');
}

/** Formats as "Pitch Smart, ages 11–12". */
export function describeProfile({ ruleSet, ageGroup }: ArmCareProfile): string {
    return `${RULE_SET_LABELS[ruleSet]}, ages ${formatAgeGroup(ageGroup, ruleSet)}`;
}

/** Formats as "no rest", "1 day’s rest" or "3 days’ rest". */
export function formatRestDays(restDays: number): string {
    return restDays === 0 ? 'no rest' : `${formatQuantity(restDays, 'day’s', 'days’')} rest`;
}

export function formatLoad(count: number, unit: RestRule['unit']): string {
    return unit === 'pitches' ? formatPitchCount(count) : formatQuantity(count, 'inning');
}

/** Formats as "Ready" or "Ready Thu". */
export function formatReadiness({ isReady, period }: RestStatus): string {
    return isReady || !period ? 'Ready' : `Ready ${formatLocalDate(period.eligibleDate, 'EEE')}`;
}

function describeRestCause(rule: RestRule, period: RestPeriod, today: LocalDate): string {
    const charge = period.chargedCount === period.thrownCount ? '' : ` (${period.chargedCount} charged)`;
    const load = `${formatLoad(period.thrownCount, rule.unit)}${charge} ${describePastDate(period.date, today)}`;
    if (period.isConsecutiveDayRest) return `${load} made two days in a row, and a third is not allowed.`;
    if (period.restDays > 0) return `${load}: ${formatRestDays(period.restDays)}.`;
    const isSecondGameBarred = period.date === today && !rule.allowsRepeatOutings;
    return isSecondGameBarred ? `${load}, and a second game in a day is not allowed.` : `${load}: no rest needed.`;
}

/** Says why the pitcher is ready or resting, and until when. */
export function explainRestStatus({ rule, isReady, period }: RestStatus, today: LocalDate): string {
    if (!period) return `No ${rule.sport} games in the last 7 days. Can pitch today.`;
    const cause = describeRestCause(rule, period, today);
    const eligibleDay = formatLocalDate(period.eligibleDate);
    if (!isReady) return `${cause} Can pitch ${eligibleDay}.`;
    if (period.date !== today) return `${cause} Can pitch today.`;
    const nextDay = period.restDays > 0 ? `, then not until ${eligibleDay}` : '';
    return `${cause} Can pitch ${rule.dailyMax - period.thrownCount} more today${nextDay}.`;
}

/** Formats as "Can pitch Thu, May 13" or "No rest needed". */
export function formatEligibility({ eligibleDate }: GameRest): string {
    return eligibleDate ? `Can pitch ${formatLocalDate(eligibleDate)}` : 'No rest needed';
}

/** Formats as `formatEligibility` does, followed by the charged count where it differs from the thrown one. */
export function describeGameRest(rest: GameRest): string {
    return `${formatEligibility(rest)}${rest.chargedPitchCount === null ? '' : ` (${rest.chargedPitchCount} charged)`}`;
}
