import { computeContrastRatio } from '../contrast';
import {
    ALERT_COLORS,
    AMBER_COLORS,
    AVATAR_COLORS,
    DARK_COLORS,
    LAMP_COLORS,
    LIGHT_COLORS,
    NAVY_COLORS,
    palette,
    PITCH_RESULT_COLORS,
    type ColorName,
} from '../palette';
import { getTeamPanelColors, TEAM_COLORS } from '../teamColors';

const AA_TEXT_RATIO = 4.5;
const AA_GRAPHIC_RATIO = 3;

const TEXT_PAIRS: [ColorName, ColorName][] = [
    ['text', 'background'],
    ['text', 'surface'],
    ['text', 'tonal'],
    ['muted', 'background'],
    ['muted', 'surface'],
    ['muted', 'tonal'],
    ['accent', 'background'],
    ['accent', 'surface'],
    ['danger', 'background'],
    ['danger', 'surface'],
    ['chartMark', 'background'],
    ['onSelected', 'selected'],
    ['onSuccess', 'success'],
    ['onWarning', 'warning'],
];

describe('computeContrastRatio', () => {
    it.each([
        ['#000000', 21],
        ['#767676', 4.54],
    ])('gives %s on white the ratio %d', (color, expectedRatio) => {
        expect(computeContrastRatio(color, '#ffffff')).toBeCloseTo(expectedRatio);
    });
});

describe.each(Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS, navy: NAVY_COLORS }))('the %s scheme', (_name, colors) => {
    it.each(TEXT_PAIRS)('meets AA for %s on %s', (foreground, background) => {
        expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
    });
});

describe('colors that do not follow the theme', () => {
    const pairs = { ...PITCH_RESULT_COLORS, amber: AMBER_COLORS, alert: ALERT_COLORS, avatar: AVATAR_COLORS };

    it.each(Object.entries(pairs))('meets AA for text on %s', (_name, { foreground, background }) => {
        expect(computeContrastRatio(foreground, background)).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
    });

    it.each(Object.entries(LAMP_COLORS))('meets AA for the lamps of %s', (_name, color) => {
        expect(computeContrastRatio(color, palette.navyPanel)).toBeGreaterThanOrEqual(AA_GRAPHIC_RATIO);
    });
});

describe.each(TEAM_COLORS)('the team color $name', ({ value }) => {
    const { foreground, background, outline } = getTeamPanelColors(value);

    it('meets AA for the team name', () => {
        expect(computeContrastRatio(foreground, background)).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
    });

    it('meets AA for its outline on the scoreboard', () => {
        expect(computeContrastRatio(outline, palette.navy)).toBeGreaterThanOrEqual(AA_GRAPHIC_RATIO);
    });
});
