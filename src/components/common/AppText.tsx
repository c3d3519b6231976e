import { createContext, memo, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/styles/palette';
import { useColors } from '@/styles/theme';
import { MAX_FONT_SCALE, MIN_FONT_SIZE, TEXT_VARIANTS, UNSCALED_FONT_SIZE, type TextVariant } from '@/styles/typography';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    /** Overrides the font size of `variant`. */
    size?: number;
    tone?: ColorName;
    /** Overrides `tone`, for text on a background that does not follow the theme. */
    color?: string;
    isCentered?: boolean;
}

/** Lowers the limit on the system's text scale, for an area that cannot scroll or grow. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export const AppText = memo(function AppText({
    variant = 'body',
    size,
    tone = 'text',
    color,
    isCentered,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const colors = useColors();
    const maxFontScale = useContext(MaxFontScaleContext);
    const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size ?? TEXT_VARIANTS[variant].fontSize));
    // Barlow needs 1.2 for accents and descenders. Digits have neither.
    const lineHeight = Math.ceil(fontSize * (variant === 'numeral' ? 1.1 : 1.25));
    return (
        <Text
            maxFontSizeMultiplier={fontSize >= UNSCALED_FONT_SIZE ? 1 : maxFontScale}
            style={[styles[variant], isCentered && styles.centered, { fontSize, lineHeight, color: color ?? colors[tone] }, style]}
            {...textProps}
        />
    );
});

const styles = StyleSheet.create({
    ...TEXT_VARIANTS,
    centered: { textAlign: 'center' },
});
