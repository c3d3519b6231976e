import { buildSoftballOuting, getLocalInstant, PITCH_SMART_PITCHER, SATURDAY, SOFTBALL_PITCHER, SUNDAY } from '@test/armCare';

import { expect, test, type AppDriver } from './support/fixtures';

/** Moves the clock forward while the app stays open. */
async function advanceClockTo({ page }: AppDriver, date: string, time: string) {
    await page.clock.fastForward(Date.parse(getLocalInstant(date, time)) - (await page.evaluate(() => Date.now())));
}

async function endGame(app: AppDriver) {
    await app.tapControls('Menu', 'End game');
    await app.page.getByTestId('end-offer-finish').tap();
}

test('follows a pitcher through a Saturday doubleheader into Sunday', async ({ app, page }) => {
    const strip = page.getByTestId('pitcher-strip');
    await page.clock.install({ time: getLocalInstant(SATURDAY, '09:00') });
    await app.launchApp('/', { pitchers: [PITCH_SMART_PITCHER] });

    await test.step('60 pitches in the morning need 3 days', async () => {
        await app.tapControls('New game', 'Eli Navarro');
        await expect(page.getByRole('textbox', { name: 'Pitch limit' })).toHaveValue('85');
        await app.tapControls('Start');
        await app.tapKeys('ball strike foul in-play '.repeat(15));
        await expect(strip).toContainText('25 left · stop at 65 for 3 days’ rest');
        await endGame(app);
        await expect(app.getVisibleText('Can pitch Wed, May 13')).toBeVisible();
    });

    await test.step('the evening game warns, and leaves 25 pitches', async () => {
        await advanceClockTo(app, SATURDAY, '20:00');
        await app.tapControls('Back', 'New game');
        await expect(
            app.getVisibleText('Eli Navarro is resting. 60 pitches today: 3 days’ rest. Can pitch Wed, May 13.'),
        ).toBeVisible();
        await app.tapControls('Start');
        await expect(strip).toContainText('25 left · stop at 5 for 3 days’ rest');
    });

    await test.step('the 85th pitch of the day turns the strip red', async () => {
        await app.tapKeys('foul '.repeat(25));
        await expect(strip).toContainText('Pitch limit reached');
        await expect(strip).toHaveCSS('background-color', 'rgb(185, 28, 28)');
        await endGame(app);
        await expect(app.getVisibleText('Can pitch Thu, May 14')).toBeVisible();
    });

    await test.step('Sunday counts both games', async () => {
        await app.tapControls('Back', 'Pitchers');
        await expect(app.getControl('Eli Navarro, RHP · 85 today, Ready Thu')).toBeVisible();
        await advanceClockTo(app, SUNDAY, '00:01');
        await app.tapControls('Eli Navarro, RHP · 85 yesterday, Ready Thu');
        await expect(app.getVisibleText('85 pitches yesterday: 4 days’ rest. Can pitch Thu, May 14.')).toBeVisible();
    });
});

test('allows a softball pitcher 12 innings over a doubleheader, then rests them on Sunday', async ({ app, page }) => {
    const strip = page.getByTestId('pitcher-strip');
    await page.clock.install({ time: getLocalInstant(SATURDAY, '14:00') });
    await app.launchApp('/', { pitchers: [SOFTBALL_PITCHER], games: [buildSoftballOuting(7, SATURDAY)] });

    await app.tapControls('New game');
    await expect(app.getControl('Eli Navarro')).toBeChecked();
    await expect(app.getVisibleText(/resting/)).toHaveCount(0);
    await app.tapControls('Start');
    await expect(strip).toContainText('7 of 12 innings today · 1 day of rest');

    await app.tapKeys(`in-play ${'out '.repeat(6)}`.repeat(5));
    await expect(strip).toContainText('12 of 12 innings today');
    await expect(strip).toHaveCSS('background-color', 'rgb(185, 28, 28)');
    await endGame(app);

    await advanceClockTo(app, SUNDAY, '10:00');
    await app.tapControls('Back', 'New game');
    await expect(app.getVisibleText('12 innings yesterday: 1 day’s rest. Can pitch Mon, May 11.')).toBeVisible();
});
