import type { GameRecord } from '@/domain/types';
import { chooseOption, getControl, launchApp, pressControls, pressKeys, relaunchApp, screen, typeText } from '@test/app';
import { buildFinalGame, buildLiveGame } from '@test/builders';
import { listLabels } from '@test/queries';
import { OTTERS_AT_COMETS, ROSTER, TWO_INNING_SCRIPT } from '@test/reports';

const FINAL_GAME = buildFinalGame(TWO_INNING_SCRIPT, OTTERS_AT_COMETS);

function openPitchers(pitchers = ROSTER, games: GameRecord[] = []) {
    return launchApp({ pitchers, games }, '/pitchers');
}

function listPitchers() {
    return listLabels(/, [LR]HP/).map((label) => label.split(' · ')[0]);
}

async function submitNewPitcher(name: string) {
    await pressControls('Add pitcher');
    await typeText('Name', name);
    await pressControls('Save');
}

function deletePitcher(name: RegExp) {
    return pressControls(name, 'Edit pitcher', 'Delete', 'Delete');
}

it('lists pitchers by name, with their throwing hand', async () => {
    await openPitchers([ROSTER[1], ROSTER[0]]);

    expect(listPitchers()).toEqual(['Eli Navarro, RHP', 'Theo Park, LHP']);
});

describe('adding', () => {
    it('saves the name and the throwing hand for the next launch', async () => {
        const services = await openPitchers([]);
        await pressControls('Add pitcher');
        await typeText('Name', 'June Okafor');
        await chooseOption('Throwing hand', 'Left-handed');
        await pressControls('Save');

        await relaunchApp(services);
        await pressControls('Pitchers');

        expect(listPitchers()).toEqual(['June Okafor, LHP']);
    });

    it.each([
        ['  José Peña ', 'José Peña, RHP'],
        ['\u3000大谷 翔平\u3000', '大谷 翔平, RHP'],
        [' نور حداد ', 'نور حداد, RHP'],
    ])('trims %j', async (name, expectedLabel) => {
        await openPitchers([]);
        await submitNewPitcher(name);

        expect(listPitchers()).toEqual([expectedLabel]);
    });

    it.each([
        ['a blank name', '   ', 'Enter a name.'],
        ['a name of 41 characters', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ])('refuses %s and keeps what was typed', async (_description, name, expectedMessage) => {
        await openPitchers([]);
        await submitNewPitcher(name);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(screen.getByLabelText('Name').props.value).toBe(name);
    });
});

describe('editing', () => {
    it('shows the new name and hand in the list', async () => {
        await openPitchers([ROSTER[0]]);
        await pressControls(/^Eli/, 'Edit pitcher');
        await typeText('Name', 'Elias Navarro');
        await chooseOption('Throwing hand', 'Left-handed');
        await pressControls('Save', 'Back');

        expect(listPitchers()).toEqual(['Elias Navarro, LHP']);
    });

    it('renames the pitcher in past Reports', async () => {
        await openPitchers(ROSTER, [FINAL_GAME]);
        await pressControls(/^Eli/, 'Edit pitcher');
        await typeText('Name', 'Elias Navarro');
        await pressControls('Save', /^Otters at Comets/);

        expect(getControl('Share')).toBeVisible();
        expect(screen.getByText('Elias Navarro')).toBeVisible();
    });
});

describe('deleting', () => {
    it('asks first, and says what happens to the pitches', async () => {
        await openPitchers(ROSTER, [FINAL_GAME]);
        await pressControls(/^Eli/, 'Edit pitcher', 'Delete');

        expect(screen.getByText('Your reports keep their 15 pitches, labeled “Deleted pitcher”.')).toBeOnTheScreen();
    });

    it('keeps the pitcher when it is cancelled', async () => {
        await openPitchers();
        await pressControls(/^Eli/, 'Edit pitcher', 'Delete', 'Cancel', 'Save', 'Back');

        expect(listPitchers()).toEqual(['Eli Navarro, RHP', 'Theo Park, LHP']);
    });

    it('returns to the list without the pitcher', async () => {
        await openPitchers();
        await deletePitcher(/^Eli/);

        expect(listPitchers()).toEqual(['Theo Park, LHP']);
    });

    it('keeps two deleted pitchers as two lines of a Report', async () => {
        await openPitchers(ROSTER, [FINAL_GAME]);
        await deletePitcher(/^Eli/);
        await deletePitcher(/^Theo/);
        await pressControls('History', /Otters 1, Comets 2/);

        expect(screen.getAllByText('Deleted pitcher')).toHaveLength(2);
        expect(listLabels(/^\d+ pitches$/)).toEqual(['15 pitches', '3 pitches']);
    });

    it('leaves a live game playable without its active pitcher', async () => {
        await openPitchers(ROSTER, [buildLiveGame('ball ball', OTTERS_AT_COMETS)]);
        await deletePitcher(/^Eli/);
        await pressControls('History', /^Resume/);
        await pressKeys('strike');

        expect(screen.getByLabelText(/^Deleted pitcher, 3 pitches/)).toBeVisible();
    });
});
