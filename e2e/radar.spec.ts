import { buildLiveGame, buildPitcher } from '@test/builders';

import { createFakeEntitlement } from '../dev/fakeBilling';
import { expect, test } from './support/fixtures';

test('shows 82.5 mph and saves 132.8 kph for touches 500 ms apart', async ({ app, page }) => {
    await app.launchApp('/radar');
    await app.timePitch(500);
    await expect(page.getByTestId('radar-speed')).toHaveText('82.5');

    await app.tapControls('Save');

    await expect.poll(() => page.evaluate(() => localStorage.getItem('radar'))).toContain('"speedKph":132.8');
});

test('rejects touches 100 ms apart and saves nothing', async ({ app, page }) => {
    await app.launchApp('/radar');
    await app.timePitch(100);

    await expect(page.getByTestId('timing-pad')).toContainText('Timing out of range — try again.');
    await expect(app.getControl('Save')).toBeDisabled();
    expect(await page.evaluate(() => localStorage.getItem('radar'))).toBeNull();
});

test('flashes the pad on a tap, and fades the flash out', async ({ app, page }) => {
    const flash = page.getByTestId('timing-pad-flash');
    await page.clock.install({ time: '2026-05-09T15:00:00Z' });
    await app.launchApp('/radar');
    const point = await app.getCenter('timing-pad');
    await page.clock.pauseAt('2026-05-09T16:00:00Z');

    await app.sendTap(point);
    await page.clock.runFor(100);
    await expect(flash).not.toHaveCSS('opacity', '0');

    await page.clock.runFor(500);
    await expect(flash).toHaveCSS('opacity', '0');
});

// 3500 ms is longer than the timeout of the pad.
for (const blockDurationMs of [800, 3500]) {
    test(`reads 82.5 mph when the JavaScript thread is blocked for ${blockDurationMs} ms between the touches`, async ({
        app,
        page,
    }) => {
        await app.launchApp('/radar');
        const point = await app.getCenter('timing-pad');
        const startMs = Date.now();

        await app.sendTap(point, startMs);
        await page.evaluate((durationMs) => {
            const endMs = performance.now() + durationMs;
            while (performance.now() < endMs);
        }, blockDurationMs);
        await app.sendTap(point, startMs + 500);

        await expect(page.getByTestId('radar-speed')).toHaveText('82.5');
    });
}

test('does not take a second finger as the catch', async ({ app, page }) => {
    await app.launchApp('/radar');
    const firstFinger = { ...(await app.getCenter('timing-pad')), id: 0 };
    const secondFinger = { x: firstFinger.x + 80, y: firstFinger.y, id: 1 };
    const startMs = Date.now();

    await app.sendTouch('touchStart', [firstFinger], startMs);
    await app.sendTouch('touchStart', [firstFinger, secondFinger], startMs + 400);
    await app.sendTouch('touchMove', [firstFinger, { ...secondFinger, x: secondFinger.x + 40 }], startMs + 420);
    await app.sendTouch('touchEnd', [], startMs + 450);
    await app.sendTap(firstFinger, startMs + 500);

    await expect(page.getByTestId('radar-speed')).toHaveText('82.5');
});

test('does not take a drag as the release or the catch', async ({ app, page }) => {
    await app.launchApp('/radar');
    const point = await app.getCenter('timing-pad');
    const startMs = Date.now();
    async function sendDrag(timeMs: number) {
        await app.sendTouch('touchStart', [point], timeMs);
        await app.sendTouch('touchMove', [{ x: point.x, y: point.y - 60 }], timeMs + 20);
        await app.sendTouch('touchEnd', [], timeMs + 150);
    }

    await sendDrag(startMs);
    await app.sendTap(point, startMs + 600);
    await sendDrag(startMs + 800);
    await app.sendTap(point, startMs + 1100);

    await expect(page.getByTestId('radar-speed')).toHaveText('82.5');
});

test('keeps a reading from the Radar sheet through a reload and a correction', async ({ app, page }) => {
    await app.launchApp('/game/live', { games: [buildLiveGame('', { id: 'live' })] });
    await app.tapKeys('radar');
    await app.timePitch(500);
    await app.tapControls('Save');
    await expect(app.getVisibleText('Next pitch: ~82.5 mph')).toBeVisible();

    await page.reload();
    await app.tapKeys('ball undo strike');

    await expect(page.getByLabel('mph: about 82.5')).toBeVisible();
});

for (const [url, controlNames] of [
    ['/radar', ['Manual']],
    ['/game/live', ['Radar', 'Manual']],
    ['/bullpen/bullpen', ['Type speed']],
] as const) {
    test(`fits the speed field and Save above the keyboard of a small phone on ${url}`, async ({ app, page }) => {
        await app.launchApp(url, {
            games: [buildLiveGame('', { id: 'live' }), buildLiveGame('', { id: 'bullpen', kind: 'bullpen' })],
        });
        await app.tapControls(...controlNames, 'Save');

        // The browser shows no keyboard, so the viewport shrinks by the 216 points of a numeric one.
        await page.setViewportSize({ width: 320, height: 568 - 216 });

        await expect(page.getByRole('textbox', { name: 'Speed, in mph' })).toBeInViewport({ ratio: 1 });
        await expect(app.getVisibleText('Enter a speed from 10 to 180 mph.')).toBeInViewport({ ratio: 1 });
        await expect(app.getControl('Save')).toBeInViewport({ ratio: 1 });
    });
}

test('runs a bullpen with a reload in the middle, and shares its report', async ({ app, page }) => {
    await app.launchApp('/', { pitchers: [buildPitcher()] });
    await app.tapControls('Bullpen session', 'Eli Navarro', /^Pitching distance/, '46 ft', 'Start');
    await app.timePitch(600);
    await app.tapKeys('strike ball');
    await app.timePitch(500);
    await expect(page.getByTestId('timing-pad')).toContainText('~62.7 mph');

    await page.goto('/');
    await app.tapKeys('strike');
    await app.tapControls('Menu', 'End session', 'Share');

    await expect(page.getByTestId('shared-text')).toContainText('Eli Navarro: 3 pitches 2 strikes, 1 ball');
    await expect(page.getByTestId('shared-text')).toContainText('Max ~62.7, average ~57.5');
});

test('ranks a ten-player tryout in one table', async ({ app, page }) => {
    const names = ['Ana', 'Ben', 'Cal', 'Dev', 'Eva', 'Fin', 'Gus', 'Hal', 'Ivy', 'Jon'];
    const pitchers = names.map((name) => buildPitcher({ id: name, name }));
    await app.launchApp('/bullpen/new', { pitchers, entitlement: createFakeEntitlement(true) });
    await app.tapControls('Ana', 'Start');

    for (const [index, name] of names.entries()) {
        if (index > 0) await app.tapControls('Pitcher', name);
        await app.timePitch(950 - index * 50);
        await app.tapKeys('strike ball');
    }
    await app.tapControls('Menu', 'End session');

    await expect(page.getByLabel(/^\w+: Strike\s% 50%/)).toHaveText([
        /^Jon.*~82\.5$/,
        /^Ivy.*~75\.0$/,
        /^Hal.*~68\.7$/,
        /^Gus.*~63\.4$/,
        /^Fin.*~58\.9$/,
        /^Eva.*~55\.0$/,
        /^Dev.*~51\.6$/,
        /^Cal.*~48\.5$/,
        /^Ben.*~45\.9$/,
        /^Ana.*~43\.4$/,
    ]);
});
