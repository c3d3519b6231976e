import { finalizeGame } from '@/domain/gameLifecycle';
import type { Play } from '@/domain/plays';
import { buildGameReport, type GameReport } from '@/domain/report/reportModel';
import type { GameRecord, SpeedSource, SpeedUnit } from '@/domain/types';

import { applyPlays, applyScript, buildLiveGame, buildPitcher, TIMED_SPEED } from './builders';

export const ROSTER = [buildPitcher(), buildPitcher({ id: 'theo', name: 'Theo Park', throws: 'L' })];

/** Converts a local time such as `'2026-05-09T10:00'`, so that its formatted text is the same in every time zone. */
export function parseLocalTime(localTime: string) {
    return new Date(localTime).toISOString();
}

/** Saturday, May 9, 2026 at 10:00 AM, with Eli pitching for the Comets. */
export const OTTERS_AT_COMETS = {
    id: 'game',
    awayName: 'Otters',
    homeName: 'Comets',
    inningsPlanned: 2,
    startingPitcherId: 'eli',
    startedAt: parseLocalTime('2026-05-09T10:00'),
};

/**
 * Otters 1, Comets 2. Eli throws 15 pitches to 5 batters: a strikeout, a walk, two outs in play, and a strikeout in the 2nd.
 * Theo gets the last two outs on 3 pitches. The Otters' unnamed pitching throws 1.
 */
export const TWO_INNING_SCRIPT = `strike foul strike  ball ball ball ball  ball inPlay out run  inPlay out
    inPlay run run endHalf
    strike strike foul foul strike  pitcher:home:theo ball inPlay out  inPlay out`;

/** Adds one strike for each of `speedsKph`. */
export function addSpeedPitches(record: GameRecord, speedsKph: number[], speedSource: SpeedSource = 'timed') {
    const timing = speedSource === 'timed' ? TIMED_SPEED : { elapsedMs: null, distanceM: null };
    const plays = speedsKph.flatMap((speedKph): Play[] => [
        { type: 'saveSpeed', measurement: { ...timing, speedKph, speedSource } },
        { type: 'pitch', input: 'strike' },
    ]);
    return applyPlays(record, plays);
}

export function finishGame(record: GameRecord) {
    return finalizeGame(record, record.game.startedAt);
}

/** A final bullpen of Eli's, with one strike for each of `speedsKph`. */
export function buildBullpen(speedsKph: number[], startedAt = OTTERS_AT_COMETS.startedAt, speedSource: SpeedSource = 'timed') {
    return finishGame(
        addSpeedPitches(buildLiveGame('', { kind: 'bullpen', startingPitcherId: 'eli', startedAt }), speedsKph, speedSource),
    );
}

/** Eli throws 80, 82 and 120 kph tap-timed, then Theo throws a ball and 90 and 92 kph typed. */
export function buildTryout() {
    const eliTurn = addSpeedPitches(buildLiveGame('', { ...OTTERS_AT_COMETS, kind: 'bullpen' }), [80, 82, 120]);
    return finishGame(addSpeedPitches(applyScript(eliTurn, 'pitcher:home:theo ball'), [90, 92], 'manual'));
}

export function buildReport(record: GameRecord, pitchers = ROSTER, unit: SpeedUnit = 'kph') {
    const pitchersById = Object.fromEntries(pitchers.map((pitcher) => [pitcher.id, pitcher]));
    return buildGameReport(record, { pitchersById, otherSummaries: [], unit });
}

export function listReportLines({ sections }: GameReport) {
    return sections.flatMap((section) => section.lines);
}
