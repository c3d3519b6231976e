import { formatMonth } from '@/domain/labels';
import { summarizeGame } from '@/domain/summary';
import { buildFinalGame } from '@test/builders';
import { parseLocalTime } from '@test/reports';

import { buildHistoryRows } from '../historyRows';

/** Returns the month heading and the game count of each row. */
function describeRows(localTimes: string[], columnCount: number) {
    const summaries = localTimes.map((localTime) => summarizeGame(buildFinalGame('', { startedAt: parseLocalTime(localTime) })));
    return buildHistoryRows(summaries, columnCount).map((row) => [row.month && formatMonth(row.month), row.summaries.length]);
}

it('starts a month at local midnight', () => {
    expect(describeRows(['2026-05-02T10:00', '2026-05-01T00:00', '2026-04-30T23:59'], 1)).toEqual([
        ['May 2026', 1],
        [null, 1],
        ['April 2026', 1],
    ]);
});

it('separates the same month of two years', () => {
    expect(describeRows(['2026-05-09T10:00', '2025-05-09T10:00'], 2)).toEqual([
        ['May 2026', 1],
        ['May 2025', 1],
    ]);
});

it('fills two columns within a month', () => {
    expect(describeRows(['2026-05-09T10:00', '2026-05-08T10:00', '2026-05-07T10:00'], 2)).toEqual([
        ['May 2026', 2],
        [null, 1],
    ]);
});
