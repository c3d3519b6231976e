import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { splitIntoRows } from '@/components/layout/Grid';
import { HeroPanel } from '@/components/layout/HeroPanel';
import { LineScoreTable } from '@/components/scoreboard/LineScoreTable';
import { ScoreRow } from '@/components/scoreboard/ScoreRow';
import { StatCard } from '@/components/stats/StatTiles';
import { formatStrikePercent } from '@/domain/labels';
import type { GameReport } from '@/domain/report/reportModel';
import { describeScore } from '@/domain/scoreboardLabels';
import { getLeadingSide } from '@/domain/sides';
import { buildSpeedSeries, computeSpeedStatistics } from '@/domain/speedSeries';
import { formatSpeed } from '@/domain/speedUnits';
import { computeTotals } from '@/domain/totals';
import { useLayout } from '@/hooks/useLayout';

interface ReportHeroProps {
    report: GameReport;
}

const INNINGS_PER_ROW = 9;

function BullpenHero({ report: { title, log, unit } }: ReportHeroProps): ReactElement {
    const pitches = log.map(({ pitch }) => pitch);
    const speed = computeSpeedStatistics(buildSpeedSeries(pitches));
    const stats = [
        { label: 'Pitches', value: pitches.length },
        { label: 'Strike %', value: formatStrikePercent(computeTotals(pitches)) },
        { label: `Typical ${unit}`, value: formatSpeed(speed?.median, unit) },
    ];
    return (
        <HeroPanel>
            <AppText role="heading" variant="title">
                {title}
            </AppText>
            <StatCard stats={stats} />
        </HeroPanel>
    );
}

export function ReportHero({ report }: ReportHeroProps): ReactElement {
    const { game, lineScore, status } = report;
    const { isTablet, isShort } = useLayout();
    if (!lineScore) return <BullpenHero report={report} />;

    const scale = isTablet ? 1.3 : 1;
    const inningRows = splitIntoRows(lineScore.innings, INNINGS_PER_ROW);
    return (
        <HeroPanel>
            <ScoreRow
                game={game}
                score={lineScore}
                caption="Win"
                captionSide={getLeadingSide(lineScore)}
                scale={isShort ? 0.75 : scale}
                accessibilityLabel={`${status}: ${describeScore(game, lineScore)}`}
                testIdPrefix="report"
            >
                <Badge label={status} tone="tonal" />
            </ScoreRow>
            {inningRows.map((innings, index) => (
                <LineScoreTable
                    key={index}
                    lineScore={{ ...lineScore, innings }}
                    awayName={game.awayName}
                    homeName={game.homeName}
                    hasTotals={index === inningRows.length - 1}
                    scale={scale}
                />
            ))}
        </HeroPanel>
    );
}
