// Writes screenshots/<scene>/<size>-<variant>.png. Select scenes with `npm run screenshots -- --grep <pattern>`.
import { resolve } from 'node:path';

import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE, UNSCALED_FONT_SIZE } from '@/styles/typography';

import { REPO_ROOT } from '../support/config';
import { emulateDevice, formatDevice, PHONES, TABLETS } from '../support/devices';
import { test } from '../support/fixtures';
import { APP_SCENES } from './appScenes';
import { GAME_SCENES } from './gameScenes';
import { NOW } from './sceneData';

const SETTLE_MS = 250;
const LARGE_TEXT_DEVICE = PHONES[1];

/** A browser has no system text size, so this applies the app's scaling rule to the rendered text. */
function enlargeText(page: Page) {
    return page.evaluate(
        ([scale, unscaledSize]) => {
            const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span')].map((element) => {
                const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
                return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
            });
            for (const { element, fontFamily, fontSize, lineHeight } of texts) {
                if (!fontFamily.includes('Barlow') || fontSize >= unscaledSize) continue;
                Object.assign(element.style, { fontSize: `${fontSize * scale}px`, lineHeight: `${lineHeight * scale}px` });
            }
        },
        [MAX_FONT_SCALE, UNSCALED_FONT_SIZE],
    );
}

function dropTimeouts(page: Page, droppedTimeoutMs: number) {
    return page.addInitScript((droppedMs) => {
        const setRealTimeout = window.setTimeout;
        window.setTimeout = (handler, delayMs, ...args) => (delayMs === droppedMs ? 0 : setRealTimeout(handler, delayMs, ...args));
    }, droppedTimeoutMs);
}

async function saveScreenshot(page: Page, sceneName: string, fileName: string) {
    // A color transition starts only in the frame after a change of theme.
    await page.evaluate(() => new Promise((onFrame) => requestAnimationFrame(() => requestAnimationFrame(onFrame))));
    await page.waitForTimeout(SETTLE_MS);
    await page.evaluate(() => document.querySelector('[data-scroll-anchor]')?.parentElement?.scrollIntoView());
    await page.screenshot({ path: resolve(REPO_ROOT, 'screenshots', sceneName, `${fileName}.png`) });
}

test.use({ expectedError: 'Float64Array is not a constructor' });

for (const [name, { url, data, rawEntries, initScript, droppedTimeoutMs, steps = [] }] of Object.entries({
    ...APP_SCENES,
    ...GAME_SCENES,
})) {
    test(name, async ({ app, page }) => {
        await page.addInitScript((offsetMs) => {
            // Shifts the date only. Playwright's clock would also replace the timers that animations run on.
            const getRealTime = Date.now;
            window.Date = new Proxy(Date, {
                construct: (target, args) => Reflect.construct(target, args.length > 0 ? args : [getRealTime() + offsetMs]),
            });
        }, NOW.getTime() - Date.now());
        if (initScript) await page.addInitScript(initScript);
        if (droppedTimeoutMs) await dropTimeouts(page, droppedTimeoutMs);
        await app.launchApp(url, data, rawEntries);
        for (const step of steps) await (typeof step === 'function' ? step(app) : app.tapControls(step));

        for (const device of [...PHONES, ...TABLETS]) {
            await emulateDevice(page, app.session, device);
            for (const colorScheme of ['dark', 'light'] as const) {
                await page.emulateMedia({ colorScheme });
                await saveScreenshot(page, name, `${formatDevice(device)}-${colorScheme}`);
            }
        }

        await emulateDevice(page, app.session, LARGE_TEXT_DEVICE);
        await page.waitForTimeout(SETTLE_MS);
        await enlargeText(page);
        await saveScreenshot(page, name, `${formatDevice(LARGE_TEXT_DEVICE)}-large-text`);
    });
}
