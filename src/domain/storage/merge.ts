import { MAX_RADAR_ENTRIES } from '../limits';
import type { IsoDateTime, Pitcher, RadarEntry } from '../types';

/** Returns true when `incoming` should replace `current`, or be added because there is none. */
export function isNewer(incoming: { updatedAt: IsoDateTime }, current: { updatedAt: IsoDateTime } | undefined): boolean {
    return current === undefined || incoming.updatedAt > current.updatedAt;
}

/** Merges by id. The copy of a pitcher that was updated later is kept. */
export function mergeRosters(current: Pitcher[], incoming: Pitcher[]): Pitcher[] {
    const pitchersById = new Map(current.map((pitcher) => [pitcher.id, pitcher]));
    for (const pitcher of incoming) {
        if (isNewer(pitcher, pitchersById.get(pitcher.id))) pitchersById.set(pitcher.id, pitcher);
    }
    return [...pitchersById.values()];
}

/** Merges by id, oldest first. Entries of `incoming` are added only up to `MAX_RADAR_ENTRIES`. */
export function mergeRadarSessions(current: RadarEntry[], incoming: RadarEntry[]): RadarEntry[] {
    const entriesById = new Map(current.map((entry) => [entry.id, entry]));
    for (const entry of incoming) {
        if (!entriesById.has(entry.id) && entriesById.size < MAX_RADAR_ENTRIES) entriesById.set(entry.id, entry);
    }
    return [...entriesById.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
