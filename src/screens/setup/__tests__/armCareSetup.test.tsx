import { getControl, launchApp, pressControls, screen, typeText } from '@test/app';
import {
    buildBaseballOuting,
    buildSoftballOuting,
    getLocalInstant,
    PITCH_SMART_PITCHER,
    SATURDAY,
    SOFTBALL_PITCHER,
    SUNDAY,
} from '@test/armCare';
import { buildPitcher } from '@test/builders';

import type { GameRecord } from '@/domain/types';

const PITCHERS = [
    PITCH_SMART_PITCHER,
    buildPitcher({ id: 'theo', name: 'Theo Park', armCare: { ruleSet: 'pitchSmart', ageGroup: '9-10' } }),
    buildPitcher({ id: 'sam', name: 'Sam Ortiz' }),
];

function openNewGame(games: GameRecord[] = []) {
    return launchApp({ pitchers: PITCHERS, games }, '/game/new');
}

beforeEach(() => {
    jest.useFakeTimers({ now: new Date(getLocalInstant(SUNDAY, '14:00')) });
});

describe('the inline pitcher form', () => {
    it('offers no rule set until an age is picked, then defaults to Pitch Smart', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Add pitcher');
        expect(screen.queryByText('Pitch Smart')).toBeNull();

        await pressControls('9–10');

        expect(getControl('Pitch Smart')).toBeChecked();
    });

    it('defaults to the softball rule set in a softball game', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Softball', 'Add pitcher', '9–10');

        expect(getControl('Little League softball')).toBeChecked();
    });

    it('keeps a chosen rule set when the age changes', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Add pitcher', '9–10', 'Little League softball', '11–12');

        expect(getControl('Little League softball')).toBeChecked();
    });

    it('returns to Pitch Smart for an age that the rule set does not cover', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Add pitcher', '15–16', 'Little League baseball', '17–18');

        expect(getControl('Pitch Smart')).toBeChecked();
    });

    it('fills in the limit from the new pitcher, and names the rule set', async () => {
        await launchApp({}, '/game/new');
        await pressControls('Add pitcher');
        await typeText('Name', 'Ava Kim');
        await pressControls('9–10', 'Little League baseball', 'Save');

        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue('75');
        expect(screen.getByText('Little League baseball, ages 9–10')).toBeVisible();
    });
});

describe('a rule set for the other sport', () => {
    it('is pointed out when the pitcher is chosen', async () => {
        await openNewGame();
        await pressControls('Softball', 'Theo Park');

        expect(screen.getByText('Theo Park has baseball rest rules, which don’t count softball games.')).toBeVisible();
    });

    it.each([
        ['Baseball', 'Theo Park'],
        ['Softball', 'Sam Ortiz'],
    ])('is not mentioned in %s for %s', async (sport, name) => {
        await openNewGame();
        await pressControls(sport, name);

        expect(screen.queryByText(/rest rules/)).toBeNull();
    });
});

describe('the second softball game of a day', () => {
    it('says how many innings the starter has left', async () => {
        await launchApp({ pitchers: [SOFTBALL_PITCHER], games: [buildSoftballOuting(7, SUNDAY)] }, '/game/new');

        expect(screen.getByText(/^7 innings today.*Can pitch 5 more today/)).toBeVisible();
    });
});

describe('the pitch limit in New Game', () => {
    it.each([
        [['Eli Navarro'], '85'],
        [['Eli Navarro', 'Theo Park'], '75'],
        [['Eli Navarro', 'Sam Ortiz'], ''],
        [['Eli Navarro', 'Softball'], ''],
        [['Eli Navarro', 'Decrease Pitch limit', 'Theo Park'], '80'],
    ])('after %j is %j', async (controlNames, expectedLimit) => {
        await openNewGame();
        await pressControls(...controlNames);

        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue(expectedLimit);
    });

    it.each(['60', ''])('stays %j once the user has typed that', async (limitText) => {
        await openNewGame();
        await pressControls('Eli Navarro');
        await typeText('Pitch limit', limitText);
        await pressControls('Theo Park');

        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue(limitText);
    });

    it('does not carry the daily max of the last starter over to a younger one', async () => {
        await openNewGame([buildBaseballOuting(10, SATURDAY, { pitchLimit: 85, isPitchLimitAutomatic: true })]);
        await pressControls('Theo Park');

        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue('75');
    });

    it('keeps the limit that the user set for the last game', async () => {
        await openNewGame([buildBaseballOuting(10, SATURDAY, { pitchLimit: 60 })]);
        await pressControls('Theo Park');

        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue('60');
    });
});

describe('choosing a resting pitcher', () => {
    it('says why and until when', async () => {
        await openNewGame([buildBaseballOuting(60, SATURDAY)]);
        await pressControls('Theo Park', 'Eli Navarro · resting');

        expect(
            screen.getByText('Eli Navarro is resting. 60 pitches yesterday: 3 days’ rest. Can pitch Wed, May 13.'),
        ).toBeVisible();
    });

    it('does not block Start', async () => {
        await openNewGame([buildBaseballOuting(60, SATURDAY)]);
        await pressControls('Start');

        expect(screen.getByText('85 left · should rest until Wed')).toBeVisible();
    });

    it('has no warning in a game of the other sport', async () => {
        await openNewGame([buildBaseballOuting(60, SATURDAY)]);
        await pressControls('Softball', 'Eli Navarro');

        expect(screen.queryByText(/resting/)).toBeNull();
    });

    it('has no warning and no limit in a bullpen', async () => {
        await launchApp({ pitchers: PITCHERS, games: [buildBaseballOuting(60, SATURDAY)] }, '/bullpen/new');
        await pressControls('Eli Navarro');

        expect(screen.queryByText(/resting/)).toBeNull();
        expect(screen.getByLabelText('Pitch limit')).toHaveDisplayValue('');
    });

    it.each([
        [7, 'Eli Navarro'],
        [12, 'Eli Navarro · resting'],
    ])('labels a softball pitcher with %i innings today "%s"', async (inningCount, expectedLabel) => {
        await launchApp({ pitchers: [SOFTBALL_PITCHER], games: [buildSoftballOuting(inningCount, SUNDAY)] }, '/game/new');

        expect(getControl(expectedLabel)).toBeChecked();
    });
});
