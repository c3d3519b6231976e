import { applyPlays, applyScript, buildFinalGame, buildLiveGame, TIMED_SPEED } from '@test/builders';

import { buildPitchingLines } from '../summary';
import { revertLastChange } from '../undo';

function getTotalsByLine(script: string) {
    const lines = buildPitchingLines(buildLiveGame(script, { startingPitcherId: 'eli' }));
    return Object.fromEntries(lines.map(({ key, totals }) => [key, totals]));
}

describe('pitching lines', () => {
    it('charges the other team’s pitches to its team line', () => {
        expect(getTotalsByLine('ball endHalf ball ball')).toMatchObject({ eli: { pitchCount: 1 }, 'team:away': { pitchCount: 2 } });
    });

    it('charges both halves to a pitcher who throws for both teams', () => {
        expect(getTotalsByLine('pitcher:both:eli ball endHalf ball').eli.pitchCount).toBe(2);
    });

    it('splits a walk across a mid-count change into totals 1 and 3, with one walk', () => {
        expect(getTotalsByLine('ball pitcher:home:theo ball ball ball')).toMatchObject({
            eli: { pitchCount: 1, walkCount: 0 },
            theo: { pitchCount: 3, walkCount: 1 },
        });
    });

    it('counts a hit batter as a ball and never as a walk', () => {
        expect(getTotalsByLine('ball ball ball hitByPitch').eli).toMatchObject({ ballCount: 4, walkCount: 0 });
    });

    it('counts a dropped third strike as a strikeout with no out', () => {
        expect(getTotalsByLine('strike strike droppedThirdStrike').eli).toMatchObject({
            strikeCount: 3,
            strikeoutCount: 1,
            outCount: 0,
        });
    });

    it('credits an out to a reliever who has not thrown yet', () => {
        expect(getTotalsByLine('ball pitcher:home:theo out')).toMatchObject({ eli: { outCount: 0 }, theo: { outCount: 1 } });
    });

    it('credits no outs for a half-inning that ends on a run cap', () => {
        expect(getTotalsByLine('inPlay out endHalf').eli.outCount).toBe(1);
    });
});

describe('a pending speed', () => {
    const record = applyPlays(buildLiveGame('', { startingPitcherId: 'eli' }), [{ type: 'saveSpeed', measurement: TIMED_SPEED }]);

    it('does not pass to the next pitcher', () => {
        expect(applyScript(record, 'pitcher:home:theo ball').pitches[0].speedKph).toBeNull();
    });

    it('does not pass to the other team’s pitcher', () => {
        expect(applyScript(record, 'out out out ball').pitches[0].speedKph).toBeNull();
    });

    it('stays through a change for the batting team', () => {
        expect(applyScript(record, 'pitcher:away:theo ball').pitches[0].speedKph).toBe(132.8);
    });
});

describe('Undo', () => {
    it('goes back 50 steps and no further', () => {
        let record = buildLiveGame('foul '.repeat(60));
        for (let stepIndex = 0; stepIndex < 55; stepIndex += 1) record = revertLastChange(record);

        expect(record.pitches).toHaveLength(10);
    });
});

describe('a final game', () => {
    it('ignores plays', () => {
        const record = buildFinalGame('ball');

        expect(applyScript(record, 'ball run')).toBe(record);
    });
});
