import { launchApp, pressControls, screen } from '@test/app';
import { buildFinalGame } from '@test/builders';
import { listLabels } from '@test/queries';
import { buildBullpen, OTTERS_AT_COMETS, parseLocalTime, ROSTER, TWO_INNING_SCRIPT } from '@test/reports';

const GAMES = [
    buildFinalGame(TWO_INNING_SCRIPT, OTTERS_AT_COMETS),
    buildBullpen([80, 130, 90], parseLocalTime('2026-05-06T17:30')),
];

function openPitcher(games = GAMES) {
    return launchApp({ pitchers: ROSTER, games }, '/pitcher/eli');
}

it('leads with the career’s outings, pitches, strike % and typical speed', async () => {
    await openPitcher();

    expect(listLabels(/: /).slice(0, 4)).toEqual(['Outings: 2', 'Pitches: 18', 'Strike %: 72%', 'Typical mph: about 55.9']);
});

it('tells games and bullpens apart in the career totals', async () => {
    await openPitcher();

    expect(listLabels(/: Games /)).toEqual([
        'Outings: Games 1, Bullpens 1',
        'Pitches: Games 15, Bullpens 3',
        'Strikes: Games 5, Bullpens 3',
        'Balls: Games 5, Bullpens 0',
        'Fouls: Games 3, Bullpens –',
        'In play: Games 2, Bullpens –',
        'Strike %: Games 67%, Bullpens 100%',
        'Innings (IP): Games 1.1, Bullpens –',
        'Strikeouts (K): Games 2, Bullpens –',
        'Walks (BB): Games 1, Bullpens –',
    ]);
});

it('charts pitches per outing, oldest first', async () => {
    await openPitcher();

    expect(listLabels(/^May \d/)).toEqual(['May 6\nbullpen: 3', 'May 9\ngame: 15']);
});

it('lists outings newest first, with their local times', async () => {
    await openPitcher();

    expect(listLabels(/% strikes$/)).toEqual([
        'Otters at Comets, 15 pitches, May 9, 2026, 10:00 AM · 67% strikes',
        'Bullpen, 3 pitches, May 6, 2026, 5:30 PM · 100% strikes',
    ]);
});

it('opens the Report of an outing', async () => {
    await openPitcher();
    await pressControls(/^Bullpen, 3 pitches/);

    expect(screen.getByText('Bullpen: Eli Navarro')).toBeVisible();
});

it('takes a deleted game off the career totals', async () => {
    await openPitcher();
    await pressControls(/^Otters at Comets/, 'Delete', 'Delete');

    expect(screen.getByLabelText('Pitches: Games 0, Bullpens 3')).toBeVisible();
});

it('says how to record a first outing', async () => {
    await openPitcher([]);

    expect(screen.getByText('None yet. Pick Eli Navarro when you start a game or a bullpen.')).toBeVisible();
});

it('says so when a link names an unknown pitcher', async () => {
    await launchApp({}, '/pitcher/unknown');

    expect(screen.getByText('Pitcher not found')).toBeVisible();
});
