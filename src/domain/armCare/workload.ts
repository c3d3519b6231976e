import { addLocalDays, getDayStart, getLocalDate } from '../localDates';
import type { Outing } from '../outings';
import { findPitcherLine, type GameSummary } from '../summary';
import type { ExternalOuting, Game, GameKind, LocalDate, Pitcher, Sport } from '../types';
import type { RestRule } from './rules';

export interface DatedOuting extends Outing {
    date: LocalDate;
    sport: Sport;
    source: GameKind | 'external';
}

/** One day's game pitching, in the unit of a rule. */
export interface DailyLoad {
    date: LocalDate;
    thrownCount: number;
    /** The count that rest is charged by. It is below `thrownCount` only under the finish-the-batter rule. */
    chargedCount: number;
}

// The longest rest is 5 days, so no earlier outing affects eligibility.
const LOOKBACK_DAYS = 6;

export function createDatedOuting(outing: Outing, game: Game): DatedOuting {
    return { ...outing, date: getLocalDate(outing.startedAt), sport: game.sport, source: game.kind };
}

function convertExternalOuting({ date, sport, pitchCount, inningCount }: ExternalOuting): DatedOuting {
    const startedAt = getDayStart(date);
    return { startedAt, pitchCount, lastBatterPitchNumber: pitchCount, inningCount, date, sport, source: 'external' };
}

/** Returns the outings of `pitcher` in the seven days that end with `lastDate`: games, bullpens and external outings. */
export function listRecentOutings(pitcher: Pitcher, summaries: GameSummary[], lastDate: LocalDate): DatedOuting[] {
    const windowStart = getDayStart(addLocalDays(lastDate, -LOOKBACK_DAYS));
    const windowEnd = getDayStart(addLocalDays(lastDate, 1));
    const isInWindow = ({ startedAt }: Outing): boolean => startedAt >= windowStart && startedAt < windowEnd;

    const outings = pitcher.externalOutings.map(convertExternalOuting).filter(isInWindow);
    for (const summary of summaries) {
        for (const outing of findPitcherLine(summary, pitcher.id)?.outings ?? []) {
            if (isInWindow(outing)) outings.push(createDatedOuting(outing, summary.game));
        }
    }
    return outings;
}

/** Sums the outings that count under `rule` by day, oldest first. Bullpens and the other sport do not count. */
export function computeDailyLoads(rule: RestRule, outings: DatedOuting[]): DailyLoad[] {
    const countedOutings = outings
        .filter((outing) => outing.source !== 'bullpen' && outing.sport === rule.sport)
        .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));

    const loadsByDate = new Map<LocalDate, DailyLoad>();
    for (const { date, pitchCount, inningCount, lastBatterPitchNumber } of countedOutings) {
        const earlierCount = loadsByDate.get(date)?.thrownCount ?? 0;
        const outingCount = rule.unit === 'pitches' ? pitchCount : inningCount;
        loadsByDate.set(date, {
            date,
            thrownCount: earlierCount + outingCount,
            chargedCount: earlierCount + (rule.canFinishBatter ? lastBatterPitchNumber : outingCount),
        });
    }
    return [...loadsByDate.values()];
}

export function hasLoadOnPreviousDay(loads: DailyLoad[], date: LocalDate): boolean {
    const previousDate = addLocalDays(date, -1);
    return loads.some((load) => load.date === previousDate);
}

export function sumPitchCounts(outings: Outing[]): number {
    return outings.reduce((sum, outing) => sum + outing.pitchCount, 0);
}
