import { resolve } from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromiumPath } from '../../scripts/findChromium';

export const REPO_ROOT = resolve(__dirname, '../..');
const TIME_ZONE = 'America/Chicago';

// Sample games are built in this process and shown in the browser, so both use one time zone.
process.env.TZ = TIME_ZONE;

/** Drives the preview build with touch input, in the Chromium that is on PATH. */
export function createPlaywrightConfig(port: number, overrides: PlaywrightTestConfig) {
    const baseURL = `http://127.0.0.1:${port}`;
    return defineConfig({
        fullyParallel: true,
        reporter: 'list',
        timeout: 120_000,
        outputDir: resolve(REPO_ROOT, 'test-results', String(port)),
        tsconfig: resolve(REPO_ROOT, 'tsconfig.json'),
        webServer: { command: `npx tsx scripts/servePreview.ts ${port}`, cwd: REPO_ROOT, url: baseURL },
        use: {
            baseURL,
            hasTouch: true,
            viewport: { width: 390, height: 844 },
            timezoneId: TIME_ZONE,
            actionTimeout: 15_000,
            launchOptions: { executablePath: findChromiumPath(), args: ['--font-render-hinting=none'] },
        },
        ...overrides,
    });
}
