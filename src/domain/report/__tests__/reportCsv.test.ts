import { parse } from 'papaparse';

import { buildFinalGame, buildPitcher } from '@test/builders';
import { buildBullpen, buildReport, buildTryout, OTTERS_AT_COMETS, ROSTER, TWO_INNING_SCRIPT } from '@test/reports';

import { formatReportCsv } from '../reportCsv';
import type { GameReport } from '../reportModel';

const GAME_REPORT = buildReport(buildFinalGame(TWO_INNING_SCRIPT, OTTERS_AT_COMETS));

function parseRows(report: GameReport) {
    return parse<Record<string, string>>(formatReportCsv(report), { header: true, skipEmptyLines: true }).data;
}

it('has one row for each pitch', () => {
    expect(parseRows(GAME_REPORT)).toHaveLength(19);
});

it('describes a pitch with its local time, inning, pitcher and result', () => {
    expect(parseRows(GAME_REPORT)[15]).toEqual({
        Pitch: '16',
        Time: '2026-05-09 10:00:00',
        Inning: '2',
        Half: 'top',
        Team: 'Comets',
        Pitcher: 'Eli Navarro',
        'Pitcher order': '1',
        'Pitcher total': '15',
        Result: 'Strike',
        Outcome: 'Strikeout',
        'Speed (kph)': '',
        'Speed source': '',
    });
});

it('gives each speed in the chosen unit, with its source', () => {
    const rows = parseRows(buildReport(buildTryout(), ROSTER, 'mph'));

    expect(rows[0]).toMatchObject({ 'Speed (mph)': '49.7', 'Speed source': 'Tap-timed estimate' });
    expect(rows[4]).toMatchObject({ 'Speed (mph)': '55.9', 'Speed source': 'Typed' });
});

it('leaves the inning and the team of a bullpen empty', () => {
    expect(parseRows(buildReport(buildBullpen([80])))).toMatchObject([{ Inning: '', Half: '', Team: '' }]);
});

it('tells two deleted pitchers apart', () => {
    expect(parseRows(buildReport(buildFinalGame('ball pitcher:home:theo ball', OTTERS_AT_COMETS), []))).toMatchObject([
        { Pitcher: 'Deleted pitcher', 'Pitcher order': '1' },
        { Pitcher: 'Deleted pitcher', 'Pitcher order': '2' },
    ]);
});

it('starts with a byte order mark', () => {
    expect(formatReportCsv(GAME_REPORT)).toMatch(/^\ufeffPitch,Time,/);
});

it.each([
    ['<b>Ann</b>', '<b>Ann</b>'],
    ["O'Neil, Jr.", "O'Neil, Jr."],
    ['A/B', 'A/B'],
    ['Al "Ace" Ng', 'Al "Ace" Ng'],
    ['大谷 翔平', '大谷 翔平'],
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
])('writes the name %s as the text cell %s', (name, expectedCell) => {
    const report = buildReport(buildFinalGame('ball', { ...OTTERS_AT_COMETS, homeName: name }), [buildPitcher({ name })]);

    expect(parseRows(report)).toMatchObject([{ Team: expectedCell, Pitcher: expectedCell, Result: 'Ball' }]);
});
