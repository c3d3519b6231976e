import { applyScript, buildFinalGame, buildLiveGame, START_TIME } from '@test/builders';
import { buildBullpen, buildReport, buildTryout, listReportLines, OTTERS_AT_COMETS, TWO_INNING_SCRIPT } from '@test/reports';

import { applyCorrection } from '../../corrections';

function buildLines(script: string) {
    return listReportLines(buildReport(buildFinalGame(script, OTTERS_AT_COMETS)));
}

describe('pitching lines', () => {
    it('counts each result, walk, strikeout and out of a pitcher', () => {
        expect(buildLines(TWO_INNING_SCRIPT)[0].totals).toEqual({
            pitchCount: 15,
            strikeCount: 5,
            ballCount: 5,
            foulCount: 3,
            inPlayCount: 2,
            walkCount: 1,
            strikeoutCount: 2,
            outCount: 4,
        });
    });

    it('does not count a hit batter as a walk', () => {
        expect(buildLines('ball ball ball hitByPitch')[0].totals).toMatchObject({ ballCount: 4, walkCount: 0 });
    });

    it('counts a dropped third strike as a strikeout without an out', () => {
        expect(buildLines('strike strike droppedThirdStrike')[0].totals).toMatchObject({ strikeoutCount: 1, outCount: 0 });
    });

    it('gives a line to a reliever who got an out without a pitch', () => {
        expect(buildLines('inPlay pitcher:home:theo out')[1]).toMatchObject({
            name: 'Theo Park',
            totals: { pitchCount: 0, outCount: 1 },
        });
    });

    it('keeps one line for a pitcher who returns to the mound', () => {
        expect(buildLines('ball pitcher:home:theo ball pitcher:home:eli ball')).toMatchObject([
            { name: 'Eli Navarro', totals: { pitchCount: 2 } },
            { name: 'Theo Park', totals: { pitchCount: 1 } },
        ]);
    });

    it('counts pitches by inning', () => {
        expect(buildLines(TWO_INNING_SCRIPT)[0].pitchesByInning).toEqual([
            { inning: 1, pitchCount: 10 },
            { inning: 2, pitchCount: 5 },
        ]);
    });

    it('lists the team that the user pitches for first', () => {
        const { sections } = buildReport(buildFinalGame('ball endHalf ball', { ...OTTERS_AT_COMETS, pitchingFor: 'away' }));

        expect(sections).toMatchObject([
            { title: 'Otters pitching', lines: [{ name: 'Eli Navarro' }] },
            { title: 'Comets pitching', lines: [{ name: 'Comets pitching' }] },
        ]);
    });

    it('keeps one line for a pitcher who threw for both teams', () => {
        const { sections } = buildReport(buildFinalGame('ball endHalf ball', { ...OTTERS_AT_COMETS, pitchingFor: 'both' }));

        expect(sections).toMatchObject([{ title: 'Both teams pitching', lines: [{ totals: { pitchCount: 2 } }] }]);
    });
});

describe('first-pitch strike %', () => {
    it.each([
        ['strike ball', '100%'],
        ['foul ball', '100%'],
        ['inPlay', '100%'],
        ['hitByPitch', '0%'],
        ['ball strike inPlay strike', '50%'],
        ['ball out strike', '0%'],
        ['ball nextBatter strike', '50%'],
    ])('of "%s" is %s', (script, expectedPercent) => {
        expect(buildLines(script)[0].firstPitchStrikePercent).toBe(expectedPercent);
    });

    it('leaves out the batter whom a reliever inherits mid-count', () => {
        expect(buildLines('ball pitcher:home:theo inPlay ball')[1].firstPitchStrikePercent).toBe('0%');
    });

    it('counts the next batter after a missed pitch is added for the other team', () => {
        const corrected = applyCorrection(
            buildLiveGame('ball inPlay', OTTERS_AT_COMETS),
            { type: 'insertPitch', result: 'ball', pitcherId: null, position: { side: 'away' } },
            { newPitchId: 'missed', at: START_TIME },
        );

        expect(listReportLines(buildReport(applyScript(corrected, 'strike')))[0].firstPitchStrikePercent).toBe('50%');
    });
});

describe('speeds', () => {
    it('keeps the typical speed at the median when one reading is far too high', () => {
        expect(listReportLines(buildReport(buildBullpen([88, 87, 132, 89, 86])))[0].speed).toMatchObject({
            median: { speedKph: 88 },
            max: { speedKph: 132, isEstimate: true },
        });
    });

    it('ranks a tryout by typical speed, not by max or turn', () => {
        expect(listReportLines(buildReport(buildTryout())).map(({ name }) => name)).toEqual(['Theo Park', 'Eli Navarro']);
    });
});

describe('pitch log', () => {
    it('numbers each pitch within its own line', () => {
        const { log } = buildReport(buildFinalGame('ball ball endHalf foul endHalf strike', OTTERS_AT_COMETS));

        expect(log.map(({ lineName, linePitchNumber }) => `${lineName} ${linePitchNumber}`)).toEqual([
            'Eli Navarro 1',
            'Eli Navarro 2',
            'Otters pitching 1',
            'Eli Navarro 3',
        ]);
    });
});
