import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, NAVY_COLORS, palette, type ColorScheme } from './palette';
import { FONT_FAMILIES } from './typography';

export interface AppTheme extends MD3Theme {
    appColors: ColorScheme;
}

function createTheme(base: MD3Theme, colors: ColorScheme): AppTheme {
    return {
        ...base,
        appColors: colors,
        fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 } }),
        colors: {
            ...base.colors,
            primary: colors.selected,
            onPrimary: colors.onSelected,
            background: colors.background,
            surface: colors.surface,
            surfaceVariant: colors.tonal,
            onSurface: colors.text,
            onSurfaceVariant: colors.muted,
            outline: palette.slate500,
            outlineVariant: colors.outline,
            error: colors.danger,
            backdrop: palette.scrim,
            // The snackbar appears over the navy header in both themes.
            inverseSurface: palette.chalk,
            inverseOnSurface: palette.navy,
        },
    };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
export const NAVY_THEME = createTheme(MD3DarkTheme, NAVY_COLORS);

export function useColors(): ColorScheme {
    return useTheme<AppTheme>().appColors;
}
