import {
    buildBaseballOuting,
    buildExternalOuting,
    buildFinalOuting,
    buildLiveOuting,
    getLocalInstant,
    MONDAY,
    SATURDAY,
    SUNDAY,
    TUESDAY,
} from '@test/armCare';
import { applyScript, buildPitcher } from '@test/builders';

import { buildRosterEntries, getInitials } from '../roster';
import { summarizeGame } from '../summary';
import type { ExternalOuting, GameRecord } from '../types';

function getLastGameText(games: GameRecord[], externalOutings: ExternalOuting[] = []) {
    return buildRosterEntries([buildPitcher({ externalOutings })], games.map(summarizeGame), TUESDAY)[0].lastGameText;
}

describe('the last game of a roster entry, on Tuesday, May 12', () => {
    it.each([
        ['2026-05-12', '30 today'],
        ['2026-05-11', '30 yesterday'],
        ['2026-05-06', '30 on Wed'],
        ['2026-05-05', '30 on May 5'],
        ['2025-05-12', '30 on May 12, 2025'],
    ])('describes 30 pitches on %s as "%s"', (date, expectedText) => {
        expect(getLastGameText([buildBaseballOuting(30, date)])).toBe(expectedText);
    });

    it('ignores bullpens', () => {
        expect(getLastGameText([buildBaseballOuting(30, MONDAY, { kind: 'bullpen' })])).toBe('no games yet');
    });

    it('adds the games and external outings of that day', () => {
        expect(getLastGameText([buildBaseballOuting(30, SATURDAY)], [buildExternalOuting({ pitchCount: 12 })])).toBe('42 on Sat');
    });

    it('skips a game with an out but no pitch', () => {
        expect(getLastGameText([buildFinalOuting('out', MONDAY), buildBaseballOuting(70, SATURDAY)])).toBe('70 on Sat');
    });

    it('finds the last outing in an older game that was resumed', () => {
        const resumedGame = applyScript(buildLiveOuting('ball', SATURDAY), 'foul foul', getLocalInstant(MONDAY));

        expect(getLastGameText([buildBaseballOuting(10, SUNDAY), resumedGame])).toBe('2 yesterday');
    });

    it('gives the innings of an external softball outing with no pitch count', () => {
        expect(getLastGameText([], [buildExternalOuting({ sport: 'softball', inningCount: 7 })])).toBe('7 innings on Sat');
    });
});

describe('getInitials', () => {
    it.each([
        ['Eli', 'E'],
        ['élise de la Cruz', 'ÉD'],
        ['🔥 Theo', '🔥T'],
    ])('abbreviates %s as %s', (name, expectedInitials) => {
        expect(getInitials(name)).toBe(expectedInitials);
    });
});
