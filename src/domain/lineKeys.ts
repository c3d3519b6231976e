import { getFieldingSide, SIDES } from './sides';
import type { GameRecord, GameState, Pitch, Side } from './types';

/** Identifies whom a pitch is charged to: the named pitcher, on either side, or else the team in the field. */
export function getLineKey(pitcherId: string | null, side: Side): string {
    return pitcherId ?? `team:${side}`;
}

export function getPitchLineKey(pitch: Pitch): string {
    return getLineKey(pitch.pitcherId, getFieldingSide(pitch.half));
}

export function getActiveLineKey(state: GameState, side: Side): string {
    return getLineKey(state.activePitcherIds[side], side);
}

/** Returns null when `lineKey` is a named pitcher's. */
export function getTeamLineSide(lineKey: string): Side | null {
    return SIDES.find((side) => getLineKey(null, side) === lineKey) ?? null;
}

export function addOutsWithoutPitch(state: GameState, lineKey: string, outCount: number): GameState {
    if (outCount === 0) return state;
    const lineOutCount = (state.outsWithoutPitch[lineKey] ?? 0) + outCount;
    return { ...state, outsWithoutPitch: { ...state.outsWithoutPitch, [lineKey]: lineOutCount } };
}

/** Returns the pitchers who are on the mound or have thrown a pitch. */
export function getNamedPitcherIds({ state, pitches }: Pick<GameRecord, 'state' | 'pitches'>): Set<string> {
    const pitcherIds = [state.activePitcherIds.home, state.activePitcherIds.away, ...pitches.map((pitch) => pitch.pitcherId)];
    return new Set(pitcherIds.filter((pitcherId) => pitcherId !== null));
}
