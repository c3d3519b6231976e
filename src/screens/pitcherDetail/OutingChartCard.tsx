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
/** Keeps a short outing from drawing a full-height bar. */
const MIN_AXIS_PITCH_COUNT = 30;

export function OutingChartCard({ appearances }: OutingChartCardProps): ReactElement {
    const bars = appearances.slice(0, BAR_COUNT).map(({ game, line, startedAt }) => ({
        label: `${formatLocalDate(getLocalDate(startedAt), 'MMM d')}\n${game.kind}`,
        count: line.totals.pitchCount,
    }));
    return (
        <Card>
            <AppText role="heading" variant="heading">
                Pitches per outing
            </AppText>
            <CountBars bars={bars.reverse()} minAxisCount={MIN_AXIS_PITCH_COUNT} />
        </Card>
    );
}
