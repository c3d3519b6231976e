import { format } from 'date-fns/format';

import { describeGameRest } from '../armCare/restLabels';
import { formatDistance } from '../distance';
import { formatInningsPitched, formatOrdinal, formatPitchCount, formatQuantity, formatStrikePercent } from '../labels';
import type { LineScore } from '../lineScore';
import { describeScore } from '../scoreboardLabels';
import { getTeamName, getTeamRuns, SIDES } from '../sides';
import { buildSpeedSeries, computeSpeedStatistics, getSpeedValue, type SpeedStatistics } from '../speedSeries';
import { formatSpeed } from '../speedUnits';
import type { Game, RadarEntry, Side, SpeedUnit } from '../types';
import { ESTIMATE_FOOTNOTE, STRIKE_PERCENT_FOOTNOTE, type GameReport, type ReportLine } from './reportModel';

// Lines are short and nothing aligns in columns, because messaging apps use narrow bubbles and proportional fonts.

type OptionalText = string | false | null | undefined;

const SIGNATURE = 'Sent from Moundside';
/** A longer row would wrap between innings in a message bubble, so its runs go on a line of their own. */
const MAX_LINE_SCORE_ROW_LENGTH = 28;

function joinLines(lines: OptionalText[]): string {
    return lines.filter(Boolean).join('\n');
}

function joinParagraphs(paragraphs: OptionalText[]): string {
    return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** Formats as "Otters: 0 1 0 | 1 0 1 = 3", in groups of three innings as box scores do. */
function formatLineScoreRow(game: Game, lineScore: LineScore, side: Side): string {
    const cells = lineScore.innings.map((inning, index) => `${index > 0 && index % 3 === 0 ? '| ' : ''}${inning[side] ?? '-'}`);
    const rowLength = Math.max(game.awayName.length, game.homeName.length) + 2 * cells.length;
    const separator = rowLength > MAX_LINE_SCORE_ROW_LENGTH ? '\n' : ' ';
    return `${getTeamName(game, side)}:${separator}${cells.join(' ')} = ${getTeamRuns(lineScore, side)}`;
}

function formatSpeedStatistics({ median, average, max, speedCount }: SpeedStatistics, unit: SpeedUnit): string {
    return joinLines([
        `Typical ${formatSpeed(median, unit)} ${unit} (${formatQuantity(speedCount, 'reading')})`,
        `Max ${formatSpeed(max, unit)}, average ${formatSpeed(average, unit)}`,
    ]);
}

function formatPitchingLine(line: ReportLine, { game, unit }: GameReport): string {
    const { totals } = line;
    const isGame = game.kind === 'game';
    const inningCounts = line.pitchesByInning.map(({ inning, pitchCount }) => `${pitchCount} (${formatOrdinal(inning)})`);
    return joinLines([
        `${line.name}: ${formatPitchCount(totals.pitchCount)}`,
        line.rest && describeGameRest(line.rest),
        isGame && `${formatInningsPitched(totals.outCount)} IP, ${totals.strikeoutCount} K, ${totals.walkCount} BB`,
        `${formatQuantity(totals.strikeCount, 'strike')}, ${formatQuantity(totals.ballCount, 'ball')}`,
        isGame && `${formatQuantity(totals.foulCount, 'foul')}, ${totals.inPlayCount} in play`,
        totals.pitchCount > 0 && `${formatStrikePercent(totals)} strikes`,
        isGame && totals.pitchCount > 0 && `First-pitch strikes: ${line.firstPitchStrikePercent}`,
        isGame && totals.pitchCount > 0 && `Pitches by inning: ${inningCounts.join(', ')}`,
        line.speed && formatSpeedStatistics(line.speed, unit),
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
        joinLines([
            lineScore && report.log.length > 0 && STRIKE_PERCENT_FOOTNOTE,
            report.hasEstimates && ESTIMATE_FOOTNOTE,
            SIGNATURE,
        ]),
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
