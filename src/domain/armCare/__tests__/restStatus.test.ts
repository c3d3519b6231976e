import {
    buildBaseballOuting,
    buildExternalOuting,
    buildFinalOuting,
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
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
} from '@test/armCare';
import { applyScript, buildPitcher } from '@test/builders';

import { summarizeGame } from '../../summary';
import type { GameRecord } from '../../types';
import { getRestStatus, getRestStatusForGame } from '../eligibility';
import { explainRestStatus, formatReadiness } from '../restLabels';

function getStatus(games: GameRecord[], today: string, pitcher = PITCH_SMART_PITCHER) {
    return getRestStatus(pitcher, games.map(summarizeGame), today)!;
}

function explainStatus(games: GameRecord[], today: string, pitcher = PITCH_SMART_PITCHER) {
    return explainRestStatus(getStatus(games, today, pitcher), today);
}

describe('Pitch Smart', () => {
    it.each([
        [MONDAY, 'Ready Thu'],
        [WEDNESDAY, 'Ready Thu'],
        [THURSDAY, 'Ready'],
    ])('after 50 pitches on Monday, the status on %s is "%s"', (today, expectedText) => {
        expect(formatReadiness(getStatus([buildBaseballOuting(50, MONDAY)], today))).toBe(expectedText);
    });

    it.each([
        [MONDAY, 'Ready Tue'],
        [TUESDAY, 'Ready'],
    ])('after 20 pitches on Monday, the status on %s is "%s"', (today, expectedText) => {
        expect(formatReadiness(getStatus([buildBaseballOuting(20, MONDAY)], today))).toBe(expectedText);
    });

    it('adds up the games of one day', () => {
        const games = [buildBaseballOuting(20, MONDAY), buildBaseballOuting(16, MONDAY)];

        expect(explainStatus(games, TUESDAY)).toBe('36 pitches yesterday: 2 days’ rest. Can pitch Thu, May 14.');
    });

    it('keeps a long rest when a short outing follows it', () => {
        const games = [buildBaseballOuting(5, MONDAY), buildBaseballOuting(70, SATURDAY)];

        expect(explainStatus(games, TUESDAY)).toBe('70 pitches on Sat: 4 days’ rest. Can pitch Thu, May 14.');
    });

    it('holds the longest rest through its fifth day', () => {
        const pitcher = buildPitcher({ armCare: { ruleSet: 'pitchSmart', ageGroup: '19-22' } });

        expect(formatReadiness(getStatus([buildBaseballOuting(106, SATURDAY)], THURSDAY, pitcher))).toBe('Ready Fri');
    });

    it('charges all 40 pitches for 34 and then a six-pitch batter', () => {
        const game = buildFinalOuting(`${buildPitchScript(34)} ${'foul '.repeat(5)} inPlay`, MONDAY);

        expect(getStatus([game], MONDAY).period).toMatchObject({ thrownCount: 40, chargedCount: 40, restDays: 2 });
    });
});

describe.each([
    ['Pitch Smart', PITCH_SMART_PITCHER],
    ['Little League baseball', LITTLE_LEAGUE_PITCHER],
])('repeat outings under %s', (_ruleSet, pitcher) => {
    it('gives Thursday after 10 pitches on Monday and 10 on Tuesday', () => {
        expect(explainStatus([buildBaseballOuting(10, TUESDAY), buildBaseballOuting(10, MONDAY)], WEDNESDAY, pitcher)).toBe(
            '10 pitches yesterday made two days in a row, and a third is not allowed. Can pitch Thu, May 14.',
        );
    });

    it('allows Thursday after Monday and Wednesday', () => {
        const games = [buildBaseballOuting(10, WEDNESDAY), buildBaseballOuting(10, MONDAY)];

        expect(explainStatus(games, THURSDAY, pitcher)).toBe('10 pitches yesterday: no rest needed. Can pitch today.');
    });

    it('allows no second game in a day', () => {
        expect(explainStatus([buildBaseballOuting(1, MONDAY)], MONDAY, pitcher)).toBe(
            '1 pitch today, and a second game in a day is not allowed. Can pitch Tue, May 12.',
        );
    });
});

describe('Little League baseball', () => {
    it('charges 35 of 40 pitches for 34 and then a six-pitch batter', () => {
        const game = buildFinalOuting(`${buildPitchScript(34)} ${'foul '.repeat(5)} inPlay`, MONDAY);

        expect(explainStatus([game], MONDAY, LITTLE_LEAGUE_PITCHER)).toBe(
            '40 pitches (35 charged) today: 1 day’s rest. Can pitch Wed, May 13.',
        );
    });

    it('needs 2 days for 35 pitches and one to a new batter', () => {
        const game = buildFinalOuting(`${buildPitchScript(35)} ball`, MONDAY);

        expect(getStatus([game], MONDAY, LITTLE_LEAGUE_PITCHER).period).toMatchObject({ chargedCount: 36, restDays: 2 });
    });
});

describe('Little League softball', () => {
    it('needs 1 day for 6 innings and one pitch in a seventh', () => {
        const game = buildFinalOuting(`${buildInningScript(6)} ball`, MONDAY, { sport: 'softball' });

        expect(explainStatus([game], TUESDAY, SOFTBALL_PITCHER)).toBe('7 innings yesterday: 1 day’s rest. Can pitch Wed, May 13.');
    });

    it.each([
        [6, '6 innings today: no rest needed. Can pitch 6 more today.'],
        [7, '7 innings today: 1 day’s rest. Can pitch 5 more today, then not until Mon, May 11.'],
        [11, '11 innings today: 1 day’s rest. Can pitch 1 more today, then not until Mon, May 11.'],
        [12, '12 innings today: 1 day’s rest. Can pitch Mon, May 11.'],
    ])('after %i innings, allows only what is left of 12 that day', (inningCount, expectedText) => {
        expect(explainStatus([buildSoftballOuting(inningCount, SATURDAY)], SATURDAY, SOFTBALL_PITCHER)).toBe(expectedText);
    });

    it('stays resting after pitching on the rest day', () => {
        const games = [buildSoftballOuting(1, SUNDAY), buildSoftballOuting(7, SATURDAY)];

        expect(formatReadiness(getStatus(games, SUNDAY, SOFTBALL_PITCHER))).toBe('Ready Mon');
    });

    it('allows a third consecutive day', () => {
        const games = [buildSoftballOuting(6, SUNDAY), buildSoftballOuting(6, SATURDAY)];

        expect(getStatus(games, MONDAY, SOFTBALL_PITCHER).isReady).toBe(true);
    });

    it('counts an inning once when a score edit returns to it', () => {
        const game = buildLiveOuting('ball endHalf endHalf ball', MONDAY, { sport: 'softball' });
        const editedGame = applyScript({ ...game, state: { ...game.state, inning: 1 } }, 'ball endHalf endHalf ball');

        expect(getStatus([editedGame], MONDAY, SOFTBALL_PITCHER).period?.thrownCount).toBe(2);
    });
});

describe('the pitches that count', () => {
    it('has no status for a pitcher with no age group', () => {
        expect(getStatus([buildBaseballOuting(85, MONDAY)], MONDAY, buildPitcher())).toBeNull();
    });

    it('counts a live game', () => {
        expect(getStatus([buildLiveOuting(buildPitchScript(50), MONDAY)], MONDAY).period?.eligibleDate).toBe(THURSDAY);
    });

    it('adds an external outing to a game of the same day', () => {
        const pitcher = { ...PITCH_SMART_PITCHER, externalOutings: [buildExternalOuting({ date: MONDAY, pitchCount: 30 })] };

        expect(getStatus([buildBaseballOuting(6, MONDAY)], MONDAY, pitcher).period?.eligibleDate).toBe(THURSDAY);
    });

    it.each([
        ['a bullpen', { kind: 'bullpen' }],
        ['a softball game', { sport: 'softball' }],
        ['the game of another pitcher', { startingPitcherId: 'theo' }],
    ] as const)('ignores %s', (_description, overrides) => {
        expect(explainStatus([buildBaseballOuting(85, MONDAY, overrides)], MONDAY)).toBe(
            'No baseball games in the last 7 days. Can pitch today.',
        );
    });

    it('ignores a baseball game under softball rules', () => {
        expect(getStatus([buildFinalOuting(buildInningScript(12), MONDAY)], MONDAY, SOFTBALL_PITCHER).period).toBeNull();
    });
});

describe('the date of an outing', () => {
    function continueGame(script: string, sundayTime: string) {
        const game = buildLiveOuting(script, SATURDAY, { startedAt: getLocalInstant(SATURDAY, '23:00') });
        return applyScript(game, buildPitchScript(15), getLocalInstant(SUNDAY, sundayTime));
    }

    it('is that of the first pitch, not of the start of the game', () => {
        expect(getStatus([continueGame('', '00:10')], SUNDAY).period?.date).toBe(SUNDAY);
    });

    it.each(['00:10', '05:00:00.000'])('stays Saturday when pitches at 23:00 continue at %s', (sundayTime) => {
        const game = continueGame(buildPitchScript(15), sundayTime);

        expect(getStatus([game], SUNDAY).period).toMatchObject({ date: SATURDAY, thrownCount: 30, eligibleDate: MONDAY });
    });

    it('starts another outing after a gap of more than 6 hours', () => {
        const game = continueGame(buildPitchScript(15), '05:00:00.001');

        expect(getStatus([game], SUNDAY).period).toMatchObject({ date: SUNDAY, thrownCount: 15, eligibleDate: TUESDAY });
    });
});

describe('getRestStatusForGame', () => {
    const context = { sport: 'baseball', record: buildLiveOuting(buildPitchScript(60), SATURDAY) } as const;

    it('does not warn about the outing in progress', () => {
        expect(getRestStatusForGame(PITCH_SMART_PITCHER, context, [], getLocalInstant(SATURDAY, '11:00'))?.isReady).toBe(true);
    });

    it('warns when a suspended game resumes the next day', () => {
        expect(getRestStatusForGame(PITCH_SMART_PITCHER, context, [], getLocalInstant(SUNDAY))?.isReady).toBe(false);
    });

    it('warns about a second game after 60 pitches that morning', () => {
        const summaries = [summarizeGame(context.record)];
        const now = getLocalInstant(SATURDAY, '14:00');

        expect(getRestStatusForGame(PITCH_SMART_PITCHER, { sport: 'baseball' }, summaries, now)?.isReady).toBe(false);
    });
});
