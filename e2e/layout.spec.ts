import type { Locator } from '@playwright/test';

import { buildFinalGame, buildLiveGame } from '@test/builders';

import { emulateDevice, formatDevice, PHONES, TABLETS } from './support/devices';
import { expect, test } from './support/fixtures';

const games = [
    buildLiveGame('ball', { id: 'live', pitchLimit: 85 }),
    buildLiveGame('ball', { id: 'pen', kind: 'bullpen' }),
    buildLiveGame('run endHalf endHalf', { id: 'over', inningsPlanned: 1 }),
    buildFinalGame('ball', { id: 'final' }),
];

const PRIMARY_BUTTONS: Record<string, (string | RegExp)[]> = {
    '/': ['New game', 'Bullpen session', 'Radar'],
    '/game/new': ['Start'],
    '/game/live': ['Ball', 'Strike', 'Foul', 'In play', 'Out +1', 'Run +1', 'Undo', 'Radar', 'Menu'],
    '/game/over': ['End game', 'Keep playing', 'Undo'],
    '/bullpen/pen': ['Ball', 'Strike', 'Undo', 'Pitcher', /^Tap at release/],
    '/radar': ['Save', 'Discard'],
    '/report/final': ['Share', 'Delete'],
    '/pitchers': ['Add pitcher'],
    '/paywall': [/^Buy/, 'Restore'],
};

async function getEdges(locator: Locator) {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { top: y, bottom: y + height, left: x, right: x + width };
}

for (const device of PHONES) {
    for (const [url, names] of Object.entries(PRIMARY_BUTTONS)) {
        test(`${url} has its primary buttons in the thumb zone at ${formatDevice(device)}`, async ({ app, page }) => {
            await emulateDevice(page, app.session, device);
            await app.launchApp(url, { games });

            await expect(async () => {
                for (const name of names) {
                    const { top, bottom } = await getEdges(app.getControl(name));
                    expect(top, `top of ${name}`).toBeGreaterThanOrEqual(device.height * 0.6);
                    expect(bottom, `bottom of ${name}`).toBeLessThanOrEqual(device.height - device.insets.bottom);
                    expect(bottom - top, `height of ${name}`).toBeGreaterThanOrEqual(56);
                }
            }).toPass({ timeout: 10_000 });
        });
    }

    test(`the save warning is clear of the keys at ${formatDevice(device)}`, async ({ app, page }) => {
        await emulateDevice(page, app.session, device);
        await app.launchApp('/game/live', { games });
        await app.failStorageWrites();
        await app.tapKeys('ball');

        const warning = await getEdges(page.getByRole('alert'));

        expect(warning.bottom).toBeLessThan((await getEdges(page.getByTestId('key-undo'))).top);
    });

    test(`the keys do not move while scoring at ${formatDevice(device)}`, async ({ app, page }) => {
        await emulateDevice(page, app.session, device);
        await app.launchApp('/game/live', { games: [buildLiveGame('', { id: 'live', pitchLimit: 2 })] });
        await app.tapKeys('ball');
        const edgesBefore = await getEdges(page.getByTestId('key-undo'));

        await app.tapKeys('foul foul run out out out');

        expect(await getEdges(page.getByTestId('key-undo'))).toEqual(edgesBefore);
    });
}

const PANE_TEST_IDS = {
    '/game/live': ['scoreboard-home-runs', 'key-undo'],
    '/bullpen/pen': ['pitcher-strip-total', 'timing-pad'],
    '/radar': ['radar-speed', 'timing-pad'],
};

for (const device of [...TABLETS, ...PHONES.filter(({ width, height }) => width > height)]) {
    test(`the save warning is clear of the pitch count at ${formatDevice(device)}`, async ({ app, page }) => {
        await emulateDevice(page, app.session, device);
        await app.launchApp('/game/live', { games });
        await app.failStorageWrites();
        await app.tapKeys('ball');

        const warning = await getEdges(page.getByRole('alert'));

        expect(warning.right).toBeLessThan((await getEdges(page.getByTestId('pitcher-strip'))).left);
    });

    test(`New game shows its last field without scrolling at ${formatDevice(device)}`, async ({ app, page }) => {
        await emulateDevice(page, app.session, device);
        await app.launchApp('/game/new');

        await expect(app.getVisibleText('Pitching distance')).toBeInViewport({ ratio: 1 });
    });

    for (const [url, [displayId, controlId]] of Object.entries(PANE_TEST_IDS)) {
        test(`${url} has panes side by side at ${formatDevice(device)}`, async ({ app, page }) => {
            await emulateDevice(page, app.session, device);
            await app.launchApp(url, { games });

            const display = await getEdges(page.getByTestId(displayId));

            expect(display.right).toBeLessThan((await getEdges(page.getByTestId(controlId))).left);
        });
    }
}
