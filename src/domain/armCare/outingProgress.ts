import { getLocalDate } from '../localDates';
import { MAX_OUTING_GAP_MS, splitIntoOutings, type Outing } from '../outings';
import type { GameRecord, IsoDateTime, LocalDate, Pitch } from '../types';
import { createDatedOuting, type DatedOuting } from './workload';

/** One pitcher's work in a live game, seen from a moment in time. */
export interface OutingProgress {
    /** The day that the next pitch is charged to. */
    date: LocalDate;
    /** The outing that the next pitch continues, or null when that pitch starts one. */
    currentOuting: Outing | null;
    /** The outings of this game before a suspension. */
    earlierOutings: DatedOuting[];
    lastPitch: Pitch | null;
}

export function getOutingProgress(record: GameRecord, pitcherId: string, now: IsoDateTime): OutingProgress {
    const pitches = record.pitches.filter((pitch) => pitch.pitcherId === pitcherId);
    const outings = splitIntoOutings(pitches).map((outing) => createDatedOuting(outing, record.game));
    const lastPitch = pitches.at(-1) ?? null;
    const isContinuing = lastPitch !== null && Date.parse(now) - Date.parse(lastPitch.at) <= MAX_OUTING_GAP_MS;
    const currentOuting = isContinuing ? (outings.pop() ?? null) : null;
    return { date: currentOuting?.date ?? getLocalDate(now), currentOuting, earlierOutings: outings, lastPitch };
}
