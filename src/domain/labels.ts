import { format } from 'date-fns/format';

import { getTeamLineSide } from './lineKeys';
import { getTeamName } from './sides';
import type { PitchTotals } from './totals';
import type { Game, GameKind, Half, IsoDateTime, Pitcher, PitchingFor, PitchResult, Sport } from './types';

export const GAME_KIND_NOUNS: Record<GameKind, string> = { game: 'game', bullpen: 'session' };
export const THROWS_LABELS: Record<Pitcher['throws'], string> = { R: 'Right-handed', L: 'Left-handed' };
export const HALF_LABELS: Record<Half, string> = { top: 'Top', bottom: 'Bottom' };
export const SPORT_LABELS: Record<Sport, string> = { baseball: 'Baseball', softball: 'Softball' };
export const PITCH_RESULT_LABELS: Record<PitchResult, string> = { ball: 'Ball', strike: 'Strike', foul: 'Foul', inPlay: 'In play' };

export const PITCH_RESULT_INITIALS: Record<PitchResult, string> = { ball: 'B', strike: 'S', foul: 'F', inPlay: 'P' };

export const PITCH_RESULTS: Record<GameKind, PitchResult[]> = {
    game: ['ball', 'strike', 'foul', 'inPlay'],
    bullpen: ['ball', 'strike'],
};

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatOrdinal(value: number): string {
    const isTeen = Math.floor(value / 10) % 10 === 1;
    return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** Formats as "1 out" or "2 outs". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

export function getPitchNoun(pitchCount: number): string {
    return pitchCount === 1 ? 'pitch' : 'pitches';
}

export function formatPitchCount(pitchCount: number): string {
    return `${pitchCount} ${getPitchNoun(pitchCount)}`;
}

/** Formats as "Top of the 3rd". */
export function describeHalfInning(inning: number, half: Half): string {
    return `${HALF_LABELS[half]} of the ${formatOrdinal(inning)}`;
}

/** Formats as "Top 3rd". */
export function formatHalfInning(inning: number, half: Half): string {
    return `${HALF_LABELS[half]} ${formatOrdinal(inning)}`;
}

function formatPercent(numerator: number, denominator: number): string {
    return denominator === 0 ? '–' : `${Math.round((numerator * 100) / denominator)}%`;
}

/** Counts strikes, fouls and balls in play, as box scores do. */
export function formatStrikePercent({ pitchCount, ballCount }: PitchTotals): string {
    return formatPercent(pitchCount - ballCount, pitchCount);
}

/** Returns counts that add up to `totals.pitchCount`. A bullpen has only strikes and balls. */
export function listResultCounts(totals: PitchTotals, kind: GameKind): { result: PitchResult; count: number; label: string }[] {
    const { strikeCount, foulCount, inPlayCount, ballCount } = totals;
    const strikes = { result: 'strike', count: strikeCount, label: formatQuantity(strikeCount, 'strike') } as const;
    const fouls = { result: 'foul', count: foulCount, label: formatQuantity(foulCount, 'foul') } as const;
    const inPlay = { result: 'inPlay', count: inPlayCount, label: `${inPlayCount} in play` } as const;
    const balls = { result: 'ball', count: ballCount, label: formatQuantity(ballCount, 'ball') } as const;
    return kind === 'game' ? [strikes, fouls, inPlay, balls] : [strikes, balls];
}

/** Formats in box-score notation: 16 outs is "5.1". */
export function formatInningsPitched(outCount: number): string {
    return `${Math.floor(outCount / 3)}.${outCount % 3}`;
}

/** Formats in the local time zone, as "Sat, May 8 · 10:00 AM". */
export function formatStartTime(startedAt: IsoDateTime): string {
    return format(startedAt, 'EEE, MMM d · h:mm a');
}

export function formatMonth(instant: IsoDateTime): string {
    return format(instant, 'MMMM yyyy');
}

/** Formats as "Otters at Comets", or "Bullpen". */
export function formatGameTitle(game: Game): string {
    return game.kind === 'bullpen' ? 'Bullpen' : `${game.awayName} at ${game.homeName}`;
}

export function formatPitchingFor(game: Pick<Game, 'homeName' | 'awayName'>, pitchingFor: PitchingFor): string {
    return pitchingFor === 'both' ? 'Both teams' : getTeamName(game, pitchingFor);
}

export type PitchersById = Partial<Record<string, Pitcher>>;

/** Returns the pitcher's name, "Deleted pitcher", or the name of a team line such as "Away pitching". */
export function getLineName(lineKey: string, game: Game, pitchersById: PitchersById): string {
    const teamSide = getTeamLineSide(lineKey);
    if (!teamSide) return pitchersById[lineKey]?.name ?? 'Deleted pitcher';
    return game.kind === 'bullpen' ? 'Unnamed pitcher' : `${getTeamName(game, teamSide)} pitching`;
}
