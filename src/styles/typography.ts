import type { TextStyle } from 'react-native';

// Each weight is its own family and no style sets `fontWeight`, which makes Android fall back to the system font.
export const FONT_FAMILIES = {
    regular: 'Barlow_400Regular',
    medium: 'Barlow_500Medium',
    semiBold: 'Barlow_600SemiBold',
    condensedSemiBold: 'BarlowCondensed_600SemiBold',
    condensedBold: 'BarlowCondensed_700Bold',
} as const;

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SCALE = 1.3;
/** Text of this size and above ignores the system's text size: it is already large, and its layout is tight. */
export const UNSCALED_FONT_SIZE = 24;

export const TEXT_VARIANTS = {
    title: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 32 },
    numeral: { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 24, fontVariant: ['tabular-nums'] },
    team: { fontFamily: FONT_FAMILIES.condensedSemiBold, fontSize: 22, letterSpacing: 0.8, textTransform: 'uppercase' },
    heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18 },
    strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16 },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
    caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 14 },
    label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, letterSpacing: 0.5, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
