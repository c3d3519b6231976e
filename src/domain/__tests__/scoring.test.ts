import { applyPlays, buildLiveGame } from '@test/builders';

const getState = (script: string) => buildLiveGame(script).state;

describe('the count', () => {
    it.each([
        ['ball', 1, 0],
        ['strike', 0, 1],
        ['foul', 0, 1],
        ['ball strike strike foul', 1, 2],
        ['strike ball ball ball ball', 0, 0],
        ['ball strike strike strike', 0, 0],
        ['ball strike inPlay', 0, 0],
        ['ball strike hitByPitch', 0, 0],
        ['ball strike strike droppedThirdStrike', 0, 0],
        ['ball strike nextBatter', 0, 0],
        ['ball strike out out', 1, 1],
        ['ball strike out out out', 0, 0],
        ['ball strike endHalf', 0, 0],
    ])('after "%s" is %i-%i', (script, balls, strikes) => {
        expect(getState(script)).toMatchObject({ balls, strikes });
    });
});

describe('outs and innings', () => {
    it('adds an out on strike three', () => {
        expect(getState('strike strike strike').outs).toBe(1);
    });

    it('adds no out on a dropped third strike', () => {
        expect(getState('strike strike droppedThirdStrike').outs).toBe(0);
    });

    it('moves to the bottom half on the third out', () => {
        expect(getState('out out out')).toMatchObject({ inning: 1, half: 'bottom', outs: 0 });
    });

    it('moves to the next inning after the bottom half', () => {
        expect(getState('endHalf out endHalf')).toMatchObject({ inning: 2, half: 'top', outs: 0 });
    });

    it('continues past the 12th inning', () => {
        expect(getState('endHalf '.repeat(28)).inning).toBe(15);
    });
});

describe('runs', () => {
    it('credits a run to the batting team', () => {
        expect(getState('run endHalf run run')).toMatchObject({
            awayRuns: 1,
            homeRuns: 2,
            runsByInning: [{ inning: 1, away: 1, home: 2 }],
        });
    });

    it('recomputes the totals from edited innings', () => {
        const record = buildLiveGame('run');
        const runsByInning = [
            { inning: 1, away: 0, home: 2 },
            { inning: 2, away: 3, home: 4 },
        ];

        const { state } = applyPlays(record, [{ type: 'editScore', edit: { ...record.state, runsByInning } }]);

        expect(state).toMatchObject({ awayRuns: 3, homeRuns: 6 });
    });
});

describe('a change of pitcher', () => {
    it('keeps the count', () => {
        expect(getState('ball strike pitcher:home:eli')).toMatchObject({ balls: 1, strikes: 1 });
    });

    it('keeps the pitcher of the other side', () => {
        expect(getState('pitcher:home:eli pitcher:away:theo').activePitcherIds).toEqual({ home: 'eli', away: 'theo' });
    });

    it('removes a pitcher from the side that they leave', () => {
        expect(getState('pitcher:home:eli pitcher:away:eli').activePitcherIds).toEqual({ home: null, away: 'eli' });
    });

    it('assigns one pitcher to both sides in a scrimmage', () => {
        expect(getState('pitcher:both:eli').activePitcherIds).toEqual({ home: 'eli', away: 'eli' });
    });
});
