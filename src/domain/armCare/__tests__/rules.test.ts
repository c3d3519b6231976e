import { LITTLE_LEAGUE_PITCHER, PITCH_SMART_PITCHER, SOFTBALL_PITCHER } from '@test/armCare';
import { buildPitcher } from '@test/builders';

import type { AgeGroup, RuleSetId } from '../../types';
import { buildRestTable, getDailyPitchMax, getRestDays, getRestRule, getRestRuleForSport, listRuleSets } from '../rules';

// The threshold at index N is the highest daily count that needs N days of rest.
const PUBLISHED_TABLES: [RuleSetId, AgeGroup, dailyMax: number, thresholds: number[]][] = [
    ['pitchSmart', '7-8', 50, [20, 35, 50]],
    ['pitchSmart', '9-10', 75, [20, 35, 50, 65]],
    ['pitchSmart', '11-12', 85, [20, 35, 50, 65]],
    ['pitchSmart', '13-14', 95, [20, 35, 50, 65]],
    ['pitchSmart', '15-16', 95, [30, 45, 60, 75]],
    ['pitchSmart', '17-18', 105, [30, 45, 60, 80]],
    ['pitchSmart', '19-22', 120, [30, 45, 60, 80, 105]],
    ['littleLeagueBaseball', '7-8', 50, [20, 35, 50, 65]],
    ['littleLeagueBaseball', '9-10', 75, [20, 35, 50, 65]],
    ['littleLeagueBaseball', '11-12', 85, [20, 35, 50, 65]],
    ['littleLeagueBaseball', '13-14', 95, [20, 35, 50, 65]],
    ['littleLeagueBaseball', '15-16', 95, [30, 45, 60, 75]],
    ['littleLeagueSoftball', '7-8', 12, [6]],
    ['littleLeagueSoftball', '9-10', 12, [6]],
    ['littleLeagueSoftball', '11-12', 12, [6]],
];

describe.each(PUBLISHED_TABLES)('%s, ages %s', (ruleSet, ageGroup, dailyMax, thresholds) => {
    const rule = getRestRule({ ruleSet, ageGroup })!;
    const cases = thresholds.flatMap((threshold, restDays) => [
        [restDays, threshold],
        [restDays + 1, threshold + 1],
    ]);

    it(`has a daily max of ${dailyMax}`, () => {
        expect(rule.dailyMax).toBe(dailyMax);
    });

    it.each(cases)('needs %i rest days after a count of %i', (restDays, count) => {
        expect(getRestDays(rule, count)).toBe(restDays);
    });
});

describe('a count over the daily max', () => {
    it.each<[AgeGroup, number, number]>([
        ['7-8', 65, 3],
        ['7-8', 66, 4],
        ['11-12', 200, 4],
        ['17-18', 200, 4],
        ['19-22', 200, 5],
    ])('at ages %s, %i pitches need %i rest days', (ageGroup, pitchCount, restDays) => {
        expect(getRestDays(getRestRule({ ruleSet: 'pitchSmart', ageGroup })!, pitchCount)).toBe(restDays);
    });
});

describe('getRestRuleForSport', () => {
    it.each([
        ['Pitch Smart', 'softball', PITCH_SMART_PITCHER],
        ['Little League baseball', 'softball', LITTLE_LEAGUE_PITCHER],
        ['Little League softball', 'baseball', SOFTBALL_PITCHER],
    ] as const)('does not apply %s to %s', (_ruleSet, sport, pitcher) => {
        expect(getRestRuleForSport(pitcher, sport)).toBeNull();
    });

    it('has no rule for a pitcher with no age group', () => {
        expect(getRestRuleForSport(buildPitcher(), 'baseball')).toBeNull();
    });
});

describe('getDailyPitchMax', () => {
    it('does not read the 12 innings of softball as pitches', () => {
        expect(getDailyPitchMax(SOFTBALL_PITCHER, 'softball')).toBeNull();
    });
});

describe('listRuleSets', () => {
    it.each<[AgeGroup, RuleSetId[]]>([
        ['11-12', ['pitchSmart', 'littleLeagueBaseball', 'littleLeagueSoftball']],
        ['13-14', ['pitchSmart', 'littleLeagueBaseball']],
        ['17-18', ['pitchSmart']],
    ])('offers ages %s only %j', (ageGroup, expectedRuleSets) => {
        expect(listRuleSets(ageGroup)).toEqual(expectedRuleSets);
    });
});

describe('buildRestTable', () => {
    it('ends the table of ages 7-8 at the daily max', () => {
        expect(buildRestTable(getRestRule({ ruleSet: 'pitchSmart', ageGroup: '7-8' })!)).toEqual([
            { minCount: 1, maxCount: 20, restDays: 0 },
            { minCount: 21, maxCount: 35, restDays: 1 },
            { minCount: 36, maxCount: 50, restDays: 2 },
        ]);
    });
});
