import type { ReactElement } from 'react';

import { StatTable } from '@/components/stats/StatTable';
import type { Career } from '@/domain/career';
import { formatInningsPitched, formatStrikePercent } from '@/domain/labels';

interface CareerTableProps {
    totals: Career['totals'];
}

const NOT_APPLICABLE = '–';

export function CareerTable({ totals: { game, bullpen } }: CareerTableProps): ReactElement {
    const rows = [
        { label: 'Outings', values: [game.appearanceCount, bullpen.appearanceCount] },
        { label: 'Pitches', values: [game.pitchCount, bullpen.pitchCount] },
        { label: 'Strikes', values: [game.strikeCount, bullpen.strikeCount] },
        { label: 'Balls', values: [game.ballCount, bullpen.ballCount] },
        { label: 'Fouls', values: [game.foulCount, NOT_APPLICABLE] },
        { label: 'In play', values: [game.inPlayCount, NOT_APPLICABLE] },
        { label: 'Strike %', values: [formatStrikePercent(game), formatStrikePercent(bullpen)] },
        { label: 'Innings (IP)', values: [formatInningsPitched(game.outCount), NOT_APPLICABLE] },
        { label: 'Strikeouts (K)', values: [game.strikeoutCount, NOT_APPLICABLE] },
        { label: 'Walks (BB)', values: [game.walkCount, NOT_APPLICABLE] },
    ];
    return <StatTable title="Career" headings={['Games', 'Bullpens']} rows={rows} columnWidth={80} />;
}
