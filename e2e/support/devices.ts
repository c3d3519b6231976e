import type { CDPSession, Page } from '@playwright/test';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const PHONES = [
    { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } },
    { width: 360, height: 640, insets: { ...NO_INSETS, top: 24, bottom: 16 } },
    { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
    { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
];

export const TABLETS = [
    { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
    { width: 1180, height: 820, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
];

export type Device = (typeof PHONES)[number];

export function formatDevice({ width, height }: Device) {
    return `${width}x${height}`;
}

export async function emulateDevice(page: Page, session: CDPSession, { width, height, insets }: Device) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
}
