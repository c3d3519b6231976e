import { getRestStatus, type RestStatus } from './armCare/eligibility';
import { formatLoad } from './armCare/restLabels';
import { listRecentOutings, sumPitchCounts } from './armCare/workload';
import { describePastDate, getLocalDate } from './localDates';
import { findPitcherLine, type GameSummary } from './summary';
import type { LocalDate, Pitcher } from './types';

export interface RosterEntry {
    pitcher: Pitcher;
    restStatus: RestStatus | null;
    /** Such as "74 on Sat" or "no games yet". */
    lastGameText: string;
}

function groupGamesByPitcher(summaries: GameSummary[]): Map<string, GameSummary[]> {
    const gamesByLineKey = new Map<string, GameSummary[]>();
    for (const summary of summaries.filter(({ game }) => game.kind === 'game')) {
        for (const { key } of summary.lines) {
            const games = gamesByLineKey.get(key);
            if (games) games.push(summary);
            else gamesByLineKey.set(key, [summary]);
        }
    }
    return gamesByLineKey;
}

function describeLastGameDay(pitcher: Pitcher, games: GameSummary[], today: LocalDate): string {
    // The newest game need not hold the last outing: a line can have outs but no pitch, and an older game can be resumed.
    const lastStartTime = games
        .flatMap((summary) => findPitcherLine(summary, pitcher.id)?.outings.at(-1)?.startedAt ?? [])
        .sort()
        .at(-1);
    const dates = pitcher.externalOutings.map(({ date }) => date);
    if (lastStartTime !== undefined) dates.push(getLocalDate(lastStartTime));
    const lastDate = dates.sort().at(-1);
    if (lastDate === undefined) return 'no games yet';

    const outings = listRecentOutings(pitcher, games, lastDate).filter(({ date }) => date === lastDate);
    const pitchCount = sumPitchCounts(outings);
    const inningCount = outings.reduce((sum, outing) => sum + outing.inningCount, 0);
    // The pitch count of an external softball outing is optional.
    return `${pitchCount > 0 ? pitchCount : formatLoad(inningCount, 'innings')} ${describePastDate(lastDate, today)}`;
}

export function buildRosterEntries(pitchers: Pitcher[], summaries: GameSummary[], today: LocalDate): RosterEntry[] {
    const gamesByPitcher = groupGamesByPitcher(summaries);
    return pitchers.map((pitcher) => {
        const games = gamesByPitcher.get(pitcher.id) ?? [];
        return {
            pitcher,
            restStatus: getRestStatus(pitcher, games, today),
            lastGameText: describeLastGameDay(pitcher, games, today),
        };
    });
}

/** Returns the first letter of each of the first two words of `name`. */
export function getInitials(name: string): string {
    const words = name.split(' ').slice(0, 2);
    return words
        .map((word) => Array.from(word)[0])
        .join('')
        .toUpperCase();
}
