import { applyScript, buildFinalGame, buildLiveGame, START_TIME } from '@test/builders';
import { addSpeedPitches } from '@test/reports';

import { applyCorrection, type Correction } from '../corrections';
import { getMissedPitchTargets } from '../missedPitch';
import { buildPitchingLines } from '../summary';
import type { GameRecord } from '../types';
import { revertLastChange } from '../undo';

const ELI_STARTS = { startingPitcherId: 'eli' };
const DAYS_LATER = '2026-05-12T15:00:00.000Z';

function correctLog(record: GameRecord, correction: Correction) {
    return applyCorrection(record, correction, { newPitchId: 'missed', at: DAYS_LATER });
}

function addMissedFoul(record: GameRecord, lineKey = 'eli') {
    return correctLog(record, { type: 'insertPitch', result: 'foul', ...getMissedPitchTargets(record).get(lineKey)! });
}

function deletePitch(record: GameRecord, index: number) {
    return correctLog(record, { type: 'deletePitch', pitchId: record.pitches.at(index)!.id });
}

function clearSpeed(record: GameRecord, index: number) {
    return correctLog(record, { type: 'clearSpeed', pitchId: record.pitches.at(index)!.id });
}

function moveToTheo(record: GameRecord, firstIndex: number, lastIndex: number) {
    const [firstPitchId, lastPitchId] = [record.pitches.at(firstIndex)!.id, record.pitches.at(lastIndex)!.id];
    return correctLog(record, { type: 'reassignPitches', firstPitchId, lastPitchId, pitcherId: 'theo' });
}

function getTotalsByLine(record: GameRecord) {
    return Object.fromEntries(buildPitchingLines(record).map(({ key, totals }) => [key, totals]));
}

function listPitcherIds({ pitches }: GameRecord) {
    return pitches.map(({ pitcherId }) => pitcherId);
}

describe.each<[string, (record: GameRecord) => GameRecord]>([
    ['adding a pitch', addMissedFoul],
    ['deleting a pitch', (record) => deletePitch(record, 0)],
    ['removing a speed', (record) => clearSpeed(record, -1)],
    ['moving pitches', (record) => moveToTheo(record, 1, -1)],
])('%s', (_name, applyChange) => {
    const record = addSpeedPitches(buildLiveGame('inPlay out run ball ball', ELI_STARTS), [90]);

    it('keeps the score, the outs and the count', () => {
        expect(applyChange(record).state).toMatchObject({ awayRuns: 1, homeRuns: 0, inning: 1, outs: 1, balls: 2, strikes: 1 });
    });

    it('is reversed by one Undo', () => {
        expect(revertLastChange(applyChange(record))).toEqual(record);
    });
});

describe('a missed pitch', () => {
    it('goes after the chosen pitch, in its inning, and renumbers the later ones', () => {
        const record = buildLiveGame('ball endHalf endHalf strike', ELI_STARTS);
        const position = { afterPitchId: record.pitches[0].id };

        expect(correctLog(record, { type: 'insertPitch', result: 'foul', pitcherId: 'eli', position }).pitches).toMatchObject([
            { seq: 1, result: 'ball', inning: 1 },
            { seq: 2, result: 'foul', inning: 1 },
            { seq: 3, result: 'strike', inning: 2 },
        ]);
    });

    it('is dated by the game, not by the correction', () => {
        expect(addMissedFoul(buildFinalGame('ball', ELI_STARTS)).pitches[1].at).toBe(START_TIME);
    });

    it('goes into the pitcher’s latest half-inning while their team bats', () => {
        const { pitches } = addMissedFoul(buildLiveGame('ball endHalf strike', ELI_STARTS));

        expect(pitches[1]).toMatchObject({ id: 'missed', pitcherId: 'eli', inning: 1, half: 'top' });
    });

    it('goes before the last batter, so that it counts toward rest', () => {
        const { pitches } = addMissedFoul(buildLiveGame('inPlay ball strike', ELI_STARTS));

        expect(pitches.map(({ result }) => result)).toEqual(['inPlay', 'foul', 'ball', 'strike']);
    });

    it('can be a reliever’s first', () => {
        expect(listPitcherIds(addMissedFoul(buildLiveGame('ball pitcher:home:theo', ELI_STARTS), 'theo'))).toEqual(['eli', 'theo']);
    });

    it('does not go into an inning that a final game never reached', () => {
        const record = buildFinalGame('ball pitcher:home:theo endHalf endHalf', ELI_STARTS);

        expect(addMissedFoul(record, 'theo').pitches[1]).toMatchObject({ inning: 1, half: 'top' });
    });
});

describe('a deleted pitch', () => {
    it('comes off the totals', () => {
        expect(getTotalsByLine(deletePitch(buildFinalGame('ball foul strike', ELI_STARTS), 1)).eli).toMatchObject({
            pitchCount: 2,
            foulCount: 0,
        });
    });

    it('leaves its out in the innings pitched', () => {
        expect(getTotalsByLine(deletePitch(buildLiveGame('inPlay inPlay out', ELI_STARTS), 1)).eli).toMatchObject({
            pitchCount: 1,
            outCount: 1,
        });
    });

    it('cannot be deleted twice', () => {
        const record = buildLiveGame('ball strike');
        const corrected = deletePitch(record, 0);

        expect(correctLog(corrected, { type: 'deletePitch', pitchId: record.pitches[0].id })).toBe(corrected);
    });
});

describe('a removed speed', () => {
    it('leaves the pitch counted', () => {
        expect(clearSpeed(addSpeedPitches(buildLiveGame(), [170]), 0).pitches).toMatchObject([
            { result: 'strike', speedKph: null, speedSource: null, elapsedMs: null, distanceM: null },
        ]);
    });

    it('adds no undo step for a pitch without a speed', () => {
        expect(clearSpeed(buildLiveGame('ball'), 0).undoSnapshots).toHaveLength(1);
    });
});

describe('moved pitches', () => {
    it('take their strikeouts, walks and outs with them', () => {
        const record = buildFinalGame('inPlay out strike strike strike ball ball ball ball', ELI_STARTS);

        expect(getTotalsByLine(moveToTheo(record, 1, -1))).toMatchObject({
            eli: { pitchCount: 1, outCount: 1, strikeoutCount: 0, walkCount: 0 },
            theo: { pitchCount: 7, outCount: 1, strikeoutCount: 1, walkCount: 1 },
        });
    });

    it('skip the other team’s pitches in between', () => {
        const record = buildLiveGame('ball ball endHalf ball endHalf ball', ELI_STARTS);

        expect(listPitcherIds(moveToTheo(record, 1, -1))).toEqual(['eli', 'theo', null, 'theo']);
    });

    it('can come from a team line', () => {
        expect(listPitcherIds(applyScript(moveToTheo(buildLiveGame('ball'), 0, 0), 'ball endHalf ball'))).toEqual([
            'theo',
            'theo',
            null,
        ]);
    });

    it('cannot reach into another pitcher’s pitches', () => {
        const record = buildLiveGame('ball pitcher:home:june ball', ELI_STARTS);

        expect(moveToTheo(record, 0, 1)).toBe(record);
    });

    it('put the new pitcher on the mound when they include the latest pitch', () => {
        const corrected = moveToTheo(buildLiveGame('ball ball', ELI_STARTS), 1, 1);

        expect(listPitcherIds(applyScript(corrected, 'ball'))).toEqual(['eli', 'theo', 'theo']);
    });

    it('keep the active pitcher when they end before the latest pitch', () => {
        const corrected = moveToTheo(buildLiveGame('ball ball', ELI_STARTS), 0, 0);

        expect(listPitcherIds(applyScript(corrected, 'ball'))).toEqual(['theo', 'eli', 'eli']);
    });

    it('replace a scrimmage pitcher for both teams', () => {
        const corrected = moveToTheo(buildLiveGame('ball ball', { ...ELI_STARTS, pitchingFor: 'both' }), 1, 1);

        expect(listPitcherIds(applyScript(corrected, 'endHalf ball'))).toEqual(['eli', 'theo', 'theo']);
    });

    it('keep a scrimmage reliever on both mounds after each side’s pitches are moved', () => {
        const record = buildLiveGame('ball ball endHalf ball', { ...ELI_STARTS, pitchingFor: 'both' });

        expect(moveToTheo(moveToTheo(record, 1, 1), 2, 2).state.activePitcherIds).toEqual({ home: 'theo', away: 'theo' });
    });
});

describe('pitches that were entered in the wrong half', () => {
    it('move to their pitcher without taking them off their own side', () => {
        const record = buildLiveGame('endHalf ball ball', ELI_STARTS);
        const [firstPitchId, lastPitchId] = record.pitches.map(({ id }) => id);

        const { state } = correctLog(record, { type: 'reassignPitches', firstPitchId, lastPitchId, pitcherId: 'eli' });

        expect(state.activePitcherIds).toEqual({ home: 'eli', away: null });
    });
});
