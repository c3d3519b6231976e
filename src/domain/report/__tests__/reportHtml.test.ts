import { buildFinalGame, buildLiveGame, buildPitcher } from '@test/builders';
import { addSpeedPitches, buildReport, buildTryout, OTTERS_AT_COMETS, TWO_INNING_SCRIPT } from '@test/reports';

import { formatReportHtml } from '../reportHtml';

function formatGame(script: string) {
    return formatReportHtml(buildReport(buildFinalGame(script, OTTERS_AT_COMETS)), '');
}

function extractText(markup: string) {
    return markup
        .replace(/<[^>]*>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim();
}

function listTableRows(markup: string) {
    return markup.match(/<tr>.*?<\/tr>/gs)!.map(extractText);
}

it('shows the line score', () => {
    expect(listTableRows(formatGame(TWO_INNING_SCRIPT)).slice(0, 3)).toEqual(['1 2 R', 'Otters 1 0 1', 'Comets 2 X 2']);
});

it('shows a row of stats for each pitcher', () => {
    expect(listTableRows(formatGame(TWO_INNING_SCRIPT)).slice(3, 6)).toEqual([
        'Pitcher Pitches Strikes Balls Fouls In play Strike % 1st-pitch strikes IP K BB',
        'Eli Navarro 15 5 5 3 2 67% 60% 1.1 2 1',
        'Theo Park 3 0 1 0 2 67% 50% 0.2 0 0',
    ]);
});

it('shows pitches by inning', () => {
    expect(extractText(formatGame(TWO_INNING_SCRIPT))).toContain('Pitches by inning Pitcher Total 1 2 Eli Navarro 15 10 5');
});

it('lists every pitch of a pitcher by half-inning', () => {
    expect(extractText(formatGame(TWO_INNING_SCRIPT))).toContain(
        'Eli Navarro Top 1st · 10 pitches S F S K B B B B BB B P P Top 2nd · 5 pitches S S F F S K Theo Park',
    );
});

it('continues the line score in a second table after 15 innings', () => {
    expect(listTableRows(formatGame(`run ${'endHalf '.repeat(34)}`)).slice(3, 6)).toEqual([
        '16 17 R',
        'Otters 0 0 1',
        'Comets 0 0 0',
    ]);
});

it('shows the speeds of a game, marked as tap-timed', () => {
    const text = extractText(
        formatReportHtml(buildReport(addSpeedPitches(buildLiveGame('', OTTERS_AT_COMETS), [80, 82, 120])), ''),
    );

    expect(text).toContain('Eli Navarro ~82.0 ~120.0 ~94.0');
    expect(text).toContain('Speeds marked ~ are tap-timed estimates.');
});

it('has no speed table for a game without speeds', () => {
    expect(formatGame(TWO_INNING_SCRIPT)).not.toContain('Typical');
});

it('compares a tryout in one table', () => {
    expect(listTableRows(formatReportHtml(buildReport(buildTryout()), ''))).toEqual([
        'Pitcher Pitches Strikes Balls Strike % Typical kph Max Avg 75 Each reading 125',
        'Theo Park 3 2 1 67% 91.0 92.0 91.0',
        'Eli Navarro 3 3 0 100% ~82.0 ~120.0 ~94.0',
    ]);
});

it('says so when no pitch was counted', () => {
    expect(formatGame('')).toContain('No pitches were counted.');
});

describe.each(['game', 'bullpen'] as const)('names in a %s', (kind) => {
    function formatWithName(name: string) {
        const record = addSpeedPitches(buildLiveGame('', { ...OTTERS_AT_COMETS, kind, homeName: name }), [80]);
        return formatReportHtml(buildReport(record, [buildPitcher({ name })]), '');
    }

    it.each([
        ['<b>Ann</b>', '&lt;b&gt;Ann&lt;/b&gt;'],
        ['=1+1', '=1+1'],
        ["O'Neil, Jr.", 'O&#39;Neil, Jr.'],
        ['A/B', 'A/B'],
        ['A&amp;M', 'A&amp;amp;M'],
    ])('writes %s as %s', (name, expectedText) => {
        expect(formatWithName(name)).toContain(`<h3>${expectedText}</h3>`);
    });

    it('never become markup', () => {
        expect(formatWithName('<b>Ann</b>')).not.toContain('<b>');
    });
});
