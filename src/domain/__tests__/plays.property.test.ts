import * as fc from 'fast-check';

import { actionSequenceArbitrary, applyActions, changeArbitrary, PROPERTY_OPTIONS } from '@test/actionSequences';
import { buildLiveGame } from '@test/builders';

import { finalizeGame } from '../gameLifecycle';
import { getPitchLineKey } from '../lineKeys';
import { buildLineScore } from '../lineScore';
import { buildPitchingLines } from '../summary';
import type { GameRecord } from '../types';
import { revertLastChange } from '../undo';

const recordArbitrary = actionSequenceArbitrary.map((actions) => applyActions(buildLiveGame(), actions));

function assertForAnyRecord(checkRecord: (record: GameRecord) => void) {
    fc.assert(fc.property(recordArbitrary, checkRecord), PROPERTY_OPTIONS);
}

function sumNumbers(values: unknown[]) {
    return values.filter((value) => typeof value === 'number').reduce((sum, value) => sum + value, 0);
}

describe('after any sequence of actions', () => {
    it('the count and the outs are in range', () => {
        assertForAnyRecord(({ state }) => {
            expect(`${state.balls}-${state.strikes}, ${state.outs}`).toMatch(/^[0-3]-[0-2], [0-2]$/);
        });
    });

    it('each line has as many pitches as it has Pitch rows', () => {
        assertForAnyRecord((record) => {
            const lineKeys = buildPitchingLines(record).flatMap(({ key, totals }) => Array(totals.pitchCount).fill(key));

            expect(lineKeys.sort()).toEqual(record.pitches.map(getPitchLineKey).sort());
        });
    });

    it('strikes, balls, fouls and balls in play add up to each total', () => {
        assertForAnyRecord((record) => {
            for (const { totals } of buildPitchingLines(record)) {
                expect(totals.strikeCount + totals.ballCount + totals.foulCount + totals.inPlayCount).toBe(totals.pitchCount);
            }
        });
    });

    it('the score equals the line score, live and final', () => {
        assertForAnyRecord((record) => {
            for (const { game, state } of [record, finalizeGame(record, record.game.startedAt)]) {
                const { innings } = buildLineScore(game, state);

                expect(sumNumbers(innings.map(({ home }) => home))).toBe(state.homeRuns);
                expect(sumNumbers(innings.map(({ away }) => away))).toBe(state.awayRuns);
            }
        });
    });

    it('Undo restores the exact prior state and pitches, for up to 50 further changes', () => {
        const property = fc.property(
            recordArbitrary,
            fc.array(changeArbitrary, { maxLength: 50, size: 'max' }),
            (start, changes) => {
                const priorRecords: GameRecord[] = [];
                let record = start;
                for (const change of changes) {
                    const changedRecord = applyActions(record, [change]);
                    if (changedRecord !== record) priorRecords.unshift(record);
                    record = changedRecord;
                }

                for (const prior of priorRecords) {
                    record = revertLastChange(record);
                    expect([record.state, record.pitches]).toEqual([prior.state, prior.pitches]);
                }
            },
        );
        fc.assert(property, PROPERTY_OPTIONS);
    });
});
