import { getInitialDistanceM, SPORT_DISTANCES_M } from '@/domain/distance';
import { isFeatureLocked } from '@/domain/freeTier';
import { DEFAULT_INNINGS, DEFAULT_TEAM_NAMES } from '@/domain/gameLifecycle';
import type { GameKind, GameSetup, Sport } from '@/domain/types';
import { DEFAULT_TEAM_COLORS } from '@/styles/teamColors';

import { selectIsPremium } from '../entitlement/entitlementSlice';
import { selectPitcher } from '../pitchers/pitchersSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../store';
import { selectLatestGame } from './gameSelectors';

const DEFAULT_TEAMS = {
    homeName: DEFAULT_TEAM_NAMES.home,
    awayName: DEFAULT_TEAM_NAMES.away,
    homeColor: DEFAULT_TEAM_COLORS.home,
    awayColor: DEFAULT_TEAM_COLORS.away,
};

export function getDefaultSetup(kind: GameKind, sport: Sport): GameSetup {
    return {
        kind,
        sport,
        inningsPlanned: DEFAULT_INNINGS[sport],
        ...DEFAULT_TEAMS,
        pitchLimit: null,
        isPitchLimitAutomatic: false,
        distanceM: SPORT_DISTANCES_M[sport],
        startingPitcherId: null,
        pitchingFor: 'home',
    };
}

/** Returns the setup of the last game of `kind` and `sport`, else the defaults. Without `sport`, the last one played applies. */
export function selectInitialSetup(state: RootState, kind: GameKind, sport?: Sport): GameSetup {
    const setup: GameSetup = selectLatestGame(state, kind, sport) ?? getDefaultSetup(kind, sport ?? 'baseball');
    return {
        ...setup,
        ...(isFeatureLocked({ feature: 'teamCustomization' }, selectIsPremium(state)) && DEFAULT_TEAMS),
        startingPitcherId: selectPitcher(state, setup.startingPitcherId)?.id ?? null,
        distanceM: getInitialDistanceM(selectSettings(state), `${kind}:${setup.sport}`),
    };
}
