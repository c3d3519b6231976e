import { launchApp, pressControls, pressKeys, relaunchApp, screen } from '@test/app';
import { buildFinalGame, buildLiveGame } from '@test/builders';
import { listLabels } from '@test/queries';
import { addSpeedPitches, buildTryout, finishGame, OTTERS_AT_COMETS, ROSTER, TWO_INNING_SCRIPT } from '@test/reports';

function openReport(record = buildFinalGame(TWO_INNING_SCRIPT, OTTERS_AT_COMETS)) {
    return launchApp({ pitchers: ROSTER, games: [record], settings: { unit: 'kph' } }, '/report/game');
}

describe('stats', () => {
    it('shows the final score and the line score', async () => {
        await openReport();

        expect(screen.getByLabelText('Final: Otters 1, Comets 2')).toBeVisible();
        expect(screen.getByLabelText('1st inning: Otters 1, Comets 2')).toBeVisible();
    });

    it('divides a pitcher’s pitches into strikes, balls, fouls and in play', async () => {
        await openReport();

        expect(screen.getByLabelText('15 pitches')).toBeVisible();
        for (const text of ['5 strikes', '5 balls', '3 fouls']) expect(screen.getByText(text)).toBeVisible();
        expect(screen.getAllByText(/^\d+ in play$/)[0]).toHaveTextContent('2 in play');
    });

    it('shows IP, K, BB, strike % and first-pitch strike % for each pitcher', async () => {
        await openReport();
        const labels = listLabels(/^(IP|K|BB|Strike %|1st-pitch):/);

        expect(labels.slice(0, 5)).toEqual(['IP: 1.1', 'K: 2', 'BB: 1', 'Strike %: 67%', '1st-pitch: 60%']);
        expect(labels.slice(5, 10)).toEqual(['IP: 0.2', 'K: 0', 'BB: 0', 'Strike %: 67%', '1st-pitch: 50%']);
    });

    it('reports nine walks as 9', async () => {
        await openReport(buildFinalGame('ball '.repeat(36), OTTERS_AT_COMETS));

        expect(screen.getByLabelText('BB: 9')).toBeVisible();
    });

    it('shows pitches by inning', async () => {
        await openReport();

        expect(screen.getByLabelText('1st inning: 10 pitches')).toBeVisible();
        expect(screen.getByLabelText('2nd inning: 5 pitches')).toBeVisible();
    });

    it('shows the typical speed, then the max, as tap-timed estimates', async () => {
        await openReport(finishGame(addSpeedPitches(buildLiveGame('', OTTERS_AT_COMETS), [80, 82, 120])));

        expect(listLabels(/: about /)).toEqual(['Typical kph: about 82.0', 'Max: about 120.0', 'Avg: about 94.0']);
        expect(screen.getByText(/Speeds marked ~ are tap-timed estimates/)).toBeVisible();
    });

    it('compares the pitchers of a tryout, fastest first', async () => {
        await openReport(buildTryout());

        expect(listLabels(/^(Eli Navarro|Theo Park):/)).toEqual([
            'Theo Park: Strike % 67%, Typical kph 91.0, Max kph 92.0',
            'Eli Navarro: Strike % 100%, Typical kph about 82.0, Max kph about 120.0',
        ]);
    });

    it('opens the full pitch log', async () => {
        await openReport();
        await pressControls('Pitch log, 19 pitches');

        expect(screen.getByLabelText('Pitch 3, Top 2nd · Theo Park, In play')).toBeVisible();
    });
});

describe('Delete', () => {
    it('keeps the game when the confirmation is cancelled', async () => {
        const { storage } = await openReport();
        await pressControls('Delete', 'Cancel');

        expect(screen.getByLabelText('Final: Otters 1, Comets 2')).toBeVisible();
        expect(storage.entries.has('game:game')).toBe(true);
    });

    it('removes the game after confirmation, also for the next launch', async () => {
        const services = await openReport();
        await pressControls('Delete', 'Delete');
        expect(screen.getByText('No games yet — start one.')).toBeVisible();

        await relaunchApp(services);
        expect(screen.getByText('No games yet — start one.')).toBeVisible();
    });
});

describe('Resume', () => {
    it('continues a game from the score, the count and the pitch total at which it ended', async () => {
        await openReport(buildFinalGame('inPlay run out ball strike', OTTERS_AT_COMETS));
        await pressControls('More actions', 'Resume game');
        await pressKeys('ball');

        expect(screen.getByLabelText('Otters 1, Comets 0. Top of the 1st, 2 balls, 1 strike, 1 out.')).toBeVisible();
        expect(screen.getByTestId('pitcher-strip-total')).toHaveTextContent('4');
    });

    it('does not offer to end a completed game again at once', async () => {
        await openReport();
        await pressControls('More actions', 'Resume game');

        expect(screen.getByTestId('key-ball')).toBeVisible();
        expect(screen.queryByTestId('end-offer-finish')).toBeNull();
    });
});
