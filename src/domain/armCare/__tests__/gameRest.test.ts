import {
    buildBaseballOuting,
    buildFinalOuting,
    buildPitchScript,
    buildSoftballOuting,
    LITTLE_LEAGUE_PITCHER,
    MONDAY,
    PITCH_SMART_PITCHER,
    SATURDAY,
    SOFTBALL_PITCHER,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
} from '@test/armCare';

import { summarizeGame } from '../../summary';
import type { GameRecord } from '../../types';
import { getGameRest, isRestDependentOnGame } from '../eligibility';
import { describeGameRest } from '../restLabels';

describe('the rest in a report', () => {
    function describeRest([game, ...otherGames]: GameRecord[], pitcher = PITCH_SMART_PITCHER) {
        const rest = getGameRest(pitcher, summarizeGame(game), otherGames.map(summarizeGame));
        return rest && describeGameRest(rest);
    }

    it.each([
        [20, 'Can pitch Tue, May 12'],
        [21, 'Can pitch Wed, May 13'],
        [50, 'Can pitch Thu, May 14'],
    ])('after %i pitches on Monday is "%s"', (pitchCount, expectedText) => {
        expect(describeRest([buildBaseballOuting(pitchCount, MONDAY)])).toBe(expectedText);
    });

    it('includes the other game of a doubleheader', () => {
        expect(describeRest([buildBaseballOuting(10, MONDAY), buildBaseballOuting(30, MONDAY)])).toBe('Can pitch Thu, May 14');
    });

    it('includes the unfinished rest of an earlier game', () => {
        expect(describeRest([buildBaseballOuting(5, MONDAY), buildBaseballOuting(70, SATURDAY)])).toBe('Can pitch Thu, May 14');
    });

    it('gives the charged count where it differs from the thrown one', () => {
        const game = buildFinalOuting(`${buildPitchScript(34)} ${'foul '.repeat(6)}`, MONDAY);

        expect(describeRest([game], LITTLE_LEAGUE_PITCHER)).toBe('Can pitch Wed, May 13 (35 charged)');
    });

    it.each([
        [6, 'No rest needed'],
        [7, 'Can pitch Wed, May 13'],
    ])('after %i softball innings on Monday is "%s"', (inningCount, expectedText) => {
        expect(describeRest([buildSoftballOuting(inningCount, MONDAY)], SOFTBALL_PITCHER)).toBe(expectedText);
    });

    it.each([{ kind: 'bullpen' }, { sport: 'softball' }] as const)('is absent under Pitch Smart for %j', (overrides) => {
        expect(describeRest([buildBaseballOuting(50, MONDAY, overrides)])).toBeNull();
    });
});

describe('isRestDependentOnGame', () => {
    function isDependent([game, ...otherGames]: GameRecord[], today: string, pitcher = PITCH_SMART_PITCHER) {
        return isRestDependentOnGame(pitcher, summarizeGame(game), otherGames.map(summarizeGame), today);
    }

    it('is true on the last rest day', () => {
        expect(isDependent([buildBaseballOuting(50, MONDAY)], WEDNESDAY)).toBe(true);
    });

    it('is false from the eligible date', () => {
        expect(isDependent([buildBaseballOuting(50, MONDAY)], THURSDAY)).toBe(false);
    });

    it('is true for the first of two consecutive days that bar a third', () => {
        expect(isDependent([buildBaseballOuting(10, MONDAY), buildBaseballOuting(10, TUESDAY)], WEDNESDAY)).toBe(true);
    });

    it('is true for a short outing yesterday, which counts toward consecutive days', () => {
        expect(isDependent([buildBaseballOuting(10, MONDAY)], TUESDAY)).toBe(true);
    });

    it('is false when the current rest comes from another game', () => {
        expect(isDependent([buildBaseballOuting(30, SATURDAY), buildBaseballOuting(50, MONDAY)], WEDNESDAY)).toBe(false);
    });

    it('is false for a bullpen', () => {
        expect(isDependent([buildBaseballOuting(50, MONDAY, { kind: 'bullpen' })], MONDAY)).toBe(false);
    });

    it('is false for 6 softball innings yesterday', () => {
        expect(isDependent([buildSoftballOuting(6, MONDAY)], TUESDAY, SOFTBALL_PITCHER)).toBe(false);
    });

    it('is true for one of two softball games that made 7 innings yesterday', () => {
        expect(isDependent([buildSoftballOuting(3, MONDAY), buildSoftballOuting(4, MONDAY)], TUESDAY, SOFTBALL_PITCHER)).toBe(true);
    });
});
