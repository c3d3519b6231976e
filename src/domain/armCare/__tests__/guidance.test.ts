import {
    buildBaseballOuting,
    buildInningScript,
    buildLiveOuting,
    buildPitchScript,
    buildSoftballOuting,
    getLocalInstant,
    LITTLE_LEAGUE_PITCHER,
    MONDAY,
    PITCH_SMART_PITCHER,
    SATURDAY,
    SOFTBALL_PITCHER,
    SUNDAY,
} from '@test/armCare';

import { getMoundStatus } from '../../moundStatus';
import { summarizeGame } from '../../summary';
import type { GameRecord, Pitcher } from '../../types';
import { getOutingGuidance } from '../guidance';
import { getOutingProgress } from '../outingProgress';
import { getRestRule } from '../rules';
import { listRecentOutings } from '../workload';

function getMondayStatus(pitcher: Pitcher, record: GameRecord, otherGames: GameRecord[] = []) {
    const progress = getOutingProgress(record, pitcher.id, getLocalInstant(MONDAY, '11:00'));
    const otherOutings = listRecentOutings(pitcher, otherGames.map(summarizeGame), progress.date);
    const guidance = getOutingGuidance(getRestRule(pitcher.armCare)!, record, progress, otherOutings);
    return getMoundStatus(record, 'home', { [pitcher.id]: pitcher }, guidance);
}

describe('the strip under Pitch Smart, ages 11-12', () => {
    function getStatus(pitchCount: number, otherGames: GameRecord[] = [], pitchLimit: number | null = null) {
        const record = buildLiveOuting('foul '.repeat(pitchCount), MONDAY, { pitchLimit });
        return getMondayStatus(PITCH_SMART_PITCHER, record, otherGames);
    }

    it.each([
        [0, '85 left · stop at 20 for no rest'],
        [19, '66 left · stop at 20 for no rest'],
        [20, '65 left · stop now for no rest'],
        [21, '64 left · stop at 35 for 1 day’s rest'],
        [35, '50 left · stop now for 1 day’s rest'],
        [36, '49 left · stop at 50 for 2 days’ rest'],
        [62, '23 left · stop at 65 for 3 days’ rest'],
        [66, '19 left · 4 days of rest'],
        [85, 'Pitch limit reached · 4 days of rest'],
        [87, '2 over the limit · 4 days of rest'],
    ])('at %i pitches says "%s"', (pitchCount, expectedText) => {
        expect(getStatus(pitchCount).limitText).toBe(expectedText);
    });

    it.each([
        [60, 60],
        [100, 85],
        [null, 85],
    ])('with a game limit of %s counts down to %i', (gameLimit, expectedLimit) => {
        expect(getStatus(0, [], gameLimit).pitchLimit).toBe(expectedLimit);
    });

    it('marks each rest threshold', () => {
        expect(getStatus(0).thresholdPitchNumbers).toEqual([20, 35, 50, 65]);
    });

    it('does not advise a threshold beyond the limit of the game', () => {
        expect(getStatus(55, [], 60).limitText).toBe('5 left · 3 days of rest');
    });

    it('leaves 25 pitches in a second game after 60', () => {
        expect(getStatus(0, [buildBaseballOuting(60, MONDAY)], 85)).toMatchObject({
            limitText: '25 left · stop at 5 for 3 days’ rest',
            thresholdPitchNumbers: [5],
        });
    });

    it('is red before the first pitch of a second game when the daily max is used', () => {
        expect(getStatus(0, [buildBaseballOuting(90, MONDAY)])).toMatchObject({ pitchLimit: 0, limitLevel: 'reached' });
    });

    it('takes nothing off the daily max for a bullpen', () => {
        expect(getStatus(0, [buildBaseballOuting(30, MONDAY, { kind: 'bullpen' })]).pitchLimit).toBe(85);
    });

    it('names no threshold on a pitcher’s only rest day', () => {
        expect(getStatus(1, [buildBaseballOuting(30, SUNDAY)]).limitText).toBe('84 left · should be resting today');
    });

    it('offers no rest-free tier on a second consecutive day', () => {
        expect(getStatus(5, [buildBaseballOuting(10, SUNDAY)]).limitText).toBe('80 left · stop at 35 for 1 day’s rest');
    });

    it.each([
        [5, '80 left · should rest until Thu'],
        [50, '35 left · should rest until Thu'],
        [51, '34 left · should be resting today'],
    ])('at %i pitches promises no shorter rest than 70 on Saturday require', (pitchCount, expectedText) => {
        expect(getStatus(pitchCount, [buildBaseballOuting(70, SATURDAY)]).limitText).toBe(expectedText);
    });

    it('restarts the daily count when a suspended game resumes on another day', () => {
        expect(getMondayStatus(PITCH_SMART_PITCHER, buildLiveOuting(buildPitchScript(30), SATURDAY)).limitText).toBe(
            '85 left · stop at 50 for no rest',
        );
    });
});

describe('the strip under Little League baseball, ages 11-12', () => {
    it.each([
        [33, 'ball', '51 left · stop at 35 for 1 day’s rest'],
        [34, 'ball', '50 left · may finish this batter for 1 day’s rest'],
        [34, 'ball ball foul', '48 left · may finish this batter for 1 day’s rest'],
        [34, 'ball ball inPlay', '48 left · stop now for 1 day’s rest'],
        [34, 'ball endHalf endHalf', '50 left · stop now for 1 day’s rest'],
        [35, '', '50 left · stop now for 1 day’s rest'],
        [35, 'ball', '49 left · stop at 50 for 2 days’ rest'],
        [84, 'ball', 'Pitch limit reached · may finish this batter'],
        [84, 'ball ball', '1 over the limit · may finish this batter'],
        [84, 'ball inPlay', '1 over the limit · 4 days of rest'],
        [85, 'ball', '1 over the limit · 4 days of rest'],
    ])('after %i pitches and "%s" to the next batter says "%s"', (pitchCount, script, expectedText) => {
        const record = buildLiveOuting(`${buildPitchScript(pitchCount)} ${script}`, MONDAY);

        expect(getMondayStatus(LITTLE_LEAGUE_PITCHER, record).limitText).toBe(expectedText);
    });
});

describe('the strip under Little League softball', () => {
    function getStatus(script: string, otherGames: GameRecord[] = []) {
        return getMondayStatus(SOFTBALL_PITCHER, buildLiveOuting(script, MONDAY, { sport: 'softball' }), otherGames);
    }

    it('counts one pitch as an inning', () => {
        expect(getStatus('ball').limitText).toBe('1 of 12 innings today · stop after 6 for no rest');
    });

    it('adds the innings of an earlier game that day', () => {
        expect(getStatus('ball', [buildSoftballOuting(6, MONDAY)]).limitText).toBe('7 of 12 innings today · 1 day of rest');
    });

    it.each([
        ['normal', 'after the 10th', buildInningScript(4)],
        ['warning', 'during the 11th', `${buildInningScript(4)} ball`],
        ['warning', 'during the 12th', `${buildInningScript(5)} ball`],
        ['reached', 'after the 12th', buildInningScript(6)],
        ['reached', 'during the 13th', `${buildInningScript(6)} ball`],
    ])('has the level %s %s inning of the day', (expectedLevel, _description, script) => {
        expect(getStatus(script, [buildSoftballOuting(6, MONDAY)]).limitLevel).toBe(expectedLevel);
    });

    it('says to rest on the day after 7 innings', () => {
        expect(getStatus('ball', [buildSoftballOuting(7, SUNDAY)]).limitText).toBe('should rest until Tue');
    });
});
