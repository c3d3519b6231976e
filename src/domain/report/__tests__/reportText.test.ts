import { buildFinalGame } from '@test/builders';
import { buildBullpen, buildReport, OTTERS_AT_COMETS, ROSTER, TWO_INNING_SCRIPT } from '@test/reports';

import { formatReportText } from '../reportText';

function formatGame(script: string, setup = {}) {
    return formatReportText(buildReport(buildFinalGame(script, { ...OTTERS_AT_COMETS, ...setup }), ROSTER, 'mph'));
}

it('opens with the score, the date and the line score', () => {
    expect(formatGame(TWO_INNING_SCRIPT).split('\n').slice(0, 6)).toEqual([
        'Otters 1, Comets 2 (Final)',
        'Sat, May 9, 2026 at 10:00 AM. Baseball, 60 ft 6 in.',
        '',
        'LINE SCORE',
        'Otters: 1 0 = 1',
        'Comets: 2 X = 2',
    ]);
});

it('gives each pitcher a paragraph of short lines', () => {
    expect(formatGame(TWO_INNING_SCRIPT).split('\n\n')).toContain(
        [
            'Eli Navarro: 15 pitches',
            '1.1 IP, 2 K, 1 BB',
            '5 strikes, 5 balls',
            '3 fouls, 2 in play',
            '67% strikes',
            'First-pitch strikes: 60%',
            'Pitches by inning: 10 (1st), 5 (2nd)',
        ].join('\n'),
    );
});

it('aligns nothing with tabs or repeated spaces', () => {
    expect(formatGame(TWO_INNING_SCRIPT)).not.toMatch(/\t| {2}/);
});

it('groups innings in threes', () => {
    expect(formatGame(`run ${'endHalf '.repeat(14)}`)).toContain('Otters: 1 0 0 | 0 0 0 | 0 = 1');
});

it('puts the runs of both teams below their names when one name is long', () => {
    expect(formatGame('endHalf '.repeat(12), { awayName: 'Westmoreland Wombats' })).toContain(
        'Westmoreland Wombats:\n0 0 0 | 0 0 0 = 0\nComets:\n0 0 0 | 0 0 0 = 0',
    );
});

it('says so when no pitch was counted', () => {
    expect(formatGame('run')).toContain('No pitches were counted.');
});

it('formats a bullpen with the typical speed first, the max second and no game stats', () => {
    expect(formatReportText(buildReport(buildBullpen([80, 90, 130]), ROSTER, 'mph'))).toBe(`Bullpen: Eli Navarro
Sat, May 9, 2026 at 10:00 AM. Baseball, 60 ft 6 in.

PITCHING

Eli Navarro: 3 pitches
3 strikes, 0 balls
100% strikes
Typical ~55.9 mph (3 readings)
Max ~80.8, average ~62.1

Speeds marked ~ are tap-timed estimates.
Sent from Moundside
`);
});

it('does not mark typed speeds as estimates', () => {
    expect(formatReportText(buildReport(buildBullpen([80, 90], OTTERS_AT_COMETS.startedAt, 'manual')))).not.toContain('~');
});
