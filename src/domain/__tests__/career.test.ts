import * as fc from 'fast-check';

import { actionSequenceArbitrary, applyActions, PITCHER_IDS, PROPERTY_OPTIONS } from '@test/actionSequences';
import { applyPlays, applyScript, buildFinalGame, buildLiveGame, TIMED_SPEED } from '@test/builders';
import { buildBullpen, buildReport, finishGame, listReportLines, OTTERS_AT_COMETS, TWO_INNING_SCRIPT } from '@test/reports';

import { buildCareer } from '../career';
import { compareNewestFirst, summarizeGame } from '../summary';
import { EMPTY_TOTALS, type PitchTotals } from '../totals';
import type { GameRecord } from '../types';

function computeCareer(records: GameRecord[], pitcherId = 'eli') {
    return buildCareer(pitcherId, records.map(summarizeGame).sort(compareNewestFirst));
}

function sumReportLines(records: GameRecord[], pitcherId: string) {
    const lines = records.flatMap((record) => listReportLines(buildReport(record))).filter((line) => line.pitcherId === pitcherId);
    const fields = Object.keys(EMPTY_TOTALS) as (keyof PitchTotals)[];
    const sums = fields.map((field) => [field, lines.reduce((sum, { totals }) => sum + totals[field], 0)]);
    return { ...Object.fromEntries(sums), appearanceCount: lines.length };
}

it('totals games and bullpens separately', () => {
    expect(computeCareer([buildFinalGame(TWO_INNING_SCRIPT, OTTERS_AT_COMETS), buildBullpen([80, 82])]).totals).toMatchObject({
        game: { appearanceCount: 1, pitchCount: 15, strikeCount: 5 },
        bullpen: { appearanceCount: 1, pitchCount: 2, strikeCount: 2 },
        all: { appearanceCount: 2, pitchCount: 17, strikeCount: 7 },
    });
});

it('has no outing for a starter who was replaced before a pitch', () => {
    expect(computeCareer([buildFinalGame('pitcher:home:theo ball', OTTERS_AT_COMETS)]).appearances).toEqual([]);
});

it('takes the latest speed from the newest outing that has one', () => {
    const records = [
        buildBullpen([95], '2026-05-01T15:00:00.000Z'),
        buildBullpen([90, 85], '2026-05-02T15:00:00.000Z', 'manual'),
        buildFinalGame('ball', OTTERS_AT_COMETS),
    ];

    expect(computeCareer(records).speed?.latest).toEqual({ speedKph: 85, isEstimate: false });
});

it('orders a relief outing after the warm-up that started during its game', () => {
    const game = buildLiveGame('ball pitcher:home:eli', { startedAt: '2026-05-09T15:00:00.000Z' });
    const warmUp = buildBullpen([70], '2026-05-09T16:00:00.000Z');
    const relief = applyScript(
        applyPlays(game, [{ type: 'saveSpeed', measurement: TIMED_SPEED }]),
        'strike',
        '2026-05-09T16:20:00.000Z',
    );

    expect(computeCareer([warmUp, relief]).speed?.latest.speedKph).toBe(132.8);
});

describe('for any games and bullpens', () => {
    const recordArbitrary = fc
        .tuple(fc.constantFrom('game', 'bullpen'), fc.constantFrom(...PITCHER_IDS), actionSequenceArbitrary)
        .map(([kind, startingPitcherId, actions]) =>
            finishGame(applyActions(buildLiveGame('', { kind, startingPitcherId }), actions)),
        );

    function assertProperty(checkCareer: (records: GameRecord[], pitcherId: string) => void) {
        fc.assert(
            fc.property(fc.array(recordArbitrary, { maxLength: 5 }), fc.constantFrom(...PITCHER_IDS), checkCareer),
            PROPERTY_OPTIONS,
        );
    }

    it('career totals equal the sum of the Reports', () => {
        assertProperty((records, pitcherId) => {
            const games = records.filter(({ game }) => game.kind === 'game');
            const bullpens = records.filter(({ game }) => game.kind === 'bullpen');

            expect(computeCareer(records, pitcherId).totals).toEqual({
                all: sumReportLines(records, pitcherId),
                game: sumReportLines(games, pitcherId),
                bullpen: sumReportLines(bullpens, pitcherId),
            });
        });
    });

    it('the career counts each Pitch row and each speed once', () => {
        assertProperty((records, pitcherId) => {
            const pitches = records.flatMap((record) => record.pitches).filter((pitch) => pitch.pitcherId === pitcherId);
            const { totals, speed } = computeCareer(records, pitcherId);

            expect(totals.all.pitchCount).toBe(pitches.length);
            expect(speed?.speedCount ?? 0).toBe(pitches.filter(({ speedKph }) => speedKph !== null).length);
        });
    });
});
