import { launchApp, pressControls, screen } from '@test/app';
import { buildFinalGame, buildPitcher } from '@test/builders';
import { OTTERS_AT_COMETS, ROSTER, TWO_INNING_SCRIPT } from '@test/reports';

const FAILURE_NOTICE = 'Couldn’t share that. Try again.';

function openReport() {
    return launchApp({ pitchers: ROSTER, games: [buildFinalGame(TWO_INNING_SCRIPT, OTTERS_AT_COMETS)] }, '/report/game');
}

it('shares the plain text in a named file with one tap', async () => {
    const { sharing } = await openReport();
    await pressControls('Share');

    expect(sharing.shareTextFile).toHaveBeenCalledWith({
        fileName: 'Moundside-2026-05-09-1000-Otters-at-Comets.txt',
        mimeType: 'text/plain',
        content: expect.stringContaining('Eli Navarro: 15 pitches'),
    });
});

it('sends the same text as a message', async () => {
    const { sharing } = await openReport();
    await pressControls('Share', 'More actions', 'Send as message');

    expect(sharing.shareMessage).toHaveBeenCalledWith(sharing.shareTextFile.mock.calls[0][0].content);
});

it('shares a PDF', async () => {
    const { sharing } = await openReport();
    await pressControls('More actions', 'Share as PDF');

    expect(sharing.sharePdf).toHaveBeenCalledWith({
        fileName: 'Moundside-2026-05-09-1000-Otters-at-Comets.pdf',
        html: expect.stringContaining('<h1>Otters at Comets</h1>'),
    });
});

it('shares a CSV of pitches', async () => {
    const { sharing } = await openReport();
    await pressControls('More actions', 'Share pitches as CSV');

    expect(sharing.shareTextFile).toHaveBeenCalledWith({
        fileName: 'Moundside-2026-05-09-1000-Otters-at-Comets.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('19,2026-05-09 10:00:00,2,top,Comets,Theo Park,'),
    });
});

it('keeps special characters in names as text in the PDF, the CSV and the file name', async () => {
    const pitchers = [buildPitcher({ name: '<b>Ann</b>' }), buildPitcher({ id: 'theo', name: '=1+1' })];
    const game = buildFinalGame(TWO_INNING_SCRIPT, { ...OTTERS_AT_COMETS, awayName: 'A/B', homeName: "O'Neil, Jr." });
    const { sharing } = await launchApp({ pitchers, games: [game] }, '/report/game');

    await pressControls('More actions', 'Share as PDF', 'More actions', 'Share pitches as CSV');

    expect(sharing.sharePdf).toHaveBeenCalledWith({
        fileName: 'Moundside-2026-05-09-1000-A-B-at-ONeil-Jr.pdf',
        html: expect.stringContaining('&lt;b&gt;Ann&lt;/b&gt;'),
    });
    expect(sharing.shareTextFile.mock.calls[0][0].content).toContain(`,"O'Neil, Jr.","'=1+1",`);
});

it.each([
    ['shareTextFile', ['Share']],
    ['shareMessage', ['More actions', 'Send as message']],
    ['sharePdf', ['More actions', 'Share as PDF']],
] as const)('shows a notice when %s fails', async (method, controlNames) => {
    const { sharing } = await openReport();
    sharing[method].mockRejectedValue(new Error('Disk full'));

    await pressControls(...controlNames);

    expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
});

it('can share again after a failure', async () => {
    const { sharing } = await openReport();
    sharing.shareTextFile.mockRejectedValueOnce(new Error('Disk full'));

    await pressControls('Share', 'Share');

    expect(sharing.shareTextFile).toHaveBeenCalledTimes(2);
});

it('shows no notice when the share sheet is cancelled, which resolves', async () => {
    await openReport();
    await pressControls('Share');

    expect(screen.queryByText(FAILURE_NOTICE)).toBeNull();
});

it('opens one share sheet for a double tap', async () => {
    const { sharing } = await openReport();
    sharing.shareTextFile.mockReturnValue(new Promise(() => undefined));

    await pressControls('Share', 'Share');

    expect(sharing.shareTextFile).toHaveBeenCalledTimes(1);
});
