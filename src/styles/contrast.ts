const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(hexColor: string): number {
    return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
        const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
        return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0);
}

/** Returns the WCAG contrast ratio of two `#rrggbb` colors, from 1 to 21. */
export function computeContrastRatio(colorA: string, colorB: string): number {
    const luminances = [computeLuminance(colorA), computeLuminance(colorB)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the opaque result of `overlay` at `opacity` on `base`. Both are `#rrggbb`. */
export function blendColors(base: string, overlay: string, opacity: number): string {
    const channels = [1, 3, 5].map((offset) => {
        const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
        return Math.round(readChannel(base) * (1 - opacity) + readChannel(overlay) * opacity);
    });
    return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
