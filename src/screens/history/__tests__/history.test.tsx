import { chooseOption, launchApp, pressControls, screen } from '@test/app';
import { buildFinalGame, buildLiveGame } from '@test/builders';
import { listLabels } from '@test/queries';
import { buildBullpen, OTTERS_AT_COMETS, parseLocalTime, ROSTER } from '@test/reports';

const GAMES = [
    buildFinalGame('ball run', OTTERS_AT_COMETS),
    buildBullpen([80], parseLocalTime('2026-04-30T23:30')),
    buildFinalGame('ball run run', { ...OTTERS_AT_COMETS, id: 'second', startedAt: parseLocalTime('2026-05-09T13:30') }),
];

function openHistory(games = GAMES) {
    return launchApp({ pitchers: ROSTER, games }, '/history');
}

function listHeadings() {
    return screen.getAllByText(/^\w+ \d{4}$| [AP]M$/).map(({ props }) => props.children);
}

it('says what to do when nothing is saved', async () => {
    await openHistory([]);

    expect(screen.getByText(/^Start a game or a bullpen from Home/)).toBeVisible();
});

it('lists games and bullpens by month, newest first, with a doubleheader’s local start times', async () => {
    await openHistory();

    expect(listHeadings()).toEqual([
        'May 2026',
        'Sat, May 9 · 1:30 PM',
        'Sat, May 9 · 10:00 AM',
        'April 2026',
        'Thu, Apr 30 · 11:30 PM',
    ]);
});

it.each([
    ['Games', ['May 2026', 'Sat, May 9 · 1:30 PM', 'Sat, May 9 · 10:00 AM']],
    ['Bullpens', ['April 2026', 'Thu, Apr 30 · 11:30 PM']],
])('filters to %s', async (filterName, expectedHeadings) => {
    await openHistory();
    await chooseOption('Filter', filterName);

    expect(listHeadings()).toEqual(expectedHeadings);
});

it('says so when the filter matches nothing', async () => {
    await openHistory([GAMES[0]]);
    await chooseOption('Filter', 'Bullpens');

    expect(screen.getByText('No bullpens yet')).toBeVisible();
});

it('opens the Report of the tapped game', async () => {
    await openHistory();
    await pressControls(/ 1:30 PM/);

    expect(screen.getByLabelText('Final / 1: Otters 2, Comets 0')).toBeVisible();
});

it('resumes a game in progress', async () => {
    await openHistory([buildLiveGame('ball ball', OTTERS_AT_COMETS)]);
    await pressControls(/^Resume/);

    expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent('2');
});

it('drops a game that was deleted from its Report', async () => {
    await openHistory();
    await pressControls(/ 1:30 PM/, 'Delete', 'Delete');

    expect(listLabels(/Otters/)).toEqual(['Final / 1. Otters 1, Comets 0. Sat, May 9 · 10:00 AM. Eli Navarro · 1 pitch']);
});
