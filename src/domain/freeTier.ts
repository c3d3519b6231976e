import { getNamedPitcherIds } from './lineKeys';
import { assignPitcher } from './scoring';
import type { GameRecord, PitchingFor } from './types';

export const FREE_SAVED_GAME_LIMIT = 3;
const FREE_PITCHERS_PER_GAME = 1;

/** Something that the user is about to do, and that the free tier may not cover. */
export type FeatureRequest =
    | { feature: 'teamCustomization' | 'velocityHistory' }
    /** Starting a game or bullpen. `savedGameCount` includes the live ones. */
    | { feature: 'unlimitedGames'; savedGameCount: number }
    /** Naming `pitcherId` in `record`: on the mound of `pitchingFor`, or in a pitch log correction when that is null. */
    | { feature: 'multiplePitchers'; record: GameRecord; pitcherId: string | null; pitchingFor: PitchingFor | null };

export type PremiumFeature = FeatureRequest['feature'];

function exceedsPitcherLimit(record: GameRecord, pitcherId: string | null, pitchingFor: PitchingFor | null): boolean {
    if (pitcherId === null || getNamedPitcherIds(record).has(pitcherId)) return false;
    // A pitcher who is replaced before their first pitch no longer counts.
    const state = pitchingFor ? assignPitcher(record.state, pitchingFor, pitcherId) : record.state;
    return getNamedPitcherIds({ state, pitches: record.pitches }).add(pitcherId).size > FREE_PITCHERS_PER_GAME;
}

export function isFeatureLocked(request: FeatureRequest, isPremium: boolean): boolean {
    if (isPremium) return false;
    switch (request.feature) {
        case 'teamCustomization':
        case 'velocityHistory':
            return true;
        case 'unlimitedGames':
            return request.savedGameCount >= FREE_SAVED_GAME_LIMIT;
        case 'multiplePitchers':
            return exceedsPitcherLimit(request.record, request.pitcherId, request.pitchingFor);
    }
}
