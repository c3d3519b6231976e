import type { AgeGroup, ArmCareProfile, Pitcher, RuleSetId, Sport } from '../types';

export interface RestRule {
    sport: Sport;
    /** What `dailyMax` and `restThresholds` count. */
    unit: 'pitches' | 'innings';
    dailyMax: number;
    /** The element at index N is the highest daily count that needs N days of rest. A higher count needs `length` days. */
    restThresholds: readonly number[];
    /** True when rest is charged by the number of the first pitch to the last batter faced. */
    canFinishBatter: boolean;
    /** True when a second game in a day and a third consecutive day are both allowed. */
    allowsRepeatOutings: boolean;
}

// The 7-8 table ends at its daily max of 50. Above that, the thresholds of ages 9-10 apply.
const THRESHOLDS_TO_AGE_14 = [20, 35, 50, 65];
const THRESHOLDS_AGES_15_TO_16 = [30, 45, 60, 75];

function createPitchSmartRule(dailyMax: number, restThresholds: number[]): RestRule {
    return { sport: 'baseball', unit: 'pitches', dailyMax, restThresholds, canFinishBatter: false, allowsRepeatOutings: false };
}

function createLittleLeagueRule(dailyMax: number, restThresholds: number[]): RestRule {
    return { ...createPitchSmartRule(dailyMax, restThresholds), canFinishBatter: true };
}

const LITTLE_LEAGUE_SOFTBALL_RULE: RestRule = {
    sport: 'softball',
    unit: 'innings',
    dailyMax: 12,
    restThresholds: [6],
    canFinishBatter: false,
    allowsRepeatOutings: true,
};

const REST_RULES: Record<RuleSetId, Partial<Record<AgeGroup, RestRule>>> = {
    pitchSmart: {
        '7-8': createPitchSmartRule(50, THRESHOLDS_TO_AGE_14),
        '9-10': createPitchSmartRule(75, THRESHOLDS_TO_AGE_14),
        '11-12': createPitchSmartRule(85, THRESHOLDS_TO_AGE_14),
        '13-14': createPitchSmartRule(95, THRESHOLDS_TO_AGE_14),
        '15-16': createPitchSmartRule(95, THRESHOLDS_AGES_15_TO_16),
        '17-18': createPitchSmartRule(105, [30, 45, 60, 80]),
        '19-22': createPitchSmartRule(120, [30, 45, 60, 80, 105]),
    },
    littleLeagueBaseball: {
        '7-8': createLittleLeagueRule(50, THRESHOLDS_TO_AGE_14),
        '9-10': createLittleLeagueRule(75, THRESHOLDS_TO_AGE_14),
        '11-12': createLittleLeagueRule(85, THRESHOLDS_TO_AGE_14),
        '13-14': createLittleLeagueRule(95, THRESHOLDS_TO_AGE_14),
        '15-16': createLittleLeagueRule(95, THRESHOLDS_AGES_15_TO_16),
    },
    littleLeagueSoftball: {
        '7-8': LITTLE_LEAGUE_SOFTBALL_RULE,
        '9-10': LITTLE_LEAGUE_SOFTBALL_RULE,
        '11-12': LITTLE_LEAGUE_SOFTBALL_RULE,
    },
};

export const AGE_GROUPS = ['7-8', '9-10', '11-12', '13-14', '15-16', '17-18', '19-22'] as const satisfies AgeGroup[];
export const RULE_SET_IDS = ['pitchSmart', 'littleLeagueBaseball', 'littleLeagueSoftball'] as const satisfies RuleSetId[];

/** Returns the rule sets that have a table for `ageGroup`. */
export function listRuleSets(ageGroup: AgeGroup): RuleSetId[] {
    return RULE_SET_IDS.filter((ruleSet) => REST_RULES[ruleSet][ageGroup] !== undefined);
}

export function getRestRule(profile: ArmCareProfile | null): RestRule | null {
    return profile ? (REST_RULES[profile.ruleSet][profile.ageGroup] ?? null) : null;
}

/** Returns null when `pitcher` has no rule, or has one for the other sport. */
export function getRestRuleForSport(pitcher: Pitcher | undefined, sport: Sport): RestRule | null {
    const rule = getRestRule(pitcher?.armCare ?? null);
    return rule?.sport === sport ? rule : null;
}

/** Returns null when no rule limits the pitches of `pitcher` in `sport`. */
export function getDailyPitchMax(pitcher: Pitcher | undefined, sport: Sport): number | null {
    const rule = getRestRuleForSport(pitcher, sport);
    return rule?.unit === 'pitches' ? rule.dailyMax : null;
}

export function getRestDays(rule: RestRule, chargedCount: number): number {
    return rule.restThresholds.filter((threshold) => chargedCount > threshold).length;
}

export interface RestTableRow {
    minCount: number;
    maxCount: number;
    restDays: number;
}

/** Returns the table of `rule` up to its daily max. */
export function buildRestTable({ restThresholds, dailyMax }: RestRule): RestTableRow[] {
    const maxCounts = [...restThresholds.filter((threshold) => threshold < dailyMax), dailyMax];
    return maxCounts.map((maxCount, restDays) => ({ minCount: (maxCounts[restDays - 1] ?? 0) + 1, maxCount, restDays }));
}
