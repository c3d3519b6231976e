import { expect, test } from './support/fixtures';

const GAME_CARDS = '[aria-label^="Final"], [aria-label^="Bullpen."]';

test('scrolls History to the oldest of 120 games', async ({ app, page }) => {
    await page.clock.setFixedTime('2027-05-09T16:30:00.000Z');
    await app.launchApp('/history?sample=120');
    await page.mouse.move(200, 400);

    await expect(async () => {
        await page.mouse.wheel(0, 1500);
        await expect(page.getByLabel(/Sat, May 16/)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
});

test('does not mount every game of History while another screen covers it', async ({ app, page }) => {
    await app.launchApp('/history?sample=120');

    await page.locator(GAME_CARDS).first().tap();
    await app.tapControls('More actions', 'Close');

    expect(await page.locator(GAME_CARDS).count()).toBeLessThan(40);
});
