import type { EdgeInsets } from 'react-native-safe-area-context';

import { clampToRange } from '@/domain/limits';
import type { Layout } from '@/hooks/useLayout';
import { PRIMARY_BUTTON_HEIGHT } from '@/styles/metrics';

import { getPaneMetrics } from '../layout/SplitPanes';

export const KEY_GAP = 8;

const THUMB_ZONE_SHARE = 0.4;
const MAX_KEYPAD_HEIGHT = 400;

/** Returns the largest keypad that stays in the thumb zone and leaves room for the display. */
export function getKeypadHeight(layout: Layout, insets: EdgeInsets, displayHeight: number): number {
    const rowCount = layout.isLandscapePhone ? 2 : 3;
    const { bottomPadding } = getPaneMetrics(layout, insets.bottom);
    const thumbZoneHeight = layout.height * THUMB_ZONE_SHARE - bottomPadding;
    const freeHeight = layout.isWide
        ? Infinity
        : Math.max(layout.height * 0.32, layout.height - insets.top - bottomPadding - displayHeight);
    const min = rowCount * PRIMARY_BUTTON_HEIGHT + (rowCount - 1) * KEY_GAP;
    return Math.floor(clampToRange(Math.min(thumbZoneHeight, freeHeight), { min, max: MAX_KEYPAD_HEIGHT }));
}
