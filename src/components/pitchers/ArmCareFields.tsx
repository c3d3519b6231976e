import type { ReactElement } from 'react';

import { formatAgeGroup, RULE_SET_LABELS } from '@/domain/armCare/restLabels';
import { AGE_GROUPS, getRestRule, listRuleSets } from '@/domain/armCare/rules';
import type { AgeGroup, ArmCareProfile, RuleSetId, Sport } from '@/domain/types';

import { AppText } from '../common/AppText';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { Section } from '../common/Section';

interface ArmCareFieldsProps {
    profile: ArmCareProfile | null;
    /** Decides the default rule set. */
    sport?: Sport;
    onChange: (profile: ArmCareProfile | null) => void;
}

function getDefaultRuleSet(ageGroup: AgeGroup, sport: Sport | undefined): RuleSetId {
    return listRuleSets(ageGroup).find((ruleSet) => getRestRule({ ageGroup, ruleSet })?.sport === sport) ?? 'pitchSmart';
}

export function ArmCareFields({ profile, sport, onChange }: ArmCareFieldsProps): ReactElement {
    const rule = getRestRule(profile);

    function chooseAgeGroup(ageGroup: AgeGroup): void {
        const isChosen = profile !== null && profile.ruleSet !== getDefaultRuleSet(profile.ageGroup, sport);
        const isKept = isChosen && listRuleSets(ageGroup).includes(profile.ruleSet);
        onChange({ ageGroup, ruleSet: isKept ? profile.ruleSet : getDefaultRuleSet(ageGroup, sport) });
    }

    return (
        <>
            <Section title="Age group, for rest days">
                <ChipGroup>
                    <ChoiceChip label="None" isSelected={profile === null} onPress={() => onChange(null)} />
                    {AGE_GROUPS.map((ageGroup) => (
                        <ChoiceChip
                            key={ageGroup}
                            label={formatAgeGroup(ageGroup, profile?.ruleSet)}
                            isSelected={ageGroup === profile?.ageGroup}
                            onPress={() => chooseAgeGroup(ageGroup)}
                        />
                    ))}
                </ChipGroup>
            </Section>
            {profile && rule && (
                <Section title="Rule set">
                    <ChipGroup>
                        {listRuleSets(profile.ageGroup).map((ruleSet) => (
                            <ChoiceChip
                                key={ruleSet}
                                label={RULE_SET_LABELS[ruleSet]}
                                isSelected={ruleSet === profile.ruleSet}
                                onPress={() => onChange({ ...profile, ruleSet })}
                            />
                        ))}
                    </ChipGroup>
                    <AppText variant="caption" tone="muted">
                        Up to {rule.dailyMax} {rule.unit} a day. Applies to {rule.sport} games only.
                    </AppText>
                </Section>
            )}
        </>
    );
}
