import { startOfMonth } from 'date-fns/startOfMonth';

import type { GameSummary } from '@/domain/summary';
import type { IsoDateTime } from '@/domain/types';

export interface HistoryRow {
    key: string;
    /** The start of the month on that month's first row, and null on its other rows. */
    month: IsoDateTime | null;
    summaries: GameSummary[];
}

/** `summaries` must be sorted newest first. Each month starts a new row. */
export function buildHistoryRows(summaries: GameSummary[], columnCount: number): HistoryRow[] {
    const rows: HistoryRow[] = [];
    let monthStart: IsoDateTime | null = null;
    for (const summary of summaries) {
        const { id, startedAt } = summary.game;
        const lastRow = rows.at(-1);
        if (monthStart === null || startedAt < monthStart) {
            monthStart = startOfMonth(startedAt).toISOString();
            rows.push({ key: id, month: monthStart, summaries: [summary] });
        } else if (lastRow && lastRow.summaries.length < columnCount) {
            lastRow.summaries.push(summary);
        } else {
            rows.push({ key: id, month: null, summaries: [summary] });
        }
    }
    return rows;
}
