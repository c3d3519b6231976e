import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Fill, Row } from '@/components/common/Row';
import { HeroPanel } from '@/components/layout/HeroPanel';
import { RestBadge } from '@/components/pitchers/RestBadge';
import { StatCard } from '@/components/stats/StatTiles';
import type { RestStatus } from '@/domain/armCare/eligibility';
import { formatAgeGroup } from '@/domain/armCare/restLabels';
import type { Career } from '@/domain/career';
import { formatStrikePercent, THROWS_LABELS } from '@/domain/labels';
import { formatSpeed } from '@/domain/speedUnits';
import type { Pitcher } from '@/domain/types';
import { useAppSelector } from '@/state/hooks';
import { selectUnit } from '@/state/settings/settingsSlice';

interface PitcherHeroProps {
    pitcher: Pitcher;
    career: Career;
    restStatus: RestStatus | null;
}

export function PitcherHero({ pitcher: { name, throws, armCare }, career, restStatus }: PitcherHeroProps): ReactElement {
    const unit = useAppSelector(selectUnit);
    const totals = career.totals.all;
    const stats = [
        { label: 'Outings', value: totals.appearanceCount },
        { label: 'Pitches', value: totals.pitchCount },
        { label: 'Strike %', value: formatStrikePercent(totals) },
        { label: `Typical ${unit}`, value: formatSpeed(career.speed?.median, unit) },
    ];
    return (
        <HeroPanel>
            <View>
                <AppText role="heading" variant="title">
                    {name}
                </AppText>
                <Row>
                    <Fill>
                        <AppText variant="caption" tone="muted">
                            {THROWS_LABELS[throws]}
                            {armCare && ` · ages ${formatAgeGroup(armCare.ageGroup, armCare.ruleSet)}`}
                        </AppText>
                    </Fill>
                    {restStatus && <RestBadge status={restStatus} />}
                </Row>
            </View>
            <StatCard stats={stats} />
        </HeroPanel>
    );
}
