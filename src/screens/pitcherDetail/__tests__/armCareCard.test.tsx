import { launchApp, pressControls, screen, typeText } from '@test/app';
import {
    buildBaseballOuting,
    buildExternalOuting,
    getLocalInstant,
    MONDAY,
    PITCH_SMART_PITCHER,
    SATURDAY,
    SOFTBALL_PITCHER,
    TUESDAY,
} from '@test/armCare';
import { buildPitcher } from '@test/builders';

import type { GameRecord } from '@/domain/types';

function openDetailOnTuesday(games: GameRecord[] = [], pitcher = PITCH_SMART_PITCHER) {
    jest.useFakeTimers({ now: new Date(getLocalInstant(TUESDAY, '18:00')) });
    return launchApp({ pitchers: [pitcher], games }, '/pitcher/eli');
}

describe('arm care in Pitcher Detail', () => {
    it('says why the pitcher rests', async () => {
        await openDetailOnTuesday([buildBaseballOuting(50, MONDAY)]);

        expect(screen.getByText('50 pitches yesterday: 2 days’ rest. Can pitch Thu, May 14.')).toBeVisible();
    });

    it('sums the workload of today and the six days before', async () => {
        await openDetailOnTuesday([
            buildBaseballOuting(5, TUESDAY),
            buildBaseballOuting(30, '2026-05-06'),
            buildBaseballOuting(9, '2026-05-05'),
        ]);

        expect(screen.getByText('Last 7 days: 35 pitches')).toBeVisible();
        expect(screen.getByLabelText('Wed: 30')).toBeVisible();
    });

    it('shows a bullpen in the workload, with no rest', async () => {
        await openDetailOnTuesday([buildBaseballOuting(70, MONDAY, { kind: 'bullpen' })]);

        expect(screen.getByLabelText('Mon: 70')).toBeVisible();
        expect(screen.getByText('Ready')).toBeVisible();
    });

    it('names the rule set and shows its table', async () => {
        await openDetailOnTuesday();

        expect(screen.getByRole('heading', { name: 'Pitch Smart, ages 11–12' })).toBeVisible();
        expect(screen.getAllByLabelText(/Rest days/).map((row) => row.props['aria-label'])).toEqual([
            '1–20: Rest days 0',
            '21–35: Rest days 1',
            '36–50: Rest days 2',
            '51–65: Rest days 3',
            '66–85: Rest days 4',
        ]);
    });

    it('is absent for a pitcher with no age group', async () => {
        await openDetailOnTuesday([buildBaseballOuting(50, MONDAY)], buildPitcher());

        expect(screen.getByText('Eli Navarro')).toBeVisible();
        expect(screen.queryByText(/Arm care|Ready|rest|elsewhere/i)).toBeNull();
    });

    it('applies an age group to the games before it was set', async () => {
        await openDetailOnTuesday([buildBaseballOuting(50, MONDAY)], buildPitcher());
        await pressControls('Edit pitcher', '11–12', 'Save');

        expect(screen.getByText('Ready Thu')).toBeVisible();
    });
});

describe('an outing pitched elsewhere', () => {
    it('is stored and counts toward rest', async () => {
        const { storage } = await openDetailOnTuesday();
        await pressControls('Add an outing pitched elsewhere', 'Yesterday');
        await typeText('Pitches', '50');
        await pressControls('Save');

        expect(JSON.parse(storage.entries.get('pitchers')!).data[0].externalOutings).toMatchObject([
            { date: MONDAY, pitchCount: 50 },
        ]);
        expect(screen.getByText('Ready Thu')).toBeVisible();
    });

    it.each(['', '0', '201'])('refuses the count %j', async (text) => {
        await openDetailOnTuesday();
        await pressControls('Add an outing pitched elsewhere');
        await typeText('Pitches', text);
        await pressControls('Save');

        expect(screen.getByText('Enter a whole number from 1 to 200.')).toBeVisible();
    });

    it('can be deleted', async () => {
        const externalOutings = [buildExternalOuting({ date: SATURDAY, pitchCount: 70 })];
        await openDetailOnTuesday([], { ...PITCH_SMART_PITCHER, externalOutings });
        await pressControls('Delete 70 pitches on Sat, May 9', 'Delete');

        expect(screen.getByText('Ready')).toBeVisible();
    });

    it('still counts when its deletion is cancelled', async () => {
        const externalOutings = [buildExternalOuting({ date: SATURDAY, pitchCount: 70 })];
        await openDetailOnTuesday([], { ...PITCH_SMART_PITCHER, externalOutings });
        await pressControls('Delete 70 pitches on Sat, May 9', 'Cancel');

        expect(screen.getByText('Ready Thu')).toBeVisible();
    });

    it('takes innings under softball rules, and shows them in the workload', async () => {
        await openDetailOnTuesday([], SOFTBALL_PITCHER);
        await pressControls('Add an outing pitched elsewhere', 'Yesterday');
        await typeText('Innings', '7');
        await pressControls('Save');

        expect(screen.getByText('Ready Wed')).toBeVisible();
        expect(screen.getByText('Last 7 days: 7 innings')).toBeVisible();
    });
});
