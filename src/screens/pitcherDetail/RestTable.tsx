import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { StatTable } from '@/components/stats/StatTable';
import { describeProfile } from '@/domain/armCare/restLabels';
import { buildRestTable, type RestRule } from '@/domain/armCare/rules';
import type { ArmCareProfile } from '@/domain/types';

interface RestTableProps {
    profile: ArmCareProfile;
    rule: RestRule;
}

export function RestTable({ profile, rule }: RestTableProps): ReactElement {
    const rows = buildRestTable(rule).map(({ minCount, maxCount, restDays }) => ({
        label: `${minCount}–${maxCount}`,
        values: [restDays],
    }));
    const notes = [
        `At most ${rule.dailyMax} ${rule.unit} a day, in ${rule.sport} games.`,
        rule.unit === 'innings' && 'One pitch counts as an inning.',
        !rule.allowsRepeatOutings && 'One game a day, and never three days in a row.',
        rule.canFinishBatter && 'A pitcher may finish the batter: rest is charged by the first pitch to the last batter.',
        'Leagues amend these rules, so check yours.',
    ];
    return (
        <Section title={describeProfile(profile)}>
            <StatTable title={`${rule.unit} in a day`} headings={['Rest days']} rows={rows} columnWidth={80} />
            <AppText variant="caption" tone="muted">
                {notes.filter(Boolean).join(' ')}
            </AppText>
        </Section>
    );
}
