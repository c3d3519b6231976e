import { buildLiveGame } from '@test/builders';

import { expect, test } from './support/fixtures';

const LIVE_GAME = { games: [buildLiveGame('', { id: 'live' })] };
/** Eight pitches and three outs. */
const HALF_INNING = 'strike foul strike ball in-play out ball ball in-play out';

test('scores a six-inning game with a reload in the middle, and shares its report', async ({ app, page }) => {
    await app.launchApp();
    await app.tapControls('New game', 'Add pitcher');
    await app.fillField('Name', 'Eli Navarro');
    await app.tapControls('11–12', 'Save');
    await app.fillField('Innings', '6');
    await app.tapControls('Start');

    await app.tapKeys(`in-play run ${HALF_INNING} in-play run run ${`${HALF_INNING} `.repeat(5)} ball`);
    await expect(page.getByTestId('pitcher-strip-total')).toHaveText('26');
    await page.goto('/');
    await expect(page.getByLabel('Away 1, Home 2. Top of the 4th, 1 ball, 0 strikes, 0 outs.')).toBeVisible();
    await app.tapKeys(`${HALF_INNING} `.repeat(5));
    await page.getByTestId('end-offer-finish').tap();
    await page.getByTestId('report-share').tap();

    await expect(page.getByTestId('shared-text')).toContainText('Home: 2 0 0 | 0 0 X = 2');
    await expect(page.getByTestId('shared-text')).toContainText('Eli Navarro: 50 pitches');
});

test('counts every one of 60 taps sent without a pause', async ({ app, page }) => {
    await app.launchApp('/game/live', LIVE_GAME);
    const keys = [await app.getCenter('key-foul'), await app.getCenter('key-foul'), await app.getCenter('key-ball')];

    await Promise.all(Array.from({ length: 60 }, (_value, index) => app.sendTap(keys[index % keys.length])));

    await expect(page.getByTestId('pitcher-strip-total')).toHaveText('60');
});

test('opens the Menu on a double tap without entering a play', async ({ app, page }) => {
    await app.launchApp('/game/live', LIVE_GAME);
    const menuKey = await app.getCenter('key-menu');

    await Promise.all([app.sendTap(menuKey), app.sendTap(menuKey)]);
    await app.tapControls('Close');

    await expect(page.getByText('Ready for the first pitch')).toBeVisible();
});

test('closes a sheet on a swipe down', async ({ app, page }) => {
    await app.launchApp('/game/live', LIVE_GAME);
    await app.tapControls('Menu');
    const heading = page.getByRole('heading', { name: 'Menu' });
    await heading.hover({ trial: true });
    const { x, y } = (await heading.boundingBox())!;

    await app.sendTouch('touchStart', [{ x, y }]);
    for (const offset of [20, 60, 120, 180]) await app.sendTouch('touchMove', [{ x, y: y + offset }]);
    await app.sendTouch('touchEnd', []);

    await expect(heading).toBeHidden();
});

test('brings in a reliever after buying Premium in mid-game', async ({ app }) => {
    await app.launchApp('/game/live', LIVE_GAME);
    for (const name of ['Eli', 'Theo']) {
        await app.tapControls('Ball', 'Menu', 'Change pitcher', 'Add pitcher');
        await app.fillField('Name', name);
        await app.tapControls('Save', 'Confirm change');
    }

    await app.tapControls('Buy for $4.99');

    await expect(app.getControl(/^Theo, 0 pitches/)).toBeVisible();
});
