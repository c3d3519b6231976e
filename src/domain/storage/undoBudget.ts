import type { GameRecord } from '../types';

/** What a full pitch log leaves of the 2 MB that Android can read from one row. A real game uses about a third of it. */
const MAX_UNDO_BYTES = 120_000;

/** Drops the oldest snapshots over `MAX_UNDO_BYTES`. Each holds a line score, which the pitch limit does not bound. */
export function trimUndoSnapshots(record: GameRecord): GameRecord {
    let { undoSnapshots } = record;
    while (JSON.stringify(undoSnapshots).length > MAX_UNDO_BYTES) undoSnapshots = undoSnapshots.slice(1);
    return { ...record, undoSnapshots };
}
