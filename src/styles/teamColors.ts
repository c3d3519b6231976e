import type { Side } from '@/domain/types';

import { blendColors, computeContrastRatio } from './contrast';
import { palette, type ColorPair } from './palette';

export interface TeamColor {
    name: string;
    value: string;
}

export const DEFAULT_TEAM_COLORS: Record<Side, string> = { away: '#fb923c', home: '#60a5fa' };

export const TEAM_COLORS: TeamColor[] = [
    { name: 'Red', value: '#dc2626' },
    { name: 'Maroon', value: '#7f1d2d' },
    { name: 'Orange', value: DEFAULT_TEAM_COLORS.away },
    { name: 'Gold', value: '#facc15' },
    { name: 'Vegas gold', value: '#c5b358' },
    { name: 'Kelly green', value: '#22a74f' },
    { name: 'Forest green', value: '#14532d' },
    { name: 'Teal', value: '#14a8a0' },
    { name: 'Sky blue', value: DEFAULT_TEAM_COLORS.home },
    { name: 'Royal blue', value: '#1d4ed8' },
    { name: 'Navy', value: '#14306b' },
    { name: 'Purple', value: '#6d28d9' },
    { name: 'Pink', value: '#f472b6' },
    { name: 'Brown', value: '#5c3a21' },
    { name: 'Black', value: '#000000' },
    { name: 'Silver', value: '#a8b0b9' },
    { name: 'White', value: '#ffffff' },
    { name: 'Lime', value: '#a3e635' },
];

interface TeamPanelColors extends ColorPair {
    /** The team's color, lightened when its contrast with the scoreboard is below `MIN_OUTLINE_CONTRAST`. */
    outline: string;
}

const MIN_OUTLINE_CONTRAST = 3;

export function getTeamPanelColors(teamColor: string): TeamPanelColors {
    const contrastWithNavy = computeContrastRatio(teamColor, palette.navy);
    return {
        background: teamColor,
        foreground: contrastWithNavy > computeContrastRatio(teamColor, palette.white) ? palette.navy : palette.white,
        outline: contrastWithNavy >= MIN_OUTLINE_CONTRAST ? teamColor : blendColors(teamColor, palette.white, 0.42),
    };
}
