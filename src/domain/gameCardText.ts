import { formatPitchCount, formatStartTime, formatStrikePercent, getLineName, type PitchersById } from './labels';
import { formatGameStatus } from './scoreboardLabels';
import { computeSpeedStatistics } from './speedSeries';
import { describeSpeed } from './speedUnits';
import type { GameSummary } from './summary';
import type { SpeedUnit } from './types';

export interface GameCardText {
    heading: string;
    status: string;
    /** Who threw. A bullpen's card shows it, with `pitchCount`, in place of a score. */
    title: string;
    pitchCount: number;
    detail: string;
}

function describePitching({ game, lines }: GameSummary, pitchersById: PitchersById, unit: SpeedUnit): string {
    const namedLines = lines.filter((line) => line.pitcherId !== null);
    const shownLines = namedLines.length > 0 && game.kind === 'game' ? namedLines : lines;
    const [line] = shownLines;
    if (!line) return 'No pitches counted';
    if (shownLines.length > 1) {
        return shownLines.map(({ key, totals }) => `${getLineName(key, game, pitchersById)} ${totals.pitchCount}`).join(' · ');
    }
    if (game.kind === 'game') return `${getLineName(line.key, game, pitchersById)} · ${formatPitchCount(line.totals.pitchCount)}`;

    const speed = computeSpeedStatistics(line.speeds);
    return `${formatStrikePercent(line.totals)} strikes${speed ? ` · ${describeSpeed(speed.median, unit)}` : ''}`;
}

/** Formats as the name of the only pitcher, or as "10 pitchers". Returns null when nobody has thrown. */
export function describePitchers({ game, lines }: GameSummary, pitchersById: PitchersById): string | null {
    const [line] = lines;
    if (!line) return null;
    return lines.length === 1 ? getLineName(line.key, game, pitchersById) : `${lines.length} pitchers`;
}

export function describeGameCard(summary: GameSummary, pitchersById: PitchersById, unit: SpeedUnit): GameCardText {
    const { game, lines, inningsPlayed } = summary;
    return {
        heading: formatStartTime(game.startedAt),
        status: game.kind === 'game' ? formatGameStatus(game, inningsPlayed) : 'Bullpen',
        title: describePitchers(summary, pitchersById) ?? 'Bullpen session',
        pitchCount: lines.reduce((sum, line) => sum + line.totals.pitchCount, 0),
        detail: describePitching(summary, pitchersById, unit),
    };
}
