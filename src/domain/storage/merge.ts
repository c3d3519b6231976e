import { MAX_RADAR_ENTRIES } from '../limits';
import type { IsoDateTime, Pitcher, RadarEntry } from '../types';

/** Returns true when `incoming` should replace `current`, or be added because there is none. */
export function isNewer(incoming: { updatedAt: IsoDateTime }, current: { updatedAt: IsoDateTime } | undefined): boolean {
    return current === undefined || incoming.updatedAt > current.updatedAt;
}

/** Returns `at`, or 1 ms after `updatedAt` if the clock is behind it, so that an edit is always newer than its original. */
export function getNextUpdatedAt(updatedAt: IsoDateTime, at: IsoDateTime): IsoDateTime {
    return at > updatedAt ? at : new Date(Date.parse(updatedAt) + 1).toISOString();
}

/** Takes the copy that was updated later, with the external outings of both, because a lost outing shortens a rest. */
function mergePitchers(current: Pitcher, incoming: Pitcher): Pitcher {
    const [newer, older] = isNewer(incoming, current) ? [incoming, current] : [current, incoming];
    const missingOutings = older.externalOutings.filter(({ id }) => !newer.externalOutings.some((outing) => outing.id === id));
    return missingOutings.length === 0 ? newer : { ...newer, externalOutings: [...newer.externalOutings, ...missingOutings] };
}

/** Merges by id. Returns `current` itself when nothing changes. */
export function mergeRosters(current: Pitcher[], incoming: Pitcher[]): Pitcher[] {
    const pitchersById = new Map(current.map((pitcher) => [pitcher.id, pitcher]));
    for (const pitcher of incoming) {
        pitchersById.set(pitcher.id, mergePitchers(pitchersById.get(pitcher.id) ?? pitcher, pitcher));
    }
    const merged = [...pitchersById.values()];
    return merged.every((pitcher, index) => pitcher === current[index]) ? current : merged;
}

/** Merges by id, oldest first, adding only up to `MAX_RADAR_ENTRIES`. Returns `current` itself when nothing is added. */
export function mergeRadarSessions(current: RadarEntry[], incoming: RadarEntry[]): RadarEntry[] {
    const entriesById = new Map(current.map((entry) => [entry.id, entry]));
    for (const entry of incoming) {
        if (!entriesById.has(entry.id) && entriesById.size < MAX_RADAR_ENTRIES) entriesById.set(entry.id, entry);
    }
    if (entriesById.size === current.length) return current;
    return [...entriesById.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
