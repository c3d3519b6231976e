import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CountBars } from '@/components/stats/CountBars';
import type { Appearance } from '@/domain/career';
import { formatLocalDate, getLocalDate } from '@/domain/localDates';

interface OutingChartCardProps {
    /** Newest first. */
    appearances: Appearance[];
}

const BAR_COUNT = 5;

export function OutingChartCard({ appearances }: OutingChartCardProps): ReactElement {
    const bars = appearances.slice(0, BAR_COUNT).map(({ game, line }) => ({
        label: `${formatLocalDate(getLocalDate(game.startedAt), 'MMM d')}\n${game.kind}`,
        count: line.totals.pitchCount,
    }));
    return (
        <Card>
            <AppText role="heading" variant="heading">
                Pitches per outing
            </AppText>
            <CountBars bars={bars.reverse()} />
        </Card>
    );
}
