import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/styles/typography';

export interface Layout {
    width: number;
    height: number;
    /** The system's text scale, limited to the range that layouts allow for. */
    fontScale: number;
    /** True on small and landscape phones, which get denser layouts. */
    isShort: boolean;
    isTablet: boolean;
    isLandscapePhone: boolean;
    /** True on tablets and landscape phones, which get two panes or a grid. */
    isWide: boolean;
}

const TABLET_MIN_SIDE = 600;
const SHORT_SCREEN_HEIGHT = 700;

export function useLayout(): Layout {
    const { width, height, fontScale } = useWindowDimensions();
    const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
    const isLandscapePhone = !isTablet && width > height;
    return {
        width,
        height,
        fontScale: Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
        isShort: height < SHORT_SCREEN_HEIGHT,
        isTablet,
        isLandscapePhone,
        isWide: isTablet || isLandscapePhone,
    };
}
