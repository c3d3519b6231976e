import { format } from 'date-fns/format';

import { describeGameRest } from '../armCare/restLabels';
import { formatDistance } from '../distance';
import {
    formatInningsPitched,
    formatOrdinal,
    formatPitchCount,
    formatQuantity,
    formatStrikePercent,
    listResultCounts,
} from '../labels';
import type { LineScore } from '../lineScore';
import { describeScore } from '../scoreboardLabels';
import { getTeamName, getTeamRuns, SIDES } from '../sides';
import { buildSpeedSeries, computeSpeedStatistics, getSpeedValue, type SpeedStatistics } from '../speedSeries';
import { formatSpeed } from '../speedUnits';
import type { Game, RadarEntry, Side, SpeedUnit } from '../types';
import { ESTIMATE_FOOTNOTE, type GameReport, type ReportLine } from './reportModel';

// Nothing here aligns in columns, because messaging apps use proportional fonts.

type OptionalText = string | false | null | undefined;

const SIGNATURE = 'Sent from Moundside';

function joinLines(lines: OptionalText[]): string {
    return lines.filter(Boolean).join('\n');
}

function joinParagraphs(paragraphs: OptionalText[]): string {
    return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** Formats as "Otters: 0 1 0 | 1 0 1 = 3", in groups of three innings as box scores do. */
function formatLineScoreRow(game: Game, lineScore: LineScore, side: Side): string {
    const cells = lineScore.innings.map((inning, index) => `${index > 0 && index % 3 === 0 ? '| ' : ''}${inning[side] ?? '-'}`);
    return `${getTeamName(game, side)}: ${cells.join(' ')} = ${getTeamRuns(lineScore, side)}`;
}

function formatSpeedStatistics({ median, average, max, speedCount }: SpeedStatistics, unit: SpeedUnit): string {
    const values = `typical ${formatSpeed(median, unit)}, average ${formatSpeed(average, unit)}, max ${formatSpeed(max, unit)}`;
    return `Speed: ${values} ${unit} (${formatQuantity(speedCount, 'reading')})`;
}

function formatPitchingLine(line: ReportLine, { game, unit }: GameReport): string {
    const { totals } = line;
    const isGame = game.kind === 'game';
    const counts = listResultCounts(totals, game.kind).map(({ label }) => label);
    const inningCounts = line.pitchesByInning.map(({ inning, pitchCount }) => `${pitchCount} (${formatOrdinal(inning)})`);
    return joinLines([
        `${line.name}: ${formatPitchCount(totals.pitchCount)}`,
        counts.join(', '),
        `${formatStrikePercent(totals)} strikes${isGame ? `, ${line.firstPitchStrikePercent} first-pitch strikes` : ''}`,
        isGame && `${formatInningsPitched(totals.outCount)} IP, ${totals.strikeoutCount} K, ${totals.walkCount} BB`,
        isGame && inningCounts.length > 0 && `Pitches by inning: ${inningCounts.join(', ')}`,
        line.speed && formatSpeedStatistics(line.speed, unit),
        line.rest && describeGameRest(line.rest),
    ]);
}

export function formatReportText(report: GameReport): string {
    const { game, lineScore } = report;
    return joinParagraphs([
        joinLines([lineScore ? `${describeScore(game, lineScore)} (${report.status})` : report.title, report.subtitle]),
        lineScore && joinLines(['LINE SCORE', ...SIDES.map((side) => formatLineScoreRow(game, lineScore, side))]),
        ...report.sections.flatMap(({ title, lines }) => [
            title.toUpperCase(),
            ...lines.map((line) => formatPitchingLine(line, report)),
        ]),
        report.log.length === 0 && 'No pitches were counted.',
        joinLines([report.hasEstimates && ESTIMATE_FOOTNOTE, SIGNATURE]),
    ]);
}

export function formatRadarSessionText(entries: RadarEntry[], unit: SpeedUnit): string {
    const statistics = computeSpeedStatistics(buildSpeedSeries(entries));
    const rows = entries.map((entry, index) => {
        const source = entry.distanceM === null ? 'typed in' : `tap-timed at ${formatDistance(entry.distanceM, unit)}`;
        return `${index + 1}. ${formatSpeed(getSpeedValue(entry), unit)} ${unit}, ${source}, ${format(entry.at, 'MMM d, h:mm a')}`;
    });
    return joinParagraphs([
        joinLines(['Radar session', statistics && formatSpeedStatistics(statistics, unit)]),
        joinLines(rows),
        joinLines([statistics?.median.isEstimate && ESTIMATE_FOOTNOTE, SIGNATURE]),
    ]);
}
