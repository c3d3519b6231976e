import type { ArmCareProfile, ExternalOuting } from '@/domain/types';

import { buildFinalGame, buildLiveGame, buildPitcher } from './builders';

export const SATURDAY = '2026-05-09';
export const SUNDAY = '2026-05-10';
export const MONDAY = '2026-05-11';
export const TUESDAY = '2026-05-12';
export const WEDNESDAY = '2026-05-13';
export const THURSDAY = '2026-05-14';

function buildPitcherAged12(ruleSet: ArmCareProfile['ruleSet']) {
    return buildPitcher({ armCare: { ruleSet, ageGroup: '11-12' } });
}

export const PITCH_SMART_PITCHER = buildPitcherAged12('pitchSmart');
export const LITTLE_LEAGUE_PITCHER = buildPitcherAged12('littleLeagueBaseball');
export const SOFTBALL_PITCHER = buildPitcherAged12('littleLeagueSoftball');

type GameOverrides = Parameters<typeof buildLiveGame>[1];

/** Returns the instant of `time` on `date` in the current time zone. */
export function getLocalInstant(date: string, time = '10:00') {
    return new Date(`${date}T${time}`).toISOString();
}

/** The last pitch goes to a new batter, so that every rule set charges all of them. */
export function buildPitchScript(pitchCount: number) {
    return `${'foul '.repeat(pitchCount - 1)} nextBatter inPlay`;
}

/** One pitch for the home side in each inning. */
export function buildInningScript(inningCount: number) {
    return 'inPlay endHalf endHalf '.repeat(inningCount);
}

/** A live game that the default pitcher starts at 10:00 on `date`. */
export function buildLiveOuting(script: string, date: string, overrides: GameOverrides = {}) {
    return buildLiveGame(script, { id: 'live', startingPitcherId: 'eli', startedAt: getLocalInstant(date), ...overrides });
}

export function buildFinalOuting(script: string, date: string, overrides: GameOverrides = {}) {
    return buildFinalGame(script, { startingPitcherId: 'eli', startedAt: getLocalInstant(date), ...overrides });
}

export function buildBaseballOuting(pitchCount: number, date: string, overrides: GameOverrides = {}) {
    return buildFinalOuting(buildPitchScript(pitchCount), date, overrides);
}

export function buildSoftballOuting(inningCount: number, date: string, overrides: GameOverrides = {}) {
    return buildFinalOuting(buildInningScript(inningCount), date, { sport: 'softball', ...overrides });
}

export function buildExternalOuting(overrides: Partial<ExternalOuting>): ExternalOuting {
    return { id: 'external', date: SATURDAY, sport: 'baseball', pitchCount: 0, inningCount: 0, ...overrides };
}
