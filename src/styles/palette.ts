import type { PitchResult } from '@/domain/types';

export interface ColorPair {
    background: string;
    foreground: string;
}

export const palette = {
    navy: '#0A1628',
    navyPanel: '#132240',
    navyOutline: '#2A3A55',
    navyDeep: '#060E1A',
    amber: '#F5A623',
    chalk: '#F0EDE6',
    white: '#ffffff',
    slate50: '#f0f4f8',
    slate100: '#d9e2ec',
    slate200: '#bcccdc',
    slate300: '#9fb3c8',
    slate400: '#829ab1',
    slate500: '#627d98',
    slate600: '#486581',
    slate700: '#334e68',
    slate800: '#243b53',
    slate900: '#0B1F3A',
    green: '#15803d',
    red: '#C62828',
    alertRed: '#b91c1c',
    scrim: '#030812b3',
} as const;

export const PITCH_RESULT_COLORS: Record<PitchResult, ColorPair> = {
    ball: { background: palette.green, foreground: palette.white },
    strike: { background: palette.red, foreground: palette.white },
    foul: { background: palette.slate200, foreground: palette.navy },
    inPlay: { background: palette.slate600, foreground: palette.white },
};

export const LAMP_COLORS = { balls: '#4ade80', strikes: '#f87171', outs: '#facc15' } as const;

export const AMBER_COLORS: ColorPair = { background: palette.amber, foreground: palette.navy };
export const ALERT_COLORS: ColorPair = { background: palette.alertRed, foreground: palette.white };
export const AVATAR_COLORS: ColorPair = { background: palette.slate700, foreground: palette.white };

export const LIGHT_COLORS = {
    background: palette.slate50,
    surface: palette.white,
    outline: palette.slate100,
    tonal: palette.slate100,
    text: '#111827',
    muted: '#4b5563',
    accent: '#9a4a07',
    danger: palette.alertRed,
    selected: palette.slate900,
    onSelected: palette.white,
    success: '#dcfce7',
    onSuccess: '#166534',
    warning: '#fef3c7',
    onWarning: '#92400e',
    chartMark: palette.slate600,
    chartLine: '#d97706',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ColorScheme = Record<ColorName, string>;

export const DARK_COLORS: ColorScheme = {
    background: palette.navyDeep,
    surface: palette.navyPanel,
    outline: palette.navyOutline,
    tonal: palette.slate800,
    text: palette.chalk,
    muted: palette.slate300,
    accent: palette.amber,
    danger: '#fca5a5',
    selected: palette.amber,
    onSelected: palette.navy,
    success: '#12351f',
    onSuccess: '#86efac',
    warning: '#43300b',
    onWarning: '#fcd34d',
    chartMark: palette.slate400,
    chartLine: palette.amber,
};

/** For headers, the scoreboard, Radar and the Paywall, in both themes. */
export const NAVY_COLORS: ColorScheme = { ...DARK_COLORS, background: palette.navy };
