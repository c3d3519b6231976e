import { resolve } from 'node:path';

import { chromium } from '@playwright/test';

import {
    MARK_LAMP_RADIUS,
    MARK_LAMP_STROKE_WIDTH,
    MARK_LAMPS,
    MARK_PLATE_PATH,
    MARK_PLATE_STROKE_WIDTH,
    MARK_SIZE,
} from '@/styles/markGeometry';

import { findChromiumPath } from './findChromium';

const OUTPUT_DIRECTORY = resolve(__dirname, '../assets');
const NAVY = '#0A1628';
const CHALK = '#F0EDE6';
const AMBER = '#F5A623';

// In mark units. The plate is top-heavy, so centering its bounding box makes it look too high.
const OPTICAL_OFFSET_Y = 5;
// In mark units. Centers the plate's circumscribed circle, for images that Android may mask with a circle.
const CIRCULAR_OFFSET_Y = 9.75;

interface IconSpec {
    fileName: string;
    sizePx: number;
    /** The mark's side as a fraction of the image's side. */
    markScale: number;
    offsetY: number;
    /** The image is transparent without it. */
    backgroundColor?: string;
    /** Replaces both colors of the mark. */
    tintColor?: string;
}

// Android's safe zone is a centered circle with 66/108 of the image's side as its diameter.
const ADAPTIVE_LAYOUT = { sizePx: 1024, markScale: 0.5, offsetY: CIRCULAR_OFFSET_Y };

const ICON_SPECS: IconSpec[] = [
    { fileName: 'icon.png', sizePx: 1024, markScale: 0.72, offsetY: OPTICAL_OFFSET_Y, backgroundColor: NAVY },
    { fileName: 'adaptive-icon.png', ...ADAPTIVE_LAYOUT },
    { fileName: 'monochrome-icon.png', ...ADAPTIVE_LAYOUT, tintColor: '#FFFFFF' },
    { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.88, offsetY: CIRCULAR_OFFSET_Y },
    { fileName: 'favicon.png', sizePx: 48, markScale: 0.9, offsetY: 0, backgroundColor: NAVY },
];

function buildIconHtml({ markScale, offsetY, backgroundColor = 'transparent', tintColor }: IconSpec): string {
    const viewBoxSize = MARK_SIZE / markScale;
    const margin = (viewBoxSize - MARK_SIZE) / 2;
    const lampColor = tintColor ?? AMBER;
    const lamps = MARK_LAMPS.map(
        ({ x, y, isLit }) => `<circle cx="${x}" cy="${y}" r="${MARK_LAMP_RADIUS}" fill="${isLit ? lampColor : 'none'}" />`,
    );
    return `<body style="margin: 0; background: ${backgroundColor}">
        <svg viewBox="${-margin} ${-margin - offsetY} ${viewBoxSize} ${viewBoxSize}" style="display: block">
            <path d="${MARK_PLATE_PATH}" fill="none" stroke="${tintColor ?? CHALK}"
                stroke-width="${MARK_PLATE_STROKE_WIDTH}" stroke-linejoin="round" />
            <g stroke="${lampColor}" stroke-width="${MARK_LAMP_STROKE_WIDTH}">${lamps.join('')}</g>
        </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    try {
        const page = await browser.newPage();
        for (const spec of ICON_SPECS) {
            await page.setViewportSize({ width: spec.sizePx, height: spec.sizePx });
            await page.setContent(buildIconHtml(spec));
            // An opaque screenshot has no alpha channel, which the App Store requires of the icon.
            await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, spec.fileName), omitBackground: !spec.backgroundColor });
            console.log(`Wrote assets/${spec.fileName}`);
        }
    } finally {
        await browser.close();
    }
}

generateIcons().catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
});
