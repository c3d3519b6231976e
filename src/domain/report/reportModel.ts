import { format } from 'date-fns/format';

import { getGameRest, type GameRest } from '../armCare/eligibility';
import { formatDistance } from '../distance';
import { describePitchers } from '../gameCardText';
import { formatGameTitle, formatPitchingFor, formatStrikePercent, getLineName, SPORT_LABELS, type PitchersById } from '../labels';
import { getPitchLineKey } from '../lineKeys';
import { buildLineScore, type LineScore } from '../lineScore';
import { formatGameStatus } from '../scoreboardLabels';
import { computeSpeedStatistics, type SpeedStatistics } from '../speedSeries';
import { groupPitchesByLine, summarizeGame, type GameSummary, type PitchingLine } from '../summary';
import { computeTotals, countPitchesByInning, type InningPitchCount } from '../totals';
import type { Game, GameRecord, Pitch, PitchingFor, SpeedUnit } from '../types';

export interface ReportLine extends PitchingLine {
    name: string;
    speed: SpeedStatistics | null;
    pitchesByInning: InningPitchCount[];
    firstPitchStrikePercent: string;
    rest: GameRest | null;
}

export interface ReportSection {
    title: string;
    lines: ReportLine[];
}

export interface PitchLogRow {
    pitch: Pitch;
    lineName: string;
    /** One-based number of the pitch within its pitching line. */
    linePitchNumber: number;
}

/** The one model behind the Report screen and its text, PDF and CSV. */
export interface GameReport {
    game: Game;
    unit: SpeedUnit;
    /** Such as "Otters at Comets" or "Bullpen: Mateo Ruiz". */
    title: string;
    /** The date, the sport and the distance. */
    subtitle: string;
    status: string;
    /** Null for a bullpen. */
    lineScore: LineScore | null;
    /** The user's own team comes first. A bullpen has one section, sorted by median speed, fastest first. */
    sections: ReportSection[];
    log: PitchLogRow[];
    hasEstimates: boolean;
}

export interface ReportContext {
    pitchersById: PitchersById;
    /** Every other game, for rest days. */
    otherSummaries: GameSummary[];
    unit: SpeedUnit;
}

export const ESTIMATE_FOOTNOTE = 'Speeds marked ~ are tap-timed estimates.';
export const STRIKE_PERCENT_FOOTNOTE = 'Strike % counts strikes, fouls and balls in play.';

export function buildPitchLog({ game, pitches }: GameRecord, pitchersById: PitchersById): PitchLogRow[] {
    const pitchCountsByLine = new Map<string, number>();
    return pitches.map((pitch) => {
        const lineKey = getPitchLineKey(pitch);
        const linePitchNumber = (pitchCountsByLine.get(lineKey) ?? 0) + 1;
        pitchCountsByLine.set(lineKey, linePitchNumber);
        return { pitch, lineName: getLineName(lineKey, game, pitchersById), linePitchNumber };
    });
}

/** A missed pitch can be appended for the batting team with the current `batterIndex`, so `half` is part of the key. */
function listFirstPitches(pitches: Pitch[]): Pitch[] {
    const firstPitchesByBatter = new Map<string, Pitch>();
    for (const pitch of pitches) {
        const batterKey = `${pitch.half}:${pitch.batterIndex}`;
        if (!firstPitchesByBatter.has(batterKey)) firstPitchesByBatter.set(batterKey, pitch);
    }
    return [...firstPitchesByBatter.values()];
}

function compareFastestFirst(a: ReportLine, b: ReportLine): number {
    return (b.speed?.median.speedKph ?? 0) - (a.speed?.median.speedKph ?? 0);
}

function groupIntoSections(game: Game, lines: ReportLine[]): ReportSection[] {
    const groups = new Set<PitchingFor>([game.pitchingFor, 'both', 'away', 'home']);
    return [...groups]
        .map((pitchingFor) => ({
            title: game.kind === 'bullpen' ? 'Pitching' : `${formatPitchingFor(game, pitchingFor)} pitching`,
            lines: lines.filter((line) => line.pitchingFor === pitchingFor),
        }))
        .filter((section) => section.lines.length > 0);
}

function formatReportTitle(summary: GameSummary, pitchersById: PitchersById): string {
    const pitchers = summary.game.kind === 'bullpen' ? describePitchers(summary, pitchersById) : null;
    return `${formatGameTitle(summary.game)}${pitchers ? `: ${pitchers}` : ''}`;
}

export function buildGameReport(record: GameRecord, { pitchersById, otherSummaries, unit }: ReportContext): GameReport {
    const { game, state, pitches } = record;
    const summary = summarizeGame(record);
    const pitchesByLine = groupPitchesByLine(pitches);
    const firstPitchesByLine = groupPitchesByLine(listFirstPitches(pitches));
    const lines = summary.lines.map((line): ReportLine => {
        const linePitches = pitchesByLine.get(line.key) ?? [];
        const pitcher = pitchersById[line.key];
        return {
            ...line,
            name: getLineName(line.key, game, pitchersById),
            speed: computeSpeedStatistics(line.speeds),
            pitchesByInning: countPitchesByInning(linePitches),
            firstPitchStrikePercent: formatStrikePercent(computeTotals(firstPitchesByLine.get(line.key) ?? [])),
            rest: pitcher ? getGameRest(pitcher, summary, otherSummaries) : null,
        };
    });
    const startTime = format(game.startedAt, "EEE, MMM d, yyyy 'at' h:mm a");
    return {
        game,
        unit,
        title: formatReportTitle(summary, pitchersById),
        subtitle: `${startTime}. ${SPORT_LABELS[game.sport]}, ${formatDistance(game.distanceM, unit)}.`,
        status: formatGameStatus(game, summary.inningsPlayed),
        lineScore: game.kind === 'game' ? buildLineScore(game, state) : null,
        sections: groupIntoSections(game, game.kind === 'bullpen' ? lines.sort(compareFastestFirst) : lines),
        log: buildPitchLog(record, pitchersById),
        hasEstimates: pitches.some((pitch) => pitch.speedSource === 'timed'),
    };
}
