import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { StatTable } from '@/components/stats/StatTable';
import { formatPitchCount, formatStrikePercent } from '@/domain/labels';
import type { ReportLine } from '@/domain/report/reportModel';
import { formatSpeed } from '@/domain/speedUnits';
import type { SpeedUnit } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';

interface TryoutTableProps {
    lines: ReportLine[];
    unit: SpeedUnit;
}

/** Below this screen width, the names need the room. */
const SMALL_PHONE_WIDTH = 360;

export function TryoutTable({ lines, unit }: TryoutTableProps): ReactElement {
    const { width } = useLayout();
    const rows = lines.map(({ name, totals, speed }) => ({
        label: name,
        description: formatPitchCount(totals.pitchCount),
        values: [formatStrikePercent(totals), formatSpeed(speed?.median, unit), formatSpeed(speed?.max, unit)],
    }));
    return (
        <Section title="Side by side">
            <StatTable
                title="Pitcher"
                headings={['Strike\n%', `Typical\n${unit}`, `Max\n${unit}`]}
                rows={rows}
                columnWidth={width < SMALL_PHONE_WIDTH ? 56 : 64}
            />
        </Section>
    );
}
