import { test as baseTest, expect, type CDPSession, type Page } from '@playwright/test';

import { splitPlayTokens } from '../../dev/playTokens';
import { buildStoredDocuments, type StoredData } from '../../dev/sample/storedDocuments';

/** Operates the app as a user does. */
export class AppDriver {
    constructor(
        readonly page: Page,
        readonly session: CDPSession,
    ) {}

    /** Stores `data` and `rawEntries` before the first launch only, so that a reload sees what the app saved. */
    async launchApp(url = '/', data: StoredData = {}, rawEntries: Record<string, string> = {}) {
        await this.page.addInitScript(
            (entries) => {
                if (sessionStorage.getItem('seeded')) return;
                sessionStorage.setItem('seeded', 'true');
                for (const [key, value] of entries) localStorage.setItem(key, value);
            },
            [...buildStoredDocuments(data), ...Object.entries(rawEntries)],
        );
        await this.page.goto(url);
        await this.getControl(/./).first().waitFor();
    }

    getControl(name: string | RegExp) {
        const getByRole = (role: 'button' | 'radio' | 'tab' | 'switch') => this.page.getByRole(role, { name, exact: true });
        return getByRole('button').or(getByRole('radio')).or(getByRole('tab')).or(getByRole('switch'));
    }

    getVisibleText(text: string | RegExp) {
        return this.page.getByText(text).filter({ visible: true });
    }

    async tapControls(...names: (string | RegExp)[]) {
        for (const name of names) await this.getControl(name).tap();
    }

    /** Taps keys by the suffix of their test ID, such as `'ball in-play out'`. */
    async tapKeys(keys: string) {
        for (const key of splitPlayTokens(keys)) await this.page.getByTestId(`key-${key}`).tap();
    }

    async fillField(label: string, text: string) {
        await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
    }

    async getCenter(testId: string) {
        const element = this.page.getByTestId(testId);
        await element.hover({ trial: true });
        const { x, y, width, height } = (await element.boundingBox())!;
        return { x: x + width / 2, y: y + height / 2 };
    }

    /** Sends a touch event that the browser stamps with `timeMs`, whenever it is delivered. */
    sendTouch(
        type: 'touchStart' | 'touchMove' | 'touchEnd',
        touchPoints: { x: number; y: number; id?: number }[],
        timeMs = Date.now(),
    ) {
        return this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: timeMs / 1000 });
    }

    sendTap(point: { x: number; y: number }, timeMs = Date.now()) {
        return Promise.all([this.sendTouch('touchStart', [point], timeMs), this.sendTouch('touchEnd', [], timeMs + 1)]);
    }

    async timePitch(intervalMs: number) {
        const point = await this.getCenter('timing-pad');
        const startMs = Date.now();
        await this.sendTap(point, startMs);
        await this.sendTap(point, startMs + intervalMs);
    }

    failStorageWrites() {
        return this.page.evaluate(() => {
            Storage.prototype.setItem = () => {
                throw new Error('Injected write failure');
            };
        });
    }
}

/** Every test fails on a console error, an uncaught exception or a request to another host. */
export const test = baseTest.extend<{ app: AppDriver; expectedError: string | null }>({
    expectedError: [null, { option: true }],
    app: [
        async ({ page, context, baseURL, expectedError }, runTest) => {
            const problems: string[] = [];
            page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
            page.on('pageerror', (error) => problems.push(String(error)));
            context.on('request', (request) => {
                const { protocol, origin } = new URL(request.url());
                if (protocol !== 'data:' && origin !== baseURL) problems.push(`Request to another host: ${request.url()}`);
            });

            await runTest(new AppDriver(page, await context.newCDPSession(page)));

            expect(problems.filter((problem) => !expectedError || !problem.includes(expectedError))).toEqual([]);
        },
        { auto: true },
    ],
});

export { expect };
